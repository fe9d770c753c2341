import type { Camera, MapMarker, PlaceMarker } from '@/adapters/map';
import {
  buildClusterIndex,
  type ClusterIndex,
  getPointGroups,
  isSamePosition,
  type PointGroup,
} from '@/utils/clustering';
import type { Viewport } from '@/utils/viewport';

const MAX_MARKER_COUNT = 150;
const MAX_NEARBY_COUNT = 60;
const PIN_CLUSTER_RADIUS = 48;
const NEARBY_CLUSTER_RADIUS = 28;

/** Nearby places have their own layer, so that they never hide a pin inside a cluster or add to its count. */
interface MarkerLayers {
  markers: readonly PlaceMarker[];
  pins: ClusterIndex<PlaceMarker>;
  nearby: ClusterIndex<PlaceMarker>;
}

interface VisibleMarker {
  marker: MapMarker;
  /** The input markers that `marker` stands for. */
  members: readonly PlaceMarker[];
  /** The camera that splits a cluster. */
  expansionCamera?: Camera;
}

interface VisibleMarkerOptions {
  selectedId?: string | null;
  getClusterLabel: (count: number) => string;
}

export function buildMarkerLayers(markers: readonly PlaceMarker[]): MarkerLayers {
  return {
    markers,
    pins: buildClusterIndex(
      markers.filter(({ kind }) => kind !== 'nearby'),
      PIN_CLUSTER_RADIUS,
    ),
    nearby: buildClusterIndex(
      markers.filter(({ kind }) => kind === 'nearby'),
      NEARBY_CLUSTER_RADIUS,
    ),
  };
}

function showPinGroup(
  { points, coordinate, expansionZoom }: PointGroup<PlaceMarker>,
  { getClusterLabel }: VisibleMarkerOptions,
): VisibleMarker {
  if (expansionZoom === null) return { marker: points[0], members: points };
  const count = points.length;
  return {
    marker: {
      kind: 'cluster',
      id: `cluster:${points[0].id}`,
      coordinate,
      count,
      accessibilityLabel: getClusterLabel(count),
    },
    members: points,
    expansionCamera: { center: coordinate, zoom: expansionZoom },
  };
}

/** Of nearby places that overlap only the first is shown; zooming in reveals the others. */
function showNearbyGroup({ points, expansionZoom }: PointGroup<PlaceMarker>): VisibleMarker {
  return { marker: points[0], members: expansionZoom === null ? points : [points[0]] };
}

export function getVisibleMarkers(
  layers: MarkerLayers,
  viewport: Viewport,
  options: VisibleMarkerOptions,
): VisibleMarker[] {
  const excludedId = options.selectedId;
  const selected = layers.markers
    .filter(({ id }) => id === excludedId)
    .map((marker) => ({ marker: { ...marker, isSelected: true }, members: [marker] }));
  const nearbyGroups = getPointGroups(layers.nearby, viewport, {
    maxGroupCount: MAX_NEARBY_COUNT,
    excludedId,
  });
  const maxGroupCount = MAX_MARKER_COUNT - nearbyGroups.length - selected.length;
  const pinGroups = getPointGroups(layers.pins, viewport, { maxGroupCount, excludedId });
  return [
    ...nearbyGroups.map(showNearbyGroup),
    ...pinGroups.map((group) => showPinGroup(group, options)),
    ...selected,
  ];
}

/** Returns the ids of the markers, of either layer, at the position of `pressed`. Its own id is first. */
export function getPressedIds(layers: MarkerLayers, pressed: VisibleMarker): string[] {
  const markersAtPosition = layers.markers.filter((marker) => isSamePosition(marker, pressed.marker));
  return [...new Set([...pressed.members, ...markersAtPosition].map(({ id }) => id))];
}
