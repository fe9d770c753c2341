import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSessionStore } from '@/stores/sessionStore';

import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries } from './queryClient';
import type { Schemas } from './types';

export type ShareLink = Schemas['ShareLink'];
export type ShareTarget = Schemas['ShareLinkInput'];

/** The member's active links, newest first. A `target` has at most one. */
export function useShareLinks(target?: ShareTarget): PagedQuery<ShareLink> {
  return usePagedQuery({
    queryKey: ['shareLinks', target],
    fetchPage: (cursor, signal) => callApi('get', '/share-links', { query: { ...target, cursor }, signal }),
    staleTime: 0,
  });
}

/** Resolves to the target's active link when it already has one. */
export function useCreateShareLink(target: ShareTarget): UseMutationResult<ShareLink, Error, void> {
  return useMutation({
    mutationFn: () => callApi('post', '/share-links', { body: target }),
    onSuccess: () => invalidateQueries('shareLinks'),
  });
}

/** Takes the link's token. */
export function useRevokeShareLink(): UseMutationResult<ShareLink, Error, string> {
  return useMutation({
    mutationFn: (token) =>
      callApi('patch', '/share-links/{token}', { path: { token }, body: { active: false } }),
    onSuccess: () => invalidateQueries('shareLinks', 'sharedContent'),
  });
}

/** Needs no session. Every opening asks the server, because the link may have been revoked. */
export function useSharedContent(token: string): UseQueryResult<Schemas['SharedContent']> {
  const userId = useSessionStore(({ session }) => session?.userId);
  return useQuery({
    queryKey: ['sharedContent', token, userId],
    queryFn: ({ signal }) => callApi('get', '/shared/{token}', { path: { token }, signal }),
    // Keeps the screen mounted, with its selection and scroll position, while a visitor signs in.
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });
}
