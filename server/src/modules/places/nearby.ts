/** The most frequent list. It is plain SQL, so that no request builds, parses or plans it again. */
import { CompiledQuery } from 'kysely';
import type { Database } from '../../database/connection.js';
import { executePrepared } from '../../database/prepared.js';
import { createPage, type Page } from '../../http/pagination.js';
import { getBoundingBoxes, type Position } from './geometry.js';
import { PLACE_VALUES_SQL, type PlaceValues } from './mapper.js';

/** `popularity` is `saveCount7d` in the popular list, and 0 in the others. */
type SortKeys = [popularity: number, distanceM: number, id: string];

const PAGE_ORDER = 'ORDER BY popularity DESC, distance_m, id';

// The index returns rows in Mercator order, which differs slightly from distance order, so 50 more are sorted.
// WITH TIES keeps all the shops of one building, so that the id can order them across pages.
const NEAREST_FIRST = `
  ORDER BY project_to_mercator(places.lat, places.lng) <-> project_to_mercator(criteria.lat, box.lng)
  FETCH FIRST ($1::int + 1 + 50) ROWS WITH TIES`;

// Only the page's rows become JSON. Within one statement, `ctid` finds a row again without an index.
function createStatement({ popularity = '0', condition = 'true', candidateOrder = NEAREST_FIRST }): string {
  return `
    WITH page AS (
      SELECT DISTINCT candidates.*
      FROM
        (VALUES ($2::float8, $3::float8, $4::float8, $5::timestamptz)) AS criteria (lat, lng, radius_m, new_since),
        (VALUES ($6::int, $7::float8, $8::uuid)) AS previous (last_popularity, last_distance_m, last_id),
        (VALUES ($9::float8, $10::float8)) AS spans (lat, lng),
        (VALUES ($3::float8), ($11::float8)) AS box (lng),
        LATERAL (
          SELECT places.ctid AS row_location, id, popularity, distance_m
          FROM places, LATERAL (
            VALUES (${popularity}, haversine_distance_m(criteria.lat, criteria.lng, places.lat, places.lng))
          ) AS measures (popularity, distance_m)
          WHERE is_discoverable AND ${condition} AND distance_m <= radius_m
            AND project_to_mercator(places.lat, places.lng) <@ box(
              project_to_mercator(criteria.lat - spans.lat, box.lng - spans.lng),
              project_to_mercator(criteria.lat + spans.lat, box.lng + spans.lng))
            AND (last_id IS NULL OR (-popularity, distance_m, id) > (-last_popularity, last_distance_m, last_id))
          ${candidateOrder}
        ) AS candidates
      WHERE box.lng IS NOT NULL
      ${PAGE_ORDER} LIMIT $1::int + 1
    )
    SELECT
      to_json(ARRAY(
        SELECT (SELECT ${PLACE_VALUES_SQL} FROM places WHERE ctid = row_location) FROM page ${PAGE_ORDER}
      )) AS places,
      (
        SELECT json_build_array(popularity, distance_m, id) FROM page ${PAGE_ORDER} OFFSET $1::int - 1 LIMIT 1
      ) AS last_keys`;
}

const STATEMENTS = {
  nearby: createStatement({}),
  new: createStatement({ condition: 'is_addition AND first_seen_at >= new_since' }),
  popular: createStatement({
    popularity: 'save_count_7d',
    condition: 'save_count_7d > 0',
    candidateOrder: '',
  }),
};

interface NearbyCriteria {
  filter: keyof typeof STATEMENTS;
  centre: Position;
  radiusM: number;
  /** The `new` filter lists the places first seen since then. */
  newSince: Date;
  cursor: SortKeys | undefined;
  limit: number;
}

/** Discoverable places within `radiusM` of `centre`, by popularity if that is the filter, then by distance. */
export async function findNearbyPage(
  database: Database,
  { filter, centre, radiusM, newSince, cursor, limit }: NearbyCriteria,
): Promise<Page<PlaceValues>> {
  const [{ latSpan, lngSpan }, secondBox] = getBoundingBoxes(centre, radiusM);
  const [lastPopularity, lastDistanceM, lastId] = cursor ?? [];
  const query = CompiledQuery.raw(STATEMENTS[filter], [
    limit,
    centre.lat,
    centre.lng,
    radiusM,
    newSince,
    lastPopularity,
    lastDistanceM,
    lastId,
    latSpan,
    lngSpan,
    secondBox?.centre.lng,
  ]);
  const [row] = await executePrepared<{ places: PlaceValues[]; lastKeys: SortKeys | null }>(database, query);
  return createPage(row?.places ?? [], limit, () => row?.lastKeys ?? []);
}
