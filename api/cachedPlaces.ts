import type { InfiniteData } from '@tanstack/react-query';

import { useBookmarks } from './bookmarks';
import { useOwnPosts } from './ownPosts';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

type Place = Schemas['Place'];

function listRecentResults(): Place[] {
  return ['nearby', 'search']
    .flatMap((kind) =>
      queryClient.getQueriesData<InfiniteData<{ items: Place[] }>>({ queryKey: ['places', kind] }),
    )
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? []);
}

/** The places known without a connection: those of the member's posts and bookmarks, and recent nearby and search results. */
export function useCachedPlaces(): Place[] {
  const { data: posts = [] } = useOwnPosts();
  const { data: bookmarks = [] } = useBookmarks();
  return [
    ...posts.flatMap(({ places }) => places),
    ...bookmarks.map(({ place }) => place),
    ...listRecentResults(),
  ];
}
