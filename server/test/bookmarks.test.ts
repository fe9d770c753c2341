import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_BOOKMARK_COUNT } from '../src/modules/bookmarks/limits.js';
import { createManyBookmarks } from './support/factories/bookmarks.js';
import { createPlace, MYEONGDONG } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createBlock, createFollow, createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
let member: Member;
beforeEach(async () => {
  member = await createMember(server);
});

async function createBookmark(body = {}) {
  const place = await createPlace(server);
  return (await member.client.put(`/bookmarks/${place.id}`).send(body).expect(200)).body;
}

async function createTappedPost(visibility: string) {
  const author = await createMember(server);
  const post = await createPost(server, author, { places: [{ name: 'Home', ...MYEONGDONG }], visibility });
  return { author, post, placeId: post.placeIds[0] };
}

const listBookmarks = async (query = {}) =>
  (await member.client.get('/bookmarks').query(query).expect(200)).body;
const getChanges = async (since?: string) =>
  (await member.client.get('/bookmarks/changes').query({ since }).expect(200)).body;

describe('PUT /bookmarks/:placeId', () => {
  it('saves a place without a request body', async () => {
    const place = await createPlace(server);

    const { body } = await member.client.put(`/bookmarks/${place.id}`).expect(200);

    expect(body).toMatchObject({ placeId: place.id, place: { nameOriginal: '명동교자' }, note: '' });
  });

  it('makes one bookmark from concurrent requests', async () => {
    const place = await createPlace(server);

    await Promise.all([1, 2, 3].map(() => member.client.put(`/bookmarks/${place.id}`).expect(200)));

    expect((await listBookmarks()).items).toHaveLength(1);
  });

  it.each([
    ['keeps the note when none is sent', {}, 'Go early'],
    ['replaces the note', { note: ' Go late ' }, 'Go late'],
    ['clears the note', { note: '' }, ''],
  ])('%s', async (_title, requestBody, expectedNote) => {
    const { placeId } = await createBookmark({ note: 'Go early' });

    const { body } = await member.client.put(`/bookmarks/${placeId}`).send(requestBody).expect(200);

    expect(body.note).toBe(expectedNote);
  });

  it('refuses a note over 10,000 characters', async () => {
    const place = await createPlace(server);

    const { body } = await member.client
      .put(`/bookmarks/${place.id}`)
      .send({ note: '가'.repeat(10_001) })
      .expect(422);

    expect(body.errors).toHaveProperty('note');
  });

  it("answers for another member's private place as for a missing one", async () => {
    const { placeId } = await createTappedPost('private');

    const hiddenResponse = await member.client.put(`/bookmarks/${placeId}`).expect(404);
    const missingResponse = await member.client.put(`/bookmarks/${randomUUID()}`).expect(404);

    expect(hiddenResponse.body).toEqual(missingResponse.body);
  });

  it("leaves the place's public figures unchanged", async () => {
    const { place } = await createBookmark();

    expect(place).toMatchObject({ postCount: 0, saveCount7d: 0 });
  });

  it('refuses a bookmark past the limit', async () => {
    await createManyBookmarks(server, member, MAX_BOOKMARK_COUNT);
    const place = await createPlace(server);

    const { body } = await member.client.put(`/bookmarks/${place.id}`).expect(409);

    expect(body.code).toBe('bookmark_limit');
  });
});

describe('DELETE /bookmarks/:placeId', () => {
  it('succeeds again once the bookmark is gone', async () => {
    const { placeId } = await createBookmark();

    await member.client.delete(`/bookmarks/${placeId}`).expect(204);
    await member.client.delete(`/bookmarks/${placeId}`).expect(204);

    expect((await listBookmarks()).items).toEqual([]);
  });

  it("keeps another member's bookmark of the same place", async () => {
    const { placeId } = await createBookmark();

    await (await createMember(server)).client.delete(`/bookmarks/${placeId}`).expect(204);

    expect((await listBookmarks()).items).toHaveLength(1);
  });
});

describe('GET /bookmarks', () => {
  it("lists nothing of another member's", async () => {
    await createBookmark();

    const { body } = await (await createMember(server)).client.get('/bookmarks').expect(200);

    expect(body.items).toEqual([]);
  });

  it('pages through bookmarks of the same instant without a repeat', async () => {
    await createManyBookmarks(server, member, 3);

    const firstPage = await listBookmarks({ limit: 2 });
    const secondPage = await listBookmarks({ limit: 2, cursor: firstPage.nextCursor });

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ placeId }) => placeId)).size).toBe(3);
    expect(secondPage.nextCursor).toBeNull();
  });

  it.each([
    ['the member', true],
    ['someone else', false],
  ])('after a post by %s, reports isVisited as %s', async (_title, isVisited) => {
    const { placeId } = await createBookmark();

    await createPost(server, isVisited ? member : await createMember(server), { places: [{ placeId }] });

    expect((await listBookmarks()).items).toMatchObject([{ isVisited }]);
  });

  it("keeps the member's own tapped place after its post is deleted", async () => {
    const post = await createPost(server, member, { places: [{ name: 'Stall', ...MYEONGDONG }] });
    await member.client.put(`/bookmarks/${post.placeIds[0]}`).expect(200);

    await member.client.delete(`/posts/${post.id}`).expect(204);

    expect((await listBookmarks()).items).toMatchObject([{ place: { nameOriginal: 'Stall' } }]);
  });

  it("omits another member's tapped place once its post is private", async () => {
    const { author, post, placeId } = await createTappedPost('public');
    await member.client.put(`/bookmarks/${placeId}`).expect(200);

    await author.client.patch(`/posts/${post.id}`).send({ visibility: 'private' }).expect(200);

    expect((await listBookmarks()).items).toEqual([]);
  });
});

describe('GET /bookmarks/changes', () => {
  it('returns nothing when nothing changed', async () => {
    await createBookmark();
    const { syncToken } = await getChanges();

    expect(await getChanges(syncToken)).toEqual({
      isReset: false,
      items: [],
      deletedPlaceIds: [],
      syncToken,
      hasMore: false,
    });
  });

  it('returns only the bookmark whose note changed', async () => {
    await createBookmark();
    const { placeId } = await createBookmark();
    const { syncToken } = await getChanges();

    await member.client.put(`/bookmarks/${placeId}`).send({ note: 'Closed on Mondays' });

    expect((await getChanges(syncToken)).items).toMatchObject([{ placeId, note: 'Closed on Mondays' }]);
  });

  it('returns a bookmark whose place was corrected', async () => {
    const { placeId } = await createBookmark();
    const { syncToken } = await getChanges();

    await server.database.updateTable('places').set({ isClosed: true }).where('id', '=', placeId).execute();

    expect((await getChanges(syncToken)).items).toMatchObject([{ place: { isClosed: true } }]);
  });

  it.each([
    ['the bookmark', (placeId) => member.client.delete(`/bookmarks/${placeId}`)],
    ['its place', (placeId) => server.database.deleteFrom('places').where('id', '=', placeId).execute()],
  ])('reports the deletion of %s', async (_title, deleteRow) => {
    const { placeId } = await createBookmark();
    const { syncToken } = await getChanges();

    await deleteRow(placeId);

    expect(await getChanges(syncToken)).toMatchObject({ items: [], deletedPlaceIds: [placeId] });
  });

  it('reports a bookmark that was removed and saved again as present', async () => {
    const { placeId } = await createBookmark();
    const { syncToken } = await getChanges();

    await member.client.delete(`/bookmarks/${placeId}`);
    await member.client.put(`/bookmarks/${placeId}`);

    expect(await getChanges(syncToken)).toMatchObject({ items: [{ placeId }], deletedPlaceIds: [] });
  });

  it('continues a long list on the next page', async () => {
    await createManyBookmarks(server, member, 260);

    const firstPage = await getChanges();
    const secondPage = await getChanges(firstPage.syncToken);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(new Set([...firstPage.items, ...secondPage.items].map(({ placeId }) => placeId)).size).toBe(260);
  });

  it('resets the copy when a block withdraws a tapped place', async () => {
    const { author, placeId } = await createTappedPost('followers');
    await createFollow(server, member, author);
    await member.client.put(`/bookmarks/${placeId}`).expect(200);
    const { syncToken } = await getChanges();

    await createBlock(server, author, member);

    expect(await getChanges(syncToken)).toMatchObject({ isReset: true, items: [] });
  });

  it('returns a withdrawn place once it is public again', async () => {
    const { author, post, placeId } = await createTappedPost('public');
    await member.client.put(`/bookmarks/${placeId}`).expect(200);
    await author.client.patch(`/posts/${post.id}`).send({ visibility: 'private' });
    const { syncToken } = await getChanges();

    await author.client.patch(`/posts/${post.id}`).send({ visibility: 'public' });

    expect((await getChanges(syncToken)).items).toMatchObject([{ placeId }]);
  });

  it('refuses a malformed token', async () => {
    await member.client.get('/bookmarks/changes').query({ since: 'nonsense' }).expect(422);
  });
});

it("deletes a user's bookmarks with the user, leaving no tombstone", async () => {
  await createBookmark();

  await server.database.deleteFrom('users').where('id', '=', member.id).execute();

  for (const table of ['bookmarks', 'deletedBookmarks'] as const) {
    expect(
      await server.database.selectFrom(table).selectAll().where('userId', '=', member.id).execute(),
    ).toEqual([]);
  }
});
