import type { Database } from '../../database/connection.js';
import { computeDistanceM, type Position } from '../places/geometry.js';
import {
  buildScopeQuery,
  LAST_SCOPE_LEVEL,
  listDistantCells,
  LOCAL_SCOPE_LEVEL,
  partitionScope,
  WALKING_SCOPE_LEVEL,
} from './grid.js';
import { QUALITY } from './name-matcher.js';
import {
  type Candidate,
  findCandidates,
  type Scan,
  SCAN_FACTOR,
  scanCells,
  scanScope,
  WORLDWIDE_SCAN,
} from './repository.js';
import {
  estimateDocumentCount,
  estimateFrequency,
  getTokenStatistics,
  type TokenStatistics,
} from './statistics.js';
import { isDisjunction, type TokenQuery } from './token-query.js';

/** The length of a result list, over all its pages. */
export const MAX_RESULT_COUNT = 100;
const SECONDARY_CANDIDATE_COUNT = 40;
const MAX_SCANNED_COUNT = MAX_RESULT_COUNT * SCAN_FACTOR;
/** A scope with this many candidates, two pages of them, is not widened. */
const SUFFICIENT_CANDIDATE_COUNT = 40;

/** A scope with fewer candidates skips a level, since the next is only 16 times as large. */
const SPARSE_CANDIDATE_COUNT = 3;

/** The estimate for several tokens at once is rough, and reading them cell by cell is slow. */
const MAX_UNCERTAIN_MATCH_COUNT = 20_000;
/** A token can be this many times more frequent in one country than in the whole index. */
const MAX_LOCAL_FREQUENCY_FACTOR = 8;
const MAX_DISTANT_SCANNED_COUNT = 120;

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

export interface Match extends Candidate {
  quality: number;
  /** From the origin of the search; 0 when it has none. */
  distanceM: number;
}

interface Retrieval {
  clause: Clause;
  candidates: Candidate[];
  isTruncated: boolean;
}

interface Context {
  database: Database;
  origin: Position;
  statistics: TokenStatistics;
}

function isSufficient({ candidates }: Retrieval): boolean {
  return candidates.length >= SUFFICIENT_CANDIDATE_COUNT;
}

function isListFull(retrievals: Retrieval[]): boolean {
  return retrievals.some((retrieval) => isSufficient(retrieval) && !retrieval.clause.isSecondary);
}

function listClauses(retrievals: Retrieval[]): Clause[] {
  return retrievals.map(({ clause }) => clause);
}

/** `retrievals`, with those of the same clauses replaced by `newRetrievals`. */
function replaceRetrievals(retrievals: Retrieval[], newRetrievals: Retrieval[]): Retrieval[] {
  const newClauses = listClauses(newRetrievals);
  return [...retrievals.filter(({ clause }) => !newClauses.includes(clause)), ...newRetrievals];
}

function hasGoodMatch(retrievals: Retrieval[]): boolean {
  return retrievals.some(({ clause, candidates }) =>
    candidates.some((candidate) => clause.getQuality(candidate) >= QUALITY.prefix),
  );
}

/** Runs all of `clauses` in one statement. `defaultQuery` replaces an undefined query. */
async function runClauses(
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

async function searchScope(context: Context, clauses: Clause[], level: number): Promise<Retrieval[]> {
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

/** The first level whose scope may hold enough matches of one of `clauses`, and not far too many. */
function estimateFirstLevel({ origin, statistics }: Context, clauses: Clause[]): number {
  const frequency = Math.max(
    0,
    ...clauses.map(({ query }) => (query ? estimateFrequency(statistics, query) : 1)),
  );
  const estimateMatchCount = (level: number) =>
    frequency * estimateDocumentCount(statistics, buildScopeQuery(origin, level));
  if (estimateMatchCount(WALKING_SCOPE_LEVEL) > MAX_SCANNED_COUNT / 3) return 0;
  for (let level = WALKING_SCOPE_LEVEL; level < LOCAL_SCOPE_LEVEL; level++) {
    if (estimateMatchCount(level) * MAX_LOCAL_FREQUENCY_FACTOR >= SUFFICIENT_CANDIDATE_COUNT) return level;
  }
  return LOCAL_SCOPE_LEVEL;
}

/** Widens the scope from `level` until a primary clause has enough candidates, or up to the local scope. */
async function searchLocally(context: Context, clauses: Clause[], level: number): Promise<Retrieval[]> {
  const retrievals = await searchScope(context, clauses, level);
  const open = retrievals.filter((retrieval) => !isSufficient(retrieval));
  if (level === LOCAL_SCOPE_LEVEL || open.length === 0 || isListFull(retrievals)) return retrievals;
  const isSparse = open.every(({ candidates }) => candidates.length < SPARSE_CANDIDATE_COUNT);
  const nextLevel = Math.min(level + (isSparse ? 2 : 1), LOCAL_SCOPE_LEVEL);
  return replaceRetrievals(retrievals, await searchLocally(context, listClauses(open), nextLevel));
}

/** Runs those of `clauses` that may have few enough matches to be read at once. */
function searchWorldwide(context: Context, clauses: Clause[], maxUncertainCount: number) {
  const rareClauses = clauses.filter(
    ({ query }) =>
      query !== undefined &&
      estimateDocumentCount(context.statistics, query) <
        (isDisjunction(query) ? MAX_SCANNED_COUNT : maxUncertainCount),
  );
  return runClauses(context, rareClauses, WORLDWIDE_SCAN);
}

async function searchDistantCells(context: Context, clauses: Clause[]): Promise<Retrieval[]> {
  const textClauses = clauses.filter(({ query }) => query !== undefined);
  if (textClauses.length === 0) return [];
  const cells = listDistantCells(context.origin, (token) => estimateDocumentCount(context.statistics, token));
  return runClauses(context, textClauses, scanCells(cells, MAX_DISTANT_SCANNED_COUNT));
}

async function retrieveCandidates(database: Database, clauses: Clause[], origin: Position | undefined) {
  if (!origin) return runClauses({ database, origin }, clauses, WORLDWIDE_SCAN);
  const context = { database, origin, statistics: await getTokenStatistics(database) };
  const local = await searchLocally(context, clauses, estimateFirstLevel(context, clauses));

  const openClauses = listClauses(
    local.filter(({ clause, candidates }) =>
      clause.isSecondary ? clause.isExactName && candidates.length === 0 : !isListFull(local),
    ),
  ).filter(({ isLocal }) => !isLocal);
  const maxUncertainCount = hasGoodMatch(local) ? MAX_SCANNED_COUNT : MAX_UNCERTAIN_MATCH_COUNT;
  const worldwide = await searchWorldwide(context, openClauses, maxUncertainCount);
  const completedClauses = listClauses(worldwide.filter(({ isTruncated }) => !isTruncated));

  // What remains is common in the world. A list is not padded with its matches from other countries.
  const commonClauses = openClauses.filter(
    (clause) => !clause.isSecondary && !completedClauses.includes(clause),
  );
  const regional = replaceRetrievals(local, await searchScope(context, commonClauses, LAST_SCOPE_LEVEL));
  if (commonClauses.length === 0 || isListFull(regional) || hasGoodMatch(regional)) {
    return replaceRetrievals(
      regional,
      worldwide.filter(({ isTruncated }) => !isTruncated),
    );
  }
  return [...regional, ...worldwide, ...(await searchDistantCells(context, commonClauses))];
}

/** The matches of each clause that are nearest to `origin`. A place appears once for each clause it matches. */
export async function retrieveMatches(
  database: Database,
  clauses: Clause[],
  origin: Position | undefined,
): Promise<Match[]> {
  const matches: Match[] = [];
  for (const { clause, candidates } of await retrieveCandidates(database, clauses, origin)) {
    for (const candidate of candidates) {
      const quality = clause.getQuality(candidate);
      if (quality === 0) continue;
      // Copying a row by spread syntax takes several times as long.
      const { id, lat, lng, names, phoneticKeys, source, postCount, isSeed } = candidate;
      const distanceM = origin ? computeDistanceM(origin, candidate) : 0;
      matches.push({ id, lat, lng, names, phoneticKeys, source, postCount, isSeed, quality, distanceM });
    }
  }
  return matches;
}
