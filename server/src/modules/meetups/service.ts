import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createForbiddenProblem } from '../../http/problem.js';
import { assertTagsExist } from '../../http/references.js';
import { createChat } from '../chat/membership.js';
import { publishSubjectChange } from '../chat/subject.js';
import { getDiscoverablePosition } from '../places/discoverable.js';
import { getLocalDate } from '../time-zones/service.js';
import { getMeetup } from './detail.js';
import { notifyAboutMeetup } from './notifications.js';
import { createEarlyStartProblem, createLateStartProblem, createRestrictionProblem } from './problems.js';
import {
  hasClash,
  listMemberIds,
  lockMeetup,
  lockSchedule,
  type MeetupRow,
  setMemberState,
} from './repository.js';
import type { MeetupDetail, MeetupInput } from './schemas.js';
import { getStatus, isEnded } from './status.js';

const MIN_LEAD_TIME_MS = HOUR_MS;
const MAX_LEAD_TIME_MS = 30 * DAY_MS;

export async function createMeetup(
  dependencies: Dependencies,
  hostId: string,
  input: MeetupInput,
): Promise<MeetupDetail> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const startsAt = new Date(input.startsAt);
  if (startsAt < addMilliseconds(now, MIN_LEAD_TIME_MS)) throw createEarlyStartProblem();
  if (startsAt > addMilliseconds(now, MAX_LEAD_TIME_MS)) throw createLateStartProblem();
  await assertTagsExist(database, input.tagIds, 'tagIds');

  const meetupId = await runTransaction(database, async (transaction) => {
    await lockSchedule(transaction, hostId);
    const position = await getDiscoverablePosition(transaction, input.placeId);
    if (await hasClash(transaction, hostId, startsAt)) throw createRestrictionProblem('clash');

    const meetup = await transaction
      .insertInto('meetups')
      .values({
        ...input,
        ...position,
        hostId,
        startsAt,
        localDate: getLocalDate(position, startsAt),
        chatId: await createChat(transaction, hostId),
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await setMemberState(transaction, meetup, { userId: hostId, state: 'accepted', updatedAt: now });
    return meetup.id;
  });
  return getMeetup(dependencies, hostId, meetupId);
}

/** Does nothing to a meetup that is cancelled or done. The caller has locked `meetup`. */
async function cancelWithNotice(transaction: Database, meetup: MeetupRow, now: Date): Promise<void> {
  if (isEnded(getStatus(meetup, now))) return;
  await transaction.updateTable('meetups').set({ isCancelled: true }).where('id', '=', meetup.id).execute();
  await publishSubjectChange(transaction, 'meetup', meetup);
  const memberIds = await listMemberIds(transaction, meetup.id, ['accepted', 'requested']);
  const recipientIds = memberIds.filter((id) => id !== meetup.hostId);
  await notifyAboutMeetup(transaction, meetup, { kind: 'meetup_cancelled', recipientIds, now });
}

/** Idempotent. The chat stays open, so that the attendees can make another plan. */
export async function cancelMeetup(
  dependencies: Dependencies,
  viewerId: string,
  meetupId: string,
): Promise<MeetupDetail> {
  const now = dependencies.clock.now();
  await runTransaction(dependencies.database, async (transaction) => {
    const meetup = await lockMeetup(transaction, viewerId, meetupId);
    if (meetup.hostId !== viewerId) throw createForbiddenProblem('Only the host can cancel a meetup.');
    if (getStatus(meetup, now) === 'done') throw createRestrictionProblem('done');
    await cancelWithNotice(transaction, meetup, now);
  });
  return getMeetup(dependencies, viewerId, meetupId);
}

/** For a curator's removal, so that nobody travels to a meetup that was taken down. */
export async function cancelRemovedMeetup(transaction: Database, meetupId: string, now: Date): Promise<void> {
  const meetup = await transaction
    .selectFrom('meetups')
    .selectAll()
    .where('id', '=', meetupId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  await cancelWithNotice(transaction, meetup, now);
}

/** For account deletion and suspension: cancels hosted meetups with notice, and leaves every other one. */
export async function removeUserFromMeetups(transaction: Database, userId: string, now: Date): Promise<void> {
  await lockSchedule(transaction, userId);
  const meetups = await transaction
    .selectFrom('meetups')
    .innerJoin('meetupMembers', 'meetupMembers.meetupId', 'meetups.id')
    .selectAll('meetups')
    .where('userId', '=', userId)
    .where('state', 'in', ['requested', 'accepted'])
    .orderBy('meetups.id')
    .forNoKeyUpdate('meetups')
    .execute();
  for (const meetup of meetups) {
    if (meetup.hostId === userId) await cancelWithNotice(transaction, meetup, now);
    else await setMemberState(transaction, meetup, { userId, state: 'left', updatedAt: now });
  }
}
