/** Every kind of content, against every kind of viewer, on every read path. */
import { beforeAll, describe, expect, it } from 'vitest';
import { setTargetHidden } from '../src/modules/reports/targets.js';
import { createPhoto } from './support/factories/media.js';
import { MYEONGDONG } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createSnap, createStory } from './support/factories/publications.js';
import { createRoute, createStopPosts } from './support/factories/routes.js';
import { createBlock, createFollow, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const VIEWER_NAMES = ['author', 'follower', 'pendingFollower', 'stranger', 'blocked', 'blocker', 'visitor'];

const AUDIENCES = {
  public: ['author', 'follower', 'pendingFollower', 'stranger'],
  followers: ['author', 'follower'],
  private: ['author'],
  hidden: ['author'],
};

/** A list with a narrower purpose shows content to a subset of its audience. */
const SCOPES = {
  audience: () => true,
  publicOnly: (state) => state === 'public',
  following: (state, viewerName) =>
    ['public', 'followers'].includes(state) && ['author', 'follower'].includes(viewerName),
  friends: (_state, viewerName) => viewerName === 'follower',
};

const getPhotoUrl = (content) => (content.photo ?? content.photos[0]).url;
const getPlaceId = (post) => post.placeIds[0];

/** A read path shows the content when it answers 200 and, for a list, holds `getId(content)`. */
const createDetailPath = (getUrl) => ({ getUrl, scope: SCOPES.audience });
const createListPath = (getUrl, scope = SCOPES.audience, getId = ({ id }) => id) => ({
  getUrl,
  scope,
  getId,
});

function createFeedContentPaths(resource) {
  return {
    detail: createDetailPath(({ id }) => `/${resource}/${id}`),
    comments: createDetailPath(({ id }) => `/${resource}/${id}/comments`),
    photo: createDetailPath(getPhotoUrl),
    'Following feed': createListPath(() => '/feed/following?limit=100', SCOPES.following),
    'Discover feed': createListPath(() => '/feed/discover?limit=100', SCOPES.publicOnly),
  };
}

const CONTENT_KINDS = {
  post: {
    states: Object.keys(AUDIENCES),
    create: async (author, visibility) =>
      createPost(server, author, { visibility, photoKeys: [(await createPhoto(author)).key] }),
    readPaths: {
      ...createFeedContentPaths('posts'),
      profile: createListPath(({ authorId }) => `/users/${authorId}/posts?limit=100`),
      'profile map': createListPath(
        ({ authorId }) => `/users/${authorId}/places?limit=100`,
        SCOPES.audience,
        getPlaceId,
      ),
      'place posts': createListPath((post) => `/places/${getPlaceId(post)}/posts`, SCOPES.publicOnly),
      'friend ratings': createListPath(
        (post) => `/places/${getPlaceId(post)}/friend-ratings`,
        SCOPES.friends,
      ),
      'friends layer': createListPath(
        () => `/me/friend-places?lat=${MYEONGDONG.lat}&lng=${MYEONGDONG.lng}&limit=100`,
        SCOPES.friends,
        getPlaceId,
      ),
    },
  },
  snap: {
    states: ['public', 'hidden'],
    create: (author) => createSnap(author),
    readPaths: {
      ...createFeedContentPaths('snaps'),
      profile: createListPath(({ author }) => `/snaps?authorId=${author.id}`),
    },
  },
  story: {
    states: ['public', 'hidden'],
    create: (author) => createStory(author),
    readPaths: {
      ...createFeedContentPaths('stories'),
      profile: createListPath(({ author }) => `/stories?authorId=${author.id}`),
    },
  },
  route: {
    states: Object.keys(AUDIENCES),
    create: async (author, visibility) =>
      createRoute(author, await createStopPosts(server, author), { visibility }),
    readPaths: {
      detail: createDetailPath(({ id }) => `/routes/${id}`),
      profile: createListPath(({ ownerId }) => `/routes?ownerId=${ownerId}`),
    },
  },
  comment: {
    states: ['public', 'hidden'],
    async create(author) {
      const post = await createPost(server, await createMember(server));
      const { body } = await author.client.post(`/posts/${post.id}/comments`).send({ body: 'Nice.' });
      return { ...body, postId: post.id };
    },
    readPaths: { comments: createListPath(({ postId }) => `/posts/${postId}/comments`) },
  },
};

const viewers = {};
const contents = {};

beforeAll(async () => {
  for (const name of VIEWER_NAMES) {
    viewers[name] = name === 'visitor' ? { client: server.visitor } : await createMember(server);
  }
  const { author, follower, pendingFollower, blocked, blocker } = viewers;
  await createFollow(server, pendingFollower, author, 'pending');
  // A block outranks a follow.
  for (const viewer of [follower, blocked, blocker]) await createFollow(server, viewer, author);
  await createBlock(server, author, blocked);
  await createBlock(server, blocker, author);

  for (const [targetType, { states, create }] of Object.entries(CONTENT_KINDS)) {
    for (const state of states) {
      const content = await create(author, state === 'hidden' ? 'public' : state);
      const target = { targetType, targetId: content.id };
      if (state === 'hidden') await setTargetHidden(server.database, target, true, server.clock.now());
      contents[`${targetType} ${state}`] = content;
    }
  }
});

async function listViewersShown(content, { getUrl, getId }) {
  const responses = await Promise.all(VIEWER_NAMES.map((name) => viewers[name].client.get(getUrl(content))));
  return VIEWER_NAMES.filter((_name, index) => {
    const { status, text } = responses[index];
    return status === 200 && (!getId || text.includes(getId(content)));
  });
}

describe.each(Object.entries(CONTENT_KINDS))('%s', (targetType, { states, readPaths }) => {
  describe.each(states)('%s', (state) => {
    it.each(Object.entries(readPaths))(
      'reaches only its audience through the %s',
      async (_name, readPath) => {
        const expectedViewers = AUDIENCES[state].filter((viewerName) => readPath.scope(state, viewerName));

        expect(await listViewersShown(contents[`${targetType} ${state}`], readPath)).toEqual(expectedViewers);
      },
    );
  });
});
