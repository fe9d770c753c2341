import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { ImageCacheAdapter, ImageSource } from '../imageCache';

/** Picked originals, their resized copies, and the disk cache of React Native's `Image` on Android. */
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'image_cache'];

export const deviceImageCache: ImageCacheAdapter = {
  // `Image.prefetch` decodes a cached image again, so the lookup comes first.
  prefetch: async ({ uri, headers }) =>
    (await Image.getCachePathAsync(uri)) !== null || Image.prefetch(uri, { cachePolicy: 'disk', headers }),
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const name of PHOTO_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

/** Resolves to the `file:` URI of `source`, which is downloaded into the cache unless it is local or cached. */
export async function loadCachedFileUri(source: ImageSource): Promise<string> {
  if (source.uri.startsWith('file:')) return source.uri;
  await deviceImageCache.prefetch(source);
  const path = await Image.getCachePathAsync(source.uri);
  if (path === null) throw new Error(`The download of ${source.uri} into the image cache failed.`);
  return `file://${path}`;
}
