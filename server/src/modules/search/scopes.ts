/** Reads the candidates of clauses in scopes around an origin, up to the local one. */
import type { Database } from '../../database/connection.js';
import type { Position } from '../places/geometry.js';
import {
  buildScopeQuery,
  formatCountryCellToken,
  LOCAL_SCOPE_LEVEL,
  partitionScope,
  WALKING_SCOPE_LEVEL,
} from './grid.js';
import {
  type Candidate,
  findCandidates,
  type Scan,
  SCAN_FACTOR,
  scanCells,
  scanScope,
} from './repository.js';
import { estimateDocumentCount, estimateFrequency, type TokenStatistics } from './statistics.js';
import type { TokenQuery } from './token-query.js';

/** The length of a result list, over all its pages. */
export const MAX_RESULT_COUNT = 60;
export const MAX_SCANNED_COUNT = MAX_RESULT_COUNT * SCAN_FACTOR;
/** A scope with this many candidates is not widened. The next, 16 times as large, then fits in one scan. */
export const SUFFICIENT_CANDIDATE_COUNT = 30;
const SECONDARY_CANDIDATE_COUNT = 20;
/** A scope with fewer candidates skips a level. */
const SPARSE_CANDIDATE_COUNT = 3;

/** A token is assumed to be at most this many times as frequent in one country as in the whole index. */
const MAX_COUNTRY_FREQUENCY_FACTOR = 8;
/** A scope that is too small costs less than one that is too large. */
const MIN_ESTIMATED_MATCH_COUNT = SUFFICIENT_CANDIDATE_COUNT / 3;

export interface Clause {
  /** Undefined matches every place. */
  query: TokenQuery | undefined;
  /** 0 rejects the candidate. */
  getQuality(candidate: Candidate): number;
  /** A secondary clause supplies fewer candidates, and only local ones unless `isExactName`. */
  isSecondary?: boolean;
  /** Runs worldwide when it has no local candidate, even if another clause has filled the list. */
  isExactName?: boolean;
  /** Never leaves the local scope. */
  isLocal?: boolean;
}

export interface Retrieval {
  clause: Clause;
  candidates: Candidate[];
  isTruncated: boolean;
}

export interface Context {
  database: Database;
  origin: Position;
  statistics: TokenStatistics;
}

function isSufficient({ clause, candidates }: Retrieval): boolean {
  return candidates.length >= (clause.isSecondary ? SECONDARY_CANDIDATE_COUNT : SUFFICIENT_CANDIDATE_COUNT);
}

export function isListFull(retrievals: Retrieval[]): boolean {
  return retrievals.some((retrieval) => isSufficient(retrieval) && !retrieval.clause.isSecondary);
}

export function listClauses(retrievals: Retrieval[]): Clause[] {
  return retrievals.map(({ clause }) => clause);
}

/** `retrievals`, with those of the same clauses replaced by `newRetrievals`. */
export function replaceRetrievals(retrievals: Retrieval[], newRetrievals: Retrieval[]): Retrieval[] {
  const newClauses = listClauses(newRetrievals);
  return [...retrievals.filter(({ clause }) => !newClauses.includes(clause)), ...newRetrievals];
}

/** Runs all of `clauses` in one statement. `defaultQuery` replaces an undefined query. */
export async function runClauses(
  { database, origin }: { database: Database; origin: Position | undefined },
  clauses: Clause[],
  scan: Scan,
  defaultQuery: TokenQuery = '',
): Promise<Retrieval[]> {
  const selections = clauses.map(({ query = defaultQuery, isSecondary }) => ({
    query,
    limit: isSecondary ? SECONDARY_CANDIDATE_COUNT : MAX_RESULT_COUNT,
  }));
  const results = await findCandidates(database, selections, scan, origin);
  return clauses.map((clause, index) => ({ clause, candidates: [], isTruncated: false, ...results[index] }));
}

/** A clause with more matches than one scan reads is repeated cell by cell, nearest first. */
export async function searchScope(context: Context, clauses: Clause[], level: number): Promise<Retrieval[]> {
  const scopeQuery = buildScopeQuery(context.origin, level);
  const retrievals = await runClauses(context, clauses, scanScope(scopeQuery), scopeQuery);
  const truncated = retrievals.filter(({ isTruncated }) => isTruncated);
  // Beside enough primary matches, it does not matter which secondary ones were read.
  const repeated = isListFull(retrievals) ? truncated.filter(({ clause }) => !clause.isSecondary) : truncated;
  if (repeated.length === 0 || level === 0) return retrievals;
  const cellScan = scanCells(partitionScope(context.origin, level), MAX_SCANNED_COUNT);
  return replaceRetrievals(
    retrievals,
    await runClauses(context, listClauses(repeated), cellScan, scopeQuery),
  );
}

/** The first level whose scope may hold enough matches of one of `clauses`. */
function estimateFirstLevel({ origin, statistics }: Context, clauses: Clause[]): number {
  const countryShare = estimateFrequency(statistics, formatCountryCellToken(origin));
  const frequencies = clauses.map(({ query }) => (query ? estimateFrequency(statistics, query) : 1));
  const frequency = Math.min(
    1,
    Math.max(0, ...frequencies) * Math.min(1 / countryShare, MAX_COUNTRY_FREQUENCY_FACTOR),
  );
  const estimateMatchCount = (level: number) =>
    frequency * estimateDocumentCount(statistics, buildScopeQuery(origin, level));
  // Most cells of level 0 are too small for the statistics.
  if (estimateMatchCount(WALKING_SCOPE_LEVEL) > MAX_SCANNED_COUNT / 2) return 0;
  for (let level = WALKING_SCOPE_LEVEL; level < LOCAL_SCOPE_LEVEL; level++) {
    if (estimateMatchCount(level) >= MIN_ESTIMATED_MATCH_COUNT) return level;
  }
  return LOCAL_SCOPE_LEVEL;
}

/** Widens the scope from `level` until a primary clause has enough candidates, or up to the local scope. */
export async function searchLocally(
  context: Context,
  clauses: Clause[],
  level = estimateFirstLevel(context, clauses),
): Promise<Retrieval[]> {
  const retrievals = await searchScope(context, clauses, level);
  const open = retrievals.filter((retrieval) => !isSufficient(retrieval));
  if (level === LOCAL_SCOPE_LEVEL || open.length === 0 || isListFull(retrievals)) return retrievals;
  const isSparse = open.every(({ candidates }) => candidates.length < SPARSE_CANDIDATE_COUNT);
  const nextLevel = Math.min(level + (isSparse ? 2 : 1), LOCAL_SCOPE_LEVEL);
  return replaceRetrievals(retrievals, await searchLocally(context, listClauses(open), nextLevel));
}
