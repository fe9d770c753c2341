import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Position } from './geometry.js';
import { mapPlace, PLACE_COLUMNS } from './mapper.js';
import { completeTranslations } from './name-translations.js';
import type { Place } from './schemas.js';

export function selectPlaces(database: Database, ids: readonly string[]) {
  return database.selectFrom('places').where('id', '=', sql<string>`ANY(${ids}::uuid[])`);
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
  const storedRows = await selectPlaces(database, ids).select(PLACE_COLUMNS).execute();
  const rows = await completeTranslations(database, storedRows);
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
