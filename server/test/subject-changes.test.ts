import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/clock.js';
import {
  addMember,
  createCrew,
  createOuting,
  createSpot,
  endMembership,
  joinCrew,
  sendRsvp,
} from './support/factories/crews.js';
import {
  addAttendee,
  addRequester,
  cancelMeetup,
  createMeetup,
  setMemberState,
} from './support/factories/meetups.js';
import { buildPostInput } from './support/factories/posts.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';
import { connectSocket, startInstance } from './support/sockets.js';

const server = setUpTestServer();

async function connectMember(member) {
  return connectSocket(await startInstance(server), member);
}

const buildFrame = (subjectType: string, { id }) => ({ type: 'subject_change', subjectType, subjectId: id });

async function arrangeCrew() {
  const crew = await createCrew(server);
  const member = await addMember(server, crew);
  const observer = await addMember(server, crew);
  const place = await createSpot(server, crew, member);
  const outing = await createOuting(server, crew, member);
  return { crew, member, observer, place, outing };
}

const crewChanges = {
  'an edit': ({ crew }) => crew.owner.client.patch(crew.path).send({ name: 'Renamed' }),
  'a new owner': ({ crew, member }) =>
    crew.owner.client.put(`${crew.path}/owner`).send({ userId: member.id }),
  'a new member': ({ crew }) => addMember(server, crew),
  'a departure': ({ crew, member }) => endMembership(member, crew, member),
  'a new spot': ({ crew }) => createSpot(server, crew),
  'a removed spot': ({ crew, member, place }) => member.client.delete(`${crew.path}/spots/${place.id}`),
  'a vote': ({ crew, member, place }) => member.client.put(`${crew.path}/vote`).send({ placeId: place.id }),
  'a new outing': ({ crew }) => createOuting(server, crew),
  'a reply': ({ member, outing }) => sendRsvp(member, outing, 'yes'),
  'a pin': ({ crew, outing }) => crew.owner.client.put(`${outing.path}/pin`).send({ isPinned: true }),
  async 'a review'({ member, outing }) {
    server.clock.advance(25 * HOUR_MS);
    const fields = {
      places: [{ placeId: outing.placeId }],
      visitDate: outing.localDate,
      visibility: 'public',
    };
    await member.client
      .post('/posts')
      .send(await buildPostInput(server, fields))
      .expect(201);
  },
};

describe('a crew', () => {
  it.each(Object.keys(crewChanges))('tells its members of %s', async (changeName) => {
    const arrangement = await arrangeCrew();
    const socket = await connectMember(arrangement.observer);

    await crewChanges[changeName](arrangement);

    expect(await socket.waitForFrames('subject_change')).toEqual([buildFrame('crew', arrangement.crew)]);
  });

  it('tells a requester who is declined', async () => {
    const crew = await createCrew(server, { joinMode: 'approval' });
    const requester = await addMember(server, crew);
    const socket = await connectMember(requester);

    await endMembership(crew.owner, crew, requester);

    expect(await socket.waitForFrames('subject_change')).toEqual([buildFrame('crew', crew)]);
  });

  it('tells a non-member nothing', async () => {
    const [crew, otherCrew] = [await createCrew(server), await createCrew(server)];
    const outsider = await createMember(server);
    const instance = await startInstance(server);
    const [ownerSocket, socket] = [
      await connectSocket(instance, crew.owner),
      await connectSocket(instance, outsider),
    ];

    await createSpot(server, crew);
    await ownerSocket.waitForFrames('subject_change');
    await joinCrew(outsider, otherCrew);

    expect(await socket.waitForFrames('subject_change')).toEqual([buildFrame('crew', otherCrew)]);
  });
});

describe('a meetup', () => {
  it('tells its host of a withdrawn request', async () => {
    const meetup = await createMeetup(server);
    const requester = await addRequester(server, meetup);
    const socket = await connectMember(meetup.host);

    await setMemberState(requester, meetup, requester, 'left');

    expect(await socket.waitForFrames('subject_change')).toEqual([buildFrame('meetup', meetup)]);
  });

  it('tells its attendees of a cancellation', async () => {
    const meetup = await createMeetup(server);
    const socket = await connectMember(await addAttendee(server, meetup));

    await cancelMeetup(meetup);

    expect(await socket.waitForFrames('subject_change')).toEqual([buildFrame('meetup', meetup)]);
  });
});
