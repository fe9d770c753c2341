import { Image } from 'expo-image';

import type { ImageCacheAdapter } from '../imageCache';

export const deviceImageCache: ImageCacheAdapter = {
  // `Image.prefetch` decodes a cached image again, so the lookup comes first.
  prefetch: async ({ uri, headers }) =>
    (await Image.getCachePathAsync(uri)) !== null || Image.prefetch(uri, { cachePolicy: 'disk', headers }),
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
