import type { PlaceMarker } from '@/adapters/map';
import { getCategoryArtwork } from '@/constants/artwork';
import type { Language } from '@/constants/languages';
import type { Coordinate } from '@/utils/geo';
import { formatNamePair } from '@/utils/labels';

import type { PlaceSummary } from './PlaceRow';

/** What a map needs of a place. A point tapped offline has no region or source yet. */
export interface MapPlace extends PlaceSummary, Coordinate {
  id: string;
  source?: string;
  isApproximate?: boolean;
}

export function buildPlaceMarker(
  place: MapPlace,
  kind: PlaceMarker['kind'],
  language: Language,
): PlaceMarker {
  return {
    id: place.id,
    kind,
    coordinate: { lat: place.lat, lng: place.lng },
    artwork: getCategoryArtwork(place.categoryIds),
    accessibilityLabel: formatNamePair(place, language),
  };
}
