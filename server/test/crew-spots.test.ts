import { describe, expect, it } from 'vitest';
import { addMember, createCrew, createOuting, createSpot, fetchItems } from './support/factories/crews.js';
import { getTimeInHours } from './support/factories/meetups.js';
import { createPlace, MYEONGDONG } from './support/factories/places.js';
import { createPost } from './support/factories/posts.js';
import { createBlock, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const listSpots = (viewer, crew) => fetchItems(viewer, `${crew.path}/spots`);
const sendVote = (member, crew, placeId) => member.client.put(`${crew.path}/vote`).send({ placeId });
const createTappedPost = (author, visibility) =>
  createPost(server, author, { places: [{ name: 'Home', ...MYEONGDONG }], visibility });

describe('a spot', () => {
  it('averages the ratings of members that the viewer may see', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    const places = [{ placeId: (await createSpot(server, crew)).id }];
    await createPost(server, crew.owner, { places, rating: 5 });
    await createPost(server, member, { places, rating: 4 });
    await createPost(server, crew.owner, { places, rating: 1, visibility: 'private' });
    await createPost(server, await createMember(server), { places, rating: 1 });

    expect(await listSpots(member, crew)).toMatchObject([{ averageRating: 4.5, ratingCount: 2 }]);
  });

  it('takes a new note from the member who shared it', async () => {
    const crew = await createCrew(server);
    const place = await createSpot(server, crew);

    await crew.owner.client.put(`${crew.path}/spots/${place.id}`).send({ note: 'Go early' });

    expect(await listSpots(crew.owner, crew)).toMatchObject([
      { note: 'Go early', addedBy: { id: crew.owner.id } },
    ]);
  });

  it('can be removed by the owner', async () => {
    const crew = await createCrew(server);
    const place = await createSpot(server, crew, await addMember(server, crew));

    await crew.owner.client.delete(`${crew.path}/spots/${place.id}`);

    expect(await listSpots(crew.owner, crew)).toEqual([]);
  });

  it('has no author or note across a block', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    await createSpot(server, crew);

    await createBlock(server, member, crew.owner);

    expect(await listSpots(member, crew)).toMatchObject([{ addedBy: null, note: '' }]);
  });
});

describe('a tapped place', () => {
  it('cannot be a spot or an outing while it is private', async () => {
    const crew = await createCrew(server);
    const [{ id: placeId }] = (await createTappedPost(crew.owner, 'private')).places;
    const { client } = crew.owner;

    const responses = [
      await client.put(`${crew.path}/spots/${placeId}`).send({}),
      await client
        .post(`${crew.path}/outings`)
        .send({ placeId, title: 'Dinner', startsAt: getTimeInHours(server, 1) }),
    ];

    expect(responses.map(({ status }) => status)).toEqual([422, 422]);
  });

  it('disappears from spots and outings when its post becomes private', async () => {
    const crew = await createCrew(server);
    const member = await addMember(server, crew);
    const post = await createTappedPost(crew.owner, 'public');
    const [{ id: placeId }] = post.places;
    await crew.owner.client.put(`${crew.path}/spots/${placeId}`).send({}).expect(204);
    await createOuting(server, crew, crew.owner, { placeId });

    await crew.owner.client.patch(`/posts/${post.id}`).send({ visibility: 'private' }).expect(200);

    expect(await listSpots(member, crew)).toEqual([]);
    expect(await fetchItems(member, `${crew.path}/outings`)).toEqual([]);
  });
});

describe('a vote', () => {
  it('moves to the spot chosen last', async () => {
    const crew = await createCrew(server);
    const first = await createSpot(server, crew);
    server.clock.advance(1000);
    const second = await createSpot(server, crew);
    await sendVote(crew.owner, crew, first.id);

    await sendVote(crew.owner, crew, second.id);

    expect(await listSpots(crew.owner, crew)).toMatchObject([
      { placeId: second.id, voteCount: 1, isViewerVote: true },
      { placeId: first.id, voteCount: 0, isViewerVote: false },
    ]);
  });

  it('stays when a vote for an unshared place is refused', async () => {
    const crew = await createCrew(server);
    await sendVote(crew.owner, crew, (await createSpot(server, crew)).id);

    await sendVote(crew.owner, crew, (await createPlace(server)).id).expect(404);

    expect(await listSpots(crew.owner, crew)).toMatchObject([{ voteCount: 1 }]);
  });

  it('can be retracted', async () => {
    const crew = await createCrew(server);
    await sendVote(crew.owner, crew, (await createSpot(server, crew)).id).expect(204);

    await sendVote(crew.owner, crew, null);

    expect(await listSpots(crew.owner, crew)).toMatchObject([{ voteCount: 0 }]);
  });

  it('is cleared by an outing at its spot', async () => {
    const crew = await createCrew(server);
    const { id: placeId } = await createSpot(server, crew);
    await sendVote(crew.owner, crew, placeId).expect(204);

    await createOuting(server, crew, crew.owner, { placeId });

    expect(await listSpots(crew.owner, crew)).toMatchObject([{ voteCount: 0 }]);
  });
});
