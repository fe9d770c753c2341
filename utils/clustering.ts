import Supercluster from 'supercluster';

import { type Coordinate, getDistanceM, getLongitudeSpan } from '@/utils/geo';
import { getOffsetCoordinate, MAX_ZOOM, TILE_SIZE, type Viewport } from '@/utils/viewport';

interface Locatable {
  id: string;
  coordinate: Coordinate;
}

/** The points that one marker stands for. */
export interface PointGroup<Point> {
  /** In the order of the indexed array. */
  points: [Point, ...Point[]];
  coordinate: Coordinate;
  /** The zoom at which the group splits, or null when its points share one position and it never does. */
  expansionZoom: number | null;
}

export interface ClusterIndex<Point> {
  points: readonly Point[];
  radius: number;
  supercluster: Supercluster<{ pointIndex: number }>;
}

/** Points this close cannot be told apart on the map, as with two shops in one building. */
const SAME_POSITION_M = 3;

/** `radius` is the distance, in points on screen, within which markers merge. */
export function buildClusterIndex<Point extends Locatable>(
  points: readonly Point[],
  radius: number,
): ClusterIndex<Point> {
  const supercluster = new Supercluster<{ pointIndex: number }>({
    radius,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  }).load(
    points.map(({ coordinate }, pointIndex) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [coordinate.lng, coordinate.lat] },
      properties: { pointIndex },
    })),
  );
  return { points, radius, supercluster };
}

/** Adds a margin to the viewport, because a cluster that is centred outside it can hold points inside it. */
function queryFeatures({ supercluster, radius }: ClusterIndex<unknown>, { bounds }: Viewport, zoom: number) {
  const margin = 2 * radius;
  const northWest = getOffsetCoordinate(
    { center: { lat: bounds.north, lng: bounds.west }, zoom },
    -margin,
    -margin,
  );
  const southEast = getOffsetCoordinate(
    { center: { lat: bounds.south, lng: bounds.east }, zoom },
    margin,
    margin,
  );
  const marginDegrees = (360 * margin) / (TILE_SIZE * 2 ** zoom);
  const coversAllLongitudes = getLongitudeSpan(bounds) + 2 * marginDegrees >= 360;
  const [west, east] = coversAllLongitudes ? [-180, 180] : [northWest.lng, southEast.lng];
  return supercluster.getClusters([west, southEast.lat, east, northWest.lat], zoom);
}

/**
 * Groups the points in and around `viewport` into at most `maxGroupCount` groups.
 * The point with `excludedId` is in none of them, so that it can be drawn separately.
 */
export function getPointGroups<Point extends Locatable>(
  index: ClusterIndex<Point>,
  viewport: Viewport,
  { maxGroupCount, excludedId }: { maxGroupCount: number; excludedId?: string | null },
): PointGroup<Point>[] {
  let zoom = Math.min(Math.round(viewport.zoom), MAX_ZOOM);
  let features = queryFeatures(index, viewport, zoom);
  while (features.length > maxGroupCount && zoom > 0) {
    zoom -= 1;
    features = queryFeatures(index, viewport, zoom);
  }

  return features.flatMap((feature): PointGroup<Point>[] => {
    const clusterId = 'cluster_id' in feature.properties ? feature.properties.cluster_id : null;
    const leaves = clusterId === null ? [feature] : index.supercluster.getLeaves(clusterId, Infinity);
    const [first, ...others] = leaves
      .map(({ properties }): number => properties.pointIndex)
      .sort((a, b) => a - b)
      .flatMap((pointIndex) => index.points[pointIndex] ?? [])
      .filter(({ id }) => id !== excludedId);
    if (!first) return [];

    const points: PointGroup<Point>['points'] = [first, ...others];
    const splitZoom = clusterId === null ? Infinity : index.supercluster.getClusterExpansionZoom(clusterId);
    if (splitZoom > MAX_ZOOM || others.every((point) => isSamePosition(point, first))) {
      return [{ points, coordinate: first.coordinate, expansionZoom: null }];
    }
    const [lng = 0, lat = 0] = feature.geometry.coordinates;
    return [
      { points, coordinate: { lat, lng }, expansionZoom: Math.max(splitZoom, Math.round(viewport.zoom) + 1) },
    ];
  });
}

export function isSamePosition(a: Locatable, b: Locatable): boolean {
  return getDistanceM(a.coordinate, b.coordinate) <= SAME_POSITION_M;
}
