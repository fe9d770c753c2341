import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { callApi } from './client';
import { type ResourceQuery, useChangedFields } from './editing';
import { type PagedQuery, usePagedQuery } from './paging';
import { invalidateQueries, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Route = Schemas['Route'];

const SYNC_PAGE_SIZE = 100;

const ownRoutesQuery = queryOptions({
  queryKey: ['routes', 'own'],
  async queryFn({ signal }): Promise<Route[]> {
    const routes: Route[] = [];
    let cursor: string | undefined;
    do {
      const page = await callApi('get', '/routes', { query: { cursor, limit: SYNC_PAGE_SIZE }, signal });
      routes.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return routes;
  },
  meta: { isPersisted: true },
});

/** Shows a write at once, and restarts any sync that began before it. */
function updateOwnRoutes(update: (routes: Route[]) => Route[]): void {
  queryClient.setQueryData(ownRoutesQuery.queryKey, (routes = []) => update(routes));
  void invalidateQueries('routes', 'shareLinks');
}

function storeRoute(savedRoute: Route): void {
  updateOwnRoutes((routes) =>
    routes.some(({ id }) => id === savedRoute.id)
      ? routes.map((route) => (route.id === savedRoute.id ? savedRoute : route))
      : [savedRoute, ...routes],
  );
}

/** All of the member's routes, newest first. It works offline. */
export function useOwnRoutes(): UseQueryResult<Route[]> {
  return useQuery(ownRoutesQuery);
}

/** Keeps the stored routes current, so that they are readable offline without having been opened. */
export function useRouteSync(): void {
  useQuery({ ...ownRoutesQuery, notifyOnChangeProps: [] });
}

/** The cached routes, which are fetched only if there are none. */
export function loadOwnRoutes(): Promise<Route[]> {
  return queryClient.ensureQueryData(ownRoutesQuery);
}

/** Another member's routes, newest first. */
export function useMemberRoutes(ownerId: string): PagedQuery<Route> {
  return usePagedQuery({
    queryKey: ['routes', 'member', ownerId],
    fetchPage: (cursor, signal) => callApi('get', '/routes', { query: { ownerId, cursor }, signal }),
  });
}

/** The member's own route comes from the offline cache. */
export function useRoute(id: string): ResourceQuery<Route> {
  const ownRoutes = useOwnRoutes();
  const ownRoute = ownRoutes.data?.find((route) => route.id === id);
  const query = useQuery({
    queryKey: ['routes', 'detail', id],
    queryFn: ({ signal }) => callApi('get', '/routes/{id}', { path: { id }, signal }),
    enabled: !ownRoute,
  });
  return ownRoute ? { data: ownRoute, error: null, refetch: ownRoutes.refetch } : query;
}

function getStopInputs({ stops }: Route): Schemas['RouteStopInput'][] {
  return stops.map(({ postId, placeId }) => ({ postId, placeId }));
}

/** Creates a route, or saves the changes to `route`. */
export function useSaveRoute(
  route: Route | undefined,
): UseMutationResult<Route, Error, Schemas['RouteInput']> {
  // Each attempt sends the same id, so a retry after a timeout creates no duplicate.
  const [newId] = useState(randomUUID);
  const getChangedFields = useChangedFields<Schemas['RouteUpdate']>();
  return useMutation({
    mutationFn(fields) {
      if (!route) return callApi('post', '/routes', { body: { ...fields, id: newId } });
      const body = getChangedFields({ ...route, stops: getStopInputs(route) }, fields);
      return callApi('patch', '/routes/{id}', { path: { id: route.id }, body });
    },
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
      const stops = [...getStopInputs(route), stop];
      return callApi('patch', '/routes/{id}', { path: { id }, body: { stops } });
    },
    onSuccess: storeRoute,
  });
}

export function useDeleteRoute(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => callApi('delete', '/routes/{id}', { path: { id } }),
    onSuccess: () => updateOwnRoutes((routes) => routes.filter((route) => route.id !== id)),
  });
}
