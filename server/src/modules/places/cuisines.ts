import { glossaryEntries, type GlossaryEntry } from '../glossary/index.js';
import type { Place } from './schemas.js';

// A later pair replaces an earlier one: a listed tag outranks an id, and the first entry to list it wins.
const entriesByCuisineTag = new Map([
  ...glossaryEntries.map((entry) => [entry.id.replaceAll('-', '_'), entry] as const),
  ...glossaryEntries.toReversed().flatMap((entry) => entry.cuisineTags.map((tag) => [tag, entry] as const)),
]);

/** The glossary entries of OpenStreetMap `cuisine` values. A value with no entry is left out. */
export function findCuisineEntries(cuisineTags: readonly string[]): GlossaryEntry[] {
  return cuisineTags
    .map((tag) => entriesByCuisineTag.get(tag))
    .filter((entry, index, entries): entry is GlossaryEntry => !!entry && entries.indexOf(entry) === index);
}

export function describeCuisines(cuisineTags: readonly string[]): Place['cuisines'] {
  return findCuisineEntries(cuisineTags).map(({ id, names }) => ({ id, labels: names }));
}
