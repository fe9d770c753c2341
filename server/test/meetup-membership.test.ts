import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/clock.js';
import {
  addAttendee,
  addRequester,
  buildMeetupInput,
  cancelMeetup,
  createMeetup,
  getMeetup,
  getTimeInHours,
  requestToJoin,
  setMemberState,
} from './support/factories/meetups.js';
import { createBlock, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const acceptMember = (meetup, member) => setMemberState(meetup.host, meetup, member, 'accepted');
const leaveMeetup = (meetup, member) => setMemberState(member, meetup, member, 'left');
const getRefusalCode = async (meetup, member?) =>
  (await requestToJoin(member ?? (await createMember(server)), meetup)).body.code;
const countStatus = (responses, expectedStatus) =>
  responses.filter(({ status }) => status === expectedStatus).length;

describe('seats', () => {
  it('becomes full with the second accepted member of 3 seats, and refuses further requests', async () => {
    const meetup = await createMeetup(server, { seats: 3 });
    await addAttendee(server, meetup);

    await addAttendee(server, meetup);

    expect((await getMeetup(meetup.host, meetup)).status).toBe('full');
    expect(await getRefusalCode(meetup)).toBe('meetup_full');
  });

  it('reopens a full meetup when a member leaves', async () => {
    const meetup = await createMeetup(server, { seats: 2 });
    const attendee = await addAttendee(server, meetup);

    await leaveMeetup(meetup, attendee).expect(200);

    expect(await getMeetup(meetup.host, meetup)).toMatchObject({ status: 'open', seatsLeft: 1 });
  });

  it('admits one of 20 concurrent accepts for the last seat', async () => {
    const meetup = await createMeetup(server, { seats: 2 });
    const requesters = await Promise.all(Array.from({ length: 20 }, () => addRequester(server, meetup)));

    const responses = await Promise.all(requesters.map((requester) => acceptMember(meetup, requester)));

    expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 19]);
    expect((await getMeetup(meetup.host, meetup)).members).toHaveLength(2);
  });

  it('takes one seat when an accept is repeated', async () => {
    const meetup = await createMeetup(server, { seats: 4 });
    const attendee = await addAttendee(server, meetup);

    await acceptMember(meetup, attendee).expect(200);

    expect((await getMeetup(meetup.host, meetup)).seatsLeft).toBe(2);
  });
});

describe('clashes', () => {
  it.each([
    [21, undefined],
    [21.01, 'meetup_clash'],
    [26.99, 'meetup_clash'],
    [27, undefined],
  ])('answers a request for hour %d, from the host of hour 24, with code %s', async (hours, expectedCode) => {
    const { host } = await createMeetup(server);

    const meetup = await createMeetup(server, { startsAt: getTimeInHours(server, hours) });

    expect(await getRefusalCode(meetup, host)).toBe(expectedCode);
  });

  it('ignores a cancelled meetup', async () => {
    const cancelledMeetup = await createMeetup(server);
    await cancelMeetup(cancelledMeetup);

    await requestToJoin(cancelledMeetup.host, await createMeetup(server)).expect(201);
  });

  it('admits a member to one of 8 clashing meetups whose hosts accept at once', async () => {
    const member = await createMember(server);
    const meetups = await Promise.all(Array.from({ length: 8 }, () => createMeetup(server)));
    for (const meetup of meetups) await addRequester(server, meetup, member);

    const responses = await Promise.all(meetups.map((meetup) => acceptMember(meetup, member)));

    expect([countStatus(responses, 200), countStatus(responses, 409)]).toEqual([1, 7]);
  });

  it('creates one meetup when a host sends the same one 5 times at once', async () => {
    const { client } = await createMember(server);
    const input = await buildMeetupInput(server);

    const responses = await Promise.all(Array.from({ length: 5 }, () => client.post('/meetups').send(input)));

    expect([countStatus(responses, 201), countStatus(responses, 409)]).toEqual([1, 4]);
  });
});

describe('requests', () => {
  it('refuses a cancelled meetup', async () => {
    const meetup = await createMeetup(server);
    await cancelMeetup(meetup);

    expect(await getRefusalCode(meetup)).toBe('meetup_cancelled');
  });

  it('refuses a meetup that is done', async () => {
    const meetup = await createMeetup(server);
    server.clock.advance(27 * HOUR_MS);

    expect(await getRefusalCode(meetup)).toBe('meetup_done');
  });

  it('allows a new request after a withdrawal', async () => {
    const meetup = await createMeetup(server);
    const requester = await addRequester(server, meetup);
    await leaveMeetup(meetup, requester).expect(200);

    expect((await requestToJoin(requester, meetup)).body.state).toBe('requested');
  });

  it('refuses a declined member, even after an attempt to leave', async () => {
    const meetup = await createMeetup(server);
    const requester = await addRequester(server, meetup);
    await setMemberState(meetup.host, meetup, requester, 'declined');
    await leaveMeetup(meetup, requester);

    expect(await getRefusalCode(meetup, requester)).toBe('meetup_declined');
  });

  it('does not let the host accept a withdrawn request', async () => {
    const meetup = await createMeetup(server);
    const requester = await addRequester(server, meetup);
    await leaveMeetup(meetup, requester);

    await acceptMember(meetup, requester).expect(409);
  });

  it('does not let a requester accept themselves', async () => {
    const meetup = await createMeetup(server);
    const requester = await addRequester(server, meetup);

    await setMemberState(requester, meetup, requester, 'accepted').expect(403);
  });

  it('does not let the host leave', async () => {
    const meetup = await createMeetup(server);

    await leaveMeetup(meetup, meetup.host).expect(403);
  });

  it('ends the chat access of a member whom the host removes', async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);
    const getMessages = () => attendee.client.get(`/chats/${meetup.chatId}/messages`);
    await getMessages().expect(200);

    await setMemberState(meetup.host, meetup, attendee, 'declined').expect(200);

    await getMessages().expect(404);
  });
});

describe('blocks', () => {
  it('answers a request from someone the host blocked like a missing meetup', async () => {
    const meetup = await createMeetup(server);
    const member = await createMember(server);
    await createBlock(server, meetup.host, member);

    await requestToJoin(member, meetup).expect(404);
  });

  it('refuses a request from someone who blocked an attendee', async () => {
    const meetup = await createMeetup(server);
    const member = await createMember(server);
    await createBlock(server, member, await addAttendee(server, meetup));

    expect(await getRefusalCode(meetup, member)).toBe('meetup_blocked');
  });

  it('refuses to accept a requester whom an attendee has blocked since, without saying why', async () => {
    const meetup = await createMeetup(server);
    const requester = await addRequester(server, meetup);
    await createBlock(server, await addAttendee(server, meetup), requester);

    expect((await acceptMember(meetup, requester)).body.code).toBe('requester_unavailable');
  });

  it('withdraws a pending request for good', async () => {
    const meetup = await createMeetup(server);
    const requester = await addRequester(server, meetup);

    await requester.client.put(`/blocks/${meetup.host.id}`).expect(204);
    await requester.client.delete(`/blocks/${meetup.host.id}`).expect(204);

    expect((await getMeetup(meetup.host, meetup)).requests).toEqual([]);
  });

  it('lets an attendee leave after blocking the host', async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);
    await createBlock(server, attendee, meetup.host);

    await leaveMeetup(meetup, attendee).expect(200);
  });
});
