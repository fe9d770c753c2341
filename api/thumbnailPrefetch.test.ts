import { setImmediate } from 'node:timers/promises';

import { createFakeDevice } from '@/test/fakes/fakeDevice';

import { setApiUrl } from './client';
import { syncedPostsQuery } from './postSync';
import { queryClient } from './queryClient';
import { startThumbnailPrefetch } from './thumbnailPrefetch';

const posts = Array.from({ length: 80 }, (_, index) => ({
  id: String(index),
  visitDate: `${1940 + index}-01-01`,
  photos: [{ thumbnailUrl: `/media/${index}` }],
}));
let device;
let stopPrefetch;

async function syncPosts() {
  await queryClient.fetchQuery({ ...syncedPostsQuery, queryFn: () => ({ posts }), staleTime: 0 });
  // The fake cache does no I/O, so the run ends within the current microtasks.
  await setImmediate();
}

beforeEach(() => {
  device = createFakeDevice({});
  setApiUrl(device.adapters.apiUrl);
  stopPrefetch = startThumbnailPrefetch(device.adapters);
});
afterEach(() => stopPrefetch());

it('downloads only the thumbnails of the 50 latest visits on mobile data', async () => {
  device.isMetered = true;

  await syncPosts();

  expect(device.cachedImagePaths).toEqual(new Set(posts.slice(-50).map(({ id }) => `/media/${id}`)));
});

it('downloads the remaining thumbnails after the next sync on Wi-Fi', async () => {
  device.isMetered = true;
  await syncPosts();
  device.isMetered = false;

  await syncPosts();

  expect(device.cachedImagePaths.size).toBe(posts.length);
});
