import { describe, expect, it } from 'vitest';
import {
  createCurator,
  createReports,
  decideReports,
  listNotificationKinds,
} from './support/factories/curation.js';
import { addAttendee, addRequester, createMeetup, getMeetup } from './support/factories/meetups.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

async function createHiddenMeetup() {
  const meetup = await createMeetup(server);
  const attendee = await addAttendee(server, meetup);
  const requester = await addRequester(server, meetup);
  const target = { targetType: 'meetup', targetId: meetup.id };
  await createReports(server, target, ['spam', 'spam', 'spam']);
  return { meetup, attendee, requester, target, curator: await createCurator(server) };
}

describe('a meetup under review', () => {
  it('is cancelled when a curator removes it', async () => {
    const { meetup, attendee, target, curator } = await createHiddenMeetup();

    await decideReports(curator, target, 'hide');

    expect((await getMeetup(attendee, meetup)).status).toBe('cancelled');
  });

  it('tells attendees and requesters of its removal', async () => {
    const { attendee, requester, target, curator } = await createHiddenMeetup();

    await decideReports(curator, target, 'hide');

    expect(await listNotificationKinds(attendee)).toContain('meetup_cancelled');
    expect(await listNotificationKinds(requester)).toContain('meetup_cancelled');
  });

  it('is open again when a curator restores it', async () => {
    const { meetup, requester, target, curator } = await createHiddenMeetup();

    await decideReports(curator, target, 'restore');

    expect((await getMeetup(requester, meetup)).status).toBe('open');
  });
});
