import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { type Position, selectDistanceM } from '../places/geometry.js';
import type { Place } from '../places/schemas.js';
import { formatTsquery, type TokenQuery } from './token-query.js';

/** A selection reads at most this many documents for each that it returns, however common its tokens are. */
export const SCAN_FACTOR = 8;
const SELECT_DOCUMENTS = sql`SELECT place_id, lat, lng, names, phonetic_keys FROM place_search_documents`;

export interface Candidate extends Position {
  id: string;
  names: string;
  phoneticKeys: string;
  source: Place['source'];
  postCount: number;
  isSeed: boolean;
}

interface Selection {
  query: TokenQuery;
  limit: number;
}

/** The documents that match `selection.query` in some part of the world. */
export type Scan = RawBuilder<unknown>;

export const WORLDWIDE_SCAN = sql`${SELECT_DOCUMENTS} WHERE tokens @@ selection.query`;

export function scanScope(scopeQuery: TokenQuery): Scan {
  // GIN skips ahead between two conditions, but reads every entry of the rarer side of `&` within one.
  // The subquery hides the value from the planner, which would scan the table sequentially for a common token.
  return sql`
    ${SELECT_DOCUMENTS}
    WHERE tokens @@ (SELECT ${formatTsquery(scopeQuery)}::tsquery) AND tokens @@ selection.query`;
}

/** Reads `cellTokens` in order, and stops at `maxCount` documents. */
export function scanCells(cellTokens: string[], maxCount: number): Scan {
  // Cells are ordered by their centres, so the nearest place can be in the second: one cell supplies only half.
  return sql`
    SELECT documents.* FROM unnest(${cellTokens.map(formatTsquery)}::tsquery[]) AS cell,
      LATERAL (
        ${SELECT_DOCUMENTS} WHERE tokens @@ cell AND tokens @@ selection.query LIMIT ${sql.lit(maxCount / 2)}
      ) AS documents
    LIMIT ${sql.lit(maxCount)}`;
}

/** For each selection, the discoverable places nearest to `origin`, and whether its scan hit the limit. */
export async function findCandidates(
  database: Database,
  selections: Selection[],
  scan: Scan,
  origin: Position | undefined,
) {
  if (selections.length === 0) return [];
  const sortKey = origin ? selectDistanceM(origin, 'documents') : sql`length(names)`;
  // OFFSET 0 keeps the join to one index lookup per document, in sorted order until `row_limit` are discoverable.
  const { rows } = await sql<Candidate & { ordinal: number; scannedCount: number }>`
    SELECT ordinal, nearest.*
    FROM unnest(
      ${selections.map(({ query }) => formatTsquery(query))}::tsquery[],
      ${selections.map(({ limit }) => limit)}::int[]
    ) WITH ORDINALITY AS selection (query, row_limit, ordinal),
    LATERAL (
      SELECT scanned_count, lat, lng, names, phonetic_keys, places.*
      FROM (
        SELECT *, count(*) OVER () AS scanned_count, ${sortKey} AS sort_key
        FROM (SELECT * FROM (${scan}) AS scanned LIMIT row_limit * ${sql.lit(SCAN_FACTOR)}) AS documents
        ORDER BY sort_key, place_id
      ) AS sorted,
      LATERAL (
        SELECT id, source, post_count, (source = 'seed' OR merged_seed_id IS NOT NULL) AS is_seed FROM places
        WHERE id = sorted.place_id AND is_discoverable OFFSET 0
      ) AS places
      ORDER BY sort_key, place_id LIMIT row_limit
    ) AS nearest`.execute(database);
  return selections.map(({ limit }, index) => {
    const candidates = rows.filter(({ ordinal }) => ordinal === index + 1);
    return { candidates, isTruncated: candidates[0]?.scannedCount === limit * SCAN_FACTOR };
  });
}
