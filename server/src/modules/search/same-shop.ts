import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { selectDistanceM } from '../places/geometry.js';
import { FIRST_SCOPE_LEVEL, listScopeTokens } from './grid.js';
import { createNameMatcher, QUALITY } from './name-matcher.js';
import { quoteToken, requireAll, requireAny } from './tokens.js';

/** The error that an approximate position can have. */
const MAX_DISTANCE_M = 500;

/** The ids of places close to `placeId` that have one of its names, best match first. */
export async function findSameShops(database: Database, placeId: string): Promise<string[]> {
  const place = await database
    .selectFrom('placeSearchDocuments')
    .innerJoin('places', 'places.id', 'placeId')
    .select(['names', 'places.lat', 'places.lng', 'categoryIds'])
    .where('placeId', '=', placeId)
    .executeTakeFirstOrThrow();
  const matchers = place.names.split('\n').map(createNameMatcher);
  const tsquery = requireAll([
    requireAny(matchers.flatMap(({ exactTsquery, literalTsquery }) => [exactTsquery, literalTsquery])),
    requireAny(listScopeTokens(place, FIRST_SCOPE_LEVEL).map(quoteToken)),
  ]);
  const distanceM = selectDistanceM(place, 'placeSearchDocuments');
  const candidates = await database
    .selectFrom('placeSearchDocuments')
    .select(['placeId', 'names', 'phoneticKeys'])
    .where(sql<boolean>`tokens @@ ${tsquery}::tsquery`)
    .where('placeId', '<>', placeId)
    .where(distanceM, '<=', MAX_DISTANCE_M)
    .orderBy(distanceM)
    .execute();

  // A market's name is part of the names of its stalls.
  const minQuality = place.categoryIds[0] === 'market' ? QUALITY.exact : QUALITY.sameSound;
  return candidates
    .map((candidate) => ({
      id: candidate.placeId,
      quality: Math.max(...matchers.map(({ getQuality }) => getQuality(candidate))),
    }))
    .filter(({ quality }) => quality >= minQuality)
    .sort((first, second) => second.quality - first.quality)
    .map(({ id }) => id);
}
