import memoizeOne from 'memoize-one';
import { useDeferredValue } from 'react';

import { type Bookmark, useBookmarks } from '@/api/bookmarks';
import { type OwnPost, useOwnPosts } from '@/api/ownPosts';
import { useCategories, useTags } from '@/api/reference';
import type { Schemas } from '@/api/types';

import { EMPTY_FILTER, filterOwnPlaces, filterPosts, type OwnMapFilter } from './filter';
import { groupByPlace, type OwnPlace } from './ownPlaces';

export interface FilteredQuery<Item> {
  /** Undefined until something is loaded or cached. */
  data: Item[] | undefined;
  /** The number of items before filtering. */
  totalCount: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

// One result for all screens, so that thousands of posts are grouped once for each change.
const groupCachedData = memoizeOne((posts: OwnPost[] | undefined, bookmarks: Bookmark[] | undefined) =>
  groupByPlace(posts ?? [], bookmarks ?? []),
);

function useSearchLabels(): (Schemas['Tag'] | Schemas['Category'])[] {
  const { data: tags } = useTags();
  const { data: categories } = useCategories();
  return [...(tags ?? []), ...(categories ?? [])];
}

/** The member's visited and want-to-go places that match `filter`. It works offline. */
export function useOwnPlaces(filter: OwnMapFilter = EMPTY_FILTER): FilteredQuery<OwnPlace> {
  const posts = useOwnPosts();
  const bookmarks = useBookmarks();
  const labels = useSearchLabels();
  // Typing stays responsive while a long list is filtered.
  const deferredFilter = useDeferredValue(filter);
  const entries = groupCachedData(posts.data, bookmarks.data);
  const matches = filterOwnPlaces(entries, deferredFilter, labels);
  // The map is known to be empty only when both sources have loaded.
  const isLoaded = entries.length > 0 || (posts.data && bookmarks.data);
  return {
    data: isLoaded ? matches : undefined,
    totalCount: entries.length,
    error: posts.error ?? bookmarks.error,
    refetch: () => Promise.all([posts.refetch(), bookmarks.refetch()]),
  };
}

/** The member's posts that match `filter`, latest visit first. It works offline. */
export function useFilteredPosts(filter: OwnMapFilter): FilteredQuery<OwnPost> {
  const { data: posts, error, refetch } = useOwnPosts();
  const labels = useSearchLabels();
  const deferredFilter = useDeferredValue(filter);
  return {
    data: posts && filterPosts(posts, deferredFilter, labels),
    totalCount: posts?.length ?? 0,
    error,
    refetch,
  };
}
