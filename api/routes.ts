import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Route = Schemas['Route'];

const MAX_PAGE_SIZE = 100;

function getRouteKey(id: string): string[] {
  return ['routes', 'detail', id];
}

function storeRoute(route: Route): void {
  queryClient.setQueryData(getRouteKey(route.id), route);
  void queryClient.invalidateQueries({ queryKey: ['routes', 'list'] });
  void invalidateQueries('shareLinks');
}

export function useRoute(id: string): UseQueryResult<Route> {
  return useQuery({
    queryKey: getRouteKey(id),
    queryFn: ({ signal }) => callApi('get', '/routes/{id}', { path: { id }, signal }),
  });
}

/** Newest first. Without `ownerId`, the member's own. */
export function useRoutes(ownerId?: string): PagedQuery<Route> {
  return usePagedQuery({
    queryKey: ['routes', 'list', ownerId],
    fetchPage: (cursor, signal) => callApi('get', '/routes', { query: { ownerId, cursor }, signal }),
  });
}

/** The member's routes that have a stop from the post. */
export async function fetchPostRoutes(postId: string): Promise<Route[]> {
  return (await callApi('get', '/routes', { query: { postId, limit: MAX_PAGE_SIZE } })).items;
}

/** Creates a route when `id` is undefined. */
export function useSaveRoute(id: string | undefined): UseMutationResult<Route, Error, Schemas['RouteInput']> {
  return useMutation({
    mutationFn: (body) =>
      id ? callApi('patch', '/routes/{id}', { path: { id }, body }) : callApi('post', '/routes', { body }),
    meta: { hasInlineError: true },
    onSuccess: storeRoute,
  });
}

export function usePublishRoute(id: string): UseMutationResult<Route, Error, void> {
  return useMutation({
    mutationFn: () => callApi('patch', '/routes/{id}', { path: { id }, body: { visibility: 'public' } }),
    onSuccess: storeRoute,
  });
}

/** Takes the route's id. */
export function useAppendStop(stop: Schemas['RouteStopInput']): UseMutationResult<Route, Error, string> {
  return useMutation({
    mutationFn: async (id) => {
      // A cached copy could undo an edit from another device.
      const route = await callApi('get', '/routes/{id}', { path: { id } });
      const stops = [...route.stops.map(({ postId, placeId }) => ({ postId, placeId })), stop];
      return callApi('patch', '/routes/{id}', { path: { id }, body: { stops } });
    },
    onSuccess: storeRoute,
  });
}

export function useDeleteRoute(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => callApi('delete', '/routes/{id}', { path: { id } }),
    onSuccess: () => void invalidateQueries('routes', 'shareLinks'),
  });
}
