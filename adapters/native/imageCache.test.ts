import { Image } from 'expo-image';

import { deviceImageCache } from './imageCache';

const mockDirectoryPaths = new Set();

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function FakeDirectory(...segments) {
    const path = segments.join('/');
    return { exists: mockDirectoryPaths.has(path), delete: () => mockDirectoryPaths.delete(path) };
  },
}));

it.each(['ImagePicker', 'ImageManipulator', 'image_cache'])('deletes the photos in %s', async (name) => {
  mockDirectoryPaths.add(`cache/${name}`);

  await deviceImageCache.clear();

  expect([...mockDirectoryPaths]).toEqual([]);
});

it("clears expo-image's disk cache", async () => {
  await deviceImageCache.clear();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});
