import type { Dependencies } from '../../dependencies.js';
import { createPage } from '../../http/pagination.js';
import { normalizeText } from '../../text/normalize.js';
import { getOptionalPosition, type Position } from '../places/geometry.js';
import { loadPlaceList } from '../places/repository.js';
import { findCategoryConcept } from './concepts.js';
import { interpretText, type Outcome, searchStructured } from './interpreter.js';
import { searchInLocalScript } from './local-script.js';
import { mapInterpretation } from './mapper.js';
import { createNameMatcher, QUALITY } from './name-matcher.js';
import { expandNickname } from './nicknames.js';
import { parseQuery, type StructuredQuery } from './query-parser.js';
import { compareRanks, isLocal, rankMatches } from './ranking.js';
import type { SearchQuery, SearchResult } from './schemas.js';
import { correctByEdit, correctBySound, correctByVocabulary } from './spelling.js';

type Search = Outcome & { correctedQuery?: string };

const MIN_FREE_FORM_LENGTH = 8;

/** A partial match nearby is more likely what the user means than a corrected query is. */
function isConvincing({ matches, structuredQuery }: Outcome): boolean {
  // Beside a dish, a word that is only part of some name is more likely a description.
  const isBesideDish = Boolean(structuredQuery?.conceptGroups.length);
  const minLocalQuality = isBesideDish ? QUALITY.prefix : QUALITY.substring;
  const minDistantQuality = isBesideDish ? QUALITY.qualifiedSound : QUALITY.wholeWords;
  return matches.some((match) => match.quality >= (isLocal(match) ? minLocalQuality : minDistantQuality));
}

/** `bibimbab` sounds like every shop named 비빔밥, but is a name only where a sign spells it so. */
function isSpelledLocally(text: string, { matches }: Outcome): boolean {
  const { getLiteralQuality } = createNameMatcher(text);
  return matches.some((match) => isLocal(match) && getLiteralQuality(match) > 0);
}

async function findCorrection(
  { database }: Dependencies,
  text: string,
  query: StructuredQuery,
  outcome: Outcome,
) {
  const { words } = query;
  const sameSoundingText = correctBySound(text, words);
  if (sameSoundingText && !isSpelledLocally(text, outcome)) {
    const isWholeName = outcome.matches.some(
      ({ quality }) => quality === QUALITY.exact || quality === QUALITY.sameSound,
    );
    if (!isWholeName || parseQuery(sameSoundingText, undefined).partCount === 1) return sameSoundingText;
  }
  if (isConvincing(outcome)) return undefined;
  return correctByEdit(text, words) ?? (await correctByVocabulary(database, text, words));
}

/** The model only supplies search terms, which the glossary and the gazetteer then resolve. */
async function parseByModel({ translator }: Dependencies, text: string, position: Position | undefined) {
  const parsed = text.length >= MIN_FREE_FORM_LENGTH ? await translator.parseQuery?.(text) : null;
  if (!parsed) return undefined;
  const concepts = parsed.dishWords.flatMap((dish) => parseQuery(dish, position).conceptGroups.at(-1) ?? []);
  const { area, words: localityWords } = parseQuery(parsed.area ?? '', position);
  return {
    conceptGroups: concepts.length > 0 ? [concepts] : [],
    area,
    diet: parsed.diet ?? undefined,
    words: [...parsed.nameWords.filter((word) => normalizeText(word) !== ''), ...localityWords],
    partCount: 0,
  };
}

/** Weaker forms of `query`: without its unknown words, then with one dish. A diet is never dropped. */
function listRelaxedQueries(query: StructuredQuery): StructuredQuery[] {
  const { conceptGroups, words } = query;
  const dishGroups = conceptGroups.filter(([concept]) => concept?.kind === 'dish');
  const mainGroup = (dishGroups.length > 0 ? dishGroups : conceptGroups).slice(-1);
  return [
    ...(words.length > 0 ? [{ ...query, words: [] }] : []),
    ...(conceptGroups.length > 1 ? [{ ...query, words: [], conceptGroups: mainGroup }] : []),
  ].filter((relaxed) => relaxed.conceptGroups.length > 0 || relaxed.diet);
}

/** When no place is known to serve the dish, its category is the next best answer. */
function listCategoryQueries(query: StructuredQuery): StructuredQuery[] {
  const concept = query.conceptGroups.at(-1)?.[0];
  const category = concept && findCategoryConcept(concept.categoryId);
  const isBroader =
    category && category !== concept && category.kind !== 'diet' && category.id !== 'restaurant';
  return isBroader ? [{ ...query, words: [], conceptGroups: [[category]] }] : [];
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
  if (position && query.words.length > 0 && !isConvincing(outcome)) {
    const localOutcome = await searchInLocalScript(database, text, query, position);
    if (localOutcome) return localOutcome;
  }

  const correctedQuery = query.words.length > 0 && (await findCorrection(dependencies, text, query, outcome));
  if (correctedQuery) {
    const correctedOutcome = await interpretText(database, correctedQuery, position);
    const isBetter = isConvincing(correctedOutcome) || outcome.matches.length === 0;
    if (isBetter && correctedOutcome.matches.length > 0) return { ...correctedOutcome, correctedQuery };
  }
  if (isConvincing(outcome)) return outcome;

  const modelQuery = query.words.length > 0 ? await parseByModel(dependencies, text, position) : undefined;
  const isUsable =
    modelQuery && (modelQuery.area ?? modelQuery.diet ?? modelQuery.conceptGroups[0] ?? modelQuery.words[0]);
  const fallbackQueries = [
    ...(isUsable ? [modelQuery] : []),
    ...listRelaxedQueries(query),
    ...(outcome.matches.length === 0 ? listCategoryQueries(query) : []),
  ];
  for (const structuredQuery of fallbackQueries) {
    const matches = await searchStructured(database, structuredQuery, position);
    if (matches.length > 0) return { matches: rankMatches(matches), structuredQuery };
  }
  return outcome;
}

export async function searchPlaces(dependencies: Dependencies, query: SearchQuery): Promise<SearchResult> {
  const { q, cursor, limit } = query;
  const position = getOptionalPosition(query);
  const { matches, structuredQuery, correctedQuery } = await runSearch(dependencies, q, position);
  const remainingMatches = cursor
    ? matches.filter((match) => compareRanks({ score: cursor[0], id: cursor[1] }, match) < 0)
    : matches;
  const { items, nextCursor } = createPage(remainingMatches, limit, ({ score, id }) => [score, id]);
  const ids = items.map(({ id }) => id);
  return {
    items: await loadPlaceList(dependencies.database, ids, position),
    nextCursor,
    interpretation: mapInterpretation(structuredQuery, correctedQuery),
  };
}
