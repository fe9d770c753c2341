import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_POSTS_PER_COLLECTION } from '../src/modules/collections/schemas.js';
import { createPost, hidePost } from './support/factories/posts.js';
import { createBlock, createMember, type Member } from './support/factories/users.js';
import { collectPagedIds } from './support/pagination.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
let owner: Member;
beforeEach(async () => {
  owner = await createMember(server);
});

async function createCollection(fields = {}) {
  return (
    await owner.client
      .post('/collections')
      .send({ title: 'Noodles', ...fields })
      .expect(201)
  ).body;
}

const getCollection = async (id: string) => (await owner.client.get(`/collections/${id}`).expect(200)).body;
const createPostIds = (count: number) =>
  Promise.all(Array.from({ length: count }, async () => (await createPost(server, owner)).id));

describe('POST /collections', () => {
  it('keeps the title, the tags and the order of the posts', async () => {
    const postIds = await createPostIds(3);

    const collection = await createCollection({ title: ' 빵지순례 ', tagIds: ['bakery'], postIds });

    expect(collection).toMatchObject({ title: '빵지순례', tagIds: ['bakery'], postIds, ownerId: owner.id });
    expect(collection.posts.map(({ id }) => id)).toEqual(postIds);
  });

  it.each([
    ['title', { title: '  ' }],
    ['tagIds', { title: 'Trip', tagIds: ['unknown'] }],
  ])('refuses an invalid %s', async (field, requestBody) => {
    const { body } = await owner.client.post('/collections').send(requestBody).expect(422);

    expect(body.errors).toHaveProperty(field);
  });

  it('replaces the fields and creates nothing when its id is resent', async () => {
    const { id } = await createCollection({ postIds: await createPostIds(1) });

    const collection = await createCollection({ id, title: 'Resent' });

    expect(collection).toMatchObject({ title: 'Resent', postIds: [] });
    expect(await collectPagedIds(owner, '/collections')).toEqual([id]);
  });

  it("refuses the id of another member's collection", async () => {
    const { id, title } = await createCollection();
    const member = await createMember(server);

    await member.client.post('/collections').send({ id, title: 'Other' }).expect(404);

    expect(await getCollection(id)).toMatchObject({ title });
  });

  it('creates nothing when a post is not visible', async () => {
    const post = await createPost(server, await createMember(server), { visibility: 'private' });

    await owner.client
      .post('/collections')
      .send({ title: 'Trip', postIds: [post.id] })
      .expect(422);

    expect(await collectPagedIds(owner, '/collections')).toEqual([]);
  });

  it('stops at 100 collections when requests arrive at once', async () => {
    const row = { ownerId: owner.id, title: 'Trip', tagIds: [], createdAt: server.clock.now() };
    await server.database.insertInto('collections').values(Array(99).fill(row)).execute();

    const responses = await Promise.all(
      [1, 2].map(() => owner.client.post('/collections').send({ title: 'Last' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe('GET /collections', () => {
  it("pages through the caller's collections only", async () => {
    const collections = [await createCollection(), await createCollection(), await createCollection()];
    await (await createMember(server)).client.post('/collections').send({ title: 'Other' });

    expect((await collectPagedIds(owner, '/collections')).sort()).toEqual(
      collections.map(({ id }) => id).sort(),
    );
  });

  it('gives a collection at most three covers', async () => {
    await createCollection({ postIds: await createPostIds(4) });

    const { body } = await owner.client.get('/collections').expect(200);

    expect(body.items[0].covers).toEqual(Array(3).fill({ photo: null, categoryIds: ['restaurant'] }));
  });
});

describe('PATCH /collections/:id', () => {
  it('renames a collection and keeps its tags and posts', async () => {
    const { id, postIds } = await createCollection({ tagIds: ['soup'], postIds: await createPostIds(1) });

    const { body } = await owner.client.patch(`/collections/${id}`).send({ title: 'Soups' }).expect(200);

    expect(body).toMatchObject({ title: 'Soups', tagIds: ['soup'], postIds });
  });

  it('replaces the posts, listing the additions first', async () => {
    const [removedId, keptId, addedId] = await createPostIds(3);
    const { id } = await createCollection({ postIds: [removedId, keptId] });

    const { body } = await owner.client
      .patch(`/collections/${id}`)
      .send({ postIds: [keptId, addedId] })
      .expect(200);

    expect(body.postIds).toEqual([addedId, keptId]);
  });
});

describe('the posts of a collection', () => {
  it("include another member's public post once, however often it is added", async () => {
    const { id } = await createCollection();
    const post = await createPost(server, await createMember(server));

    await Promise.all([1, 2].map(() => owner.client.put(`/collections/${id}/posts/${post.id}`).expect(204)));

    expect((await getCollection(id)).postIds).toEqual([post.id]);
  });

  it("cannot include another member's private post", async () => {
    const { id } = await createCollection();
    const post = await createPost(server, await createMember(server), { visibility: 'private' });

    await owner.client.put(`/collections/${id}/posts/${post.id}`).expect(404);
  });

  it('stop at the limit', async () => {
    const post = {
      authorId: owner.id,
      dishes: [],
      rating: 3,
      body: '',
      tagIds: [],
      visitDate: '2027-01-01',
      visibility: 'private' as const,
      createdAt: server.clock.now(),
      updatedAt: server.clock.now(),
    };
    const rows = Array.from({ length: MAX_POSTS_PER_COLLECTION + 1 }, () => ({
      ...post,
      id: crypto.randomUUID(),
    }));
    await server.database.insertInto('posts').values(rows).execute();
    const [extraId, ...postIds] = rows.map(({ id }) => id);
    const { id } = await createCollection({ postIds });

    const { body } = await owner.client.put(`/collections/${id}/posts/${extraId}`).expect(409);

    expect(body.code).toBe('collection_full');
  });

  it('lose a removed post', async () => {
    const { id, postIds } = await createCollection({ postIds: await createPostIds(2) });

    await owner.client.delete(`/collections/${id}/posts/${postIds[0]}`).expect(204);

    expect((await getCollection(id)).postIds).toEqual([postIds[1]]);
  });

  it.each([
    [
      'made private',
      (author, post) => author.client.patch(`/posts/${post.id}`).send({ visibility: 'private' }),
    ],
    ['deleted', (author, post) => author.client.delete(`/posts/${post.id}`)],
    ['hidden', (_author, post) => hidePost(server, post.id)],
    ['behind a block', (author) => createBlock(server, author, owner)],
  ])('omit a post that is %s', async (_title, withdrawPost) => {
    const author = await createMember(server);
    const post = await createPost(server, author);
    const { id } = await createCollection({ postIds: [post.id] });

    await withdrawPost(author, post);

    expect(await getCollection(id)).toMatchObject({ postIds: [], posts: [], covers: [] });
  });

  it('outlive the collection', async () => {
    const { id, postIds } = await createCollection({ postIds: await createPostIds(1) });

    await owner.client.delete(`/collections/${id}`).expect(204);

    await owner.client.get(`/collections/${id}`).expect(404);
    await owner.client.get(`/posts/${postIds[0]}`).expect(200);
  });
});

it.each([
  ['get', ''],
  ['patch', ''],
  ['delete', ''],
  ['put', '/posts/:postId'],
  ['delete', '/posts/:postId'],
])('answers %s /collections/:id%s with 404 for another member', async (method, suffix) => {
  const { id, postIds } = await createCollection({ postIds: await createPostIds(1) });
  const { client } = await createMember(server);

  await client[method](`/collections/${id}${suffix.replace(':postId', postIds[0])}`)
    .send({})
    .expect(404);
});
