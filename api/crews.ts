import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import { useChangedFields } from './editing';
import { type PagedQuery, usePagedQuery } from './paging';
import { type DeviceLocation, getPositionQuery } from './places';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Crew = Schemas['Crew'];
export type CrewMember = Schemas['CrewMember'];

// The cards stay in place, and pressable, while the next search text loads.
queryClient.setQueryDefaults(['crews', 'matching'], { placeholderData: keepPreviousData });

/** Best match first. An empty `text` browses the crews that the member has not joined. */
export function useMatchingCrews(location: DeviceLocation, text: string): PagedQuery<Crew> {
  const query = { ...getPositionQuery(location), q: text || undefined };
  return usePagedQuery({
    queryKey: ['crews', 'matching', query],
    fetchPage: (cursor, signal) => callApi('get', '/crews', { query: { ...query, cursor }, signal }),
    enabled: !location.isPending,
  });
}

/** Pending requests included. */
export function useOwnCrews(isEnabled = true): PagedQuery<Crew> {
  return usePagedQuery({
    queryKey: ['crews', 'own'],
    fetchPage: (cursor, signal) => callApi('get', '/me/crews', { query: { cursor, limit: 100 }, signal }),
    enabled: isEnabled,
  });
}

/** The key leaves out the position, so that moving the phone does not reset the open screen. */
export function useCrew(location: DeviceLocation, id: string): UseQueryResult<Crew> {
  const query = getPositionQuery(location);
  return useQuery({
    queryKey: ['crews', 'detail', id],
    queryFn: ({ signal }) => callApi('get', '/crews/{id}', { path: { id }, query, signal }),
    enabled: !location.isPending,
    staleTime: 0,
  });
}

export function useCrewFeed(id: string): PagedQuery<Schemas['FeedItem']> {
  return usePagedQuery({
    queryKey: ['feed', 'crew', id],
    fetchPage: (cursor, signal) =>
      callApi('get', '/crews/{id}/feed', { path: { id }, query: { cursor }, signal }),
  });
}

export function useCrewMembers(id: string, state: 'active' | 'pending'): PagedQuery<CrewMember> {
  return usePagedQuery({
    queryKey: ['crews', 'members', id, state],
    fetchPage: (cursor, signal) =>
      callApi('get', '/crews/{id}/members', { path: { id }, query: { state, cursor }, signal }),
    staleTime: 0,
  });
}

export function refreshCrews(): Promise<void> {
  return invalidateQueries('crews', 'outings');
}

/** Unlike `refreshCrews`, it leaves out the ranking of other crews, which is the costly query. */
export function refreshCrew(id: string): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => {
      const [root, kind] = queryKey;
      return (
        queryKey.includes(id) ||
        root === 'outings' ||
        (root === 'feed' && kind === 'outing') ||
        (root === 'crews' && kind === 'own')
      );
    },
  });
}

/** Crew mates are authors of the Following feed. */
const refreshMembership = (): Promise<void> => invalidateQueries('crews', 'outings', 'feed');

/** Creates a crew, or saves the changes to `crew`. */
export function useSaveCrew(crew: Crew | undefined): UseMutationResult<Crew, Error, Schemas['CrewInput']> {
  const getChangedFields = useChangedFields<Schemas['CrewUpdate']>();
  return useMutation({
    mutationFn(fields) {
      if (!crew) return callApi('post', '/crews', { body: fields });
      const body = getChangedFields({ ...crew, regionId: crew.region.id }, fields);
      return callApi('patch', '/crews/{id}', { path: { id: crew.id }, body });
    },
    onSettled: refreshCrews,
    meta: { hasInlineError: true },
  });
}

export function useJoinCrew(id: string): UseMutationResult<CrewMember, Error, void> {
  return useMutation({
    mutationFn: () => callApi('post', '/crews/{id}/members', { path: { id } }),
    onSettled: refreshMembership,
  });
}

/** Takes a user id, as do the next two. */
export function useApproveMember(id: string): UseMutationResult<CrewMember, Error, string> {
  return useMutation({
    mutationFn: (userId) =>
      callApi('patch', '/crews/{id}/members/{userId}', { path: { id, userId }, body: { state: 'active' } }),
    onSettled: refreshMembership,
  });
}

/** Leaves, withdraws, declines or removes. `onEnded` runs before the refresh, which can unmount the caller. */
export function useEndMembership(
  id: string,
  onEnded?: () => void,
): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (userId) => callApi('delete', '/crews/{id}/members/{userId}', { path: { id, userId } }),
    onSuccess: () => onEnded?.(),
    onSettled: refreshMembership,
  });
}

export function useTransferOwnership(id: string): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (userId) => callApi('put', '/crews/{id}/owner', { path: { id }, body: { userId } }),
    onSettled: refreshCrews,
  });
}
