import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { type Position, selectDistanceM } from '../places/geometry.js';
import { listScopeTokens, listSubcells } from './grid.js';
import { quoteToken, requireAll, requireAny } from './tokens.js';

/** The most documents that one selection reads, however common its tokens are. */
const MAX_SCANNED_COUNT = 1000;
/** Cells are ordered by their centres, so the nearest place can be in the second. */
const MAX_SCANNED_COUNT_PER_CELL = MAX_SCANNED_COUNT / 2;
const SELECT_DOCUMENTS = sql`SELECT place_id, lat, lng, names, phonetic_keys FROM place_search_documents`;

export interface Candidate extends Position {
  id: string;
  names: string;
  phoneticKeys: string;
  postCount: number;
  isSeed: boolean;
}

export interface Selection {
  documents: RawBuilder<unknown>;
  limit: number;
}

/** An undefined `tsquery` matches every document, here and below. */
export function selectWorldwide(tsquery: string | undefined) {
  // The subquery hides the value from the planner, which would scan the table sequentially for a common token.
  return tsquery === undefined
    ? SELECT_DOCUMENTS
    : sql`${SELECT_DOCUMENTS} WHERE tokens @@ (SELECT ${tsquery}::tsquery)`;
}

export function selectInScope(tsquery: string | undefined, origin: Position, level: number) {
  const cellQuery = requireAny(listScopeTokens(origin, level).map(quoteToken));
  return selectWorldwide(tsquery === undefined ? cellQuery : requireAll([tsquery, cellQuery]));
}

/**
 * The tokens of the cells that have a place in the scope of `level`, nearest to `origin` first. Most of a large
 * scope is sea, and the position index rules a cell out far faster than the token index does.
 */
export async function findOccupiedCells(database: Database, origin: Position, level: number) {
  const cells = listSubcells(origin, level);
  const { rows } = await sql<{ token: string }>`
    SELECT token
    FROM unnest(
      ${cells.map(({ token }) => token)}::text[], ${cells.map(({ south }) => south)}::float8[],
      ${cells.map(({ west }) => west)}::float8[], ${cells.map(({ size }) => size)}::float8[]
    ) WITH ORDINALITY AS cells (token, south, west, size, rank),
    LATERAL (
      SELECT FROM places
      WHERE is_discoverable AND project_to_mercator(lat, lng)
        <@ box(project_to_mercator(south, west), project_to_mercator(south + size, west + size))
      LIMIT 1
    ) AS occupant
    ORDER BY rank`.execute(database);
  return rows.map(({ token }) => token);
}

/** Reads `cellTokens` one by one, so that the scan limit cuts off the last of them. */
export function selectByCell(tsquery: string | undefined, cellTokens: string[]) {
  const cellQuery = tsquery === undefined ? sql`cell` : sql`cell && ${tsquery}::tsquery`;
  return sql`
    SELECT documents.* FROM unnest(${cellTokens.map(quoteToken)}::tsquery[]) AS cell,
    LATERAL (${SELECT_DOCUMENTS} WHERE tokens @@ (${cellQuery}) LIMIT ${sql.lit(MAX_SCANNED_COUNT_PER_CELL)}) AS documents`;
}

/**
 * Whether each query can match by tokens that ANALYZE lists with `minFrequency` or more. Any other query
 * needs a rare token, so it is cheap to run worldwide.
 */
export async function findCommonQueries(
  database: Database,
  tsqueries: (string | undefined)[],
  minFrequency: number,
): Promise<boolean[]> {
  const { rows } = await sql<{ isCommon: boolean }>`
    SELECT tsquery IS NULL OR coalesce(tsquery @@ (
      SELECT array_to_tsvector(array_agg(token))
      FROM pg_stats, unnest(most_common_elems::text::text[], most_common_elem_freqs) AS elements (token, frequency)
      WHERE schemaname = current_schema AND tablename = 'place_search_documents' AND attname = 'tokens'
        AND token IS NOT NULL AND frequency >= ${minFrequency}
    ), false) AS is_common
    FROM unnest(${tsqueries}::tsquery[]) AS tsquery`.execute(database);
  return rows.map(({ isCommon }) => isCommon);
}

function selectCandidates({ documents, limit }: Selection, index: number, origin: Position | undefined) {
  // OFFSET 0 keeps the join to one index lookup per candidate.
  return sql`(
    SELECT ${sql.lit(index)} AS index, lat, lng, names, phonetic_keys, scanned, places.*
    FROM (
      SELECT *, count(*) OVER () AS scanned FROM (${documents} LIMIT ${sql.lit(MAX_SCANNED_COUNT)}) AS documents
      ORDER BY ${origin ? selectDistanceM(origin, 'documents') : sql`length(names)`}, place_id
      LIMIT ${sql.lit(limit)}
    ) AS nearest,
    LATERAL (
      SELECT id, post_count, (source = 'seed' OR merged_seed_id IS NOT NULL) AS is_seed FROM places
      WHERE id = nearest.place_id AND is_discoverable OFFSET 0
    ) AS places
  )`;
}

/** The discoverable places nearest to `origin` in each selection, and whether it hit the scan limit. */
export async function findCandidates(
  database: Database,
  selections: Selection[],
  origin: Position | undefined,
) {
  if (selections.length === 0) return [];
  const branches = selections.map((selection, index) => selectCandidates(selection, index, origin));
  const { rows } = await sql<Candidate & { index: number; scanned: number }>`
    ${sql.join(branches, sql` UNION ALL `)}`.execute(database);
  return selections.map((_, selectionIndex) => {
    const candidates = rows.filter(({ index }) => index === selectionIndex);
    return { candidates, isTruncated: candidates[0]?.scanned === MAX_SCANNED_COUNT };
  });
}
