import { describe, expect, it } from 'vitest';
import { createPhoto } from './support/factories/media.js';
import { createPlace } from './support/factories/places.js';
import { createPost, hidePost } from './support/factories/posts.js';
import {
  createRoute,
  createShareLink,
  createStopPosts,
  getStops,
  revokeShareLink,
} from './support/factories/routes.js';
import { createBlock, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const getShared = ({ token }, client = server.visitor) => client.get(`/shared/${token}`);

describe('managing links', () => {
  it('gives a target one active link, even to simultaneous requests', async () => {
    const owner = await createMember(server);

    const [first, second] = await Promise.all([createShareLink(owner), createShareLink(owner)]);

    expect(second).toEqual(first);
    expect(first.url).toMatch(/^https:\/\/platepin\.example\/s\/[0-9a-f]{32}$/);
  });

  it('leaves a revoked link closed when the map is shared again', async () => {
    const owner = await createMember(server);
    const revokedLink = await createShareLink(owner);
    await revokeShareLink(owner, revokedLink);

    const newLink = await createShareLink(owner);

    await getShared(newLink).expect(200);
    const response = await getShared(revokedLink).expect(410);
    expect(response.body.message).toBe('This link is no longer available');
  });

  it('refuses to reactivate a link', async () => {
    const owner = await createMember(server);
    const link = await createShareLink(owner);
    await revokeShareLink(owner, link);

    await owner.client.patch(`/share-links/${link.token}`).send({ active: true }).expect(422);
  });

  it('lets only the owner revoke a link', async () => {
    const link = await createShareLink(await createMember(server));
    const stranger = await createMember(server);

    await stranger.client.patch(`/share-links/${link.token}`).send({ active: false }).expect(404);

    await getShared(link).expect(200);
  });

  it("lists the caller's active links", async () => {
    const owner = await createMember(server);
    await createShareLink(await createMember(server));
    await revokeShareLink(owner, await createShareLink(owner));
    const link = await createShareLink(owner, await createRoute(owner, await createStopPosts(server, owner)));

    const response = await owner.client.get('/share-links');

    expect(response.body.items).toEqual([{ ...link, routeTitle: 'Noodle walk' }]);
  });

  it.each(['private', 'followers'])('refuses a link to a %s route', async (visibility) => {
    const owner = await createMember(server);
    const route = await createRoute(owner, await createStopPosts(server, owner), { visibility });

    await owner.client.post('/share-links').send({ targetType: 'route', targetId: route.id }).expect(409);
  });

  it("refuses a link to another member's route", async () => {
    const owner = await createMember(server);
    const route = await createRoute(owner, await createStopPosts(server, owner));
    const stranger = await createMember(server);

    await stranger.client.post('/share-links').send({ targetType: 'route', targetId: route.id }).expect(403);
  });
});

describe('opening a link', () => {
  it.each(['0'.repeat(32), 'a%00b', 'x'.repeat(500)])(
    'answers 404 to an unknown token (%#)',
    async (token) => {
      await getShared({ token }).expect(404);
    },
  );

  it('shows one pin per place, with the latest public visit and the count of public visits', async () => {
    const owner = await createMember(server);
    const { placeIds } = await createPost(server, owner, { rating: 2, visitDate: '2027-01-01' });
    const places = [{ placeId: placeIds[0] }];
    await createPost(server, owner, { places, rating: 4, visitDate: '2027-01-02' });
    await createPost(server, owner, { places, rating: 1, visitDate: '2027-01-03', visibility: 'private' });

    const response = await getShared(await createShareLink(owner));

    expect(response.body.pins).toMatchObject([{ rating: 4, visitCount: 2, place: { postCount: 2 } }]);
  });

  it('pages the pins by latest visit, also within a post of several places', async () => {
    const owner = await createMember(server);
    const [a, b, c, d] = await Promise.all([1, 2, 3, 4].map(async () => (await createPlace(server)).id));
    const createVisit = (visitDate, placeIds) =>
      createPost(server, owner, { visitDate, places: placeIds.map((placeId) => ({ placeId })) });
    await createVisit('2027-01-01', [d, a]);
    await createVisit('2027-01-02', [a, b, c]);
    const link = await createShareLink(owner);

    const firstPage = (await getShared(link).query({ limit: 2 })).body;
    const lastPage = (await getShared(link).query({ limit: 2, cursor: firstPage.nextCursor })).body;

    expect(firstPage).toMatchObject({ pinCount: 4, pins: [{ place: { id: a } }, { place: { id: b } }] });
    expect(lastPage).toMatchObject({ nextCursor: null, pins: [{ place: { id: c } }, { place: { id: d } }] });
  });

  it("shows a route's link that route alone", async () => {
    const owner = await createMember(server);
    const posts = await createStopPosts(server, owner);
    await createRoute(owner, posts);
    const route = await createRoute(owner, posts.slice(1));

    const response = await getShared(await createShareLink(owner, route));

    expect(response.body).toMatchObject({ targetType: 'route', pins: [], routes: [{ id: route.id }] });
  });

  it("closes a route's link while the route is not public", async () => {
    const owner = await createMember(server);
    const route = await createRoute(owner, await createStopPosts(server, owner));
    const link = await createShareLink(owner, route);

    await owner.client.patch(`/routes/${route.id}`).send({ visibility: 'followers' });

    await getShared(link).expect(410);
  });

  it('refuses a blocked member', async () => {
    const [owner, blocked] = [await createMember(server), await createMember(server)];
    await createBlock(server, owner, blocked);

    await getShared(await createShareLink(owner), blocked.client).expect(404);
  });
});

describe('private content', () => {
  /** `readAll` reads everything that the link serves. */
  async function setUpLink(targetType: string) {
    const owner = await createMember(server);
    const publicPosts = await createStopPosts(server, owner);
    const route = await createRoute(owner, publicPosts);
    const { token } = await createShareLink(owner, targetType === 'route' ? route : undefined);
    const paths = [
      `/shared/${token}`,
      `/s/${token}`,
      `/s/${token}?route=${route.id}`,
      `/shared/${token}/preview.png`,
    ];
    const readAll = (client) =>
      Promise.all(
        paths.map(async (path) =>
          client
            .get(path)
            .expect(200)
            .then(({ text, body }) => text ?? body),
        ),
      );
    return { owner, publicPosts, route, readAll };
  }

  async function addPrivateContent({ owner, publicPosts, route }) {
    const photoKeys = [(await createPhoto(owner)).key];
    const tappedPost = await createPost(server, owner, {
      places: [{ name: 'Home', lat: 37.5, lng: 127.1 }],
      visibility: 'private',
    });
    const followersPost = await createPost(server, owner, { visibility: 'followers' });
    const reportedPost = await createPost(server, owner);
    await hidePost(server, reportedPost.id);
    await createPost(server, owner, {
      places: [{ placeId: publicPosts[0].placeIds[0] }],
      photoKeys,
      visitDate: '2027-01-10',
      visibility: 'private',
    });
    await createRoute(owner, publicPosts, { visibility: 'followers' });
    const stops = getStops([
      tappedPost,
      publicPosts[0],
      followersPost,
      ...publicPosts.slice(1),
      reportedPost,
    ]);
    await owner.client.patch(`/routes/${route.id}`).send({ stops }).expect(200);
  }

  it.each(['map', 'route'])('changes no byte of what a %s link serves', async (targetType) => {
    const link = await setUpLink(targetType);
    const expectedResponses = await link.readAll(server.visitor);

    await addPrivateContent(link);

    expect(await link.readAll(server.visitor)).toEqual(expectedResponses);
  });

  it('stays hidden from the owner, who previews what visitors see', async () => {
    const link = await setUpLink('map');
    await addPrivateContent(link);

    expect(await link.readAll(link.owner.client)).toEqual(await link.readAll(server.visitor));
  });

  it("such as the owner's email address is never served", async () => {
    const { owner, readAll } = await setUpLink('map');

    expect((await readAll(server.visitor)).join()).not.toContain(owner.email);
  });
});

describe('photos by token', () => {
  async function setUpPhoto() {
    const owner = await createMember(server);
    const post = await createPost(server, owner, { photoKeys: [(await createPhoto(owner)).key] });
    const link = await createShareLink(owner);
    const { photo } = (await getShared(link)).body.pins[0];
    return { owner, post, link, photo };
  }

  it.each(['url', 'thumbnailUrl'])("serves a public post's %s with no session", async (field) => {
    const { photo } = await setUpPhoto();

    await server.visitor.get(photo[field]).expect(200).expect('Cache-Control', 'private, no-cache');
  });

  it("serves the owner's avatar", async () => {
    const owner = await createMember(server);
    await owner.client.patch('/me').send({ avatarKey: (await createPhoto(owner)).key });

    const response = await getShared(await createShareLink(owner));

    await server.visitor.get(response.body.owner.avatarUrl).expect(200);
  });

  it('refuses a photo after its link is revoked', async () => {
    const { owner, link, photo } = await setUpPhoto();

    await revokeShareLink(owner, link);

    await server.visitor.get(photo.url).expect(410);
  });

  it('refuses a photo after its post becomes private', async () => {
    const { owner, post, photo } = await setUpPhoto();

    await owner.client.patch(`/posts/${post.id}`).send({ visibility: 'private' });

    await server.visitor.get(photo.url).expect(404);
  });

  it("refuses another member's public photo", async () => {
    const { photo } = await setUpPhoto();
    const { token } = await createShareLink(await createMember(server));

    await server.visitor.get(`/shared/${token}/media/${photo.key}`).expect(404);
  });

  it("refuses a route's link the photo of a post that is not on the route", async () => {
    const { owner, photo } = await setUpPhoto();
    const { token } = await createShareLink(
      owner,
      await createRoute(owner, await createStopPosts(server, owner)),
    );

    await server.visitor.get(`/shared/${token}/media/${photo.key}`).expect(404);
  });
});

it('compresses a shared map', async () => {
  const owner = await createMember(server);
  await createStopPosts(server, owner);

  await getShared(await createShareLink(owner)).expect('Content-Encoding', 'gzip');
});
