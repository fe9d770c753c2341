import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { postSchema } from '../src/modules/posts/schemas.js';
import { createPhoto } from './support/factories/media.js';
import { BERLIN, createPlace } from './support/factories/places.js';
import { buildPostInput, createPost } from './support/factories/posts.js';
import { collectPagedIds } from './support/pagination.js';
import { createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
let author: Member;
beforeEach(async () => {
  author = await createMember(server);
});

const sendPost = (input: object, member = author) => member.client.post('/posts').send(input);

describe('POST /posts', () => {
  it('keeps the order of places and photos', async () => {
    const place = await createPlace(server, { nameOriginal: '하동관' });
    const photos = [await createPhoto(author), await createPhoto(author)];

    const post = await createPost(server, author, {
      places: [{ name: 'Imbiss', ...BERLIN }, { placeId: place.id }],
      photoKeys: photos.map(({ key }) => key),
    });

    expect(post.places.map(({ nameOriginal }) => nameOriginal)).toEqual(['Imbiss', '하동관']);
    expect(post.photos).toEqual(photos);
  });

  it('answers with exactly the fields of its schema', async () => {
    const post = await createPost(server, author);

    expect(postSchema.parse(post)).toEqual(post);
  });

  it('is private unless the request says otherwise', async () => {
    expect((await createPost(server, author, { visibility: undefined })).visibility).toBe('private');
  });

  it('creates one post when the same id arrives twice at once and once later', async () => {
    const input = await buildPostInput(server, { places: [{ name: 'Imbiss', ...BERLIN }] });

    const responses = [...(await Promise.all([sendPost(input), sendPost(input)])), await sendPost(input)];

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await collectPagedIds(author, '/me/posts')).toEqual([input.id]);
    expect(
      await server.database.selectFrom('places').select('id').where('createdBy', '=', author.id).execute(),
    ).toHaveLength(1);
  });

  it("refuses the id of another member's post", async () => {
    const input = await buildPostInput(server);
    await sendPost(input);

    expect((await sendPost(input, await createMember(server))).body).toMatchObject({
      status: 409,
      code: 'id_conflict',
    });
  });

  it('does not bring back a deleted post', async () => {
    const input = await buildPostInput(server);
    await sendPost(input);
    await author.client.delete(`/posts/${input.id}`);

    expect((await sendPost(input)).body).toMatchObject({ status: 409, code: 'post_deleted' });
  });

  it('stores nothing when it refuses', async () => {
    const input = await buildPostInput(server, { places: [{ placeId: crypto.randomUUID() }] });

    await sendPost(input).expect(422);

    expect(await collectPagedIds(author, '/me/posts')).toEqual([]);
  });

  it.each([
    ['places', []],
    ['places', Array(11).fill({ name: 'Imbiss', ...BERLIN })],
    ['rating', 0],
    ['rating', 4.5],
    ['body', 'a'.repeat(2001)],
    ['photoKeys', Array.from('abcdefghijk')],
    ['tagIds', ['unknown']],
    ['visitDate', '2026-02-30'],
    ['visitDate', '0000-01-01'],
    ['visibility', 'friends'],
  ])('refuses an invalid %s (case %#)', async (field, value) => {
    const response = await sendPost(await buildPostInput(server, { [field]: value }));

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.errors)).toEqual([field]);
  });
});

describe('the visit date', () => {
  it.each(['Asia/Seoul', 'America/Los_Angeles'])(
    'does not shift when the server runs in %s',
    async (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      const post = await createPost(server, author, { visitDate: '2027-01-10' });

      const response = await author.client.patch(`/posts/${post.id}`).send({ rating: 5 });

      expect(response.body.visitDate).toBe('2027-01-10');
    },
  );

  it.each([
    ['2027-01-10T09:59:59Z', 422],
    ['2027-01-10T10:00:00Z', 201],
  ])('counts as future until it begins in UTC+14: at %s, status %i', async (now, expectedStatus) => {
    server.clock.set(now);

    await sendPost(await buildPostInput(server, { visitDate: '2027-01-11' })).expect(expectedStatus);
  });
});

describe('changing a post', () => {
  it('keeps the fields that an edit omits', async () => {
    const post = await createPost(server, author, { photoKeys: [(await createPhoto(author)).key] });

    const response = await author.client.patch(`/posts/${post.id}`).send({ body: 'Even better.' });

    expect(response.body).toEqual({ ...post, body: 'Even better.' });
  });

  it.each([
    ['patch', 'public', 403],
    ['delete', 'public', 403],
    ['patch', 'private', 404],
    ['delete', 'private', 404],
  ])("refuses to %s another member's %s post with %i", async (method, visibility, expectedStatus) => {
    const post = await createPost(server, author, { visibility });
    const stranger = await createMember(server);

    await stranger.client[method](`/posts/${post.id}`).send({ rating: 1 }).expect(expectedStatus);
  });

  it('no longer finds a deleted post', async () => {
    const post = await createPost(server, author);

    await author.client.delete(`/posts/${post.id}`).expect(204);

    await author.client.get(`/posts/${post.id}`).expect(404);
  });
});

describe('lists', () => {
  it('pages own posts by visit date, latest first', async () => {
    const ids = [];
    for (const visitDate of ['2027-01-02', '2027-01-05', '2026-12-31', '2027-01-02']) {
      ids.push((await createPost(server, author, { visitDate })).id);
      server.clock.advance(1);
    }

    expect(await collectPagedIds(author, '/me/posts')).toEqual([ids[1], ids[3], ids[0], ids[2]]);
  });

  it('pages posts created at the same instant at a place without repeats or gaps', async () => {
    const place = await createPlace(server);
    const posts = await Promise.all(
      Array.from({ length: 5 }, () => createPost(server, author, { places: [{ placeId: place.id }] })),
    );

    const ids = await collectPagedIds(author, `/places/${place.id}/posts`);

    expect(ids.sort()).toEqual(posts.map(({ id }) => id).sort());
  });
});
