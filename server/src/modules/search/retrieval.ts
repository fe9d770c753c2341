/** Finds the matches of clauses: in the local scopes first, and beyond them only as far as needed. */
import type { Database } from '../../database/connection.js';
import { computeDistanceM, type Position } from '../places/geometry.js';
import { LAST_SCOPE_LEVEL, listDistantCells } from './grid.js';
import { QUALITY } from './name-matcher.js';
import { type Candidate, scanCells, WORLDWIDE_SCAN } from './repository.js';
import {
  type Clause,
  type Context,
  isListFull,
  listClauses,
  MAX_RESULT_COUNT,
  MAX_SCANNED_COUNT,
  replaceRetrievals,
  type Retrieval,
  runClauses,
  searchLocally,
  searchScope,
} from './scopes.js';
import { estimateDocumentCount, getTokenStatistics } from './statistics.js';
import { isDisjunction } from './token-query.js';

/** The estimate for several tokens at once is rough, and reading them cell by cell is slow. */
const MAX_UNCERTAIN_MATCH_COUNT = 20_000;
const MAX_DISTANT_SCANNED_COUNT = 2 * MAX_RESULT_COUNT;

export interface Match extends Candidate {
  quality: number;
  /** From the origin of the search; 0 when it has none. */
  distanceM: number;
}

function hasGoodMatch(retrievals: Retrieval[]): boolean {
  return retrievals.some(({ clause, candidates }) =>
    candidates.some((candidate) => clause.getQuality(candidate) >= QUALITY.prefix),
  );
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

/** For clauses that are common in the world. A list with a good match is not padded from other countries. */
async function searchCommonClauses(
  context: Context,
  clauses: Clause[],
  local: Retrieval[],
  worldwide: Retrieval[],
) {
  const regional = replaceRetrievals(local, await searchScope(context, clauses, LAST_SCOPE_LEVEL));
  if (isListFull(regional) || hasGoodMatch(regional)) return regional;
  const truncated = worldwide.filter(({ isTruncated }) => isTruncated);
  const unreadClauses = clauses.filter((clause) => !listClauses(truncated).includes(clause));
  return [...regional, ...truncated, ...(await searchDistantCells(context, unreadClauses))];
}

async function retrieveCandidates(database: Database, clauses: Clause[], origin: Position | undefined) {
  if (!origin) return runClauses({ database, origin }, clauses, WORLDWIDE_SCAN);
  const context = { database, origin, statistics: await getTokenStatistics(database) };
  const local = await searchLocally(context, clauses);

  const isOpen = ({ clause, candidates }: Retrieval) =>
    !clause.isLocal &&
    (clause.isSecondary ? clause.isExactName && candidates.length === 0 : !isListFull(local));
  const openClauses = listClauses(local.filter(isOpen));
  if (openClauses.length === 0) return local;
  const maxUncertainCount = hasGoodMatch(local) ? MAX_SCANNED_COUNT : MAX_UNCERTAIN_MATCH_COUNT;
  const worldwide = await searchWorldwide(context, openClauses, maxUncertainCount);
  const complete = worldwide.filter(({ isTruncated }) => !isTruncated);

  const commonClauses = openClauses.filter(
    (clause) => !clause.isSecondary && !listClauses(complete).includes(clause),
  );
  const others =
    commonClauses.length > 0 ? await searchCommonClauses(context, commonClauses, local, worldwide) : local;
  return replaceRetrievals(others, complete);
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
