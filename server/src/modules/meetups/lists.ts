import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage, type Page } from '../../http/pagination.js';
import { loadMatchProfile, type MatchProfile } from '../matching/profile.js';
import { MATCH_RADIUS_M } from '../matching/score.js';
import { getBoundingBoxes, type Position } from '../places/geometry.js';
import { loadPlaces } from '../places/repository.js';
import { getLocalDate } from '../time-zones/service.js';
import { isMeetupListed } from '../visibility/conditions.js';
import { mapMeetup } from './mapper.js';
import { type MatchedMeetupRow, selectMatch, selectMeetups } from './queries.js';
import type { Meetup, NearbyMeetupQuery, OwnMeetupQuery } from './schemas.js';
import { getDoneCutoff } from './status.js';

/** Inclusive, in days from today. */
const DAY_RANGES = { today: [0, 0], tomorrow: [1, 1], week: [0, 6] } as const;

async function mapMeetups(database: Database, rows: MatchedMeetupRow[], profile: MatchProfile, now: Date) {
  const placesById = await loadPlaces(
    database,
    rows.map(({ placeId }) => placeId),
  );
  return rows.flatMap((row) => {
    const place = placesById.get(row.placeId);
    return place ? mapMeetup(row, place, profile, now) : [];
  });
}

function isInBoundingBox(origin: Position) {
  const conditions = getBoundingBoxes(origin, MATCH_RADIUS_M).map(
    ({ centre, latSpan, lngSpan }) => sql`(
      meetups.lat BETWEEN ${centre.lat - latSpan} AND ${centre.lat + latSpan}
      AND meetups.lng BETWEEN ${centre.lng - lngSpan} AND ${centre.lng + lngSpan}
    )`,
  );
  return sql<boolean>`(${sql.join(conditions, sql` OR `)})`;
}

/** Scores every candidate, and selects only the ids of one page. */
function selectBestMatchIds(
  database: Database,
  profile: MatchProfile,
  query: NearbyMeetupQuery,
  rankedAt: Date,
) {
  const { cursor, limit, day, language } = query;
  const { distanceM, score } = selectMatch(profile, rankedAt);
  let candidates = database
    .selectFrom('meetups')
    .select('meetups.id')
    .where(sql<boolean>`NOT is_cancelled AND attendee_count < seats`)
    .where('startsAt', '>', rankedAt)
    .where(isInBoundingBox(profile.origin))
    .where(distanceM, '<=', MATCH_RADIUS_M)
    .where(isMeetupListed(profile.viewerId));
  if (language) candidates = candidates.where('language', '=', language);
  if (day) {
    const [firstDate, lastDate] = DAY_RANGES[day].map((offset) =>
      getLocalDate(profile.origin, rankedAt, offset),
    );
    candidates = candidates.where(sql<boolean>`local_date BETWEEN ${firstDate} AND ${lastDate}`);
  }
  if (cursor)
    candidates = candidates.where(sql<boolean>`(${score}, meetups.id) < (${cursor[1]}, ${cursor[2]})`);
  return candidates
    .orderBy(score, 'desc')
    .orderBy('meetups.id', 'desc')
    .limit(limit + 1);
}

/** Open meetups within 20 km that have not started, best match first. */
export async function listNearbyMeetups(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  viewerId: string,
  query: NearbyMeetupQuery,
): Promise<Page<Meetup>> {
  const now = clock.now();
  const rankedAt = query.cursor?.[0] ?? now;
  const profile = await loadMatchProfile(database, viewerId, query);
  const rows = await selectMeetups(database, profile, rankedAt)
    .where('meetups.id', 'in', selectBestMatchIds(database, profile, query, rankedAt))
    .orderBy('matchScore', 'desc')
    .orderBy('meetups.id', 'desc')
    .execute();
  const { items, nextCursor } = createPage(rows, query.limit, (row) => [rankedAt, row.matchScore, row.id]);
  return { items: await mapMeetups(database, items, profile, now), nextCursor };
}

/** Soonest first; `past` is latest first. */
export async function listOwnMeetups(
  { database, clock }: Dependencies,
  viewerId: string,
  { scope, cursor, limit, ...position }: OwnMeetupQuery,
): Promise<Page<Meetup>> {
  const now = clock.now();
  const profile = await loadMatchProfile(database, viewerId, position);
  const isUpcoming = sql`(NOT is_cancelled AND starts_at > ${getDoneCutoff(now)})`;
  const scopeConditions = {
    upcoming: sql<boolean>`${isUpcoming} AND membership.state IN ('accepted', 'requested')`,
    hosting: sql<boolean>`${isUpcoming} AND host_id = ${viewerId}`,
    joined: sql<boolean>`${isUpcoming} AND membership.state = 'accepted' AND host_id <> ${viewerId}`,
    requested: sql<boolean>`${isUpcoming} AND membership.state = 'requested'`,
    past: sql<boolean>`NOT ${isUpcoming} AND membership.state = 'accepted'`,
  };
  const direction = scope === 'past' ? 'desc' : 'asc';
  let query = selectMeetups(database, profile, now)
    .where(scopeConditions[scope])
    .orderBy('startsAt', direction)
    .orderBy('meetups.id', direction)
    .limit(limit + 1);
  if (cursor) {
    query = query.where(
      sql`(starts_at, meetups.id)`,
      scope === 'past' ? '<' : '>',
      sql`(${sql.join(cursor)})`,
    );
  }
  const { items, nextCursor } = createPage(await query.execute(), limit, (row) => [row.startsAt, row.id]);
  return { items: await mapMeetups(database, items, profile, now), nextCursor };
}
