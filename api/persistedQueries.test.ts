import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import storageLimits from '@/constants/storageLimits.json';
import { setSession } from '@/stores/sessionStore';
import { loadUploadQueue, useUploadQueueStore } from '@/stores/uploadQueueStore';
import { installAndroidStorage } from '@/test/fakes/androidStorage';
import { createMember, createPost, listNearbyPlaces } from '@/test/support/accounts';
import { createDraft } from '@/test/support/postDrafts';

import { flushPersistedQueries, restorePersistedQueries, startPersistingQueries } from './persistedQueries';
import { applyPostChanges, getSyncedPosts } from './postSync';
import { queryClient } from './queryClient';
import { enqueuePost } from './uploadQueue';

const USER_ID = 'member';
const storage = installAndroidStorage();
let stopPersisting;

async function cacheQuery(name, data, meta = { isPersisted: true }) {
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta, staleTime: 0 });
  await flushPersistedQueries();
}

async function restartCache(userId = USER_ID) {
  stopPersisting();
  queryClient.clear();
  await restorePersistedQueries(userId);
  stopPersisting = startPersistingQueries();
}

beforeEach(() => {
  storage.beforeWrite = () => {};
  setSession({ token: 'token', userId: USER_ID, isOnboarded: true });
  stopPersisting = startPersistingQueries();
});
afterEach(() => stopPersisting());

it("restores 5,000 posts and 10,000 bookmarks within Android's limits", async () => {
  const account = await createMember();
  const places = await listNearbyPlaces(account);
  const post = await createPost(account, places.slice(0, 2), { body: '국물이 진하다 🍜 '.repeat(30) });
  const url = `/media/${randomUUID()}`;
  const photos = Array(3).fill({
    key: randomUUID(),
    url,
    thumbnailUrl: `${url}/thumbnail`,
    color: '#aa5500',
  });
  const posts = Array.from({ length: 5000 }, () => ({ ...post, id: randomUUID(), photos }));
  applyPostChanges({ items: posts, syncToken: 'token' });
  await cacheQuery(
    'bookmarks',
    Array(10_000).fill({ place: places[0], note: '', createdAt: post.createdAt }),
  );

  await restartCache();

  expect(JSON.stringify(getSyncedPosts()) === JSON.stringify({ posts, syncToken: 'token' })).toBe(true);
  expect(queryClient.getQueryData(['bookmarks'])).toHaveLength(10_000);
});

it('restores an emoji that lies on the boundary of two shards', async () => {
  const text = '🍜'.repeat(300_000);
  await cacheQuery('text', text);

  await restartCache();

  expect(queryClient.getQueryData(['text']) === text).toBe(true);
});

it('keeps room for the upload queue when the cache is full', async () => {
  const text = 'x'.repeat(16 * 2 ** 20 - 2);
  for (let index = 0; index < storageLimits.totalMb / 16; index++) await cacheQuery(`large${index}`, text);
  await loadUploadQueue(USER_ID);

  await enqueuePost(randomUUID(), createDraft());

  expect(useUploadQueueStore.getState().posts).toHaveLength(1);
  expect(storage.getByteCount()).toBeLessThan((storageLimits.cacheMb + 1) * 2 ** 20);
});

it('keeps the previous data when a write is interrupted', async () => {
  await cacheQuery('text', 'previous');
  let writeCount = 0;
  storage.beforeWrite = () => {
    if (writeCount++ > 0) throw new Error('The process was killed.');
  };

  await cacheQuery('text', 'x'.repeat(1_000_000));
  await restartCache();

  expect(queryClient.getQueryData(['text'])).toBe('previous');
});

it('stores no query that has not opted in', async () => {
  await cacheQuery('feed', ['post'], {});

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it("restores nothing of another account's cache", async () => {
  await cacheQuery('me', { name: 'First' });

  await restartCache('another-member');

  expect(queryClient.getQueryData(['me'])).toBeUndefined();
});

it('deletes a cache of another version', async () => {
  const outdatedKey = `account/${USER_ID}/cache/v0/manifest`;
  await AsyncStorage.setItem(outdatedKey, '{}');

  await cacheQuery('me', { name: 'First' });

  expect(await AsyncStorage.getItem(outdatedKey)).toBeNull();
});
