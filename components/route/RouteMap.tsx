import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import type { MapHandle, MapProps, StopMarker } from '@/adapters/map';
import { BaseMap } from '@/components/map/BaseMap';
import { useLanguage } from '@/hooks/useLanguage';
import { formatNamePair } from '@/utils/labels';
import { STREET_ZOOM } from '@/utils/viewport';

import type { Stop } from './stops';

interface RouteMapProps extends Pick<MapProps, 'padding' | 'isInteractive' | 'userPosition'> {
  /** Must not be empty. */
  stops: readonly Stop[];
  /** The place to centre on. Without it, the whole path is shown. */
  selectedPlaceId?: string;
  onStopPress?: (placeId: string) => void;
}

export function RouteMap({ stops, selectedPlaceId, onStopPress, ...mapProps }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const mapRef = useRef<MapHandle>(null);
  const markers = stops.map<StopMarker>(({ place }, index) => ({
    id: place.id,
    kind: 'stop',
    number: index + 1,
    coordinate: { lat: place.lat, lng: place.lng },
    accessibilityLabel: t('route.stopLabel', { number: index + 1, name: formatNamePair(place, language) }),
    isSelected: place.id === selectedPlaceId,
  }));
  const coordinates = markers.map(({ coordinate }) => coordinate);

  const updateCamera = useLatestCallback(() => {
    const center = markers.find(({ isSelected }) => isSelected)?.coordinate;
    if (center) mapRef.current?.moveCamera({ center, zoom: STREET_ZOOM });
    else mapRef.current?.fitCoordinates(coordinates);
  });
  // Sorted, so that reordering the stops leaves the camera where the user put it.
  const placesKey = markers
    .map(({ id }) => id)
    .sort()
    .join();
  useEffect(() => updateCamera(), [placesKey, selectedPlaceId, updateCamera]);

  return (
    <BaseMap
      {...mapProps}
      ref={mapRef}
      testID="route-map"
      initialCamera={{ coordinates }}
      markers={markers}
      polyline={coordinates}
      onMarkerPress={onStopPress}
    />
  );
}
