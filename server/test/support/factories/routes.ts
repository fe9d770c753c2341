import type { TestServer } from '../server.js';
import { MYEONGDONG, createPlace } from './places.js';
import { createPost } from './posts.js';
import type { Member } from './users.js';

/** One post per entry of `overrides`, at places 0.01° apart on a meridian: legs of 1,112 m. */
export async function createStopPosts(
  server: TestServer,
  author: Member,
  overrides: object[] = [{}, {}, {}],
) {
  const posts = [];
  for (const [index, fields] of overrides.entries()) {
    const place = await createPlace(server, { lat: MYEONGDONG.lat + index * 0.01 });
    posts.push(await createPost(server, author, { places: [{ placeId: place.id }], ...fields }));
  }
  return posts;
}

export function getStops(posts: { id: string; placeIds: string[] }[]) {
  return posts.flatMap(({ id, placeIds }) => placeIds.map((placeId) => ({ postId: id, placeId })));
}

/** A public route through every place of `posts`. `overrides` are request fields. */
export async function createRoute(
  owner: Member,
  posts: { id: string; placeIds: string[] }[],
  overrides = {},
) {
  const response = await owner.client
    .post('/routes')
    .send({ title: 'Noodle walk', stops: getStops(posts), visibility: 'public', ...overrides })
    .expect(201);
  return response.body;
}

/** A link to the route, or without one to the owner's map. */
export async function createShareLink(owner: Member, route?: { id: string }) {
  const response = await owner.client
    .post('/share-links')
    .send({ targetType: route ? 'route' : 'map', targetId: route?.id })
    .expect(201);
  return response.body;
}

export function revokeShareLink(owner: Member, link: { token: string }) {
  return owner.client.patch(`/share-links/${link.token}`).send({ active: false }).expect(200);
}
