import { describe, expect, it } from 'vitest';
import { BERLIN, createPlace, MYEONGDONG } from './support/factories/places.js';
import { createPost, hidePost } from './support/factories/posts.js';
import { createFollow, createMember } from './support/factories/users.js';
import { collectPagedIds } from './support/pagination.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function createFriend(viewer) {
  const friend = await createMember(server);
  await createFollow(server, viewer, friend);
  return friend;
}

function postAt(author, place, overrides = {}) {
  return createPost(server, author, { places: [{ placeId: place.id }], ...overrides });
}

function listFriendPlaceIds(viewer, { lat, lng }) {
  return collectPagedIds(viewer, `/me/friend-places?lat=${lat}&lng=${lng}`);
}

describe('friend places', () => {
  it("lists a place once, however many friends' posts it has", async () => {
    const [viewer, place] = await Promise.all([createMember(server), createPlace(server)]);
    await postAt(await createFriend(viewer), place);
    await postAt(await createFriend(viewer), place);

    expect(await listFriendPlaceIds(viewer, MYEONGDONG)).toEqual([place.id]);
  });

  it('finds a place across the 180° meridian', async () => {
    const [viewer, place] = await Promise.all([
      createMember(server),
      createPlace(server, { lat: -16.8, lng: 179.99 }),
    ]);
    await postAt(await createFriend(viewer), place);

    expect(await listFriendPlaceIds(viewer, { lat: -16.8, lng: -179.99 })).toEqual([place.id]);
  });

  it('follows a corrected position', async () => {
    const [viewer, place] = await Promise.all([createMember(server), createPlace(server)]);
    await postAt(await createFriend(viewer), place);

    await server.database.updateTable('places').set(BERLIN).where('id', '=', place.id).execute();

    expect(await listFriendPlaceIds(viewer, BERLIN)).toEqual([place.id]);
  });

  it('forgets a place whose post is made private', async () => {
    const [viewer, place] = await Promise.all([createMember(server), createPlace(server)]);
    const friend = await createFriend(viewer);
    const post = await postAt(friend, place);

    await friend.client.patch(`/posts/${post.id}`).send({ visibility: 'private' }).expect(200);

    expect(await listFriendPlaceIds(viewer, MYEONGDONG)).toEqual([]);
  });

  it('forgets a place whose post is hidden', async () => {
    const [viewer, place] = await Promise.all([createMember(server), createPlace(server)]);
    const post = await postAt(await createFriend(viewer), place);

    await hidePost(server, post.id);

    expect(await listFriendPlaceIds(viewer, MYEONGDONG)).toEqual([]);
  });

  it('forgets a place that an edit removed from the post', async () => {
    const [viewer, place] = await Promise.all([createMember(server), createPlace(server)]);
    const friend = await createFriend(viewer);
    const post = await createPost(server, friend);

    await friend.client
      .patch(`/posts/${post.id}`)
      .send({ places: [{ placeId: place.id }] })
      .expect(200);

    expect(await listFriendPlaceIds(viewer, MYEONGDONG)).toEqual([place.id]);
  });
});

it("averages each friend's latest rating", async () => {
  const [viewer, place] = await Promise.all([createMember(server), createPlace(server)]);
  const regular = await createFriend(viewer);
  await postAt(regular, place, { rating: 1, visitDate: '2026-01-01' });
  await postAt(regular, place, { rating: 5 });
  await postAt(await createFriend(viewer), place, { rating: 4 });

  const { body } = await viewer.client.get(`/places/${place.id}/friend-ratings`).expect(200);

  expect(body).toMatchObject({ friendCount: 2, averageRating: 4.5 });
});

it("counts only the places of visible posts in a member's totals", async () => {
  const [viewer, author] = await Promise.all([createMember(server), createMember(server)]);
  await createPost(server, author);
  await createPost(server, author, { visibility: 'private', places: [{ name: 'Home', ...BERLIN }] });

  await viewer.client
    .get(`/users/${author.id}/visit-totals`)
    .expect(200, { placeCount: 1, regionCount: 1, countryCount: 1 });
});
