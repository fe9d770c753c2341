import type { FileAdapter } from '@/adapters/files';

import { getAbsoluteUrl, getAuthorizationHeaders, uploadFormData } from './client';

/** The bearer token is attached only to paths on the app's own server. */
export function getMediaSource(url: string): { uri: string; headers?: Record<string, string> } {
  return /^\/(media|shared)\//.test(url)
    ? { uri: getAbsoluteUrl(url), headers: getAuthorizationHeaders() }
    : { uri: url };
}

/** Uploads a local JPEG and resolves to its media key. */
export async function uploadPhoto(files: FileAdapter, uri: string): Promise<string> {
  const formData = await files.createFormData({ uri, name: 'photo.jpg', mimeType: 'image/jpeg' });
  return (await uploadFormData('/media', formData)).key;
}
