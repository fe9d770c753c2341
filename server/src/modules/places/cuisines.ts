import { glossaryEntries, type GlossaryEntry } from '../glossary/index.js';
import type { Place } from './schemas.js';

// Reversed, so that the first entry that lists a tag is the one that remains.
const entriesByCuisineTag = new Map(
  glossaryEntries.toReversed().flatMap((entry) => entry.cuisineTags.map((tag) => [tag, entry] as const)),
);

/** The glossary entries of OpenStreetMap `cuisine` values. A value with no entry is left out. */
export function findCuisineEntries(cuisineTags: readonly string[]): GlossaryEntry[] {
  return [...new Set(cuisineTags.flatMap((tag) => entriesByCuisineTag.get(tag) ?? []))];
}

export function describeCuisines(cuisineTags: readonly string[]): Place['cuisines'] {
  return findCuisineEntries(cuisineTags).map(({ id, names }) => ({ id, labels: names }));
}
