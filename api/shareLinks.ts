import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSessionStore } from '@/stores/sessionStore';

import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries } from './queryClient';
import type { Schemas } from './types';

export type ShareLink = Schemas['ShareLink'];
type SharedContent = Schemas['SharedContent'];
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

function mergePages({ pages }: InfiniteData<SharedContent>): SharedContent | undefined {
  // A place comes again when its latest post is edited or deleted between two pages.
  const pinsByPlaceId = new Map(pages.flatMap(({ pins }) => pins.map((pin) => [pin.place.id, pin])));
  return pages[0] && { ...pages[0], pins: [...pinsByPlaceId.values()] };
}

/** Needs no session. Every opening asks the server, because the link may have been revoked. */
export function useSharedContent(token: string): UseInfiniteQueryResult<SharedContent | undefined> {
  const userId = useSessionStore(({ session }) => session?.userId);
  const query = useInfiniteQuery({
    queryKey: ['sharedContent', token, userId],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi('get', '/shared/{token}', { path: { token }, query: { cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    // Keeps the screen mounted, with its selection and scroll position, while a visitor signs in.
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });

  // The map draws every pin, so the later pages load without waiting for the list to scroll.
  const { fetchNextPage, hasNextPage, isFetching, isError, data } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [fetchNextPage, hasNextPage, isFetching, isError, data]);
  return query;
}
