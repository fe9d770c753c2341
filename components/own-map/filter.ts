import type { Bookmark } from '@/api/bookmarks';
import type { OwnPost } from '@/api/ownPosts';
import type { Schemas } from '@/api/types';
import { buildSearchPatterns, buildSearchText } from '@/utils/textSearch';

import { getPlaceTagIds, isWantToGo, type OwnPlace } from './ownPlaces';

export interface OwnMapFilter {
  text: string;
  status?: 'visited' | 'wantToGo';
  minRating?: number;
  tagId?: string;
  regionId?: string;
}

export const EMPTY_FILTER: OwnMapFilter = { text: '' };

export function isFilterActive({ text, ...choices }: OwnMapFilter): boolean {
  return text.trim() !== '' || Object.values(choices).some(Boolean);
}

/** A tag or a category. */
type Label = Pick<Schemas['Tag'], 'id' | 'labels'>;
type Place = Schemas['Place'];
type Searchable = Place | OwnPost | Bookmark | Label;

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

function getSearchText(item: Searchable): string {
  const text = searchTexts.get(item) ?? buildSearchText(getSearchFields(item));
  searchTexts.set(item, text);
  return text;
}

/** Tests a place together with one visit to it, its bookmark, or both. `status` is left to the caller. */
function createMatcher(
  { text, minRating, tagId, regionId }: OwnMapFilter,
  labels: readonly Label[],
): (place: Place, post?: OwnPost, bookmark?: Bookmark) => boolean {
  const terms = buildSearchPatterns(text).map((pattern) => ({
    pattern,
    labelIds: new Set(labels.filter((label) => pattern.test(getSearchText(label))).map(({ id }) => id)),
  }));

  return (place, post, bookmark) => {
    if (regionId && place.regionId !== regionId) return false;
    if (minRating && (post?.rating ?? 0) < minRating) return false;
    const tagIds = [...getPlaceTagIds(place), ...(post?.tagIds ?? [])];
    if (tagId && !tagIds.includes(tagId)) return false;
    return terms.every(
      ({ pattern, labelIds }) =>
        tagIds.some((id) => labelIds.has(id)) ||
        [place, post, bookmark].some((item) => item && pattern.test(getSearchText(item))),
    );
  };
}

/** A place matches when one of its visits, or its bookmark alone, meets the whole filter. */
export function filterOwnPlaces(
  entries: OwnPlace[],
  filter: OwnMapFilter,
  labels: readonly Label[],
): OwnPlace[] {
  if (!isFilterActive(filter)) return entries;
  const isMatch = createMatcher(filter, labels);
  return entries.filter((entry) =>
    isWantToGo(entry)
      ? filter.status !== 'visited' && isMatch(entry.place, undefined, entry.bookmark)
      : filter.status !== 'wantToGo' &&
        entry.visits.some((post) => isMatch(entry.place, post, entry.bookmark)),
  );
}

export function filterPosts(posts: OwnPost[], filter: OwnMapFilter, labels: readonly Label[]): OwnPost[] {
  if (!isFilterActive(filter)) return posts;
  const isMatch = createMatcher(filter, labels);
  return posts.filter((post) => post.places.some((place) => isMatch(place, post)));
}
