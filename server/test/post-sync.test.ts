import { beforeEach, describe, expect, it } from 'vitest';
import { replaceSyncEpoch } from '../src/database/sync-epoch.js';
import { createPost, hidePost } from './support/factories/posts.js';
import { createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
let author: Member;
beforeEach(async () => {
  author = await createMember(server);
});

async function getChanges(since?: string, limit?: number) {
  return (await author.client.get('/me/posts/changes').query({ since, limit }).expect(200)).body;
}

describe('GET /me/posts/changes', () => {
  it("returns all of the caller's posts, and only those, without a token", async () => {
    const post = await createPost(server, author, { visibility: 'private' });
    await createPost(server, await createMember(server));

    expect(await getChanges()).toMatchObject({ items: [post], deletedIds: [], hasMore: false });
  });

  it('returns nothing when nothing changed', async () => {
    await createPost(server, author);
    const { syncToken } = await getChanges();

    expect(await getChanges(syncToken)).toEqual({
      isReset: false,
      items: [],
      deletedIds: [],
      hasMore: false,
      syncToken,
    });
  });

  it.each([
    ['an edit', (post) => author.client.patch(`/posts/${post.id}`).send({ rating: 1 }), { rating: 1 }],
    [
      'a like',
      async (post) => (await createMember(server)).client.put(`/posts/${post.id}/like`),
      { likeCount: 1 },
    ],
    ['hiding', (post) => hidePost(server, post.id), { hidden: true }],
    [
      'a correction of its place',
      (post) =>
        server.database.updateTable('places').set({ lat: 37.5 }).where('id', '=', post.placeIds[0]).execute(),
      { places: [{ lat: 37.5 }] },
    ],
  ])('returns only the post affected by %s', async (_name, changePost, expectedFields) => {
    const post = await createPost(server, author);
    await createPost(server, author);
    const { syncToken } = await getChanges();

    await changePost(post);

    expect((await getChanges(syncToken)).items).toMatchObject([{ id: post.id, ...expectedFields }]);
  });

  it('reports a deletion', async () => {
    const post = await createPost(server, author);
    const { syncToken } = await getChanges();

    await author.client.delete(`/posts/${post.id}`);

    expect(await getChanges(syncToken)).toMatchObject({ items: [], deletedIds: [post.id] });
  });

  it('starts over after a restore has replaced the sync epoch', async () => {
    const post = await createPost(server, author);
    const { syncToken } = await getChanges();

    await replaceSyncEpoch(server.database);

    expect(await getChanges(syncToken)).toMatchObject({ isReset: true, items: [{ id: post.id }] });
  });

  it('misses nothing when it is polled during concurrent writes', async () => {
    const receivedIds = new Set();
    let syncToken;
    async function synchronize() {
      for (let hasMore = true; hasMore;) {
        const changes = await getChanges(syncToken, 3);
        for (const { id } of changes.items) receivedIds.add(id);
        ({ syncToken, hasMore } = changes);
      }
    }
    const writes = Array.from({ length: 20 }, () => createPost(server, author));

    for (const write of writes) await Promise.all([write, synchronize()]);
    await synchronize();

    expect(receivedIds.size).toBe(20);
  });
});
