import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { refreshCrews } from './crews';
import { useChangedFields } from './editing';
import { STATUS_REFETCH_INTERVAL_MS } from './meetups';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries } from './queryClient';
import type { Schemas } from './types';

export type Outing = Schemas['Outing'];
export type OutingDetail = Schemas['OutingDetail'];

type OutingMutation<Input> = UseMutationResult<OutingDetail, Error, Input>;

export function useOutings(id: string): PagedQuery<Outing> {
  return usePagedQuery({
    queryKey: ['outings', 'list', id],
    fetchPage: (cursor, signal) =>
      callApi('get', '/crews/{id}/outings', { path: { id }, query: { cursor }, signal }),
    // Other members reply.
    staleTime: 0,
  });
}

export function useOuting(id: string): UseQueryResult<OutingDetail> {
  return useQuery({
    queryKey: ['outings', 'detail', id],
    queryFn: ({ signal }) => callApi('get', '/outings/{id}', { path: { id }, signal }),
    staleTime: 0,
    refetchInterval: STATUS_REFETCH_INTERVAL_MS,
  });
}

/** Keyed as a feed, so that a new post, a like or a block refreshes it. */
export function useOutingReviews(id: string): PagedQuery<Schemas['Post']> {
  return usePagedQuery({
    queryKey: ['feed', 'outing', id],
    fetchPage: (cursor, signal) =>
      callApi('get', '/outings/{id}/reviews', { path: { id }, query: { cursor }, signal }),
    staleTime: 0,
  });
}

/** Creates an outing, or saves the changes to `outing`. */
export function useSaveOuting(
  crewId: string,
  outing: Outing | undefined,
): OutingMutation<Schemas['OutingInput']> {
  const getChangedFields = useChangedFields<Schemas['OutingUpdate']>();
  return useMutation({
    mutationFn(fields) {
      if (!outing) return callApi('post', '/crews/{id}/outings', { path: { id: crewId }, body: fields });
      const body = getChangedFields({ ...outing, placeId: outing.place.id }, fields);
      return callApi('patch', '/outings/{id}', { path: { id: outing.id }, body });
    },
    onSettled: refreshCrews,
    meta: { hasInlineError: true },
  });
}

const refreshOutings = (): Promise<void> => invalidateQueries('outings');

export function useSetRsvp(id: string): OutingMutation<Schemas['RsvpResponse']> {
  return useMutation({
    mutationFn: (response) => callApi('put', '/outings/{id}/rsvp', { path: { id }, body: { response } }),
    onSettled: refreshOutings,
    // Quick successive replies reach the server in order.
    scope: { id: `rsvp ${id}` },
  });
}

export function useSetOutingPinned(id: string): OutingMutation<boolean> {
  return useMutation({
    mutationFn: (isPinned) => callApi('put', '/outings/{id}/pin', { path: { id }, body: { isPinned } }),
    onSettled: refreshOutings,
  });
}

export function useCancelOuting(id: string): OutingMutation<void> {
  return useMutation({
    mutationFn: () => callApi('post', '/outings/{id}/cancel', { path: { id } }),
    onSettled: refreshOutings,
  });
}
