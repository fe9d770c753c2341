import type { Database } from '../../database/connection.js';
import { computeDistanceM, type Position } from '../places/geometry.js';
import { FIRST_SCOPE_LEVEL, WORLD_LEVEL } from './grid.js';
import {
  type Candidate,
  findCandidates,
  findCommonQueries,
  findOccupiedCells,
  MAX_SCANNED_COUNT,
  selectByCell,
  type Selection,
  selectInScope,
  selectWorldwide,
} from './repository.js';

/** The length of a result list, over all its pages. */
export const MAX_RESULT_COUNT = 100;
const SECONDARY_CANDIDATE_COUNT = 40;
/** Verification and closures remove some candidates. */
const CANDIDATE_MARGIN_FACTOR = 1.25;

/** Beyond this many matches, which lie on as many pages, reading outwards from the origin is cheaper. */
const RARE_SCAN_LIMIT = 400;

/** A scope's area over that of the one before. A level that would not fill the list at this rate is skipped. */
const SCOPE_AREA_FACTOR = 16;

/** From this level on, a scope spans over 3,000 km. */
const FIRST_DISTANT_LEVEL = WORLD_LEVEL - 1;

export interface Clause {
  /** Undefined matches every place. */
  tsquery: string | undefined;
  /** 0 rejects the candidate. */
  getQuality(candidate: Candidate): number;
  /** A secondary clause supplies fewer candidates, and stops widening when a primary one is full. */
  isSecondary?: boolean;
  /** Runs worldwide first, whatever the statistics say. */
  isRare?: boolean;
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

function getRequiredCount({ isSecondary }: Clause): number {
  return isSecondary ? SECONDARY_CANDIDATE_COUNT : MAX_RESULT_COUNT;
}

function isFull({ clause, candidates }: Retrieval): boolean {
  return candidates.length >= getRequiredCount(clause);
}

/** Runs all of `clauses` in one statement. */
async function runClauses(
  database: Database,
  clauses: Clause[],
  origin: Position | undefined,
  selectDocuments: (tsquery: string | undefined) => Selection['documents'],
  scanLimit = MAX_SCANNED_COUNT,
): Promise<Retrieval[]> {
  const selections = clauses.map((clause) => ({
    documents: selectDocuments(clause.tsquery),
    scanLimit,
    limit: getRequiredCount(clause) * CANDIDATE_MARGIN_FACTOR,
  }));
  const results = await findCandidates(database, selections, origin);
  return clauses.map((clause, index) => ({ clause, candidates: [], isTruncated: false, ...results[index] }));
}

async function searchScope(database: Database, clauses: Clause[], origin: Position, level: number) {
  async function searchByCell(someClauses: Clause[]) {
    if (someClauses.length === 0) return [];
    const cellTokens = await findOccupiedCells(database, origin, level);
    return runClauses(database, someClauses, origin, (tsquery) => selectByCell(tsquery, cellTokens));
  }

  if (level >= FIRST_DISTANT_LEVEL) {
    // A scope this large is slow to read at once, and only a primary match of some text or concept is relevant in it.
    return searchByCell(clauses.filter(({ tsquery, isSecondary }) => tsquery !== undefined && !isSecondary));
  }

  const retrievals = await runClauses(database, clauses, origin, (tsquery) =>
    selectInScope(tsquery, origin, level),
  );
  const truncatedClauses = retrievals.filter(({ isTruncated }) => isTruncated).map(({ clause }) => clause);
  return [...retrievals.filter(({ isTruncated }) => !isTruncated), ...(await searchByCell(truncatedClauses))];
}

/** Widens the scope around `origin` until a primary clause fills a result list. */
async function searchOutwards(database: Database, clauses: Clause[], origin: Position) {
  const retrievalsByClause = new Map<Clause, Retrieval>();
  let openClauses = clauses;
  for (let level = FIRST_SCOPE_LEVEL; level <= WORLD_LEVEL && openClauses.length > 0;) {
    const retrievals = await searchScope(database, openClauses, origin, level);
    for (const retrieval of retrievals) retrievalsByClause.set(retrieval.clause, retrieval);
    if (retrievals.some((retrieval) => isFull(retrieval) && !retrieval.clause.isSecondary)) break;
    openClauses = retrievals.filter((retrieval) => !isFull(retrieval)).map(({ clause }) => clause);
    const isSparse = retrievals.every(
      ({ candidates }) => candidates.length < MAX_RESULT_COUNT / SCOPE_AREA_FACTOR,
    );
    level += isSparse && level + 2 <= WORLD_LEVEL ? 2 : 1;
  }
  return [...retrievalsByClause.values()];
}

async function retrieveCandidates(database: Database, clauses: Clause[], origin: Position | undefined) {
  if (!origin) return runClauses(database, clauses, origin, selectWorldwide);
  const isCommon = await findCommonQueries(
    database,
    clauses.map(({ tsquery }) => tsquery),
  );
  const rareClauses = clauses.filter(({ isRare }, index) => isRare ?? !isCommon[index]);
  const rareRetrievals = await runClauses(database, rareClauses, origin, selectWorldwide, RARE_SCAN_LIMIT);
  const completed = rareRetrievals.filter(({ isTruncated }) => !isTruncated);
  const otherClauses = clauses.filter(
    (clause) => !completed.some((retrieval) => retrieval.clause === clause),
  );
  return [...completed, ...(await searchOutwards(database, otherClauses, origin))];
}

/** The matches of each clause that are nearest to `origin`. A place appears once for each clause it matches. */
export async function retrieveMatches(
  database: Database,
  clauses: Clause[],
  origin: Position | undefined,
): Promise<Match[]> {
  return (await retrieveCandidates(database, clauses, origin))
    .flatMap(({ clause, candidates }) =>
      candidates.map((candidate) => ({
        ...candidate,
        quality: clause.getQuality(candidate),
        distanceM: origin ? computeDistanceM(origin, candidate) : 0,
      })),
    )
    .filter(({ quality }) => quality > 0);
}
