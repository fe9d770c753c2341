/** Decides whether a query is a name or a structured query, by searching for both. */
import type { Database } from '../../database/connection.js';
import { normalizeText } from '../../text/normalize.js';
import type { GazetteerEntry } from '../glossary/index.js';
import { computeDistanceM, type Position } from '../places/geometry.js';
import { createAddressClauses, createStructuredClauses, createSubstringClause } from './clauses.js';
import { createNameMatcher, QUALITY } from './name-matcher.js';
import { parseQuery, type StructuredQuery } from './query-parser.js';
import { isLocal, type RankedMatch, rankMatches, rankNameMatches } from './ranking.js';
import { type Clause, type Match, retrieveMatches } from './retrieval.js';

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
function createWholeTextClauses(text: string): Clause[] {
  const { tsquery, exactTsquery, getQuality } = createNameMatcher(text);
  return [
    { tsquery, getQuality },
    { tsquery: exactTsquery, getQuality, isSecondary: true, isExactName: true },
    ...createAddressClauses(text),
  ];
}

export async function searchWholeText(database: Database, text: string, position: Position | undefined) {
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
      match.names.split('\n', 1)[0] === normalizeText(text) &&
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

export async function interpretText(
  database: Database,
  text: string,
  position: Position | undefined,
): Promise<Outcome> {
  const query = parseQuery(text, position);
  const { area, words, partCount } = query;
  const hasCriteria = query.conceptGroups.length > 0 || area !== undefined || query.diet !== undefined;

  if (hasCriteria && partCount === 1) {
    const extraClauses = area ? [] : [createSubstringClause(text)];
    return {
      matches: rankMatches(await searchStructured(database, query, position, extraClauses)),
      structuredQuery: query,
    };
  }
  // Only filler, such as `food near me`, lists what is nearby. `a` or `the` is the start of a name.
  const isNearbyRequest = words.length === 0 && position !== undefined && !/^\w{1,4}$/.test(text);
  if (isNearbyRequest && partCount === 1) {
    const matches = await searchGenericWord(database, text, query, position);
    return { matches: rankNameMatches(text, matches), structuredQuery: undefined };
  }
  const isStructured = hasCriteria || isNearbyRequest || (words.length > 0 && partCount > 1);
  const [nameMatches, structuredMatches] = await Promise.all([
    searchWholeText(database, text, position),
    isStructured ? searchStructured(database, query, position) : [],
  ]);
  if (!hasCriteria) {
    const matches = [...nameMatches, ...structuredMatches];
    return { matches: rankNameMatches(text, matches), structuredQuery: undefined };
  }

  const isNamed = (words.length > 0 ? isNamedWithWords : isNamedLikeTerms)(text, query, nameMatches);
  if (isNamed || (structuredMatches.length === 0 && nameMatches.length > 0 && query.diet === undefined)) {
    // `Ichiran Ramen` also means the ramen shops named Ichiran. Distances from an area are not comparable.
    const matches = area ? nameMatches : [...nameMatches, ...structuredMatches];
    return { matches: rankNameMatches(text, matches), structuredQuery: undefined };
  }
  const namesakes = nameMatches
    .filter((match) => match.quality >= QUALITY.sameSound && (!area || isInArea(match, area)))
    .map((match) => (area ? { ...match, distanceM: computeDistanceM(area, match) } : match));
  return { matches: rankMatches([...structuredMatches, ...namesakes]), structuredQuery: query };
}
