import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import type { Schemas } from './types';

/** The public posts at a place, newest first. */
export function usePlacePosts(placeId: string): PagedQuery<Schemas['Post']> {
  return usePagedQuery({
    queryKey: ['posts', 'place', placeId],
    fetchPage: (cursor, signal) =>
      callApi('get', '/places/{id}/posts', { path: { id: placeId }, query: { cursor }, signal }),
  });
}
