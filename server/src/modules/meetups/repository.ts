import { type Selectable, sql } from 'kysely';
import { addMilliseconds } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { Meetups } from '../../database/schema.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { addChatMember, removeChatMember } from '../chat/membership.js';
import { publishSubjectChange } from '../chat/subject.js';
import { isMeetupVisible, isUnblocked } from '../visibility/conditions.js';
import type { JoinRestriction, MemberState } from './schemas.js';
import { DURATION_MS, getStatus, isEnded } from './status.js';

export type MeetupRow = Selectable<Meetups>;

/** Serialises the changes to one user's schedule. To avoid deadlocks, call it before locking any meetup. */
export async function lockSchedule(transaction: Database, userId: string): Promise<void> {
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
}

/** Serialises the changes to one meetup's seats. Throws a 404 unless the viewer may see it. */
export async function lockMeetup(
  transaction: Database,
  viewerId: string,
  meetupId: string,
): Promise<MeetupRow> {
  const meetup = await transaction
    .selectFrom('meetups')
    .selectAll()
    .where('id', '=', meetupId)
    .where(isMeetupVisible(viewerId))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!meetup) throw createNotFoundProblem('meetup');
  return meetup;
}

export function findMember(database: Database, meetupId: string, userId: string) {
  return database
    .selectFrom('meetupMembers')
    .selectAll()
    .where((eb) => eb.and({ meetupId, userId }))
    .executeTakeFirst();
}

export async function listMemberIds(
  database: Database,
  meetupId: string,
  states: MemberState[],
): Promise<string[]> {
  const members = await database
    .selectFrom('meetupMembers')
    .select('userId')
    .where('meetupId', '=', meetupId)
    .where('state', 'in', states)
    .execute();
  return members.map(({ userId }) => userId);
}

/** The only write to a member's state, so that the chat holds exactly the accepted members. */
export async function setMemberState(
  transaction: Database,
  meetup: MeetupRow,
  member: { userId: string; state: MemberState; updatedAt: Date },
) {
  const updateChat = member.state === 'accepted' ? addChatMember : removeChatMember;
  await updateChat(transaction, meetup.chatId, member.userId);
  await publishSubjectChange(transaction, 'meetup', meetup, member.userId);
  return transaction
    .insertInto('meetupMembers')
    .values({ meetupId: meetup.id, ...member })
    .onConflict((conflict) => conflict.columns(['meetupId', 'userId']).doUpdateSet(member))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Whether the user hosts or has joined a meetup whose window overlaps one that begins at `startsAt`. */
export async function hasClash(database: Database, userId: string, startsAt: Date): Promise<boolean> {
  const clashingMeetup = await database
    .selectFrom('meetupMembers')
    .innerJoin('meetups', 'meetups.id', 'meetupMembers.meetupId')
    .select('meetups.id')
    .where((eb) => eb.and({ userId, state: 'accepted', isCancelled: false }))
    .where('startsAt', '>', addMilliseconds(startsAt, -DURATION_MS))
    .where('startsAt', '<', addMilliseconds(startsAt, DURATION_MS))
    .executeTakeFirst();
  return clashingMeetup !== undefined;
}

async function hasBlockWithAttendee(database: Database, meetupId: string, userId: string): Promise<boolean> {
  const attendee = await database
    .selectFrom('meetupMembers')
    .select('userId')
    .where((eb) => eb.and({ meetupId, state: 'accepted' }))
    .where(sql<boolean>`NOT ${isUnblocked(userId, 'meetupMembers.userId')}`)
    .executeTakeFirst();
  return attendee !== undefined;
}

/** Why a user who does not attend cannot join. The detail, a request and an accept all use this one rule. */
export async function findJoinRestriction(
  database: Database,
  meetup: MeetupRow,
  member: { userId: string; state?: MemberState | null },
  now: Date,
): Promise<JoinRestriction | null> {
  const status = getStatus(meetup, now);
  if (isEnded(status)) return status;
  if (meetup.hidden) return 'under_review';
  if (member.state === 'declined') return 'declined';
  if (await hasBlockWithAttendee(database, meetup.id, member.userId)) return 'blocked';
  if (status === 'full') return 'full';
  return (await hasClash(database, member.userId, meetup.startsAt)) ? 'clash' : null;
}

/** Withdraws the pending requests of either user to the other's meetups. */
export async function withdrawRequestsBetween(
  transaction: Database,
  userIds: [string, string],
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('meetupMembers')
    .from('meetups')
    .set({ state: 'left', updatedAt: now })
    .whereRef('meetups.id', '=', 'meetupMembers.meetupId')
    .where('state', '=', 'requested')
    .where('userId', 'in', userIds)
    .where('hostId', 'in', userIds)
    .execute();
}
