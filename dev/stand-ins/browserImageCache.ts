import type { ImageCacheAdapter } from '@/adapters/imageCache';

/** A page cannot control the browser's cache, so the preview keeps no thumbnails offline. */
export const browserImageCache: ImageCacheAdapter = {
  prefetch: async () => true,
  clear: async () => {},
};
