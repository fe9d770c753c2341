import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { METRES_PER_DEGREE, type Position, selectDistanceM } from '../places/geometry.js';

const PROBE_COUNT = 40;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Half the side of the box around a probe, as a fraction of the radius. Together the boxes cover the circle. */
const PROBE_RANGE = 0.25;

/**
 * Returns the ids of discoverable places spread over a circle: the nearest place to each probe of a sunflower
 * spiral. Each probe is one index lookup, so the cost does not depend on the density of places.
 */
export async function findSamplePlaceIds(database: Database, centre: Position, radiusM: number) {
  const latSpan = radiusM / METRES_PER_DEGREE;
  const lngSpan = Math.min(180, latSpan / Math.cos((centre.lat * Math.PI) / 180));
  const probes = Array.from({ length: PROBE_COUNT }, (_, index) => {
    const fraction = Math.sqrt((index + 0.5) / PROBE_COUNT);
    const lat = centre.lat + latSpan * fraction * Math.sin(index * GOLDEN_ANGLE);
    const lng = centre.lng + lngSpan * fraction * Math.cos(index * GOLDEN_ANGLE);
    return sql`(${lat}::float8, ${lng - 360 * Math.round(lng / 360)}::float8)`;
  });
  const latRange = latSpan * PROBE_RANGE;
  const lngRange = lngSpan * PROBE_RANGE;
  const { rows } = await sql<{ id: string }>`
    SELECT DISTINCT nearest.id FROM (VALUES ${sql.join(probes)}) AS probe (lat, lng), LATERAL (
      SELECT places.id, places.lat, places.lng FROM places
      WHERE places.is_discoverable AND project_to_mercator(places.lat, places.lng) <@ box(
        project_to_mercator(probe.lat - ${latRange}, probe.lng - ${lngRange}),
        project_to_mercator(probe.lat + ${latRange}, probe.lng + ${lngRange}))
      ORDER BY project_to_mercator(places.lat, places.lng) <-> project_to_mercator(probe.lat, probe.lng)
      LIMIT 1
    ) AS nearest
    WHERE ${selectDistanceM(centre, 'nearest')} <= ${radiusM}
    ORDER BY nearest.id`.execute(database);
  return rows.map(({ id }) => id);
}
