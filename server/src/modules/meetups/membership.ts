import type { Selectable } from 'kysely';
import { HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { MeetupMembers } from '../../database/schema.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createForbiddenProblem, createNotFoundProblem } from '../../http/problem.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { mapMember } from './mapper.js';
import { notifyAboutMeetup } from './notifications.js';
import { createAcceptProblem, createRestrictionProblem, createTransitionProblem } from './problems.js';
import {
  findJoinRestriction,
  findMember,
  lockMeetup,
  lockSchedule,
  type MeetupRow,
  setMemberState,
} from './repository.js';
import type { MeetupMember, MemberUpdate } from './schemas.js';
import { getStatus, isEnded } from './status.js';

type MemberRow = Selectable<MeetupMembers>;

const REQUEST_LIMIT: RateLimit = {
  name: 'meetup_requests_per_user_hour',
  maxRequests: 60,
  windowMs: HOUR_MS,
};

/** Idempotent while the request is pending or accepted. */
export async function requestToJoin(
  dependencies: Dependencies,
  userId: string,
  meetupId: string,
): Promise<MeetupMember> {
  await consumeRateLimit(dependencies, REQUEST_LIMIT, userId);
  const now = dependencies.clock.now();
  return runTransaction(dependencies.database, async (transaction) => {
    await lockSchedule(transaction, userId);
    const meetup = await lockMeetup(transaction, userId, meetupId);
    if (meetup.hostId === userId) throw createForbiddenProblem('The host cannot request to join.');
    assertNotEnded(meetup, now);
    const member = await findMember(transaction, meetupId, userId);
    if (member?.state === 'requested' || member?.state === 'accepted') return mapMember(member);

    const restriction = await findJoinRestriction(transaction, meetup, member ?? { userId }, now);
    if (restriction) throw createRestrictionProblem(restriction);
    await notifyAboutMeetup(transaction, meetup, {
      kind: 'meetup_request',
      recipientIds: [meetup.hostId],
      actorId: userId,
      now,
    });
    return mapMember(
      await setMemberState(transaction, meetup, { userId, state: 'requested', updatedAt: now }),
    );
  });
}

function assertNotEnded(meetup: MeetupRow, now: Date): void {
  const status = getStatus(meetup, now);
  if (isEnded(status)) throw createRestrictionProblem(status);
}

async function acceptMember(transaction: Database, meetup: MeetupRow, member: MemberRow, now: Date) {
  const { userId, state } = member;
  if (state !== 'requested') throw createTransitionProblem(state, 'accepted');
  const restriction = await findJoinRestriction(transaction, meetup, member, now);
  if (restriction) throw createAcceptProblem(restriction);
  await notifyAboutMeetup(transaction, meetup, { kind: 'meetup_accepted', recipientIds: [userId], now });
  return setMemberState(transaction, meetup, { userId, state: 'accepted', updatedAt: now });
}

async function declineMember(
  transaction: Database,
  meetup: MeetupRow,
  { userId, state }: MemberRow,
  now: Date,
) {
  if (state === 'left') throw createTransitionProblem(state, 'declined');
  const kind = state === 'accepted' ? 'meetup_removed' : 'meetup_declined';
  await notifyAboutMeetup(transaction, meetup, { kind, recipientIds: [userId], now });
  return setMemberState(transaction, meetup, { userId, state: 'declined', updatedAt: now });
}

async function leaveMeetup(
  transaction: Database,
  meetup: MeetupRow,
  { userId, state }: MemberRow,
  now: Date,
) {
  // Otherwise a declined user could leave and request again.
  if (state === 'declined') throw createTransitionProblem(state, 'left');
  if (state === 'accepted') {
    await notifyAboutMeetup(transaction, meetup, {
      kind: 'meetup_left',
      recipientIds: [meetup.hostId],
      actorId: userId,
      now,
    });
  }
  return setMemberState(transaction, meetup, { userId, state: 'left', updatedAt: now });
}

const TRANSITIONS = { accepted: acceptMember, declined: declineMember, left: leaveMeetup };

/** Repeating an update changes nothing. */
export function updateMember(
  { database, clock }: Dependencies,
  viewerId: string,
  { meetupId, userId, state }: MemberUpdate & { meetupId: string; userId: string },
): Promise<MeetupMember> {
  return runTransaction(database, async (transaction) => {
    await lockSchedule(transaction, userId);
    const meetup = await lockMeetup(transaction, viewerId, meetupId);
    if (viewerId !== (state === 'left' ? userId : meetup.hostId)) {
      throw createForbiddenProblem('Only the host can accept or decline, and only the member can leave.');
    }
    if (userId === meetup.hostId)
      throw createForbiddenProblem("The host's state is fixed; cancel the meetup instead.");
    const member = await findMember(transaction, meetupId, userId);
    if (!member) throw createNotFoundProblem('member');
    if (member.state === state) return mapMember(member);

    const now = clock.now();
    assertNotEnded(meetup, now);
    return mapMember(await TRANSITIONS[state](transaction, meetup, member, now));
  });
}
