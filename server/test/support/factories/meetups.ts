import { HOUR_MS } from '../../../src/clock.js';
import type { TestServer } from '../server.js';
import { createPlace } from './places.js';
import { createMember, type Member } from './users.js';

export function getTimeInHours(server: TestServer, hours: number) {
  return new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
}

/** A valid request body: 4 seats in Myeongdong, in 24 hours. */
export async function buildMeetupInput(server: TestServer, overrides: Record<string, unknown> = {}) {
  return {
    placeId: overrides.placeId ?? (await createPlace(server)).id,
    startsAt: getTimeInHours(server, 24),
    seats: 4,
    tagIds: ['noodles'],
    note: 'Kalguksu and mandu',
    language: 'en',
    ...overrides,
  };
}

/** The response, with `host` replaced by the signed-in member. */
export async function createMeetup(
  server: TestServer,
  { host, ...overrides }: { host?: Member; [field: string]: unknown } = {},
) {
  const member = host ?? (await createMember(server));
  const input = await buildMeetupInput(server, overrides);
  const { body } = await member.client.post('/meetups').send(input).expect(201);
  return { ...body, host: member };
}

export function requestToJoin(member: Member, meetup) {
  return member.client.post(`/meetups/${meetup.id}/members`);
}

export function setMemberState(actor: Member, meetup, member: Member, state: string) {
  return actor.client.patch(`/meetups/${meetup.id}/members/${member.id}`).send({ state });
}

export function cancelMeetup(meetup, actor: Member = meetup.host) {
  return actor.client.post(`/meetups/${meetup.id}/cancel`);
}

export async function getMeetup(viewer: Member, meetup) {
  return (await viewer.client.get(`/meetups/${meetup.id}`).expect(200)).body;
}

export async function addRequester(server: TestServer, meetup, member?: Member) {
  const requester = member ?? (await createMember(server));
  await requestToJoin(requester, meetup).expect(201);
  return requester;
}

export async function addAttendee(server: TestServer, meetup, member?: Member) {
  const attendee = await addRequester(server, meetup, member);
  await setMemberState(meetup.host, meetup, attendee, 'accepted').expect(200);
  return attendee;
}
