import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraIdleEvent, MapHandle, MapMarker, MapProps, PlaceMarker } from '@/adapters/map';
import { BaseMap } from '@/components/map/BaseMap';
import { buildMarkerLayers, getPressedIds, getVisibleMarkers } from '@/components/map/markerLayers';
import { useDropHeight } from '@/components/map/useDropHeight';
import { getOffsetCoordinate } from '@/utils/viewport';

interface ClusteredMapProps extends Omit<MapProps, 'markers' | 'onMarkerPress'> {
  /** Where markers overlap, the earlier one is shown. Each new array is indexed again, so keep it stable. */
  markers: readonly PlaceMarker[];
  selectedId?: string | null;
  /** Each increment drops the selected pin onto the map. */
  dropCount?: number;
  /** Receives the pressed marker's id, followed by the ids of the others at its position. */
  onMarkersPress?: (markerIds: string[]) => void;
}

export function ClusteredMap({
  ref,
  markers,
  selectedId,
  dropCount = 0,
  onMarkersPress,
  onCameraIdle,
  ...mapProps
}: ClusteredMapProps) {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<CameraIdleEvent | null>(null);
  const dropHeight = useDropHeight(dropCount);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera: (camera) => mapRef.current?.moveCamera(camera),
      fitCoordinates: (coordinates) => mapRef.current?.fitCoordinates(coordinates),
    }),
    [],
  );

  const layers = useMemo(() => buildMarkerLayers(markers), [markers]);
  const visibleMarkers = useMemo(() => {
    const getClusterLabel = (count: number) => t('mapMarkers.cluster', { count });
    return viewport ? getVisibleMarkers(layers, viewport, { selectedId, getClusterLabel }) : [];
  }, [layers, viewport, selectedId, t]);

  // A marker is a bitmap without a transform, so the animation moves its coordinate.
  function applyDropHeight(marker: MapMarker): MapMarker {
    if (!marker.isSelected || !viewport || dropHeight === 0) return marker;
    const camera = { center: marker.coordinate, zoom: viewport.zoom };
    return { ...marker, coordinate: getOffsetCoordinate(camera, 0, -dropHeight) };
  }

  function handleMarkerPress(markerId: string) {
    const pressed = visibleMarkers.find(({ marker }) => marker.id === markerId);
    if (!pressed) return;
    if (pressed.expansionCamera) mapRef.current?.moveCamera(pressed.expansionCamera);
    else onMarkersPress?.(getPressedIds(layers, pressed));
  }

  function handleCameraIdle(event: CameraIdleEvent) {
    setViewport(event);
    onCameraIdle?.(event);
  }

  return (
    <BaseMap
      {...mapProps}
      ref={mapRef}
      markers={visibleMarkers.map(({ marker }) => applyDropHeight(marker))}
      onMarkerPress={handleMarkerPress}
      onCameraIdle={handleCameraIdle}
    />
  );
}
