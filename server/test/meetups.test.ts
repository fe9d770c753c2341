import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../src/clock.js';
import { removeUserFromMeetups } from '../src/modules/meetups/service.js';
import { sendPostPromptsJob } from '../src/modules/meetups/notifications.js';
import {
  addAttendee,
  addRequester,
  buildMeetupInput,
  cancelMeetup,
  createMeetup,
  getMeetup,
  getTimeInHours,
  setMemberState,
} from './support/factories/meetups.js';
import { createPlace } from './support/factories/places.js';
import { createBlock, createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function postMeetup(overrides, host?) {
  const { client } = host ?? (await createMember(server));
  return client.post('/meetups').send(await buildMeetupInput(server, overrides));
}

async function listNotifications(member) {
  return (await member.client.get('/notifications').expect(200)).body.items;
}

const listNotificationKinds = async (member) => (await listNotifications(member)).map(({ kind }) => kind);

async function hideByReports(meetup) {
  for (let index = 0; index < 3; index++) {
    const { client } = await createMember(server);
    await client.post('/reports').send({ targetType: 'meetup', targetId: meetup.id }).expect(201);
  }
}

describe('creating a meetup', () => {
  it('gives the host the first seat', async () => {
    expect(await createMeetup(server, { seats: 3 })).toMatchObject({
      status: 'open',
      seatsLeft: 2,
      viewerState: 'host',
    });
  });

  it('states the 1-hour minimum for a start in 30 minutes', async () => {
    const { status, body } = await postMeetup({ startsAt: getTimeInHours(server, 0.5) });

    expect([status, body.errors]).toEqual([422, { startsAt: 'Choose a time at least 1 hour from now.' }]);
  });

  it.each([1, 30 * 24])('accepts a start exactly %d hours ahead', async (hours) => {
    expect((await postMeetup({ startsAt: getTimeInHours(server, hours) })).status).toBe(201);
  });

  it.each([
    ['startsAt', '2027-02-09T03:00:01Z'],
    ['startsAt', '2027-01-12T19:00:00'],
    ['seats', 1],
    ['seats', 9],
    ['note', '맛'.repeat(301)],
    ['tagIds', ['unknown']],
    ['language', 'fr'],
    ['placeId', crypto.randomUUID()],
  ])('refuses an invalid %s (%#)', async (field, value) => {
    const { status, body } = await postMeetup({ [field]: value });

    expect([status, Object.keys(body.errors)]).toEqual([422, [field]]);
  });

  it('refuses a tapped place that is not public, even from its creator', async () => {
    const host = await createMember(server);
    const place = await createPlace(server, { source: 'user', createdBy: host.id });

    expect((await postMeetup({ placeId: place.id }, host)).body.errors).toHaveProperty('placeId');
  });

  it('refuses a time that clashes with a meetup the host attends', async () => {
    const host = await addAttendee(server, await createMeetup(server));

    expect((await postMeetup({}, host)).body.code).toBe('meetup_clash');
  });

  it("reports the place's offset, zone label and calendar date", async () => {
    expect(await createMeetup(server, { startsAt: '2027-01-11T16:00:00Z' })).toMatchObject({
      localDate: '2027-01-12',
      timeZone: { id: 'Asia/Seoul', utcOffsetMinutes: 540, labels: { en: 'Seoul time' } },
    });
  });
});

describe('status', () => {
  it('becomes done 3 hours after the start, without a job', async () => {
    const meetup = await createMeetup(server);

    server.clock.advance(27 * HOUR_MS - 1);
    const before = await getMeetup(meetup.host, meetup);
    server.clock.advance(1);
    const after = await getMeetup(meetup.host, meetup);

    expect([before.status, after.status]).toEqual(['open', 'done']);
  });

  it('lets only the host cancel', async () => {
    const meetup = await createMeetup(server);

    await cancelMeetup(meetup, await addAttendee(server, meetup)).expect(403);
  });

  it('refuses to cancel a meetup that is done', async () => {
    const meetup = await createMeetup(server);
    server.clock.advance(27 * HOUR_MS);

    await cancelMeetup(meetup).expect(409);
  });
});

describe('visibility', () => {
  it('shows a requester the host and the seat count, but no member, request or chat', async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);

    const detail = await getMeetup(await addRequester(server, meetup), meetup);

    expect(detail).toMatchObject({
      hostId: meetup.host.id,
      seatsLeft: 2,
      members: [],
      requests: [],
      chatId: null,
    });
    expect(JSON.stringify(detail)).not.toContain(attendee.id);
  });

  it('shows an attendee the members, but no request', async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);
    await addRequester(server, meetup);

    expect(await getMeetup(attendee, meetup)).toMatchObject({
      members: [{ userId: meetup.host.id }, { userId: attendee.id }],
      requests: [],
    });
  });

  it("shows the host each requester's bio and shared tastes", async () => {
    const meetup = await createMeetup(server);
    await addRequester(
      server,
      meetup,
      await createMember(server, { bio: 'Hi', tasteTags: ['sushi', 'tea', 'wine'] }),
    );

    expect((await getMeetup(meetup.host, meetup)).requests).toMatchObject([
      { bio: 'Hi', sharedTagIds: ['sushi'] },
    ]);
  });

  it('counts pending requests for the host only', async () => {
    const meetup = await createMeetup(server);
    const requester = await addRequester(server, meetup);

    const details = [await getMeetup(meetup.host, meetup), await getMeetup(requester, meetup)];

    expect(details.map(({ requestCount }) => requestCount)).toEqual([1, 0]);
  });

  it('is missing for strangers after three reports', async () => {
    const meetup = await createMeetup(server);

    await hideByReports(meetup);

    await (await createMember(server)).client.get(`/meetups/${meetup.id}`).expect(404);
  });

  it('stays visible to an attendee under review, without its note', async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);

    await hideByReports(meetup);

    expect(await getMeetup(attendee, meetup)).toMatchObject({ hidden: true, note: '' });
  });

  it('is missing for strangers once its tapped place is private again', async () => {
    const place = await createPlace(server, { source: 'user', postCount: 1 });
    const meetup = await createMeetup(server, { placeId: place.id });

    await server.database.updateTable('places').set({ postCount: 0 }).where('id', '=', place.id).execute();

    await (await createMember(server)).client.get(`/meetups/${meetup.id}`).expect(404);
  });
});

describe('notifications', () => {
  it('tells the host of a request and of a departure', async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);

    await setMemberState(attendee, meetup, attendee, 'left');

    expect(await listNotificationKinds(meetup.host)).toEqual(['meetup_left', 'meetup_request']);
  });

  it.each([
    ['accepted', "You're in! Your meetup request was accepted"],
    ['declined', "Your meetup request wasn't accepted"],
  ])('emails a requester who is %s', async (state, subject) => {
    const meetup = await createMeetup(server);
    const requester = await addRequester(server, meetup);

    await setMemberState(meetup.host, meetup, requester, state);
    await server.runJobs();

    expect(server.mailer.messages.filter(({ to }) => to === requester.email)).toMatchObject([{ subject }]);
  });

  it('emails attendees and requesters once when a cancellation is sent twice', async () => {
    const meetup = await createMeetup(server);
    const emails = [(await addAttendee(server, meetup)).email, (await addRequester(server, meetup)).email];

    await cancelMeetup(meetup).expect(200);
    await cancelMeetup(meetup).expect(200);
    await server.runJobs();

    const cancellations = server.mailer.messages.filter(
      ({ to, subject }) => emails.includes(to) && /cancelled/.test(subject),
    );
    expect(cancellations.map(({ to }) => to).sort()).toEqual(emails.sort());
  });

  it('tells an attendee of a cancellation across a block', async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);
    await createBlock(server, meetup.host, attendee);

    await cancelMeetup(meetup);

    expect(await listNotificationKinds(attendee)).toContain('meetup_cancelled');
  });

  it('invites an attendee once to post the meal, with the place and its local date', async () => {
    const meetup = await createMeetup(server, { startsAt: '2027-01-11T16:00:00Z' });
    const attendee = await addAttendee(server, meetup);
    server.clock.set(meetup.endsAt);

    await sendPostPromptsJob.run(undefined, server.dependencies);
    await sendPostPromptsJob.run(undefined, server.dependencies);

    expect(
      (await listNotifications(attendee)).filter(({ kind }) => kind === 'meetup_post_prompt'),
    ).toMatchObject([{ meal: { placeId: meetup.placeId, visitDate: '2027-01-12' } }]);
  });
});

describe('removeUserFromMeetups', () => {
  const removeUser = ({ id }) =>
    server.database
      .transaction()
      .execute((transaction) => removeUserFromMeetups(transaction, id, server.clock.now()));
  const deleteUser = ({ id }) => server.database.deleteFrom('users').where('id', '=', id).execute();

  it('frees the seat of an attendee', async () => {
    const meetup = await createMeetup(server, { seats: 2 });

    await removeUser(await addAttendee(server, meetup));

    expect((await getMeetup(meetup.host, meetup)).status).toBe('open');
  });

  it("cancels a hosted meetup with a notice that outlasts the host's account", async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);

    await removeUser(meetup.host);
    await deleteUser(meetup.host);

    expect(await listNotificationKinds(attendee)).toContain('meetup_cancelled');
  });

  it("leaves no chat behind once the host's account is deleted", async () => {
    const meetup = await createMeetup(server);
    const attendee = await addAttendee(server, meetup);

    await deleteUser(meetup.host);

    await attendee.client.get(`/chats/${meetup.chatId}`).expect(404);
  });
});
