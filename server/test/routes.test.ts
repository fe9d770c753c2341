import { describe, expect, it } from 'vitest';
import { createPlace } from './support/factories/places.js';
import { createPost, hidePost } from './support/factories/posts.js';
import { createRoute, createStopPosts, getStops } from './support/factories/routes.js';
import { createBlock, createFollow, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function setUpRoute(postOverrides?: object[], routeOverrides = {}) {
  const owner = await createMember(server);
  const posts = await createStopPosts(server, owner, postOverrides);
  const route = await createRoute(owner, posts, routeOverrides);
  const path = `/routes/${route.id}`;
  const readRoute = async (viewer = owner) => (await viewer.client.get(path).expect(200)).body;
  return { owner, posts, route, path, readRoute };
}

describe('creating a route', () => {
  it('keeps the order of the stops and sums their legs', async () => {
    const owner = await createMember(server);
    const [south, middle, north] = await createStopPosts(server, owner);

    const route = await createRoute(owner, [middle, south, north]);

    expect(route.stops).toMatchObject([
      { order: 0, postId: middle.id, legDistanceM: 0 },
      { order: 1, postId: south.id, legDistanceM: 1112 },
      { order: 2, postId: north.id, legDistanceM: 2224 },
    ]);
    expect(route.distanceM).toBe(3336);
  });

  it('measures a leg across the 180° meridian the short way', async () => {
    const owner = await createMember(server);
    const places = [179.99, -179.99].map((lng) => ({ name: 'Taveuni', lat: -16.8, lng }));

    const route = await createRoute(owner, [await createPost(server, owner, { places })]);

    expect(route.distanceM).toBe(2129);
  });

  it('replaces the fields and creates nothing when its id is resent', async () => {
    const { owner, posts, route } = await setUpRoute();

    await createRoute(owner, posts.slice(1), { id: route.id, title: 'Resent' });

    const { body } = await owner.client.get('/routes').expect(200);
    expect(body.items).toMatchObject([{ id: route.id, title: 'Resent', stops: getStops(posts.slice(1)) }]);
  });

  it("refuses the id of another member's route", async () => {
    const { route, readRoute } = await setUpRoute();
    const member = await createMember(server);
    const stops = getStops(await createStopPosts(server, member));

    await member.client.post('/routes').send({ id: route.id, title: 'Other', stops }).expect(403);

    expect(await readRoute()).toMatchObject({ title: route.title });
  });

  it('makes it private by default', async () => {
    const { route } = await setUpRoute(undefined, { visibility: undefined });

    expect(route.visibility).toBe('private');
  });

  it.each([
    ['one stop', (stops) => ({ stops: stops.slice(0, 1) }), 'stops'],
    ['a repeated place', (stops) => ({ stops: [...stops, stops[0]] }), 'stops'],
    ['a place of another post', ([a, b, c]) => ({ stops: [a, { ...b, placeId: c.placeId }] }), 'stops'],
    ['a title of 81 characters', () => ({ title: '가'.repeat(81) }), 'title'],
    ['an unknown tag', () => ({ tagIds: ['unknown'] }), 'tagIds'],
  ])('refuses %s', async (_name, getOverrides, expectedField) => {
    const owner = await createMember(server);
    const stops = getStops(await createStopPosts(server, owner));

    const response = await owner.client
      .post('/routes')
      .send({ title: 'Walk', stops, ...getOverrides(stops) })
      .expect(422);

    expect(Object.keys(response.body.errors)).toEqual([expectedField]);
  });

  it('accepts 12 stops and refuses 13', async () => {
    const owner = await createMember(server);
    const stops = getStops(await createStopPosts(server, owner, Array(13).fill({})));

    await owner.client
      .post('/routes')
      .send({ title: 'Walk', stops: stops.slice(1) })
      .expect(201);
    await owner.client.post('/routes').send({ title: 'Walk', stops }).expect(422);
  });

  it("refuses another member's public posts and stores nothing", async () => {
    const member = await createMember(server);
    const stops = getStops(await createStopPosts(server, await createMember(server)));

    await member.client.post('/routes').send({ title: 'Walk', stops }).expect(422);

    expect((await member.client.get('/routes')).body.items).toEqual([]);
  });
});

describe('changing a route', () => {
  it('stays public when its stops are replaced', async () => {
    const { owner, posts, path, readRoute } = await setUpRoute();
    const stops = getStops(posts).reverse();

    await owner.client.patch(path).send({ stops }).expect(200);

    expect(await readRoute()).toMatchObject({ stops, visibility: 'public', title: 'Noodle walk' });
  });

  it('applies simultaneous edits one after the other', async () => {
    const { owner, posts, path, readRoute } = await setUpRoute();
    const stops = getStops(posts);

    await Promise.all(
      [stops.slice(1), stops.slice(0, 2)].map((stops) =>
        owner.client.patch(path).send({ stops }).expect(200),
      ),
    );

    expect((await readRoute()).stops).toHaveLength(2);
  });

  it.each(['patch', 'delete'])('refuses %s from another member', async (method) => {
    const { path } = await setUpRoute();
    const stranger = await createMember(server);

    await stranger.client[method](path).send({ title: 'Mine' }).expect(403);
  });

  it('keeps the posts of a deleted route', async () => {
    const { owner, posts, path } = await setUpRoute();

    await owner.client.delete(path).expect(204);

    await owner.client.get(path).expect(404);
    await owner.client.get(`/posts/${posts[0].id}`).expect(200);
  });
});

describe("changing a stop's post", () => {
  it('keeps 2 of 3 stops, with their distance, when a post is deleted', async () => {
    const { owner, posts, readRoute } = await setUpRoute();

    await owner.client.delete(`/posts/${posts[0].id}`).expect(204);

    expect(await readRoute()).toMatchObject({
      stops: getStops(posts.slice(1)),
      distanceM: 1112,
      visibility: 'public',
    });
  });

  it('makes the route private when simultaneous deletions leave 1 stop', async () => {
    const { owner, posts, readRoute } = await setUpRoute();

    await Promise.all(posts.slice(1).map(({ id }) => owner.client.delete(`/posts/${id}`).expect(204)));

    expect(await readRoute()).toMatchObject({
      stops: getStops([posts[0]]),
      distanceM: 0,
      visibility: 'private',
    });
  });

  it('refuses to publish a route left with 1 stop', async () => {
    const { owner, posts, path, readRoute } = await setUpRoute([{}, {}]);
    await owner.client.delete(`/posts/${posts[0].id}`);

    await owner.client.patch(path).send({ visibility: 'public' }).expect(422);

    expect((await readRoute()).visibility).toBe('private');
  });

  it('removes the stop of a place that leaves its post', async () => {
    const { owner, posts, readRoute } = await setUpRoute();
    const places = [{ placeId: (await createPlace(server)).id }];

    await owner.client.patch(`/posts/${posts[1].id}`).send({ places }).expect(200);

    expect((await readRoute()).stops).toMatchObject(getStops([posts[0], posts[2]]));
  });

  it('keeps the stop of a place that stays in an edited post', async () => {
    const { owner, posts, readRoute } = await setUpRoute();
    const placeIds = [(await createPlace(server)).id, posts[1].placeIds[0]];

    const response = await owner.client
      .patch(`/posts/${posts[1].id}`)
      .send({ places: placeIds.map((placeId) => ({ placeId })) });

    expect(response.body.placeIds).toEqual(placeIds);
    expect((await readRoute()).stops).toMatchObject(getStops(posts));
  });
});

describe('who sees a route', () => {
  it('shows a stranger only the stops of public posts, renumbered and with their distance', async () => {
    const { posts, readRoute } = await setUpRoute([
      { visibility: 'private' },
      {},
      { visibility: 'followers' },
      {},
      {},
    ]);
    await hidePost(server, posts[4].id);

    const route = await readRoute(await createMember(server));

    expect(route.stops).toMatchObject([
      { order: 0, postId: posts[1].id, legDistanceM: 0 },
      { order: 1, postId: posts[3].id },
    ]);
    expect(route.distanceM).toBe(2224);
  });

  it('shows a followers-only route to followers alone', async () => {
    const { owner, path } = await setUpRoute(undefined, { visibility: 'followers' });
    const [follower, stranger] = [await createMember(server), await createMember(server)];
    await createFollow(server, follower, owner);

    await follower.client.get(path).expect(200);
    await stranger.client.get(path).expect(404);
  });

  it('hides it from a blocked member', async () => {
    const { owner, path } = await setUpRoute();
    const blocked = await createMember(server);
    await createBlock(server, owner, blocked);

    await blocked.client.get(path).expect(404);
  });

  it('shows a route under review to its owner alone', async () => {
    const { route, path, readRoute } = await setUpRoute();
    await server.database.updateTable('routes').set({ hidden: true }).where('id', '=', route.id).execute();

    expect((await readRoute()).hidden).toBe(true);
    await (await createMember(server)).client.get(path).expect(404);
  });
});

describe('listing routes', () => {
  it('pages newest first', async () => {
    const { owner, posts, route: olderRoute } = await setUpRoute();
    server.clock.set(new Date(server.clock.now().getTime() + 1000));
    const newerRoute = await createRoute(owner, posts);

    const firstPage = (await owner.client.get('/routes?limit=1')).body;
    const secondPage = (await owner.client.get(`/routes?limit=1&cursor=${firstPage.nextCursor}`)).body;

    expect(firstPage.items).toEqual([newerRoute]);
    expect(secondPage).toEqual({ items: [olderRoute], nextCursor: null });
  });

  it("omits another member's private routes, and those with no visible stop", async () => {
    const { owner, posts, route } = await setUpRoute([
      {},
      { visibility: 'private' },
      { visibility: 'private' },
    ]);
    await createRoute(owner, posts, { visibility: 'private' });
    await createRoute(owner, posts.slice(1));

    const response = await (await createMember(server)).client.get(`/routes?ownerId=${owner.id}`);

    expect(response.body.items).toMatchObject([{ id: route.id }]);
  });
});
