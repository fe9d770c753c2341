import memoizeOne from 'memoize-one';

import { type Bookmark, useBookmarks } from '@/api/bookmarks';
import { type OwnPost, useOwnPosts } from '@/api/ownPosts';
import { useCategories, useTags } from '@/api/reference';
import type { Schemas } from '@/api/types';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { EMPTY_FILTER, filterOwnPlaces, filterPosts, type OwnMapFilter } from './filter';
import { groupByPlace, type OwnPlace } from './ownPlaces';

const TYPING_DELAY_MS = 100;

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

/** Typing stays responsive while a long list is filtered. A chip applies at once. */
function useDebouncedFilter(filter: OwnMapFilter): OwnMapFilter {
  return { ...filter, text: useDebouncedValue(filter.text, TYPING_DELAY_MS) };
}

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
  const debouncedFilter = useDebouncedFilter(filter);
  const entries = groupCachedData(posts.data, bookmarks.data);
  const matches = filterOwnPlaces(entries, debouncedFilter, labels);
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
  const debouncedFilter = useDebouncedFilter(filter);
  return {
    data: posts && filterPosts(posts, debouncedFilter, labels),
    totalCount: posts?.length ?? 0,
    error,
    refetch,
  };
}
