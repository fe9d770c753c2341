import type { FeatureCollection, Point } from 'geojson';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Language } from '../../language.js';
import { isPlaceVisible } from '../visibility/conditions.js';

export type MapCollection = FeatureCollection<
  Point,
  { name: string } & Record<string, string | number | undefined>
>;

/** XML cannot hold control characters other than tab and line breaks, nor U+FFFE and U+FFFF. */
function removeControlCharacters(text: string): string {
  return text.replace(/[^\P{Cc}\t\n\r]|[\uFFFE\uFFFF]/gu, '');
}

function formatOptionalText(text: string | null | undefined): string | undefined {
  return text ? removeControlCharacters(text) : undefined;
}

/** One point per place that the user has posted or bookmarked. The importer reads these properties; empty ones are left out. */
export async function buildMapCollection(
  database: Database,
  userId: string,
  language: Language,
): Promise<MapCollection> {
  const visitCounts = database
    .selectFrom('visits')
    .select(['placeId', sql<number>`count(*)`.as('visitCount')])
    .where('authorId', '=', userId)
    .groupBy('placeId');
  const notes = database.selectFrom('bookmarks').select(['placeId', 'note']).where('userId', '=', userId);
  const rows = await database
    .selectFrom(visitCounts.as('visited'))
    .fullJoin(notes.as('bookmarked'), 'bookmarked.placeId', 'visited.placeId')
    .innerJoin('places', (join) =>
      join.on(sql<boolean>`places.id = coalesce(visited.place_id, bookmarked.place_id)`),
    )
    .select([
      'id',
      'nameOriginal',
      'nameTranslations',
      'address',
      'lat',
      'lng',
      'isApproximate',
      'visitCount',
      'note',
    ])
    .where(isPlaceVisible(userId))
    .orderBy('regionId')
    .orderBy('nameOriginal')
    .execute();

  return {
    type: 'FeatureCollection',
    features: rows.map((row) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [row.lng, row.lat] },
      properties: {
        name: removeControlCharacters(row.nameOriginal),
        translatedName: formatOptionalText(row.nameTranslations[language]),
        address: formatOptionalText(row.address),
        note: formatOptionalText(row.note),
        visitCount: row.visitCount ?? undefined,
        accuracy: row.isApproximate ? 'approximate' : undefined,
        platepinId: row.id,
      },
    })),
  };
}
