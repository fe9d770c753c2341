import type { TestServer } from '../server.js';
import { getTimeInHours } from './meetups.js';
import { createPlace } from './places.js';
import { createMember, type Member } from './users.js';

interface Resource {
  path: string;
}

type Crew = Resource & { owner: Member };

export const CREW_INPUT = {
  name: 'Noodle Club',
  description: 'Weekly',
  tagIds: ['noodles'],
  regionId: 'KR-11',
  joinMode: 'open',
};

/** The response, with `owner` replaced by the signed-in member, and the crew's `path`. */
export async function createCrew(server: TestServer, overrides = {}) {
  const owner = await createMember(server);
  const { body } = await owner.client
    .post('/crews')
    .send({ ...CREW_INPUT, ...overrides })
    .expect(201);
  return { ...body, owner, path: `/crews/${body.id}` };
}

export const joinCrew = (member: Member, crew: Crew) => member.client.post(`${crew.path}/members`);

export const approveMember = (actor: Member, crew: Crew, member: Member) =>
  actor.client.patch(`${crew.path}/members/${member.id}`).send({ state: 'active' });

export const endMembership = (actor: Member, crew: Crew, member: Member) =>
  actor.client.delete(`${crew.path}/members/${member.id}`);

/** A member of an open crew, or a requester of any other, one second after the previous one. */
export async function addMember(server: TestServer, crew: Crew) {
  server.clock.advance(1000);
  const member = await createMember(server);
  await joinCrew(member, crew).expect(201);
  return member;
}

export async function fetchBody(viewer: Member, path: string) {
  return (await viewer.client.get(path).expect(200)).body;
}

export async function fetchItems(viewer: Member, path: string) {
  return (await fetchBody(viewer, path)).items;
}

export async function listNotificationKinds(member: Member) {
  return (await fetchItems(member, '/notifications')).map(({ kind }: { kind: string }) => kind);
}

/** Returns the place. */
export async function createSpot(server: TestServer, crew: Crew, author: Member = crew.owner) {
  const place = await createPlace(server);
  await author.client.put(`${crew.path}/spots/${place.id}`).send({ note: 'Try the mandu' }).expect(204);
  return place;
}

/** In Myeongdong, in 24 hours. The response, with the outing's `path`. */
export async function createOuting(
  server: TestServer,
  crew: Crew,
  creator: Member = crew.owner,
  overrides = {},
) {
  const input = {
    title: 'Dinner',
    placeId: (await createPlace(server)).id,
    startsAt: getTimeInHours(server, 24),
    ...overrides,
  };
  const { body } = await creator.client.post(`${crew.path}/outings`).send(input).expect(201);
  return { ...body, path: `/outings/${body.id}` };
}

export const sendRsvp = (member: Member, outing: Resource, response: string) =>
  member.client.put(`${outing.path}/rsvp`).send({ response });
