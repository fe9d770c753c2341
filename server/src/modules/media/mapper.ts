import type { Photo } from './schemas.js';

export function getThumbnailUrl(key: string): string {
  return `/media/${key}/thumbnail`;
}

export function mapPhoto({ key, width, height, color }: Omit<Photo, 'url' | 'thumbnailUrl'>): Photo {
  return { key, url: `/media/${key}`, thumbnailUrl: getThumbnailUrl(key), width, height, color };
}
