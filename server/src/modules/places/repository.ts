import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Position } from './geometry.js';
import { mapPlace, type PlaceRow } from './mapper.js';
import { completeTranslations } from './name-translations.js';
import type { Place } from './schemas.js';

export function findPlaceRows(database: Database, ids: readonly string[]): Promise<PlaceRow[]> {
  return database
    .selectFrom('places')
    .innerJoin('regions', 'regions.id', 'places.regionId')
    .selectAll('places')
    .select(['regions.countryCode', 'regions.names as regionNames'])
    .where('places.id', '=', sql<string>`ANY(${ids}::uuid[])`)
    .execute();
}

/**
 * Places by id, with their translations and, given `position`, `distanceM`. It checks no visibility:
 * pass only ids that the viewer may see.
 */
export async function loadPlaces(
  database: Database,
  ids: readonly string[],
  position?: Position,
): Promise<Map<string, Place>> {
  if (ids.length === 0) return new Map();
  const rows = await completeTranslations(database, await findPlaceRows(database, ids));
  return new Map(rows.map((row) => [row.id, mapPlace(row, position)]));
}

/** As `loadPlaces`, in the order of `ids`. */
export async function loadPlaceList(
  database: Database,
  ids: readonly string[],
  position?: Position,
): Promise<Place[]> {
  const places = await loadPlaces(database, ids, position);
  return ids.flatMap((id) => places.get(id) ?? []);
}
