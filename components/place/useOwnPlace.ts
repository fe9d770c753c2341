import memoizeOne from 'memoize-one';

import type { PlaceMarker } from '@/adapters/map';
import type { OwnPlace } from '@/components/own-map/ownPlaces';
import { useOwnPlaces } from '@/components/own-map/useOwnPlaces';

// One index for all rows of a list.
const indexByPlaceId = memoizeOne(
  (ownPlaces: OwnPlace[] | undefined) => new Map(ownPlaces?.map((entry) => [entry.place.id, entry])),
);

export function useOwnPlacesById(): ReadonlyMap<string, OwnPlace> {
  return indexByPlaceId(useOwnPlaces().data);
}

/** The member's visits to a place and its bookmark. Undefined for a place that is not on their map. */
export function useOwnPlace(placeId: string): OwnPlace | undefined {
  return useOwnPlacesById().get(placeId);
}

export function getMarkerKind(ownPlace: OwnPlace | undefined): PlaceMarker['kind'] {
  if (!ownPlace) return 'nearby';
  if (ownPlace.isPending) return 'pending';
  return ownPlace.visits.length > 0 ? 'own' : 'bookmark';
}
