import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_MS } from '../src/clock.js';
import {
  cancelMeetup,
  createMeetup,
  getMeetup,
  getTimeInHours,
  requestToJoin,
  setMemberState,
} from './support/factories/meetups.js';
import { createMember } from './support/factories/users.js';
import { setUpTestServer } from './support/server.js';

const server = setUpTestServer();

const MEMBER_COUNT = 5;
/** The middle one clashes with both others. Member N hosts meetup N. */
const SCHEDULE = [
  { hours: 24, seats: 2 },
  { hours: 26, seats: 3 },
  { hours: 28, seats: 2 },
];

const ACTIONS = {
  request: (meetup, member) => requestToJoin(member, meetup),
  accept: (meetup, member) => setMemberState(meetup.host, meetup, member, 'accepted'),
  decline: (meetup, member) => setMemberState(meetup.host, meetup, member, 'declined'),
  leave: (meetup, member) => setMemberState(member, meetup, member, 'left'),
  cancel: (meetup) => cancelMeetup(meetup),
};

const commandArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries({ request: 6, accept: 12, decline: 1, leave: 3, cancel: 1 }).map(
      ([action, weight]) => ({
        arbitrary: fc.constant(action),
        weight,
      }),
    ),
  ),
  meetupIndex: fc.nat(SCHEDULE.length - 1),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
});
/** The commands of one batch run concurrently. */
const batchesArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 3, maxLength: 6 }), {
  minLength: 4,
  maxLength: 6,
});

const getAttendeeIds = (detail) => detail.members.map(({ userId }) => userId).sort();

async function expectConsistentSeats(detail) {
  const attendeeIds = getAttendeeIds(detail);
  const chatMembers = await server.database
    .selectFrom('chatMembers')
    .select('userId')
    .where('chatId', '=', detail.chatId)
    .execute();
  expect(attendeeIds).toContain(detail.hostId);
  expect(attendeeIds.length).toBeLessThanOrEqual(detail.seats);
  expect(detail.seatsLeft).toBe(detail.seats - attendeeIds.length);
  expect(['cancelled', detail.seatsLeft === 0 ? 'full' : 'open']).toContain(detail.status);
  expect(chatMembers.map(({ userId }) => userId).sort()).toEqual(attendeeIds);
}

function expectNoClash(details) {
  const activeDetails = details.filter(({ status }) => status !== 'cancelled');
  for (const [index, first] of activeDetails.entries()) {
    for (const second of activeDetails.slice(index + 1)) {
      if (Date.parse(second.startsAt) - Date.parse(first.startsAt) >= 3 * HOUR_MS) continue;
      expect(getAttendeeIds(first).filter((id) => getAttendeeIds(second).includes(id))).toEqual([]);
    }
  }
}

function expectCancellationsFinal(previousDetails, details) {
  for (const [index, { status, members }] of previousDetails.entries()) {
    if (status === 'cancelled') expect(details[index]).toMatchObject({ status, members });
  }
}

it('keeps the invariants over concurrent requests, accepts, declines, leaves and cancellations', async () => {
  const outcomes = new Set<string>();

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const members = await Promise.all(Array.from({ length: MEMBER_COUNT }, () => createMember(server)));
      const meetups = await Promise.all(
        SCHEDULE.map(({ hours, seats }, index) =>
          createMeetup(server, { host: members[index], seats, startsAt: getTimeInHours(server, hours) }),
        ),
      );
      // Pending requests from the start, so that most accepts contend for a seat.
      await Promise.all(
        meetups.flatMap((meetup) => members.slice(3).map((member) => requestToJoin(member, meetup))),
      );
      let previousDetails = meetups;

      for (const batch of batches) {
        await Promise.all(
          batch.map(async ({ action, meetupIndex, memberIndex }) => {
            const { status, body } = await ACTIONS[action](meetups[meetupIndex], members[memberIndex]);
            expect(status).toBeLessThan(500);
            outcomes.add(`${action} ${body.code ?? 'succeeded'}`);
          }),
        );
        const details = await Promise.all(meetups.map((meetup) => getMeetup(meetup.host, meetup)));
        await Promise.all(details.map(expectConsistentSeats));
        expectNoClash(details);
        expectCancellationsFinal(previousDetails, details);
        previousDetails = details;
      }
    }),
    { seed: 20270110, numRuns: 30 },
  );

  // The generated commands must reach every transition and both contended refusals.
  expect([...outcomes]).toEqual(
    expect.arrayContaining([
      ...Object.keys(ACTIONS).map((action) => `${action} succeeded`),
      'accept meetup_full',
      'accept requester_unavailable',
    ]),
  );
}, 180_000);
