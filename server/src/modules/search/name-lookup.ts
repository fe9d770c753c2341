import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { type Position, selectDistanceM } from '../places/geometry.js';
import { FIRST_SCOPE_LEVEL, listScopeTokens } from './grid.js';
import { createNameMatcher } from './name-matcher.js';
import { quoteToken, requireAll, requireAny } from './tokens.js';

export interface NameMatch {
  id: string;
  quality: number;
  distanceM: number;
}

interface NameLookup {
  /** Each has at least one letter or digit. */
  names: string[];
  centre: Position;
  /** At most 800, which the first search scope covers in the discovery regions. */
  radiusM: number;
  minQuality: number;
}

/** The indexed places near `centre` that have one of `names`: best match first, then nearest. */
export async function findPlacesByName(
  database: Database,
  { names, centre, radiusM, minQuality }: NameLookup,
): Promise<NameMatch[]> {
  const matchers = names.map(createNameMatcher);
  const tsquery = requireAll([
    requireAny(matchers.flatMap(({ exactTsquery, literalTsquery }) => [exactTsquery, literalTsquery])),
    requireAny(listScopeTokens(centre, FIRST_SCOPE_LEVEL).map(quoteToken)),
  ]);
  const distanceM = selectDistanceM(centre, 'placeSearchDocuments');
  const candidates = await database
    .selectFrom('placeSearchDocuments')
    .select(['placeId', 'names', 'phoneticKeys', distanceM.as('distanceM')])
    .where(sql<boolean>`tokens @@ ${tsquery}::tsquery`)
    .where(distanceM, '<=', radiusM)
    .orderBy(distanceM)
    .execute();
  return candidates
    .map((candidate) => ({
      id: candidate.placeId,
      distanceM: candidate.distanceM,
      quality: Math.max(...matchers.map(({ getQuality }) => getQuality(candidate))),
    }))
    .filter(({ quality }) => quality >= minQuality)
    .sort((first, second) => second.quality - first.quality);
}
