import type { Bookmark } from '@/api/bookmarks';
import type { OwnPost } from '@/api/ownPosts';
import type { Schemas } from '@/api/types';
import { buildSearchPatterns } from '@/utils/textSearch';

import { getPlaceTagIds, isWantToGo, type OwnPlace } from './ownPlaces';
import { getSearchText, type Label } from './searchText';

export interface OwnMapFilter {
  text: string;
  status?: 'visited' | 'wantToGo';
  minRating?: number;
  tagId?: string;
  regionId?: string;
}

export const EMPTY_FILTER: OwnMapFilter = { text: '' };

function isFilterActive({ text, ...choices }: OwnMapFilter): boolean {
  return text.trim() !== '' || Object.values(choices).some(Boolean);
}

type Place = Schemas['Place'];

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
