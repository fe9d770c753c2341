import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import type { Schemas } from './types';

export type FeedName = 'following' | 'discover';

export function useFeed(name: FeedName): PagedQuery<Schemas['FeedItem']> {
  return usePagedQuery({
    queryKey: ['feed', name],
    fetchPage: (cursor, signal) => callApi('get', `/feed/${name}`, { query: { cursor }, signal }),
  });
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
