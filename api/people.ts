import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSession } from '@/stores/sessionStore';

import { updateCachedItems } from './cachedPages';
import { callApi } from './client';
import { invalidateChronologicalFeeds } from './feed';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries } from './queryClient';
import type { Schemas } from './types';

type Person = Schemas['Person'];

export type FollowListName = 'followers' | 'following';

export function useProfile(id: string): UseQueryResult<Schemas['Profile']> {
  return useQuery({
    queryKey: ['users', id, 'profile'],
    queryFn: ({ signal }) => callApi('get', '/users/{id}', { path: { id }, signal }),
  });
}

export function useOwnProfile(): UseQueryResult<Schemas['Profile']> {
  return useProfile(getSession()?.userId ?? '');
}

export function useVisitTotals(id: string): UseQueryResult<Schemas['VisitTotals']> {
  return useQuery({
    queryKey: ['users', id, 'visitTotals'],
    queryFn: ({ signal }) => callApi('get', '/users/{id}/visit-totals', { path: { id }, signal }),
  });
}

export function useUserPosts(id: string): PagedQuery<Schemas['Post']> {
  return usePagedQuery({
    queryKey: ['users', id, 'posts'],
    fetchPage: (cursor, signal) =>
      callApi('get', '/users/{id}/posts', { path: { id }, query: { cursor }, signal }),
  });
}

/** Every place on a member's map that the viewer may see. */
export function useUserPlaces(id: string): UseQueryResult<Schemas['Place'][]> {
  return useQuery({
    queryKey: ['users', id, 'places'],
    async queryFn({ signal }) {
      const places: Schemas['Place'][] = [];
      let cursor: string | undefined;
      do {
        const page = await callApi('get', '/users/{id}/places', {
          path: { id },
          query: { cursor, limit: 100 },
          signal,
        });
        places.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return places;
    },
  });
}

export function useFollowList(id: string, listName: FollowListName): PagedQuery<Person> {
  return usePagedQuery({
    queryKey: ['users', id, listName],
    fetchPage: (cursor, signal) =>
      callApi('get', `/users/{id}/${listName}`, { path: { id }, query: { cursor }, signal }),
  });
}

export function useFollowRequests(): PagedQuery<Person> {
  return usePagedQuery({
    queryKey: ['users', 'followRequests'],
    fetchPage: (cursor, signal) => callApi('get', '/me/follow-requests', { query: { cursor }, signal }),
  });
}

/** Members by name, or suggestions by taste when `text` is empty. */
export function usePeopleSearch(text: string): PagedQuery<Person> {
  return usePagedQuery({
    queryKey: text ? ['users', 'search', text] : ['followSuggestions'],
    fetchPage: (cursor, signal) =>
      text
        ? callApi('get', '/users', { query: { q: text, cursor }, signal })
        : callApi('get', '/me/follow-suggestions', { signal }),
  });
}

export function useSetFollowing(userId: string): UseMutationResult<Schemas['FollowState'], Error, boolean> {
  return useMutation({
    async mutationFn(isFollowing) {
      if (isFollowing) return (await callApi('put', '/follows/{userId}', { path: { userId } })).followState;
      await callApi('delete', '/follows/{userId}', { path: { userId } });
      return 'none';
    },
    onSuccess: async (followState) => {
      // Patched, not refetched, so that a followed suggestion stays in view and can be undone.
      updateCachedItems<Person>(['followSuggestions'], (people) =>
        people.map((person) => (person.id === userId ? { ...person, followState } : person)),
      );
      void invalidateChronologicalFeeds();
      void invalidateQueries('friends', 'posts', 'routes');
      await invalidateQueries('users');
    },
  });
}

/** `true` approves a request; `false` declines it or removes a follower. */
export function useSetFollower(userId: string): UseMutationResult<undefined, Error, boolean> {
  return useMutation({
    mutationFn: (isApproved) =>
      callApi(isApproved ? 'put' : 'delete', '/me/followers/{userId}', { path: { userId } }),
    onSettled: () => invalidateQueries('users'),
  });
}
