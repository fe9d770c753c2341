import { CompiledQuery, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { executePrepared } from '../../database/prepared.js';
import type { Position } from './geometry.js';
import { mapPlace, PLACE_VALUES_SQL, type PlaceValues } from './mapper.js';
import { completeTranslations } from './name-translations.js';
import type { Place } from './schemas.js';

const LOAD_PLACES_SQL = `
  SELECT to_json(ARRAY(SELECT ${PLACE_VALUES_SQL} FROM places WHERE id = ANY($1::uuid[]))) AS places`;

export function selectPlaces(database: Database, ids: readonly string[]) {
  return database.selectFrom('places').where('id', '=', sql<string>`ANY(${ids}::uuid[])`);
}

/** Translates the names that have no translation yet. */
export function mapPlaceRows(database: Database, rows: PlaceValues[], position?: Position): Promise<Place[]> {
  const places = rows.map((values) => mapPlace(values, position));
  return completeTranslations(database, places);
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
  const [row] = await executePrepared<{ places: PlaceValues[] }>(
    database,
    CompiledQuery.raw(LOAD_PLACES_SQL, [ids]),
  );
  const places = await mapPlaceRows(database, row?.places ?? [], position);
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
