import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePlace } from '@/api/places';
import { useOwnPlace } from '@/components/place/useOwnPlace';
import { PlaceDetail } from '@/components/place-detail/PlaceDetail';
import { QueryScreen } from '@/components/ui/QueryScreen';

export default function PlaceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlace(id);
  // A place on the member's map opens from the cache: offline, and before its post is uploaded.
  const cachedPlace = useOwnPlace(id)?.place;
  // One tree for both sources, so that the screen keeps its state when the place joins the member's map.
  const source = cachedPlace
    ? { data: query.data ?? cachedPlace, error: null, refetch: query.refetch }
    : query;
  return <QueryScreen query={source}>{(place) => <PlaceDetail place={place} />}</QueryScreen>;
}
