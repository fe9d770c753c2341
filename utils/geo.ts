import { distance } from '@turf/distance';

export interface Coordinate {
  lat: number;
  lng: number;
}

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

/** Returns the haversine distance in metres. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], { units: 'meters' });
}

/** Returns the equivalent of `lng` that lies within 180° of `referenceLng`. */
export function wrapLongitude(lng: number, referenceLng = 0): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

/** Returns the width of `bounds` in degrees, from 0 to 360. */
export function getLongitudeSpan({ west, east }: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

export function containsCoordinate(bounds: Bounds, { lat, lng }: Coordinate): boolean {
  const isInLongitudeRange = getLongitudeSpan({ ...bounds, east: lng }) <= getLongitudeSpan(bounds);
  return isInLongitudeRange && lat >= bounds.south && lat <= bounds.north;
}

/** Returns the narrowest bounds around `coordinates`, which must not be empty. */
export function getBounds(coordinates: readonly Coordinate[]): Bounds {
  const latitudes = coordinates.map(({ lat }) => lat);
  const longitudes = coordinates.map(({ lng }) => lng).sort((a, b) => a - b);
  let west = Math.min(...longitudes);
  let east = Math.max(...longitudes);

  // The narrowest range is the complement of the widest gap between neighbouring longitudes.
  let widestGap = west + 360 - east;
  let previousLng = west;
  for (const lng of longitudes) {
    if (lng - previousLng > widestGap) {
      widestGap = lng - previousLng;
      west = lng;
      east = previousLng;
    }
    previousLng = lng;
  }
  return { north: Math.max(...latitudes), south: Math.min(...latitudes), east, west };
}
