import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Position } from './geometry.js';
import { mapPlace } from './mapper.js';
import { completeTranslations } from './name-translations.js';
import { parsePlaceRow, PLACE_ROW_JSON } from './row.js';
import type { Place } from './schemas.js';

export function selectPlaces(database: Database, ids: readonly string[]) {
  return database.selectFrom('places').where('id', '=', sql<string>`ANY(${ids}::uuid[])`);
}

/** For rows that select `PLACE_ROW_JSON`. Translates the names that have no translation yet. */
export async function mapPlaceRows(
  database: Database,
  rows: { placeJson: string }[],
  position?: Position,
): Promise<Place[]> {
  const storedRows = rows.map(({ placeJson }) => parsePlaceRow(placeJson));
  return (await completeTranslations(database, storedRows)).map((row) => mapPlace(row, position));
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
  const rows = await selectPlaces(database, ids).select(PLACE_ROW_JSON.as('placeJson')).execute();
  const places = await mapPlaceRows(database, rows, position);
  return new Map(places.map((place) => [place.id, place]));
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
