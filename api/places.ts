import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { Coordinate } from '@/utils/geo';

import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

const NEARBY_PAGE_SIZE = 50;
/** Four decimals are about 10 m: GPS noise does not start a new request. */
const COORDINATE_DECIMALS = 4;

export type DiscoveryFilter = 'new' | 'popular' | 'nearby';

function roundCoordinate({ lat, lng }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(COORDINATE_DECIMALS)), lng: Number(lng.toFixed(COORDINATE_DECIMALS)) };
}

/** From `usePosition`. Without a position, the server measures from the home region. */
export interface DeviceLocation {
  position: Coordinate | undefined;
  isPending: boolean;
}

export function getPositionQuery({ position }: DeviceLocation): Partial<Coordinate> {
  return position ? roundCoordinate(position) : {};
}

/** The places of the nearby and search results that are still in memory. */
export function listRecentPlaces(): Schemas['Place'][] {
  return ['nearby', 'search']
    .flatMap((kind) =>
      queryClient.getQueriesData<InfiniteData<{ items: Schemas['Place'][] }>>({ queryKey: ['places', kind] }),
    )
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? []);
}

/** A place from recent results is available at once, offline too, and is then refreshed. */
export function usePlace(id: string | undefined): UseQueryResult<Schemas['Place']> {
  return useQuery({
    queryKey: ['places', 'detail', id],
    queryFn: id ? ({ signal }) => callApi('get', '/places/{id}', { path: { id }, signal }) : skipToken,
    initialData: () => listRecentPlaces().find((place) => place.id === id),
    initialDataUpdatedAt: 0,
  });
}

/** Idle while `center` is undefined. Without a filter, places are listed by distance, worldwide. */
export function useNearbyPlaces(
  center: Coordinate | undefined,
  { filter, radius }: { filter?: DiscoveryFilter; radius?: number } = {},
): PagedQuery<Schemas['Place']> {
  const query = { ...roundCoordinate(center ?? { lat: 0, lng: 0 }), filter, radius, limit: NEARBY_PAGE_SIZE };
  return usePagedQuery({
    queryKey: ['places', 'nearby', center && query],
    fetchPage: (cursor, signal) => callApi('get', '/places/nearby', { query: { ...query, cursor }, signal }),
    enabled: center !== undefined,
  });
}

/** Places spread over a circle. In a dense district the nearest ones would all share one street corner. */
export function usePlaceSample(
  center: Coordinate | undefined,
  radius: number,
): UseQueryResult<Schemas['Place'][]> {
  const query = center && { ...roundCoordinate(center), radius };
  return useQuery({
    queryKey: ['places', 'sample', query],
    queryFn: query
      ? async ({ signal }) => (await callApi('get', '/places/sample', { query, signal })).items
      : skipToken,
  });
}

export interface PlaceSearch {
  query: PagedQuery<Schemas['Place']>;
  interpretation: Schemas['SearchInterpretation'] | undefined;
  /** True while `query` still holds the results of earlier text. */
  isOutdated: boolean;
}

/** Searches as the user types. A superseded request is aborted; its results stay until the next arrive. */
export function usePlaceSearch(text: string, origin: Coordinate | undefined): PlaceSearch {
  const searchText = useDebouncedValue(text.trim());
  const parameters = { q: searchText, ...(origin && roundCoordinate(origin)) };
  const options = {
    queryKey: ['places', 'search', parameters],
    queryFn: ({ pageParam, signal }: { pageParam: string | undefined; signal: AbortSignal }) =>
      callApi('get', '/places/search', { query: { ...parameters, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Schemas['PlaceSearchResult']) => page.nextCursor,
    enabled: searchText !== '',
    placeholderData: searchText === '' ? undefined : keepPreviousData,
  };
  const query = useInfiniteQuery({ ...options, select: selectPlaces });
  const { data: interpretation } = useInfiniteQuery({ ...options, select: selectInterpretation });
  return { query, interpretation, isOutdated: query.isPlaceholderData || searchText !== text.trim() };
}

interface SearchPages {
  pages: Schemas['PlaceSearchResult'][];
}

function selectPlaces({ pages }: SearchPages): Schemas['Place'][] {
  return pages.flatMap((page) => page.items);
}

function selectInterpretation({ pages }: SearchPages): Schemas['SearchInterpretation'] | undefined {
  return pages[0]?.interpretation;
}
