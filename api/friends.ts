import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Coordinate } from '@/utils/geo';

import { callApi } from './client';
import type { Schemas } from './types';

/** The 100 nearest places where followed members ate. Nothing is requested without `center`. */
export function useFriendPlaces(
  center: Coordinate | undefined,
  radius: number,
): UseQueryResult<Schemas['Place'][]> {
  const query = center && { lat: center.lat, lng: center.lng, radius, limit: 100 };
  return useQuery({
    queryKey: ['friends', 'places', query],
    queryFn: query
      ? async ({ signal }) => (await callApi('get', '/me/friend-places', { query, signal })).items
      : skipToken,
  });
}

export function useFriendRatings(placeId: string | undefined): UseQueryResult<Schemas['FriendRatings']> {
  return useQuery({
    queryKey: ['friends', 'ratings', placeId],
    queryFn: placeId
      ? ({ signal }) => callApi('get', '/places/{id}/friend-ratings', { path: { id: placeId }, signal })
      : skipToken,
  });
}
