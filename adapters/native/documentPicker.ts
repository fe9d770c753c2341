import { getDocumentAsync } from 'expo-document-picker';

import type { PickedDocument } from '../documents';

/** Any file can be picked, because phones report no reliable type for GPX, KML and GeoJSON. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: 'application/octet-stream',
    byteCount: asset.size ?? 0,
  };
}
