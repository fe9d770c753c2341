import { updateCachedItems } from './cachedPages';
import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type FeedName = 'following' | 'discover';

type FeedItem = Schemas['FeedItem'];

/** Each refetch can reorder Discover, so a short absence from the app keeps the reader's position. */
const STALE_TIMES_MS: Record<FeedName, number> = { following: 30_000, discover: 600_000 };

export function useFeed(name: FeedName): PagedQuery<FeedItem> {
  return usePagedQuery({
    queryKey: ['feed', name],
    fetchPage: (cursor, signal) => callApi('get', `/feed/${name}`, { query: { cursor }, signal }),
    staleTime: STALE_TIMES_MS[name],
  });
}

/** Refreshes every feed except Discover, which would be reordered while it is being read. */
export function invalidateChronologicalFeeds(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey: [root, name] }) => root === 'feed' && name !== 'discover',
  });
}

function adjustCommentCount(item: FeedItem, delta: number): FeedItem {
  const adjust = <Content extends { commentCount: number }>(content: Content): Content => ({
    ...content,
    commentCount: content.commentCount + delta,
  });
  if (item.type === 'post') return { ...item, post: adjust(item.post) };
  return item.type === 'snap' ? { ...item, snap: adjust(item.snap) } : { ...item, story: adjust(item.story) };
}

export function adjustDiscoverCommentCount(id: string, delta: number): void {
  updateCachedItems<FeedItem>(['feed', 'discover'], (items) =>
    items.map((item) => (item.id === id ? adjustCommentCount(item, delta) : item)),
  );
}

/** The snaps of the Following feed. */
export function useFollowingSnaps(): PagedQuery<Schemas['Snap']> {
  return usePagedQuery({
    queryKey: ['feed', 'following', 'snaps'],
    async fetchPage(cursor, signal) {
      const { items, nextCursor } = await callApi('get', '/feed/following', {
        query: { type: 'snap', cursor },
        signal,
      });
      return { items: items.flatMap((item) => (item.type === 'snap' ? item.snap : [])), nextCursor };
    },
  });
}
