import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { usePlace } from '@/api/places';
import type { Schemas } from '@/api/types';
import { useOwnPlacesById } from '@/components/place/useOwnPlace';
import { parseCoordinateParams } from '@/utils/coordinateParams';
import type { Coordinate } from '@/utils/geo';

type FocusParams = Partial<Record<'focusPlaceId' | 'lat' | 'lng', string>>;

/**
 * Calls `onFocus` once for the route's `focusPlaceId`, or `lat` and `lng`, and then clears them.
 * It passes the place with that id, or else the member's own place at that point.
 */
export function useFocusParams(onFocus: (point: Coordinate, place?: Schemas['Place']) => void): void {
  const navigation = useNavigation<{ setParams: (params: FocusParams) => void }>();
  const { focusPlaceId, ...params } = useLocalSearchParams<FocusParams>();
  const coordinate = parseCoordinateParams(params);
  const ownPlaces = useOwnPlacesById();
  const ownPlace =
    ownPlaces.get(focusPlaceId ?? '') ??
    (coordinate &&
      [...ownPlaces.values()].find(
        ({ place }) => place.lat === coordinate.lat && place.lng === coordinate.lng,
      ));
  const query = usePlace(ownPlace ? undefined : focusPlaceId);
  const place = ownPlace?.place ?? query.data;
  const point = place ?? (query.isLoading ? undefined : coordinate);

  const focusPoint = useLatestCallback(() => {
    if (!point) return;
    onFocus(point, place);
    navigation.setParams({ focusPlaceId: undefined, lat: undefined, lng: undefined });
  });
  useEffect(() => focusPoint(), [point?.lat, point?.lng, focusPoint]);
}
