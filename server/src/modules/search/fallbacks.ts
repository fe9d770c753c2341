/** Broader forms of a query, for when it finds nothing convincing. A diet is never dropped. */
import { normalizeText } from '../../text/normalize.js';
import type { Position } from '../places/geometry.js';
import type { Translator } from '../translation/index.js';
import { findCategoryConcept } from './concepts.js';
import { parseQuery, type StructuredQuery } from './query-parser.js';

const MIN_FREE_FORM_LENGTH = 8;

/** The model only supplies search terms, which the glossary and the gazetteer then resolve. */
export async function listModelQueries(
  translator: Translator,
  text: string,
  position: Position | undefined,
): Promise<StructuredQuery[]> {
  const parsed = text.length >= MIN_FREE_FORM_LENGTH ? await translator.parseQuery?.(text) : null;
  if (!parsed) return [];
  const concepts = parsed.dishWords.flatMap((dish) => parseQuery(dish, position).conceptGroups.at(-1) ?? []);
  const { area, words: localityWords } = parseQuery(parsed.area ?? '', position);
  const words = [...parsed.nameWords.filter((word) => normalizeText(word) !== ''), ...localityWords];
  const diet = parsed.diet ?? undefined;
  if (!area && !diet && concepts.length === 0 && words.length === 0) return [];
  return [{ conceptGroups: concepts.length > 0 ? [concepts] : [], area, diet, words, partCount: 0 }];
}

/** `query` without its unknown words, then with one dish. */
export function listRelaxedQueries(query: StructuredQuery): StructuredQuery[] {
  const { conceptGroups, words } = query;
  const dishGroups = conceptGroups.filter(([concept]) => concept?.kind === 'dish');
  const mainGroup = (dishGroups.length > 0 ? dishGroups : conceptGroups).slice(-1);
  return [
    ...(words.length > 0 ? [{ ...query, words: [] }] : []),
    ...(conceptGroups.length > 1 ? [{ ...query, words: [], conceptGroups: mainGroup }] : []),
  ].filter((relaxed) => relaxed.conceptGroups.length > 0 || relaxed.diet);
}

/** When no place is known to serve the dish, its category is the next best answer. */
export function listCategoryQueries(query: StructuredQuery): StructuredQuery[] {
  const concept = query.conceptGroups.at(-1)?.[0];
  const category = concept && findCategoryConcept(concept.categoryId);
  const isBroader =
    category && category !== concept && category.kind !== 'diet' && category.id !== 'restaurant';
  return isBroader ? [{ ...query, words: [], conceptGroups: [[category]] }] : [];
}
