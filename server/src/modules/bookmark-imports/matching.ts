import { randomUUID } from 'node:crypto';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { BookmarkImportRows } from '../../database/schema.js';
import { normalizeText } from '../../text/normalize.js';
import type { Position } from '../places/geometry.js';
import { insertTappedPlaces, type TappedPlace } from '../places/service.js';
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

type Candidate = NameMatch & { isApproximate: boolean };

/** The discoverable places that have a row's name and are near it, keyed by row number. */
async function findCandidates(database: Database, rows: ImportRow[]): Promise<Map<number, Candidate[]>> {
  const lookups = rows.flatMap(({ rowNumber, name, lat, lng }) =>
    lat === null || lng === null || normalizeText(name) === ''
      ? []
      : {
          rowNumber,
          names: [name],
          centre: { lat, lng },
          radiusM: APPROXIMATE_RADIUS_M,
          minQuality: QUALITY.qualifiedSound,
        },
  );
  const matchLists = await findPlacesByName(database, lookups);
  const places = await database
    .selectFrom('places')
    .select(['id', 'isApproximate'])
    .where('id', '=', sql<string>`ANY(${matchLists.flat().map(({ id }) => id)}::uuid[])`)
    .where('isDiscoverable', '=', true)
    .execute();
  const placesById = new Map(places.map((place) => [place.id, place]));
  return new Map(
    lookups.map(({ rowNumber }, index) => [
      rowNumber,
      (matchLists[index] ?? []).flatMap((match) => {
        const place = placesById.get(match.id);
        return place ? { ...match, ...place } : [];
      }),
    ]),
  );
}

/** More than one result means that the row is ambiguous. */
function selectBestCandidates({ accuracy }: ImportRow, candidates: Candidate[]): Candidate[] {
  if (accuracy !== 'exact') return candidates;
  const sameBuilding = candidates.filter(({ distanceM }) => distanceM <= SAME_BUILDING_RADIUS_M);
  return sameBuilding.length > 0
    ? sameBuilding.filter(({ quality }) => quality === sameBuilding[0]?.quality)
    : candidates.filter(({ isApproximate, distanceM }) => isApproximate || distanceM <= EXACT_RADIUS_M);
}

/** Resolves rows in a fixed number of queries. It creates a private place for a point that the index lacks. */
export async function matchRows(transaction: Database, userId: string, rows: ImportRow[], now: Date) {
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
  const candidates = await findCandidates(
    transaction,
    rows.filter(({ exportedPlaceId }) => !exportedPlaceId || !visibleIds.has(exportedPlaceId)),
  );
  const newPlaces = new Map<string, TappedPlace>();

  function matchRow(row: ImportRow): RowMatch {
    const { name, address, lat, lng, accuracy, exportedPlaceId } = row;
    if (exportedPlaceId && visibleIds.has(exportedPlaceId)) return { placeId: exportedPlaceId };
    if (lat === null || lng === null) return { reason: 'no_location' };
    if (name === '') return { reason: 'no_name' };

    // Before the index, so that a repeated import adds nothing even after the index has grown.
    const key = formatKey(name, { lat, lng });
    const ownPlaceId = ownPlaceIds.get(key);
    if (ownPlaceId) return { placeId: ownPlaceId };

    const [candidate, rival] = selectBestCandidates(row, candidates.get(row.rowNumber) ?? []);
    if (rival) return { reason: 'several_matches' };
    if (candidate) return { placeId: candidate.id };
    if (accuracy === 'hint') return { reason: 'no_location' };

    const isApproximate = accuracy === 'approximate';
    const placeId = randomUUID();
    newPlaces.set(placeId, { name, lat, lng, address, isApproximate, createdBy: userId, now });
    ownPlaceIds.set(key, placeId);
    return { placeId };
  }

  const matches = rows.map((row) => ({ row, match: matchRow(row) }));
  await insertTappedPlaces(transaction, newPlaces);
  return matches;
}
