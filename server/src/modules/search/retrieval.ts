import type { Database } from '../../database/connection.js';
import { computeDistanceM, type Position } from '../places/geometry.js';
import { FIRST_SCOPE_LEVEL, WORLD_LEVEL } from './grid.js';
import {
  type Candidate,
  findCandidates,
  findCommonQueries,
  findOccupiedCells,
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

/** A name needs several tokens at once, so it is common only when each is in this fraction of all documents. */
const COMMON_NAME_TOKEN_FREQUENCY = 0.02;

/** A scope's area over that of the one before. A level that would not fill the list at this rate is skipped. */
const SCOPE_AREA_FACTOR = 16;

/** A scope of this level spans about 50 km. */
const LAST_LOCAL_LEVEL = 3;
/** From this level on, a scope spans over 3,000 km. */
const FIRST_DISTANT_LEVEL = WORLD_LEVEL - 1;

export interface Clause {
  /** Undefined matches every place. */
  tsquery: string | undefined;
  /** 0 rejects the candidate. */
  getQuality(candidate: Candidate): number;
  /** A secondary clause supplies fewer candidates, and stops widening when a primary one is full. */
  isSecondary?: boolean;
  /** Runs worldwide when it has no local match, even if another clause has filled the list. */
  isExactName?: boolean;
  /** Never runs beyond `LAST_LOCAL_LEVEL`. */
  isLocal?: boolean;
  /** Matches a dish, cuisine or diet. One with several local matches is not rare in the world. */
  isConcept?: boolean;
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

function isSparse({ candidates }: Retrieval): boolean {
  return candidates.length < MAX_RESULT_COUNT / SCOPE_AREA_FACTOR;
}

function isListFull(retrievals: Retrieval[]): boolean {
  return retrievals.some((retrieval) => isFull(retrieval) && !retrieval.clause.isSecondary);
}

function listClauses(retrievals: Retrieval[]): Clause[] {
  return retrievals.map(({ clause }) => clause);
}

/** A wider scope contains the narrower ones, so only the last retrieval of each clause counts. */
function keepLatest(retrievals: Retrieval[]): Retrieval[] {
  return [...new Map(retrievals.map((retrieval) => [retrieval.clause, retrieval])).values()];
}

/** Runs all of `clauses` in one statement. */
async function runClauses(
  database: Database,
  clauses: Clause[],
  origin: Position | undefined,
  selectDocuments: (tsquery: string | undefined) => Selection['documents'],
): Promise<Retrieval[]> {
  const selections = clauses.map((clause) => ({
    documents: selectDocuments(clause.tsquery),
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
  const truncated = retrievals.filter(({ isTruncated }) => isTruncated);
  // Beside so many primary matches, it does not matter which secondary ones were read.
  const truncatedPrimaries = truncated.filter(({ clause }) => !clause.isSecondary);
  const repeated = truncatedPrimaries.length > 0 ? truncatedPrimaries : truncated;
  return [
    ...retrievals.filter((retrieval) => !repeated.includes(retrieval)),
    ...(await searchByCell(listClauses(repeated))),
  ];
}

/** Widens the scope around `origin`, from `firstLevel` to `lastLevel`, until a primary clause fills a result list. */
async function searchOutwards(
  database: Database,
  clauses: Clause[],
  origin: Position,
  [firstLevel, lastLevel]: [number, number],
): Promise<Retrieval[]> {
  const allRetrievals: Retrieval[] = [];
  let openClauses = clauses;
  for (let level = firstLevel; level <= lastLevel && openClauses.length > 0;) {
    const retrievals = await searchScope(database, openClauses, origin, level);
    allRetrievals.push(...retrievals);
    if (isListFull(retrievals)) break;
    openClauses = listClauses(retrievals.filter((retrieval) => !isFull(retrieval)));
    level += retrievals.every(isSparse) && level + 2 <= lastLevel ? 2 : 1;
  }
  return keepLatest(allRetrievals);
}

/** The retrievals of those `clauses` that have few enough matches in the world to be read at once. */
async function searchRareClauses(database: Database, clauses: Clause[], origin: Position) {
  if (clauses.length === 0) return [];
  const minFrequency = clauses.some(({ isConcept }) => isConcept) ? 0 : COMMON_NAME_TOKEN_FREQUENCY;
  const isCommon = await findCommonQueries(
    database,
    clauses.map(({ tsquery }) => tsquery),
    minFrequency,
  );
  const rareClauses = clauses.filter((_, index) => !isCommon[index]);
  const retrievals = await runClauses(database, rareClauses, origin, selectWorldwide);
  return retrievals.filter(({ isTruncated }) => !isTruncated);
}

async function retrieveCandidates(database: Database, clauses: Clause[], origin: Position | undefined) {
  if (!origin) return runClauses(database, clauses, origin, selectWorldwide);
  const local = await searchOutwards(database, clauses, origin, [FIRST_SCOPE_LEVEL, LAST_LOCAL_LEVEL]);
  const open = local.filter((retrieval) => !retrieval.clause.isLocal && !isFull(retrieval));
  if (isListFull(local)) {
    const missingNames = open.filter(
      ({ clause, candidates }) => clause.isExactName && candidates.length === 0,
    );
    return keepLatest([...local, ...(await searchRareClauses(database, listClauses(missingNames), origin))]);
  }

  const isWidespread = local.some((retrieval) => retrieval.clause.isConcept && !isSparse(retrieval));
  const completed = isWidespread ? [] : await searchRareClauses(database, listClauses(open), origin);
  const otherClauses = listClauses(open).filter((clause) => !listClauses(completed).includes(clause));
  const widened = await searchOutwards(database, otherClauses, origin, [LAST_LOCAL_LEVEL + 1, WORLD_LEVEL]);
  return keepLatest([...local, ...completed, ...widened]);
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
