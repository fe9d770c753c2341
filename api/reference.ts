import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Coordinate } from '@/utils/geo';

import { callApi } from './client';
import type { Schemas } from './types';

const REFERENCE_STALE_TIME_MS = 60 * 60 * 1000;

export function useTags(): UseQueryResult<Schemas['Tag'][]> {
  return useQuery({
    queryKey: ['tags'],
    queryFn: async ({ signal }) => (await callApi('get', '/tags', { signal })).items,
    meta: { isPersisted: true },
    staleTime: REFERENCE_STALE_TIME_MS,
  });
}

export function useCategories(): UseQueryResult<Schemas['Category'][]> {
  return useQuery({
    queryKey: ['categories'],
    queryFn: async ({ signal }) => (await callApi('get', '/categories', { signal })).items,
    meta: { isPersisted: true },
    staleTime: REFERENCE_STALE_TIME_MS,
  });
}

/** An empty `text` lists suggested regions. */
export function useRegionSearch(text: string): UseQueryResult<Schemas['Region'][]> {
  return useQuery({
    queryKey: ['regions', 'search', text],
    queryFn: async ({ signal }) =>
      (await callApi('get', '/regions', { query: { q: text || undefined }, signal })).items,
    placeholderData: keepPreviousData,
    staleTime: REFERENCE_STALE_TIME_MS,
  });
}

export function useRegionAt(coordinate: Coordinate | undefined): UseQueryResult<Schemas['Region']> {
  const query = coordinate && { lat: coordinate.lat, lng: coordinate.lng };
  return useQuery({
    queryKey: ['regions', 'lookup', query],
    queryFn: query ? ({ signal }) => callApi('get', '/regions/lookup', { query, signal }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: REFERENCE_STALE_TIME_MS,
  });
}
