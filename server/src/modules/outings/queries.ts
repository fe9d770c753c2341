import { type InferResult, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { addMilliseconds } from '../../clock.js';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage, type Page } from '../../http/pagination.js';
import { createNotFoundProblem } from '../../http/problem.js';
import { getJoinedCrew } from '../crews/repository.js';
import { DURATION_MS, getDoneCutoff } from '../meetups/status.js';
import { loadPlaceList, loadPlaces } from '../places/repository.js';
import type { Place } from '../places/schemas.js';
import { getTimeZone } from '../time-zones/service.js';
import { mapUserSummary } from '../users/mapper.js';
import { selectUserSummary } from '../users/repository.js';
import { isOutingVisible, isUserAvailable } from '../visibility/conditions.js';
import type { Outing, OutingDetail, OutingQuery, RsvpResponse } from './schemas.js';
import { getStatus } from './status.js';

const PREVIEW_ATTENDEE_COUNT = 4;

function selectVisibleRsvps(database: Database, viewerId: string) {
  return database
    .selectFrom('outingRsvps')
    .innerJoin('users', 'users.id', 'outingRsvps.userId')
    .select(['users.id', 'users.displayName', 'users.avatarKey', 'response'])
    .where(isUserAvailable(viewerId, 'users.id'))
    .orderBy('outingRsvps.updatedAt')
    .orderBy('users.id');
}

/** The outings that the viewer may see, with the columns that `mapOuting` takes. */
function selectOutings(database: Database, viewerId: string) {
  const rsvps = sql`outing_rsvps WHERE outing_id = outings.id`;
  const countRsvps = (response: RsvpResponse) =>
    sql<number>`(SELECT count(*) FROM ${rsvps} AND response = ${response})`;
  const previewAttendees = selectVisibleRsvps(database, viewerId)
    .where(sql<boolean>`outing_id = outings.id AND response = 'yes'`)
    .limit(PREVIEW_ATTENDEE_COUNT);
  return database
    .selectFrom('outings')
    .innerJoin('crews', 'crews.id', 'outings.crewId')
    .selectAll('outings')
    .select([
      'crews.name as crewName',
      'crews.ownerId',
      selectUserSummary('outings.creatorId').as('creator'),
      sql<boolean>`${isUserAvailable(viewerId, 'outings.creatorId')}`.as('isCreatorAvailable'),
      countRsvps('yes').as('yesCount'),
      countRsvps('no').as('noCount'),
      countRsvps('maybe').as('maybeCount'),
      sql<RsvpResponse | null>`(SELECT response FROM ${rsvps} AND user_id = ${viewerId})`.as(
        'viewerResponse',
      ),
      jsonArrayFrom(previewAttendees).as('previewAttendees'),
    ])
    .where(isOutingVisible(viewerId));
}

type OutingRow = InferResult<ReturnType<typeof selectOutings>>[number];

function mapOuting(row: OutingRow, place: Place, viewerId: string, now: Date): Outing {
  const status = getStatus(row, now);
  const isOpen = status === 'upcoming' || status === 'started';
  return {
    id: row.id,
    crewId: row.crewId,
    crewName: row.crewName,
    creator: row.creator && row.isCreatorAvailable ? mapUserSummary(row.creator) : null,
    title: row.title,
    placeId: row.placeId,
    place,
    startsAt: row.startsAt.toISOString(),
    endsAt: addMilliseconds(row.startsAt, DURATION_MS).toISOString(),
    timeZone: getTimeZone(place, row.startsAt),
    localDate: row.localDate,
    status,
    isPinned: row.isPinned && isOpen,
    rsvpCounts: { yes: row.yesCount, no: row.noCount, maybe: row.maybeCount },
    viewerResponse: row.viewerResponse,
    attendeePreview: row.previewAttendees.map(mapUserSummary),
    canEdit: isOpen && [row.creatorId, row.ownerId].includes(viewerId),
    canPin: isOpen && row.ownerId === viewerId,
  };
}

export async function getOuting(
  { database, clock }: Dependencies,
  viewerId: string,
  outingId: string,
): Promise<OutingDetail> {
  const row = await selectOutings(database, viewerId).where('outings.id', '=', outingId).executeTakeFirst();
  const [place] = await loadPlaceList(database, row ? [row.placeId] : []);
  if (!row || !place) throw createNotFoundProblem('outing');
  const rsvps = await selectVisibleRsvps(database, viewerId).where('outingId', '=', outingId).execute();
  return {
    ...mapOuting(row, place, viewerId, clock.now()),
    rsvps: rsvps.map((rsvp) => ({ user: mapUserSummary(rsvp), response: rsvp.response })),
  };
}

/** Pinned outings, then the other open ones, each soonest first; then done and cancelled ones, latest first. */
export async function listOutings(
  { database, clock }: Dependencies,
  viewerId: string,
  crewId: string,
  { cursor, limit }: OutingQuery,
): Promise<Page<Outing>> {
  await getJoinedCrew(database, viewerId, crewId);
  const now = clock.now();
  const sortedAt = cursor?.[0] ?? now;
  const isClosed = sql`(is_cancelled OR starts_at <= ${getDoneCutoff(sortedAt)})`;
  const sortGroup = sql<number>`CASE WHEN ${isClosed} THEN 2 WHEN is_pinned THEN 0 ELSE 1 END`;
  const sortTime = sql<number>`(floor(extract(epoch FROM starts_at)) * CASE WHEN ${isClosed} THEN -1 ELSE 1 END)::float8`;
  let query = selectOutings(database, viewerId)
    .select([sortGroup.as('sortGroup'), sortTime.as('sortTime')])
    .where('crewId', '=', crewId)
    .orderBy('sortGroup')
    .orderBy('sortTime')
    .orderBy('outings.id')
    .limit(limit + 1);
  if (cursor) {
    query = query.where(
      sql<boolean>`(${sortGroup}, ${sortTime}, outings.id) > (${sql.join(cursor.slice(1))})`,
    );
  }

  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [
    sortedAt,
    row.sortGroup,
    row.sortTime,
    row.id,
  ]);
  const places = await loadPlaces(
    database,
    items.map(({ placeId }) => placeId),
  );
  const outings = items.flatMap((row) => {
    const place = places.get(row.placeId);
    return place ? mapOuting(row, place, viewerId, now) : [];
  });
  return { items: outings, nextCursor };
}

/** Throws a 404 unless the viewer may see the outing. */
export async function getOutingRecord(database: Database, viewerId: string, outingId: string) {
  const outing = await database
    .selectFrom('outings')
    .selectAll()
    .where('id', '=', outingId)
    .where(isOutingVisible(viewerId))
    .executeTakeFirst();
  if (!outing) throw createNotFoundProblem('outing');
  return outing;
}
