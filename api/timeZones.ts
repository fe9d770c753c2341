import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Coordinate } from '@/utils/geo';

import { callApi } from './client';
import type { Schemas } from './types';

/** Idle while `place` is undefined. */
export function useTimeZoneRules(place: Coordinate | undefined): UseQueryResult<Schemas['TimeZoneRules']> {
  const query = place && { lat: place.lat, lng: place.lng };
  return useQuery({
    queryKey: ['timeZones', query],
    queryFn: query ? ({ signal }) => callApi('get', '/time-zone', { query, signal }) : skipToken,
    staleTime: Infinity,
  });
}
