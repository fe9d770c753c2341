/** Decides whether a query is a name or a structured query, by searching for both. */
import type { Database } from '../../database/connection.js';
import { normalizeText } from '../../text/normalize.js';
import type { GazetteerEntry } from '../glossary/index.js';
import { computeDistanceM, type Position } from '../places/geometry.js';
import { createAddressClauses, createStructuredClauses, createSubstringClause } from './clauses.js';
import { getOriginalName } from './document.js';
import { createNameMatcher, type NameMatcher, QUALITY } from './name-matcher.js';
import { parseQuery, type StructuredQuery } from './query-parser.js';
import { isLocal, type RankedMatch, rankMatches, rankNameMatches, spreadChains } from './ranking.js';
import { type Match, retrieveMatches } from './retrieval.js';
import { type Clause, SUFFICIENT_CANDIDATE_COUNT } from './scopes.js';

export interface Outcome {
  matches: RankedMatch[];
  /** Undefined when the whole query was taken as a name or an address. */
  structuredQuery: StructuredQuery | undefined;
}

/** An area's edge is not sharp, so places count as inside up to this multiple of its radius. */
const AREA_RADIUS_FACTOR = 1.5;
const WALKING_DISTANCE_M = 3000;

function isInArea(position: Position, area: GazetteerEntry | undefined): boolean {
  return area !== undefined && computeDistanceM(area, position) <= area.radiusM * AREA_RADIUS_FACTOR;
}

/** Exact names have a clause of their own, so that partial matches nearby cannot crowd them out. */
function createExactNameClause({ exactQuery, getQuality }: NameMatcher): Clause {
  return { query: exactQuery, getQuality, isSecondary: true, isExactName: true };
}

function createWholeTextClauses(text: string): Clause[] {
  const matcher = createNameMatcher(text);
  const { query, getQuality } = matcher;
  return [{ query, getQuality }, createExactNameClause(matcher), ...createAddressClauses(text)];
}

async function searchWholeText(database: Database, text: string, position: Position | undefined) {
  const matches = await retrieveMatches(database, createWholeTextClauses(text), position);
  // Among a million names, some far-away one contains any short sound by chance.
  return matches.filter((match) => match.quality > QUALITY.soundSubstring || isLocal(match));
}

/** 식당 in Bangkok asks for restaurants there, not for a shop of that name in Korea. */
async function searchGenericWord(
  database: Database,
  text: string,
  query: StructuredQuery,
  position: Position,
) {
  const localClauses = createWholeTextClauses(text).map((clause) => ({ ...clause, isLocal: true }));
  const matches = (
    await Promise.all([
      retrieveMatches(database, localClauses, position),
      searchStructured(database, query, position),
    ])
  ).flat();
  return matches.length > 0 ? matches : searchWholeText(database, text, position);
}

export async function searchStructured(
  database: Database,
  query: StructuredQuery,
  position: Position | undefined,
  extraClauses: Clause[] = [],
): Promise<Match[]> {
  const { area } = query;
  const matches = await retrieveMatches(
    database,
    [...createStructuredClauses(query), ...extraClauses],
    area ?? position,
  );
  const matchesInArea = matches.filter((match) => isInArea(match, area));
  return matchesInArea.length > 0 ? matchesInArea : matches;
}

/** 홍대 치킨 is an area and a dish, but 명동교자 is a shop: one with just that spelling is there or close by. */
function isNamedLikeTerms(text: string, { area }: StructuredQuery, nameMatches: Match[]): boolean {
  return nameMatches.some(
    (match) =>
      area !== undefined &&
      getOriginalName(match) === normalizeText(text) &&
      (isInArea(match, area) || match.distanceM <= WALKING_DISTANCE_M),
  );
}

/** `Osaka Ohsho` in Tokyo is a name. `Ichiran Shibuya` is also one, but its area still moves the map. */
function isNamedWithWords(text: string, { area }: StructuredQuery, nameMatches: Match[]): boolean {
  const isSpaced = normalizeText(text).includes(' ');
  const minQuality = isSpaced && area ? QUALITY.sameSound : QUALITY.prefix;
  const [best] = rankNameMatches(
    text,
    nameMatches.filter(({ quality }) => quality >= minQuality),
  );
  return best !== undefined && !(isSpaced && isInArea(best, area));
}

/** A place named like the whole query is listed among the matches of its terms. */
function createStructuredOutcome(query: StructuredQuery, matches: Match[], nameMatches: Match[]): Outcome {
  const { area } = query;
  const namesakes = nameMatches
    .filter((match) => match.quality >= QUALITY.sameSound && (!area || isInArea(match, area)))
    .map((match) => (area ? { ...match, distanceM: computeDistanceM(area, match) } : match));
  const rankedMatches = rankMatches([...matches, ...namesakes]);
  return {
    matches: query.words.length === 0 ? spreadChains(rankedMatches) : rankedMatches,
    structuredQuery: query,
  };
}

function createNameOutcome(text: string, matches: Match[]): Outcome {
  return { matches: rankNameMatches(text, matches), structuredQuery: undefined };
}

/** Every word of `text` is in the lexicon, so only a place with that exact name makes it a name. */
async function interpretTerms(
  database: Database,
  text: string,
  query: StructuredQuery,
  position: Position | undefined,
) {
  const [exactMatches, structuredMatches] = await Promise.all([
    retrieveMatches(database, [createExactNameClause(createNameMatcher(text))], position),
    searchStructured(database, query, position),
  ]);
  const isName =
    isNamedLikeTerms(text, query, exactMatches) || (structuredMatches.length === 0 && !query.diet);
  const nameMatches = isName ? await searchWholeText(database, text, position) : [];
  return nameMatches.length > 0
    ? createNameOutcome(text, nameMatches)
    : createStructuredOutcome(query, structuredMatches, exactMatches);
}

/** `text` has terms of the lexicon and other words, which may together be a name. */
async function interpretMixedText(
  database: Database,
  text: string,
  query: StructuredQuery,
  position: Position | undefined,
) {
  const nameMatches = await searchWholeText(database, text, position);
  const isNamed = isNamedWithWords(text, query, nameMatches);
  // Distances from an area are not comparable with those from the user.
  const isComplete =
    query.area !== undefined || nameMatches.filter(isLocal).length >= SUFFICIENT_CANDIDATE_COUNT;
  if (isNamed && isComplete) return createNameOutcome(text, nameMatches);

  const structuredMatches = await searchStructured(database, query, position);
  const isOnlyName = structuredMatches.length === 0 && nameMatches.length > 0 && !query.diet;
  // `Ichiran Ramen` also means the ramen shops named Ichiran.
  return isNamed || isOnlyName || !hasCriteria(query)
    ? createNameOutcome(text, [...nameMatches, ...structuredMatches])
    : createStructuredOutcome(query, structuredMatches, nameMatches);
}

function hasCriteria({ conceptGroups, area, diet }: StructuredQuery): boolean {
  return conceptGroups.length > 0 || area !== undefined || diet !== undefined;
}

export async function interpretText(
  database: Database,
  text: string,
  position: Position | undefined,
): Promise<Outcome> {
  const query = parseQuery(text, position);
  const { area, words, partCount } = query;
  if (hasCriteria(query) && partCount === 1) {
    const matches = await searchStructured(
      database,
      query,
      position,
      area ? [] : [createSubstringClause(text)],
    );
    return createStructuredOutcome(query, matches, []);
  }
  if (hasCriteria(query) && words.length === 0) return interpretTerms(database, text, query, position);

  // Only filler, such as `food near me`, lists what is nearby. `a` or `the` is the start of a name.
  const isNearbyRequest = words.length === 0 && position !== undefined && !/^\w{1,4}$/.test(text);
  if (isNearbyRequest && partCount === 1) {
    return createNameOutcome(text, await searchGenericWord(database, text, query, position));
  }
  if (isNearbyRequest || (words.length > 0 && partCount > 1))
    return interpretMixedText(database, text, query, position);
  return createNameOutcome(text, await searchWholeText(database, text, position));
}
