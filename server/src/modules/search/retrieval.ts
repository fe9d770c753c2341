import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection.js';
import { computeDistanceM, type Position, selectDistanceM } from '../places/geometry.js';
import { FIRST_SCOPE_LEVEL, listScopeTokens, listSubcellTokens, WORLD_LEVEL } from './grid.js';
import { quoteToken, requireAll, requireAny } from './tokens.js';

/** The length of a result list, over all its pages. */
export const MAX_RESULT_COUNT = 100;
const MAX_CANDIDATE_COUNT = 150;
/** The most documents that one clause reads in one scope, however common its tokens are. */
const MAX_SCANNED_COUNT = 1500;
/** Cells are ordered by their centres, so the nearest place can be in the second or third. */
const MAX_SCANNED_COUNT_PER_CELL = MAX_SCANNED_COUNT / 3;

export interface Candidate extends Position {
  id: string;
  names: string;
  phoneticKeys: string;
  postCount: number;
  isSeed: boolean;
}

export interface Clause {
  /** Undefined matches every place. */
  tsquery: string | undefined;
  /** 0 rejects the candidate. */
  getQuality(candidate: Candidate): number;
  /** A secondary clause adds to the scopes that the others need, and never widens them. */
  isSecondary?: boolean;
}

export interface Match extends Candidate {
  quality: number;
  /** From the origin of the search; 0 when it has none. */
  distanceM: number;
}

type CandidateRow = Candidate & { clauseIndex: number; scannedCount: number };

const DOCUMENT_COLUMNS = sql`place_id, lat, lng, names, phonetic_keys`;

function restrictQuery({ tsquery }: Clause, cellQuery: string): string {
  return tsquery === undefined ? cellQuery : requireAll([tsquery, cellQuery]);
}

// The subquery hides the value from the planner, which would scan the table sequentially for a common token.
function selectMatching(tsquery: string) {
  return sql`SELECT ${DOCUMENT_COLUMNS} FROM place_search_documents WHERE tokens @@ (SELECT ${tsquery}::tsquery)`;
}

function selectInScope(clause: Clause, origin: Position | undefined, level: number) {
  if (!origin || level === WORLD_LEVEL) {
    return clause.tsquery === undefined
      ? sql`SELECT ${DOCUMENT_COLUMNS} FROM place_search_documents`
      : selectMatching(clause.tsquery);
  }
  return selectMatching(restrictQuery(clause, requireAny(listScopeTokens(origin, level).map(quoteToken))));
}

/** Reads the scope cell by cell, nearest first, so that the scan limit cuts off the far side. */
function selectNearestCellsFirst(clause: Clause, origin: Position, level: number) {
  const cellQueries = listSubcellTokens(origin, level).map(quoteToken);
  const cellQuery = clause.tsquery === undefined ? sql`cell` : sql`cell && ${clause.tsquery}::tsquery`;
  return sql`
    SELECT documents.* FROM unnest(${cellQueries}::tsquery[]) AS cell,
    LATERAL (SELECT ${DOCUMENT_COLUMNS} FROM place_search_documents WHERE tokens @@ (${cellQuery})
      LIMIT ${sql.lit(MAX_SCANNED_COUNT_PER_CELL)}) AS documents`;
}

function selectCandidates(documents: RawBuilder<unknown>, clauseIndex: number, origin: Position | undefined) {
  return sql`(
    SELECT ${sql.lit(clauseIndex)} AS clause_index, nearest.*, places.*
    FROM (
      SELECT *, count(*) OVER () AS scanned_count FROM (${documents} LIMIT ${sql.lit(MAX_SCANNED_COUNT)}) AS scanned
      ORDER BY ${origin ? selectDistanceM(origin, 'scanned') : sql`length(names)`}, place_id
      LIMIT ${sql.lit(MAX_CANDIDATE_COUNT)}
    ) AS nearest,
    LATERAL (
      SELECT id, post_count, (source = 'seed' OR merged_seed_id IS NOT NULL) AS is_seed FROM places
      WHERE id = nearest.place_id AND is_discoverable OFFSET 0
    ) AS places
  )`;
}

async function findCandidates(
  database: Database,
  selections: RawBuilder<unknown>[],
  origin: Position | undefined,
): Promise<CandidateRow[][]> {
  const branches = selections.map((documents, index) => selectCandidates(documents, index, origin));
  const { rows } = await sql<CandidateRow>`${sql.join(branches, sql` UNION ALL `)}`.execute(database);
  return selections.map((_, index) => rows.filter(({ clauseIndex }) => clauseIndex === index));
}

/** The nearest candidates of each clause within the scope of `level`. */
async function searchScope(
  database: Database,
  clauses: Clause[],
  origin: Position | undefined,
  level: number,
) {
  const selections = clauses.map((clause) => selectInScope(clause, origin, level));
  const rowsByClause = await findCandidates(database, selections, origin);
  return Promise.all(
    clauses.map(async (clause, index) => {
      const rows = rowsByClause[index] ?? [];
      if (!origin || rows[0]?.scannedCount !== MAX_SCANNED_COUNT) return { clause, rows };
      const [nearestRows = []] = await findCandidates(
        database,
        [selectNearestCellsFirst(clause, origin, level)],
        origin,
      );
      return { clause, rows: nearestRows };
    }),
  );
}

function verifyCandidates(clause: Clause, candidates: Candidate[], origin: Position | undefined): Match[] {
  return candidates
    .map((candidate) => ({
      ...candidate,
      quality: clause.getQuality(candidate),
      distanceM: origin ? computeDistanceM(origin, candidate) : 0,
    }))
    .filter(({ quality }) => quality > 0);
}

/**
 * Widens the scope around `origin` from `firstLevel` until a primary clause fills a result list.
 * A place that several clauses match appears once for each.
 */
export async function retrieveMatches(
  database: Database,
  clauses: Clause[],
  origin: Position | undefined,
  firstLevel = FIRST_SCOPE_LEVEL,
): Promise<Match[]> {
  const candidatesByClause = new Map<Clause, Candidate[]>();
  const countCandidates = (clause: Clause) => candidatesByClause.get(clause)?.length ?? 0;
  let openClauses = clauses;
  for (let level = origin ? firstLevel : WORLD_LEVEL; level <= WORLD_LEVEL; level++) {
    for (const { clause, rows } of await searchScope(database, openClauses, origin, level)) {
      candidatesByClause.set(clause, rows);
    }
    openClauses = openClauses.filter((clause) => countCandidates(clause) < MAX_RESULT_COUNT);
    const primaryClauses = clauses.filter(({ isSecondary }) => !isSecondary);
    if (primaryClauses.some((clause) => !openClauses.includes(clause))) break;
  }
  return [...candidatesByClause].flatMap(([clause, candidates]) =>
    verifyCandidates(clause, candidates, origin),
  );
}
