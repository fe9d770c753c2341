import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../src/clock.js';
import { decaySaveCountsJob } from '../src/modules/posts/place-statistics.js';
import { createPlace, SHIBUYA } from './support/factories/places.js';
import { createPost, hidePost } from './support/factories/posts.js';
import { createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();
let author: Member;
beforeEach(async () => {
  author = await createMember(server);
});

const NO_POSTS = { postCount: 0, saveCount7d: 0, averageRating: null, diets: [] };

const getPlace = async (placeId: string) => (await author.client.get(`/places/${placeId}`).expect(200)).body;
const editPost = (postId: string, update: object) =>
  author.client.patch(`/posts/${postId}`).send(update).expect(200);

describe("a place's figures", () => {
  it('count posts and ratings, and each author once in saveCount7d', async () => {
    const { id } = await createPlace(server);
    const places = [{ placeId: id }];

    await createPost(server, author, { places, rating: 5 });
    await createPost(server, author, { places, rating: 5 });
    await createPost(server, await createMember(server), { places, rating: 2 });

    expect(await getPlace(id)).toMatchObject({ postCount: 3, saveCount7d: 2, averageRating: 4 });
  });

  it('take no diet from a post with several places', async () => {
    const places = [{ placeId: (await createPlace(server)).id }, { placeId: (await createPlace(server)).id }];

    await createPost(server, author, { places, tagIds: ['halal'] });

    expect(await getPlace(places[0].placeId)).toMatchObject({ postCount: 1, diets: [] });
  });

  it('follow a changed rating', async () => {
    const { id, placeIds } = await createPost(server, author, { rating: 5 });

    await editPost(id, { rating: 2 });

    expect(await getPlace(placeIds[0])).toMatchObject({ averageRating: 2 });
  });

  it.each([
    ['made private', (id) => editPost(id, { visibility: 'private' })],
    ['limited to followers', (id) => editPost(id, { visibility: 'followers' })],
    [
      'moved to another place',
      async (id) => editPost(id, { places: [{ placeId: (await createPlace(server)).id }] }),
    ],
    ['hidden', (id) => hidePost(server, id)],
    ['deleted', (id) => author.client.delete(`/posts/${id}`)],
  ])('drop a post that is %s', async (_name, changePost) => {
    const post = await createPost(server, author, { tagIds: ['vegan'] });

    await changePost(post.id);

    expect(await getPlace(post.placeIds[0])).toMatchObject(NO_POSTS);
  });

  it('gain a post when it becomes public', async () => {
    const post = await createPost(server, author, { visibility: 'private', tagIds: ['vegan', 'spicy'] });

    await editPost(post.id, { visibility: 'public' });

    expect(await getPlace(post.placeIds[0])).toMatchObject({
      postCount: 1,
      averageRating: 4,
      diets: [{ id: 'vegan', source: 'members' }],
    });
  });

  it('stay exact when members post at the same places at once, in either order', async () => {
    const places = [{ placeId: (await createPlace(server)).id }, { placeId: (await createPlace(server)).id }];
    const members = await Promise.all(Array.from({ length: 12 }, () => createMember(server)));

    await Promise.all(
      members.map((member, index) =>
        createPost(server, member, { places: index % 2 ? places : places.toReversed() }),
      ),
    );

    expect(await getPlace(places[0].placeId)).toMatchObject({ postCount: 12, saveCount7d: 12 });
  });

  it.each([
    [6, 1],
    [7, 0],
  ])('have, %i days after a post, a saveCount7d of %i', async (dayCount, saveCount7d) => {
    const post = await createPost(server, author);
    server.clock.advance(dayCount * DAY_MS);

    await decaySaveCountsJob.run(null, server.dependencies);

    expect(await getPlace(post.placeIds[0])).toMatchObject({ postCount: 1, saveCount7d });
  });
});

describe('a tapped place', () => {
  async function isListedNearby(placeId: string, filter: string) {
    const response = await author.client
      .get('/places/nearby')
      .query({ ...SHIBUYA, filter })
      .expect(200);
    return response.body.items.some(({ id }) => id === placeId);
  }
  const createTappedPost = (visibility: string) =>
    createPost(server, author, { places: [{ name: 'Home', ...SHIBUYA }], visibility });

  it.each([
    ['public', true],
    ['followers', false],
    ['private', false],
  ])('with a %s post is listed nearby: %s', async (visibility, isExpected) => {
    const post = await createTappedPost(visibility);

    expect(await isListedNearby(post.placeIds[0], 'nearby')).toBe(isExpected);
  });

  it('is New from the day that it becomes public', async () => {
    const post = await createTappedPost('private');
    server.clock.advance(60 * DAY_MS);

    await editPost(post.id, { visibility: 'public' });

    expect(await isListedNearby(post.placeIds[0], 'new')).toBe(true);
  });
});

describe('a place with more than 100 posts', () => {
  it('counts them all, and takes its diets from the newest 100', async () => {
    const { placeIds } = await createPost(server, author, { tagIds: ['halal'] });
    const places = [{ placeId: placeIds[0] }];
    server.clock.advance(DAY_MS);

    for (let index = 0; index < 100; index++) await createPost(server, author, { places });

    expect(await getPlace(placeIds[0])).toMatchObject({ postCount: 101, diets: [] });
  });
});
