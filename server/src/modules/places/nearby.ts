import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { type BoundingBox, getBoundingBoxes, type Position, selectDistanceM } from './geometry.js';
import { PLACE_ROW_JSON } from './row.js';

interface NearbyRow {
  id: string;
  /** `saveCount7d` when sorting by popularity, else 0. */
  popularity: number;
  distanceM: number;
}

interface NearbyCriteria {
  centre: Position;
  radiusM: number;
  limit: number;
  after?: NearbyRow | undefined;
  firstSeenSince?: Date | undefined;
  isSortedByPopularity?: boolean;
}

// The index returns rows in Mercator order, which differs slightly from distance order.
const RESORT_MARGIN_ROW_COUNT = 50;
const PROJECTED_POSITION = sql`project_to_mercator(places.lat, places.lng)`;

function selectWithinBox({ centre, latSpan, lngSpan }: BoundingBox, criteria: NearbyCriteria) {
  const { after, firstSeenSince, isSortedByPopularity } = criteria;
  const distanceM = selectDistanceM(criteria.centre, 'places');
  const popularity = isSortedByPopularity ? sql`places.save_count_7d` : sql`0`;
  const conditions: (RawBuilder<unknown> | false | undefined)[] = [
    sql`places.is_discoverable`,
    sql`${PROJECTED_POSITION} <@ box(
      project_to_mercator(${centre.lat - latSpan}, ${centre.lng - lngSpan}),
      project_to_mercator(${centre.lat + latSpan}, ${centre.lng + lngSpan}))`,
    sql`${distanceM} <= ${criteria.radiusM}`,
    isSortedByPopularity && sql`places.save_count_7d > 0`,
    firstSeenSince && sql`places.is_addition AND places.first_seen_at >= ${firstSeenSince}`,
    after &&
      sql`(-${popularity}, ${distanceM}, places.id) > (${-after.popularity}, ${after.distanceM}, ${after.id})`,
  ];
  // WITH TIES keeps all the shops of one building, so that the id can order them across pages.
  const nearestFirst = sql`
    ORDER BY ${PROJECTED_POSITION} <-> project_to_mercator(${centre.lat}, ${centre.lng})
    FETCH FIRST ${sql.lit(criteria.limit + RESORT_MARGIN_ROW_COUNT)} ROWS WITH TIES`;
  return sql`(
    SELECT places.ctid AS row_location, places.id, ${popularity} AS popularity, ${distanceM} AS distance_m FROM places
    WHERE ${sql.join(conditions.filter(Boolean), sql` AND `)}
    ${isSortedByPopularity ? sql`` : nearestFirst}
  )`;
}

/** Discoverable places within `radiusM` of `centre`, by popularity if asked, then by distance. */
export async function findNearbyRows(database: Database, criteria: NearbyCriteria) {
  const selections = getBoundingBoxes(criteria.centre, criteria.radiusM).map((box) =>
    selectWithinBox(box, criteria),
  );
  // Only the page's rows become JSON. Within one statement, `ctid` finds a row again without an index.
  const { rows } = await sql<NearbyRow & { placeJson: string }>`
    SELECT id, popularity, distance_m, (SELECT ${PLACE_ROW_JSON} FROM places WHERE ctid = row_location) AS place_json
    FROM (
      SELECT * FROM (${sql.join(selections, sql` UNION `)}) AS nearby
      ORDER BY popularity DESC, distance_m, id LIMIT ${criteria.limit}
    ) AS page
    ORDER BY popularity DESC, distance_m, id`.execute(database);
  return rows;
}
