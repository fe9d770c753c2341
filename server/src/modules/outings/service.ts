import type { Selectable, Updateable } from 'kysely';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { Outings } from '../../database/schema.js';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { publishSubjectChange } from '../chat/subject.js';
import { clearSpotVotes } from '../crew-spots/service.js';
import { assertOwner, type CrewRow, listActiveMemberIds, lockJoinedCrew } from '../crews/repository.js';
import type { NotificationKind } from '../notifications/kinds.js';
import { notify } from '../notifications/service.js';
import { getDiscoverablePosition } from '../places/discoverable.js';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service.js';
import { getLocalDate } from '../time-zones/service.js';
import { createClosedOutingProblem, createLateStartProblem, createPastStartProblem } from './problems.js';
import { getOuting, getOutingRecord } from './queries.js';
import type { OutingDetail, OutingInput, OutingUpdate, RsvpResponse } from './schemas.js';
import { getStatus } from './status.js';

type OutingRecord = Selectable<Outings>;

interface OutingChange {
  transaction: Database;
  crew: CrewRow;
  outing: OutingRecord;
  now: Date;
}

const MAX_LEAD_TIME_MS = 365 * DAY_MS;
const CREATE_LIMIT: RateLimit = { name: 'outings_per_user_hour', maxRequests: 60, windowMs: HOUR_MS };

function assertStartInRange(startsAt: Date, now: Date): void {
  if (startsAt <= now) throw createPastStartProblem();
  if (startsAt > addMilliseconds(now, MAX_LEAD_TIME_MS)) throw createLateStartProblem();
}

export async function createOuting(
  dependencies: Dependencies,
  creatorId: string,
  crewId: string,
  { placeId, title, ...input }: OutingInput,
): Promise<OutingDetail> {
  await consumeRateLimit(dependencies, CREATE_LIMIT, creatorId);
  const now = dependencies.clock.now();
  const startsAt = new Date(input.startsAt);
  const outingId = await runTransaction(dependencies.database, async (transaction) => {
    const crew = await lockJoinedCrew(transaction, creatorId, crewId);
    assertStartInRange(startsAt, now);
    const localDate = getLocalDate(await getDiscoverablePosition(transaction, placeId), startsAt);
    const { id } = await transaction
      .insertInto('outings')
      .values({ crewId, creatorId, placeId, title, startsAt, localDate, createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    await clearSpotVotes(transaction, { crewId, placeId });
    await publishSubjectChange(transaction, 'crew', crew);
    await notify(transaction, {
      kind: 'outing_created',
      subject: { type: 'outing', id, name: title },
      recipientIds: await listActiveMemberIds(transaction, crewId),
      actorId: creatorId,
      now,
    });
    return id;
  });
  return getOuting(dependencies, creatorId, outingId);
}

/** Runs `applyChange` under the crew's lock. Throws a 409 for an outing that is done or cancelled. */
async function changeOpenOuting(
  dependencies: Dependencies,
  viewerId: string,
  outingId: string,
  applyChange: (change: OutingChange) => Promise<void>,
): Promise<OutingDetail> {
  const { crewId } = await getOutingRecord(dependencies.database, viewerId, outingId);
  await runTransaction(dependencies.database, async (transaction) => {
    const crew = await lockJoinedCrew(transaction, viewerId, crewId);
    const outing = await getOutingRecord(transaction, viewerId, outingId);
    const now = dependencies.clock.now();
    const status = getStatus(outing, now);
    if (status === 'cancelled' || status === 'done') throw createClosedOutingProblem(status);
    await applyChange({ transaction, crew, outing, now });
    await publishSubjectChange(transaction, 'crew', crew);
  });
  return getOuting(dependencies, viewerId, outingId);
}

async function updateRecord(
  { transaction, outing }: OutingChange,
  values: Updateable<Outings>,
): Promise<void> {
  await transaction.updateTable('outings').set(values).where('id', '=', outing.id).execute();
}

function assertEditor({ crew, outing }: OutingChange, viewerId: string): void {
  if (outing.creatorId !== viewerId) assertOwner(crew, viewerId);
}

/** Tells the creator and those who replied yes or maybe. It names no actor, so it arrives across a block. */
async function notifyAttendees(
  { transaction, outing, now }: OutingChange,
  viewerId: string,
  kind: Extract<NotificationKind, `outing_${string}`>,
): Promise<void> {
  const rsvps = await transaction
    .selectFrom('outingRsvps')
    .select('userId')
    .where('outingId', '=', outing.id)
    .where('response', '<>', 'no')
    .execute();
  const attendeeIds = [outing.creatorId, ...rsvps.map(({ userId }) => userId)];
  const memberIds = await listActiveMemberIds(transaction, outing.crewId);
  await notify(transaction, {
    kind,
    subject: { type: 'outing', id: outing.id, name: outing.title },
    recipientIds: memberIds.filter((id) => id !== viewerId && attendeeIds.includes(id)),
    actorId: null,
    now,
  });
}

export function updateOuting(
  dependencies: Dependencies,
  viewerId: string,
  outingId: string,
  update: OutingUpdate,
): Promise<OutingDetail> {
  return changeOpenOuting(dependencies, viewerId, outingId, async (change) => {
    assertEditor(change, viewerId);
    const { transaction, outing, now } = change;
    const { title = outing.title, placeId = outing.placeId } = update;
    const startsAt = new Date(update.startsAt ?? outing.startsAt);
    const isRescheduled = startsAt.getTime() !== outing.startsAt.getTime();
    if (!isRescheduled && placeId === outing.placeId && title === outing.title) return;

    if (isRescheduled) assertStartInRange(startsAt, now);
    const localDate = getLocalDate(await getDiscoverablePosition(transaction, placeId), startsAt);
    await updateRecord(change, { title, placeId, startsAt, localDate });
    await notifyAttendees({ ...change, outing: { ...outing, title } }, viewerId, 'outing_changed');
  });
}

export function cancelOuting(
  dependencies: Dependencies,
  viewerId: string,
  outingId: string,
): Promise<OutingDetail> {
  return changeOpenOuting(dependencies, viewerId, outingId, async (change) => {
    assertEditor(change, viewerId);
    await updateRecord(change, { isCancelled: true });
    await notifyAttendees(change, viewerId, 'outing_cancelled');
  });
}

export function setOutingPinned(
  dependencies: Dependencies,
  viewerId: string,
  outingId: string,
  isPinned: boolean,
): Promise<OutingDetail> {
  return changeOpenOuting(dependencies, viewerId, outingId, async (change) => {
    assertOwner(change.crew, viewerId);
    await updateRecord(change, { isPinned });
  });
}

export function setRsvp(
  dependencies: Dependencies,
  userId: string,
  outingId: string,
  response: RsvpResponse,
): Promise<OutingDetail> {
  return changeOpenOuting(dependencies, userId, outingId, async ({ transaction, now }) => {
    await transaction
      .insertInto('outingRsvps')
      .values({ outingId, userId, response, updatedAt: now })
      .onConflict((conflict) =>
        conflict.columns(['outingId', 'userId']).doUpdateSet({ response, updatedAt: now }),
      )
      .execute();
  });
}
