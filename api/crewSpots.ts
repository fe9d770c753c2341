import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from './client';
import { refreshCrew, refreshCrews } from './crews';
import type { Schemas } from './types';

export type CrewSpot = Schemas['CrewSpot'];

async function fetchAllSpots(id: string, signal: AbortSignal, cursor?: string): Promise<CrewSpot[]> {
  const query = { cursor, limit: 100 };
  const { items, nextCursor } = await callApi('get', '/crews/{id}/spots', { path: { id }, query, signal });
  return nextCursor ? [...items, ...(await fetchAllSpots(id, signal, nextCursor))] : items;
}

/** All of them, because the map and the vote need all; the server limits their number. */
export function useCrewSpots(crewId: string | undefined): UseQueryResult<CrewSpot[]> {
  return useQuery({
    queryKey: ['crews', 'spots', crewId],
    queryFn: crewId ? ({ signal }) => fetchAllSpots(crewId, signal) : skipToken,
    staleTime: 0,
  });
}

export function useShareSpot(
  placeId: string,
): UseMutationResult<undefined, Error, { crewId: string; note: string }> {
  return useMutation({
    mutationFn: ({ crewId, note }) =>
      callApi('put', '/crews/{id}/spots/{placeId}', { path: { id: crewId, placeId }, body: { note } }),
    onSettled: refreshCrews,
    meta: { hasInlineError: true },
  });
}

export function useRemoveSpot({ crewId, placeId }: CrewSpot): UseMutationResult<undefined, Error, void> {
  return useMutation({
    mutationFn: () => callApi('delete', '/crews/{id}/spots/{placeId}', { path: { id: crewId, placeId } }),
    onSettled: refreshCrews,
  });
}

/** Takes a place id, or null to retract the vote. */
export function useSetVote(id: string): UseMutationResult<undefined, Error, string | null> {
  return useMutation({
    mutationFn: (placeId) => callApi('put', '/crews/{id}/vote', { path: { id }, body: { placeId } }),
    onSettled: () => refreshCrew(id),
    // Quick successive votes reach the server in order.
    scope: { id: `vote ${id}` },
  });
}
