/** A concept is a glossary entry: a dish, cuisine, ingredient, kind of venue or diet. */
import { memoizeByText } from '../../text/memoize.js';
import { glossaryEntries, type GlossaryEntry } from '../glossary/index.js';
import { buildTermIndex, findTerms, scanText, toTermKey } from './term-matcher.js';

const entriesById = new Map(glossaryEntries.map((entry) => [entry.id, entry]));

export function listSpellings(entry: Pick<GlossaryEntry, 'names' | 'localNames' | 'aliases'>): string[] {
  return [...Object.values(entry.names), ...entry.localNames, ...entry.aliases];
}

/** `tacos` and `taco`. A short word is left alone: `bus` is not a plural. */
function toggleEnglishPlural(spelling: string): string[] {
  if (!/^[a-z ]{4,}$/i.test(spelling)) return [];
  if (!spelling.endsWith('s')) return [`${spelling}s`];
  return spelling.length > 4 ? [spelling.slice(0, -1)] : [];
}

/** An entry's own names precede aliases, so a spelling that two entries share means its owner first. */
export const conceptTerms = [
  ...glossaryEntries.flatMap((entry) => Object.values(entry.names).map((name) => [name, entry] as const)),
  ...glossaryEntries.flatMap((entry) =>
    listSpellings(entry)
      .flatMap((spelling) => [spelling, ...toggleEnglishPlural(spelling)])
      .map((spelling) => [spelling, entry] as const),
  ),
];

const conceptIndex = buildTermIndex(conceptTerms);

/** Tone marks distinguish Vietnamese words: phố (street) is not phở. Text without them can be either. */
function hasMatchingToneMarks(entry: GlossaryEntry, matchedKey: string, rawText: string): boolean {
  if (entry.countryCode !== 'VN' || !/^[a-z]+$/.test(matchedKey)) return true;
  const simplify = (text: string) => text.normalize('NFC').toLowerCase().replace(/[\s-]/g, '');
  return [matchedKey, ...listSpellings(entry).filter((spelling) => toTermKey(spelling) === matchedKey)].some(
    (spelling) => simplify(rawText).includes(simplify(spelling)),
  );
}

/** The concepts that a name, a dish of a post or a category label mentions. An import asks twice for each. */
export const findConcepts = memoizeByText((rawText): readonly GlossaryEntry[] => {
  const scanned = scanText(rawText);
  return findTerms(conceptIndex, scanned).flatMap(({ meanings, start, end }) =>
    meanings.filter((entry) => hasMatchingToneMarks(entry, scanned.text.slice(start, end), rawText)),
  );
});

/** Whether `name` mentions a dish, and none of `concepts` or their variants: 홈메이드김밥 is no place for pasta. */
export function mentionsOtherDish(name: string, concepts: GlossaryEntry[]): boolean {
  const dishes = findConcepts(name).filter(({ kind }) => kind === 'dish');
  const isRequested = (dish: GlossaryEntry) => concepts.some(({ id }) => listLineageIds(dish).includes(id));
  const hasRequestedDish = concepts.some(({ kind }) => kind === 'dish');
  return hasRequestedDish && dishes.length > 0 && !dishes.some(isRequested);
}

/** The id of `entry` and those of the entries that include it: mul-naengmyeon, naengmyeon. */
export function listLineageIds(entry: GlossaryEntry): string[] {
  const parent = entry.parentId === undefined ? undefined : entriesById.get(entry.parentId);
  return [entry.id, ...(parent ? listLineageIds(parent) : [])];
}

/** Most categories have an entry with the same id. */
export function findCategoryConcept(categoryId: string): GlossaryEntry | undefined {
  return entriesById.get(categoryId);
}

export function isDishId(id: string): boolean {
  return entriesById.get(id)?.kind === 'dish';
}
