import type { Bookmark } from '@/api/bookmarks';
import type { OwnPost } from '@/api/ownPosts';
import type { Schemas } from '@/api/types';
import { buildSearchText } from '@/utils/textSearch';

import type { OwnPlace } from './ownPlaces';

const PRECOMPUTE_BATCH_SIZE = 50;

/** A tag or a category. */
export type Label = Pick<Schemas['Tag'], 'id' | 'labels'>;
type Searchable = Schemas['Place'] | OwnPost | Bookmark | Label;

function getSearchFields(item: Searchable): (string | null | undefined)[] {
  if ('labels' in item) return Object.values(item.labels);
  if ('note' in item) return [item.note];
  if ('dishes' in item) return [...item.dishes, item.body];
  const labelMaps = [
    item.nameTranslations,
    item.region.names,
    item.district,
    ...item.cuisines.map(({ labels }) => labels),
  ];
  return [
    item.nameOriginal,
    item.branch,
    ...labelMaps.flatMap((labels) => Object.values<string>(labels ?? {})),
  ];
}

// Cached objects are immutable, so each is normalised once instead of on every keystroke.
const searchTexts = new WeakMap<Searchable, string>();

export function getSearchText(item: Searchable): string {
  const text = searchTexts.get(item) ?? buildSearchText(getSearchFields(item));
  searchTexts.set(item, text);
  return text;
}

/** Fills the cache in short batches, so that the first keystroke does not have to. Returns the cancel function. */
export function precomputeSearchTexts(entries: readonly OwnPlace[]): () => void {
  // Each post holds its own copy of a place, and the diary searches that copy.
  const items = entries
    .flatMap(({ place, visits, bookmark }) => [
      place,
      ...visits.flatMap((post) => [post, ...post.places]),
      ...(bookmark ? [bookmark] : []),
    ])
    .filter((item) => !searchTexts.has(item));
  const timer = setInterval(() => {
    items.splice(0, PRECOMPUTE_BATCH_SIZE).forEach(getSearchText);
    if (items.length === 0) clearInterval(timer);
  }, 0);
  return () => clearInterval(timer);
}
