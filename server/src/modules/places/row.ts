import { type Selectable, sql } from 'kysely';
import type { Places } from '../../database/schema.js';

/** What `mapPlace` reads. */
const PLACE_COLUMNS = [
  'id',
  'providerId',
  'source',
  'nameOriginal',
  'nameTranslations',
  'branch',
  'lat',
  'lng',
  'isApproximate',
  'address',
  'regionId',
  'district',
  'categoryIds',
  'cuisines',
  'diets',
  'postDiets',
  'website',
  'openingHours',
  'isClosed',
  'firstSeenAt',
  'postCount',
  'ratingSum',
  'saveCount7d',
] as const;

type PlaceColumns = Pick<Selectable<Places>, (typeof PLACE_COLUMNS)[number]>;
export type PlaceRow = Omit<PlaceColumns, 'firstSeenAt'> & { firstSeenAt: string };

const toSnakeCase = (name: string) => name.replace(/[A-Z\d]/g, (character) => `_${character.toLowerCase()}`);
const SELECT_LIST = PLACE_COLUMNS.map((column) => `places.${toSnakeCase(column)} AS "${column}"`).join(', ');

/**
 * A row of `places` as JSON text, for `parsePlaceRow`. Almost every list holds places, and one `JSON.parse`
 * is several times faster than the driver's parsing and renaming of each column.
 */
export const PLACE_ROW_JSON = sql<string>`(SELECT to_json(place)::text FROM (SELECT ${sql.raw(SELECT_LIST)}) AS place)`;

export function parsePlaceRow(json: string): PlaceRow {
  return JSON.parse(json) as PlaceRow;
}
