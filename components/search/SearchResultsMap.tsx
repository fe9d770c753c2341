import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CameraTarget } from '@/adapters/map';
import type { Schemas } from '@/api/types';
import { OwnPlaceBadges } from '@/components/place/PlaceResultRow';
import { PlacesMap } from '@/components/place/PlacesMap';
import { getMarkerKind, useOwnPlacesById } from '@/components/place/useOwnPlace';
import { useDeviceDistance } from '@/hooks/useOrigin';
import { usePosition } from '@/hooks/usePosition';
import { getDistanceM } from '@/utils/geo';

/** Results in other cities stay off screen; fitting them would shrink the best matches to a dot. */
const FIT_RADIUS_M = 15_000;

type Place = Schemas['Place'];
type Area = Schemas['SearchArea'] | null | undefined;

function getCameraTarget(places: readonly Place[], area: Area): CameraTarget | undefined {
  const center = area ?? places[0];
  if (!center) return undefined;
  const radiusM = area?.radiusM ?? FIT_RADIUS_M;
  const closePlaces = places.filter((place) => getDistanceM(center, place) <= radiusM);
  // With nothing inside the area, the best match outside it is shown too.
  return { coordinates: closePlaces.length > 0 ? closePlaces : [center, ...places.slice(0, 1)] };
}

interface SearchResultsMapProps {
  places: readonly Place[];
  area: Area;
  onPlacePress: (place: Place) => void;
}

export function SearchResultsMap({ places, area, onPlacePress }: SearchResultsMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { position } = usePosition();
  const addDistance = useDeviceDistance();
  const ownPlaces = useOwnPlacesById();
  return (
    <PlacesMap
      // New results fit the camera again.
      key={`${area?.id}/${places[0]?.id}`}
      places={places.map(addDistance)}
      initialCamera={getCameraTarget(places, area)}
      userPosition={position}
      padding={{ bottom: insets.bottom }}
      getMarkerKind={({ id }) => getMarkerKind(ownPlaces.get(id))}
      onPlacePress={onPlacePress}
      renderDetails={({ id }) => {
        const ownPlace = ownPlaces.get(id);
        return ownPlace && <OwnPlaceBadges ownPlace={ownPlace} />;
      }}
    />
  );
}
