import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { BookmarkImportRows } from '../../database/schema.js';
import { normalizeText } from '../../text/normalize.js';
import type { Position } from '../places/geometry.js';
import { createTappedPlace } from '../places/service.js';
import { findVisiblePlaceIds } from '../posts/post-places.js';
import { findPlacesByName, type NameMatch } from '../search/name-lookup.js';
import { QUALITY } from '../search/name-matcher.js';
import type { UnresolvedReason } from './schemas.js';

export type ImportRow = Selectable<BookmarkImportRows>;

export type RowMatch = { placeId: string } | { reason: UnresolvedReason };

/** Two sources place the same shop up to this far apart. */
const EXACT_RADIUS_M = 150;
/** For a row or an indexed place whose position is not exact. */
const APPROXIMATE_RADIUS_M = 800;
/** A lone candidate this close to an exact point is that point's shop, even with a namesake down the street. */
const SAME_BUILDING_RADIUS_M = 25;

/** The discoverable places that fit the row best. More than one means that the row is ambiguous. */
async function findCandidates(database: Database, row: ImportRow, centre: Position): Promise<NameMatch[]> {
  if (normalizeText(row.name) === '') return [];
  const matches = await findPlacesByName(database, {
    names: [row.name],
    centre,
    radiusM: APPROXIMATE_RADIUS_M,
    minQuality: QUALITY.qualifiedSound,
  });
  if (matches.length === 0) return [];

  const places = await database
    .selectFrom('places')
    .select(['id', 'isApproximate'])
    .where(
      'id',
      'in',
      matches.map(({ id }) => id),
    )
    .where('isDiscoverable', '=', true)
    .execute();
  const isExact = row.accuracy === 'exact';
  const candidates = matches.filter(({ id, distanceM }) => {
    const place = places.find((candidate) => candidate.id === id);
    return place && (!isExact || place.isApproximate || distanceM <= EXACT_RADIUS_M);
  });
  const sameBuilding = candidates.filter(({ distanceM }) => isExact && distanceM <= SAME_BUILDING_RADIUS_M);
  return sameBuilding.length > 0
    ? sameBuilding.filter(({ quality }) => quality === sameBuilding[0]?.quality)
    : candidates;
}

/** Resolves rows to places for one user. It creates a private place for a point that the index lacks. */
export async function createRowMatcher(transaction: Database, userId: string, rows: ImportRow[], now: Date) {
  const formatKey = (name: string, { lat, lng }: Position) => `${lat} ${lng} ${name}`;
  const ownPlaces = await transaction
    .selectFrom('places')
    .select(['id', 'nameOriginal', 'lat', 'lng'])
    .where('createdBy', '=', userId)
    .where(
      'nameOriginal',
      'in',
      rows.map(({ name }) => name),
    )
    .execute();
  const ownPlaceIds = new Map(ownPlaces.map((place) => [formatKey(place.nameOriginal, place), place.id]));
  const exportedIds = rows.flatMap(({ exportedPlaceId }) => exportedPlaceId ?? []);
  const visibleIds = await findVisiblePlaceIds(transaction, userId, exportedIds);

  return async function matchRow(row: ImportRow): Promise<RowMatch> {
    const { name, address, lat, lng, accuracy, exportedPlaceId } = row;
    if (exportedPlaceId && visibleIds.has(exportedPlaceId)) return { placeId: exportedPlaceId };
    if (lat === null || lng === null) return { reason: 'no_location' };
    if (name === '') return { reason: 'no_name' };

    // Before the index, so that a repeated import adds nothing even after the index has grown.
    const key = formatKey(name, { lat, lng });
    const ownPlaceId = ownPlaceIds.get(key);
    if (ownPlaceId) return { placeId: ownPlaceId };

    const [candidate, rival] = await findCandidates(transaction, row, { lat, lng });
    if (rival) return { reason: 'several_matches' };
    if (candidate) return { placeId: candidate.id };
    if (accuracy === 'hint') return { reason: 'no_location' };

    const isApproximate = accuracy === 'approximate';
    const placeId = await createTappedPlace(transaction, {
      name,
      lat,
      lng,
      address,
      isApproximate,
      createdBy: userId,
      now,
    });
    ownPlaceIds.set(key, placeId);
    return { placeId };
  };
}
