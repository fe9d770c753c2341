import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { useChangedFields } from './editing';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

type Festival = Schemas['Festival'];

export interface FestivalFilter {
  regionId?: string;
  /** YYYY-MM. Without it, the festivals that have not ended. */
  month?: string;
}

export function useFestivals(filter: FestivalFilter = {}): PagedQuery<Festival> {
  return usePagedQuery({
    queryKey: ['festivals', 'list', filter],
    fetchPage: (cursor, signal) => callApi('get', '/festivals', { query: { ...filter, cursor }, signal }),
  });
}

export function useFestivalRegions(): UseQueryResult<Schemas['Region'][]> {
  return useQuery({
    queryKey: ['festivals', 'regions'],
    queryFn: async ({ signal }) => (await callApi('get', '/festival-regions', { signal })).items,
  });
}

export function useFestival(id: string): UseQueryResult<Festival> {
  return useQuery({
    queryKey: ['festivals', 'detail', id],
    queryFn: ({ signal }) => callApi('get', '/festivals/{id}', { path: { id }, signal }),
  });
}

export function useEditableFestivals(): PagedQuery<Festival> {
  return usePagedQuery({
    queryKey: ['festivals', 'editableList'],
    fetchPage: (cursor, signal) => callApi('get', '/curator/festivals', { query: { cursor }, signal }),
  });
}

/** Creates a festival, or saves the changes to `existingFestival`. */
export function useSaveFestival(
  existingFestival: Festival | undefined,
): UseMutationResult<Festival, Error, Schemas['FestivalInput']> {
  const getChangedFields = useChangedFields<Schemas['FestivalInput']>();
  return useMutation({
    async mutationFn(fields) {
      if (!existingFestival) return callApi('post', '/curator/festivals', { body: fields });
      const path = { id: existingFestival.id };
      // PUT takes every field, so the unchanged ones come from the server's current version.
      const currentFestival = await callApi('get', '/festivals/{id}', { path });
      const body = { ...currentFestival, ...getChangedFields(existingFestival, fields) };
      return callApi('put', '/curator/festivals/{id}', { path, body });
    },
    meta: { hasInlineError: true },
    onSuccess: (festival) => {
      queryClient.setQueryData(['festivals', 'detail', festival.id], festival);
      void invalidateQueries('festivals', 'curation');
    },
  });
}

export function useDeleteFestival(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi('delete', '/curator/festivals/{id}', { path: { id } }),
    onSuccess: () => void invalidateQueries('festivals', 'curation'),
  });
}
