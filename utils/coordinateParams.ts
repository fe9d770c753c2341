import type { Coordinate } from './geo';

/** Reads the `lat` and `lng` of a route. A link can carry anything, so an invalid pair is undefined. */
export function parseCoordinateParams(params: { lat?: string; lng?: string }): Coordinate | undefined {
  const lat = parseFloat(params.lat ?? '');
  const lng = parseFloat(params.lng ?? '');
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}
