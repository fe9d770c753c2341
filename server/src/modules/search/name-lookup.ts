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

interface Candidate {
  lookupIndex: number;
  placeId: string;
  names: string;
  phoneticKeys: string;
  distanceM: number;
}

type NameMatcher = ReturnType<typeof createNameMatcher>;

function selectCandidates({ centre, radiusM }: NameLookup, matchers: NameMatcher[], lookupIndex: number) {
  const tsquery = requireAll([
    requireAny(matchers.flatMap(({ exactTsquery, literalTsquery }) => [exactTsquery, literalTsquery])),
    requireAny(listScopeTokens(centre, FIRST_SCOPE_LEVEL).map(quoteToken)),
  ]);
  const distanceM = selectDistanceM(centre, 'documents');
  return sql`
    SELECT ${sql.lit(lookupIndex)} AS lookup_index, place_id, names, phonetic_keys, ${distanceM} AS distance_m
    FROM place_search_documents AS documents
    WHERE tokens @@ ${tsquery}::tsquery AND ${distanceM} <= ${radiusM}`;
}

/** For each lookup, the indexed places near `centre` that have one of `names`: best match first, then nearest. */
export async function findPlacesByName(database: Database, lookups: NameLookup[]): Promise<NameMatch[][]> {
  if (lookups.length === 0) return [];
  const queries = lookups.map((lookup) => ({ lookup, matchers: lookup.names.map(createNameMatcher) }));
  const selections = queries.map(({ lookup, matchers }, index) => selectCandidates(lookup, matchers, index));
  const { rows } = await sql<Candidate>`${sql.join(selections, sql` UNION ALL `)}`.execute(database);
  return queries.map(({ lookup, matchers }, index) =>
    rows
      .filter(({ lookupIndex }) => lookupIndex === index)
      .map((candidate) => ({
        id: candidate.placeId,
        distanceM: candidate.distanceM,
        quality: Math.max(...matchers.map(({ getQuality }) => getQuality(candidate))),
      }))
      .filter(({ quality }) => quality >= lookup.minQuality)
      .sort((first, second) => second.quality - first.quality || first.distanceM - second.distanceM),
  );
}
