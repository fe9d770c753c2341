import type { Camera, Coordinate, PlaceMarker } from '@/adapters/map';
import type { buildMarkerLayers } from '@/components/map/markerLayers';
import { getVisibleMarkers } from '@/components/map/markerLayers';
import { getViewport, NO_PADDING } from '@/utils/viewport';

export const layout = { width: 390, height: 844, padding: NO_PADDING };
export const seoul = { lat: 37.5665, lng: 126.978 };

export function buildMarker(
  id: string,
  coordinate: Coordinate,
  kind: PlaceMarker['kind'] = 'own',
): PlaceMarker {
  return { id, coordinate, kind, artwork: 'noodles', accessibilityLabel: id };
}

/** Returns markers on a sunflower spiral, which fills a disc of `radiusDegrees` evenly. */
export function buildSpiral(
  count: number,
  radiusDegrees: number,
  kind: PlaceMarker['kind'] = 'own',
): PlaceMarker[] {
  return Array.from({ length: count }, (_, index) => {
    const radius = radiusDegrees * Math.sqrt(index / count);
    const angle = index * 2.39996;
    return buildMarker(
      `${kind}-${index}`,
      { lat: seoul.lat + radius * Math.sin(angle), lng: seoul.lng + radius * Math.cos(angle) },
      kind,
    );
  });
}

export function showMarkers(
  layers: ReturnType<typeof buildMarkerLayers>,
  camera: Camera,
  selectedId?: string,
) {
  return getVisibleMarkers(layers, getViewport(camera, layout), { selectedId, getClusterLabel: String });
}
