import { beforeAll, describe, expect, it } from 'vitest';
import { createPhoto } from './support/factories/media.js';
import { BERLIN } from './support/factories/places.js';
import { buildPostInput, createPost, hidePost } from './support/factories/posts.js';
import { createBlock, createFollow, createMember, type Member } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const VIEWER_NAMES = ['author', 'follower', 'pendingFollower', 'followee', 'stranger', 'blocked', 'blocker'];
const EXPECTED_VIEWERS = {
  public: ['author', 'follower', 'pendingFollower', 'followee', 'stranger'],
  followers: ['author', 'follower'],
  private: ['author'],
  hidden: ['author'],
};

const POST_REQUESTS = {
  'the post': (client, post) => client.get(`/posts/${post.id}`),
  'its photo': (client, post) => client.get(post.photos[0].url),
  'its thumbnail': (client, post) => client.get(post.photos[0].thumbnailUrl),
  'its comments': (client, post) => client.get(`/posts/${post.id}/comments`),
  liking: (client, post) => client.put(`/posts/${post.id}/like`),
  commenting: (client, post) => client.post(`/posts/${post.id}/comments`).send({ body: 'Nice.' }),
};

const viewers: Record<string, Member> = {};

beforeAll(async () => {
  for (const name of VIEWER_NAMES) viewers[name] = await createMember(server);
  const { author, follower, pendingFollower, followee, blocked, blocker } = viewers;
  await createFollow(server, follower, author);
  await createFollow(server, pendingFollower, author, 'pending');
  await createFollow(server, author, followee);
  // A block outranks a follow.
  await createFollow(server, blocked, author);
  await createBlock(server, author, blocked);
  await createBlock(server, blocker, author);
});

async function createPostInState(state: string, overrides = {}) {
  const { author } = viewers;
  const post = await createPost(server, author, {
    visibility: state === 'hidden' ? 'public' : state,
    photoKeys: [(await createPhoto(author)).key],
    ...overrides,
  });
  if (state === 'hidden') await hidePost(server, post.id);
  return post;
}

/** The viewers whose request succeeds. Every other viewer must get a 404. */
async function listAdmittedViewers(sendRequest) {
  const responses = await Promise.all(VIEWER_NAMES.map((name) => sendRequest(viewers[name].client)));
  for (const response of responses) if (!response.ok) expect(response.status).toBe(404);
  return VIEWER_NAMES.filter((_name, index) => responses[index].ok);
}

describe.each(Object.entries(EXPECTED_VIEWERS))('a %s post', (state, expectedViewers) => {
  it.each(Object.entries(POST_REQUESTS))('admits only its audience to %s', async (_name, sendRequest) => {
    const post = await createPostInState(state);

    expect(await listAdmittedViewers((client) => sendRequest(client, post))).toEqual(expectedViewers);
    await sendRequest(server.visitor, post).expect(401);
  });

  it('is listed at its place only if it is public', async () => {
    const post = await createPostInState(state);

    const names = [];
    for (const name of VIEWER_NAMES) {
      const { body } = await viewers[name].client.get(`/places/${post.placeIds[0]}/posts`);
      if (body.items.length > 0) names.push(name);
    }

    expect(names).toEqual(state === 'public' ? expectedViewers : []);
  });
});

describe.each(['followers', 'private', 'hidden'])('the tapped place of a %s post', (state) => {
  const createTappedPlaceId = async () =>
    (await createPostInState(state, { places: [{ name: 'Home', ...BERLIN }] })).placeIds[0];

  it.each(['', '/posts'])("opens /places/:id%s only for the post's audience", async (suffix) => {
    const placeId = await createTappedPlaceId();

    expect(await listAdmittedViewers((client) => client.get(`/places/${placeId}${suffix}`))).toEqual(
      EXPECTED_VIEWERS[state],
    );
  });

  it('cannot be posted at by a stranger', async () => {
    const input = await buildPostInput(server, { places: [{ placeId: await createTappedPlaceId() }] });

    await viewers.stranger.client.post('/posts').send(input).expect(422);
  });
});

describe("another member's response", () => {
  it('is the same for a private post and a missing one', async () => {
    const post = await createPostInState('private');
    const { client } = viewers.stranger;

    expect((await client.get(`/posts/${post.id}`)).body).toEqual(
      (await client.get(`/posts/${crypto.randomUUID()}`)).body,
    );
  });

  it('describes the author without email or position', async () => {
    const post = await createPostInState('public');

    const { body } = await viewers.stranger.client.get(`/posts/${post.id}`);

    expect(Object.keys(body.author)).toEqual(['id', 'displayName', 'avatarUrl']);
  });
});
