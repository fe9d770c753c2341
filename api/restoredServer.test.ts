import { randomUUID } from 'node:crypto';

import { setSession } from '@/stores/sessionStore';
import { installAndroidStorage } from '@/test/fakes/androidStorage';
import { createFakeDevice } from '@/test/fakes/fakeDevice';
import { createMember, createPost, listNearbyPlaces } from '@/test/support/accounts';
import { listServerPosts } from '@/test/support/postDrafts';

import { loadAccountData } from './accountData';
import { bookmarksQuery } from './bookmarkSync';
import { setApiUrl } from './client';
import { getSyncedPosts, syncedPostsQuery } from './postSync';
import { sendQueuedPosts } from './postUpload';
import { queryClient } from './queryClient';

// To the server, a phone that synced before a restore holds a token of another epoch and rows that it lacks.
const EARLIER_TOKEN = Buffer.from(JSON.stringify([1e9, 'earlier epoch'])).toString('base64url');

installAndroidStorage();
const { files } = createFakeDevice({}).adapters;
let account;
let places;

beforeEach(async () => {
  setApiUrl(process.env.TEST_API_URL);
  account = await createMember();
  places = await listNearbyPlaces(account);
  setSession({ token: account.token, userId: account.user.id, isOnboarded: true });
  await loadAccountData(account.user.id, files);
});
afterEach(() => queryClient.clear());

async function syncPostsAfterRestore(cachedPosts) {
  queryClient.setQueryData(syncedPostsQuery.queryKey, { posts: cachedPosts, syncToken: EARLIER_TOKEN });
  await queryClient.fetchQuery({ ...syncedPostsQuery, staleTime: 0 });
  await sendQueuedPosts({ userId: account.user.id, files, isActive: () => true });
}

function syncBookmarksAfterRestore(cachedItems) {
  queryClient.setQueryData(bookmarksQuery.queryKey, { items: cachedItems, syncToken: EARLIER_TOKEN });
  return queryClient.fetchQuery({ ...bookmarksQuery, staleTime: 0 });
}

const createPrivatePost = () => createPost(account, [places[0]], { visibility: 'private' });
const listServerBookmarks = async () => (await account.http.get('/bookmarks')).data.items;

describe('after the server is restored from a backup', () => {
  it('the phone receives the posts whose revisions its token would skip', async () => {
    const post = await createPrivatePost();

    await syncPostsAfterRestore([]);

    expect(getSyncedPosts().posts).toMatchObject([{ id: post.id }]);
  });

  it('the phone resends a post that the backup lacks, without its lost photo', async () => {
    const keptPost = await createPrivatePost();
    const lostPost = { ...keptPost, id: randomUUID(), body: 'After the backup', photos: [{ key: 'lost' }] };

    await syncPostsAfterRestore([keptPost, lostPost]);

    expect(await listServerPosts(account)).toMatchObject([
      { id: lostPost.id, body: 'After the backup', visibility: 'private', photos: [] },
      { id: keptPost.id },
    ]);
  });

  it('the phone drops a post that the backup has as deleted', async () => {
    const post = await createPrivatePost();
    await account.http.delete(`/posts/${post.id}`);

    await syncPostsAfterRestore([post]);

    expect(getSyncedPosts().posts).toEqual([]);
  });

  it('the phone resends a bookmark that the backup lacks', async () => {
    const bookmark = { placeId: places[0].id, note: 'After the backup' };

    await syncBookmarksAfterRestore([bookmark]);

    expect(await listServerBookmarks()).toMatchObject([bookmark]);
  });

  it('the phone drops a bookmark that the backup has as deleted', async () => {
    const { data: bookmark } = await account.http.put(`/bookmarks/${places[0].id}`, {});
    await account.http.delete(`/bookmarks/${places[0].id}`);

    const { items } = await syncBookmarksAfterRestore([bookmark]);

    expect(items).toEqual([]);
  });
});
