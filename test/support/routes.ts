import { createMember, createPost, listNearbyPlaces } from './accounts';

/** A member with one post per entry of `postFields`, each at its own indexed place. */
export async function createMemberWithPosts(postFields = [{}, {}, {}], profile = {}) {
  const account = await createMember(profile);
  const places = (await listNearbyPlaces(account)).filter(({ source }) => source !== 'user');
  const posts = [];
  for (const [index, fields] of postFields.entries())
    posts.push(await createPost(account, [places[index]], fields));
  return { account, posts, places };
}

export async function createRoute(account, posts, fields = {}) {
  const stops = posts.map(({ id, placeIds }) => ({ postId: id, placeId: placeIds[0] }));
  return (
    await account.http.post('/routes', { title: 'Noodle walk', stops, visibility: 'public', ...fields })
  ).data;
}

export async function listRoutes(account) {
  return (await account.http.get('/routes')).data.items;
}

/** Matches an accessible name that contains the place's original name. */
export function getNamePattern({ nameOriginal }) {
  return new RegExp(nameOriginal.replace(/[^\p{L}\p{N}]/gu, '.'));
}
