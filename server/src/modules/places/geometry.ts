import { distance } from '@turf/distance';
import { type RawBuilder, sql } from 'kysely';

export interface Position {
  lat: number;
  lng: number;
}

export function getOptionalPosition({ lat, lng }: Partial<Position>): Position | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** The mean radius, as in Turf and in the SQL function `haversine_distance_m`. */
const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function computeDistanceM(from: Position, to: Position): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** The distance from `origin` to the `lat` and `lng` columns of `table`. */
export function selectDistanceM(origin: Position, table: string): RawBuilder<number> {
  return sql`haversine_distance_m(${origin.lat}, ${origin.lng}, ${sql.ref(`${table}.lat`)}, ${sql.ref(`${table}.lng`)})`;
}

/** Sort keys that put neighbouring rows on the same pages, so that a query of one area reads few of them. */
export function selectGeographicOrder(table: string): RawBuilder<unknown> {
  const [lat, lng] = [sql.ref(`${table}.lat`), sql.ref(`${table}.lng`)];
  return sql`floor(${lat} * 5), floor(${lng} * 5), floor(${lat} * 100), floor(${lng} * 100)`;
}

interface BoundingBox {
  centre: Position;
  latSpan: number;
  lngSpan: number;
}

/**
 * The boxes that contain the circle of `radiusM` around `centre`. A circle that crosses the 180°
 * meridian has a second box, shifted by 360°, so that a planar index finds the places on the other side.
 */
export function getBoundingBoxes(centre: Position, radiusM: number): [BoundingBox, ...BoundingBox[]] {
  const latSpan = radiusM / METRES_PER_DEGREE;
  const polewardLat = Math.min(90, Math.abs(centre.lat) + latSpan);
  const lngSpan = Math.min(180, latSpan / Math.cos(polewardLat * RADIANS_PER_DEGREE));
  const box = { centre, latSpan, lngSpan };
  if (Math.abs(centre.lng) + lngSpan < 180) return [box];
  return [box, { ...box, centre: { lat: centre.lat, lng: centre.lng - Math.sign(centre.lng) * 360 } }];
}
