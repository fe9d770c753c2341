import type { Database } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { createPage } from '../../http/pagination.js';
import { normalizeText } from '../../text/normalize.js';
import { getOptionalPosition, type Position } from '../places/geometry.js';
import { loadPlaceList } from '../places/repository.js';
import { listNames } from './document.js';
import { removeDuplicateShops } from './duplicates.js';
import { listCategoryQueries, listModelQueries, listRelaxedQueries } from './fallbacks.js';
import { interpretText, type Outcome, searchStructured } from './interpreter.js';
import { searchInLocalScript } from './local-script.js';
import { mapInterpretation } from './mapper.js';
import { createNameMatcher, QUALITY } from './name-matcher.js';
import { expandNickname } from './nicknames.js';
import { parseQuery, type StructuredQuery } from './query-parser.js';
import { compareRanks, isLocal, rankMatches } from './ranking.js';
import type { SearchQuery, SearchResult } from './schemas.js';
import { correctByEdit, correctByForeignSound, correctBySound, correctByVocabulary } from './spelling.js';

type Search = Outcome & { correctedQuery?: string };

function hasLocalMatch({ matches }: Outcome, minQuality: number): boolean {
  return matches.some((match) => isLocal(match) && match.quality >= minQuality);
}

/** A partial match nearby is more likely what the user means than a corrected query is. */
function isConvincing(outcome: Outcome): boolean {
  const { conceptGroups = [], area } = outcome.structuredQuery ?? {};
  // Beside a dish, a word that is only part of some name is more likely a description.
  const isBesideDish = conceptGroups.length > 0;
  if (hasLocalMatch(outcome, isBesideDish ? QUALITY.prefix : QUALITY.substring)) return true;
  // A named area outranks the dish, and one of two dishes nearby outranks both far away.
  if ((isBesideDish && area) || conceptGroups.length > 1) return false;
  const minDistantQuality = isBesideDish ? QUALITY.qualifiedSound : QUALITY.wholeWords;
  return outcome.matches.some(({ quality }) => quality >= minDistantQuality);
}

/** `bibimbab` sounds like every shop named 비빔밥, but is a name only where a sign spells it so. */
function isSpelledLocally(text: string, { matches }: Outcome): boolean {
  const { getLiteralQuality } = createNameMatcher(text);
  return matches.some((match) => isLocal(match) && getLiteralQuality(match) > 0);
}

async function findCorrection(database: Database, text: string, words: string[], outcome: Outcome) {
  const sameSoundingText = correctBySound(text, words);
  if (sameSoundingText && !isSpelledLocally(text, outcome)) {
    const isWholeName = outcome.matches.some(
      ({ quality }) => quality === QUALITY.exact || quality === QUALITY.sameSound,
    );
    if (!isWholeName || parseQuery(sameSoundingText, undefined).partCount === 1) return sameSoundingText;
  }
  if (isConvincing(outcome)) return undefined;
  return (
    correctByForeignSound(text, words) ??
    correctByEdit(text, words) ??
    (await correctByVocabulary(database, text, words))
  );
}

/** Tries other spellings of the unknown words of `query`. Undefined when none does better than `outcome`. */
async function searchRespelled(
  database: Database,
  text: string,
  query: StructuredQuery,
  position: Position | undefined,
  outcome: Outcome,
): Promise<Search | undefined> {
  if (position && !hasLocalMatch(outcome, QUALITY.prefix) && !correctByEdit(text, query.words)) {
    const localOutcome = await searchInLocalScript(database, text, query, position);
    if (localOutcome) return localOutcome;
  }
  const correctedQuery = await findCorrection(database, text, query.words, outcome);
  if (!correctedQuery) return undefined;
  const correctedOutcome = await interpretText(database, correctedQuery, position);
  const isBetter = isConvincing(correctedOutcome) || outcome.matches.length === 0;
  return isBetter && correctedOutcome.matches.length > 0
    ? { ...correctedOutcome, correctedQuery }
    : undefined;
}

/** The first broader form of `query` that has matches. With an area, one that has them there comes first. */
async function searchBroadly(
  { database, translator }: Dependencies,
  text: string,
  query: StructuredQuery,
  position: Position | undefined,
  outcome: Outcome,
): Promise<Outcome | undefined> {
  const broaderQueries = [
    ...(query.words.length > 0 ? await listModelQueries(translator, text, position) : []),
    ...listRelaxedQueries(query),
    ...(outcome.matches.length === 0 || query.area ? listCategoryQueries(query) : []),
  ];
  let distantOutcome: Outcome | undefined;
  for (const structuredQuery of broaderQueries) {
    const matches = rankMatches(await searchStructured(database, structuredQuery, position));
    if (matches.length === 0) continue;
    if (!query.area || matches.some(isLocal)) return { matches, structuredQuery };
    distantOutcome ??= { matches, structuredQuery };
  }
  return distantOutcome;
}

async function runSearch(
  dependencies: Dependencies,
  text: string,
  position: Position | undefined,
): Promise<Search> {
  const { database } = dependencies;
  if (normalizeText(text) === '') return { matches: [], structuredQuery: undefined };
  const query = parseQuery(text, position);
  const expandedText = expandNickname(text, query.words);
  if (expandedText) {
    const chainOutcome = await interpretText(database, expandedText, position);
    if (isConvincing(chainOutcome)) return { ...chainOutcome, correctedQuery: expandedText };
  }

  const outcome = await interpretText(database, text, position);
  const respelled =
    query.words.length > 0 && (await searchRespelled(database, text, query, position, outcome));
  if (respelled) return respelled;
  if (isConvincing(outcome)) return outcome;
  return (await searchBroadly(dependencies, text, query, position, outcome)) ?? outcome;
}

export async function searchPlaces(dependencies: Dependencies, query: SearchQuery): Promise<SearchResult> {
  const { q, cursor, limit } = query;
  const position = getOptionalPosition(query);
  const { matches, structuredQuery, correctedQuery } = await runSearch(dependencies, q, position);
  const shops = removeDuplicateShops(matches, listNames);
  const remainingMatches = cursor
    ? shops.filter((match) => compareRanks({ score: cursor[0], id: cursor[1] }, match) < 0)
    : shops;
  const { items, nextCursor } = createPage(remainingMatches, limit, ({ score, id }) => [score, id]);
  const ids = items.map(({ id }) => id);
  return {
    items: await loadPlaceList(dependencies.database, ids, position),
    nextCursor,
    interpretation: mapInterpretation(structuredQuery, correctedQuery),
  };
}
