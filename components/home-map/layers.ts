import type { ReactElement } from 'react';

import type { PlaceMarker } from '@/adapters/map';
import type { DiscoveryFilter } from '@/api/places';
import type { Schemas } from '@/api/types';
import type { OwnPlace } from '@/components/own-map/ownPlaces';
import { getMarkerKind } from '@/components/place/useOwnPlace';
import type { IconName } from '@/constants/icons';

export type LayerId = DiscoveryFilter | 'own' | 'friends' | 'crew';

/** In display order. A discovery layer works only in the regions that the place index covers. */
export const layerChips: { id: LayerId; icon: IconName; isDiscovery: boolean }[] = [
  { id: 'new', icon: 'sparkles', isDiscovery: true },
  { id: 'popular', icon: 'flame', isDiscovery: true },
  { id: 'nearby', icon: 'navigate', isDiscovery: true },
  { id: 'own', icon: 'bookmark', isDiscovery: false },
  { id: 'friends', icon: 'people', isDiscovery: false },
  { id: 'crew', icon: 'flag', isDiscovery: false },
];

export interface MapEntry {
  place: Schemas['Place'];
  kind: PlaceMarker['kind'];
}

/** What one chip shows: pins on the map, and a list in the results sheet. */
export interface MapLayer {
  /** Where two are for the same place, the first is drawn. */
  entries: MapEntry[];
  /** Whether the results belong to the searched area, so that moving the map offers to search again. */
  isAreaBound: boolean;
  title: string;
  subtitle: string;
  /** Above the rows. */
  controls?: ReactElement;
  /** Undefined while loading. */
  places: Schemas['Place'][] | undefined;
  emptyState: ReactElement | null;
  error: Error | null;
  refetch: () => unknown;
  loadMore?: () => void;
  isLoadingMore?: boolean;
}

export function createOwnEntries(ownPlaces: readonly OwnPlace[] = []): MapEntry[] {
  return ownPlaces.map((ownPlace) => ({ place: ownPlace.place, kind: getMarkerKind(ownPlace) }));
}
