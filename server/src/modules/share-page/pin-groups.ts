import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { OpenLink } from '../share-links/access.js';
import { selectPublicVisits } from '../share-links/pins.js';
import type { PinGroup } from './markers.js';

/** Along the longer side of the pins' bounds. A cell is then much smaller than a marker. */
const CELL_COUNT = 24;
const MIN_CELL_DEGREES = 0.0001;
/** About 2 km. A larger cell spans several districts. */
const MAX_DISTRICT_CELL_DEGREES = 0.02;

/** The pins, counted per grid cell and region, so that the number of rows does not grow with the map. */
export async function findPinGroups(
  database: Database,
  link: OpenLink,
  regionId?: string,
): Promise<PinGroup[]> {
  let pins = selectPublicVisits(database, link)
    .distinctOn('placeId')
    .select(['placeId', 'regionId', 'lat', 'lng']);
  if (regionId) pins = pins.where('regionId', '=', regionId);

  const { rows } = await sql<PinGroup>`
    WITH pins AS (${pins}), grid AS (
      SELECT greatest(
        (max(lat) - min(lat)) / ${CELL_COUNT}, (max(lng) - min(lng)) / ${CELL_COUNT}, ${MIN_CELL_DEGREES}
      ) AS cell_degrees FROM pins
    ), cells AS (
      SELECT count(*) AS pin_count, (array_agg(place_id))[1] AS place_id FROM pins, grid
      GROUP BY region_id, floor(lat / cell_degrees), floor(lng / cell_degrees)
    )
    SELECT pin_count, lat, lng, region_id,
      CASE WHEN pin_count = 1 OR cell_degrees <= ${MAX_DISTRICT_CELL_DEGREES} THEN district END AS district
    FROM grid, cells JOIN places ON places.id = cells.place_id
    ORDER BY pin_count DESC, places.id`.execute(database);
  return rows;
}
