import { sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import type { Position } from '../places/geometry.js';
import { buildScopeQuery, WALKING_SCOPE_LEVEL } from './grid.js';
import { createNameMatcher, type NameMatcher } from './name-matcher.js';
import { formatTsquery, requireAny } from './token-query.js';

export interface NameMatch {
  id: string;
  quality: number;
  distanceM: number;
}

interface NameLookup {
  /** Each has at least one letter or digit. */
  names: string[];
  centre: Position;
  /** At most 800, which the walking scope covers in the discovery regions. */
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

function buildNameQuery(matchers: NameMatcher[]) {
  return requireAny(matchers.flatMap(({ exactQuery, literalQuery }) => [exactQuery, literalQuery]));
}

/** For each lookup, the indexed places near `centre` that have one of `names`: best match first, then nearest. */
export async function findPlacesByName(database: Database, lookups: NameLookup[]): Promise<NameMatch[][]> {
  if (lookups.length === 0) return [];
  const queries = lookups.map((lookup) => ({ lookup, matchers: lookup.names.map(createNameMatcher) }));
  // One plan for all lookups: planning one costs more than running it. OFFSET 0 keeps it an index scan per lookup.
  const { rows } = await sql<Candidate>`
    SELECT lookup.number::int - 1 AS lookup_index, candidate.*
    FROM unnest(
      ${queries.map(({ matchers }) => formatTsquery(buildNameQuery(matchers)))}::tsquery[],
      ${lookups.map(({ centre }) => formatTsquery(buildScopeQuery(centre, WALKING_SCOPE_LEVEL)))}::tsquery[],
      ${lookups.map(({ centre }) => centre.lat)}::float8[],
      ${lookups.map(({ centre }) => centre.lng)}::float8[],
      ${lookups.map(({ radiusM }) => radiusM)}::float8[]
    ) WITH ORDINALITY AS lookup (query, scope, lat, lng, radius_m, number),
    LATERAL (
      SELECT place_id, names, phonetic_keys, haversine_distance_m(lookup.lat, lookup.lng, lat, lng) AS distance_m
      FROM place_search_documents WHERE tokens @@ (lookup.query && lookup.scope) OFFSET 0
    ) AS candidate
    WHERE distance_m <= radius_m`.execute(database);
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
