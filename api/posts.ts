import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Language } from '@/constants/languages';

import { callApi } from './client';
import { type OwnPost, useOwnPosts } from './ownPosts';
import { type PagedQuery, usePagedQuery } from './paging';
import type { Schemas } from './types';

/** The member's own post comes from the offline cache, with any queued changes. */
export function usePost(
  id: string,
): Pick<UseQueryResult<OwnPost>, 'data' | 'error'> & { refetch: () => unknown } {
  const ownPosts = useOwnPosts();
  const ownPost = ownPosts.data?.find((post) => post.id === id);
  const query = useQuery({
    queryKey: ['posts', 'detail', id],
    queryFn: ({ signal }) => callApi('get', '/posts/{id}', { path: { id }, signal }),
    enabled: !ownPost,
  });
  return ownPost ? { data: ownPost, error: null, refetch: ownPosts.refetch } : query;
}

export function useCanTranslatePosts(): boolean {
  const { data } = useQuery({
    queryKey: ['capabilities'],
    queryFn: ({ signal }) => callApi('get', '/capabilities', { signal }),
    staleTime: Infinity,
  });
  return data?.textTranslation ?? false;
}

/** The post's text in `language`, which must be the interface language. */
export function usePostTranslation(
  { id, body }: Pick<Schemas['Post'], 'id' | 'body'>,
  language: Language,
  isEnabled: boolean,
): UseQueryResult<Schemas['PostTranslation']> {
  return useQuery({
    queryKey: ['postTranslations', id, language, body],
    queryFn: ({ signal }) => callApi('get', '/posts/{id}/translation', { path: { id }, signal }),
    enabled: isEnabled,
    staleTime: Infinity,
    retry: false,
  });
}

/** The public posts at a place, newest first. */
export function usePlacePosts(placeId: string): PagedQuery<Schemas['Post']> {
  return usePagedQuery({
    queryKey: ['posts', 'place', placeId],
    fetchPage: (cursor, signal) =>
      callApi('get', '/places/{id}/posts', { path: { id: placeId }, query: { cursor }, signal }),
  });
}
