import type { LabelMap, Language } from '../../language.js';
import type { Position } from '../places/geometry.js';
import { getRegion } from '../regions/catalog.js';
import type { Point } from './projection.js';

/** One pin, or several that are close together, at the position of one of them. */
export interface PinGroup extends Position {
  pinCount: number;
  regionId: string;
  district: LabelMap | null;
}

export interface Marker extends Point {
  pinCount: number;
  groups: PinGroup[];
}

const CLUSTER_DISTANCE_PX = 42;
const MAX_LABEL_COUNT = 8;
const LABEL_CLEARANCE = { x: 64, y: 46 };

/** Joins each marker to the first one within `CLUSTER_DISTANCE_PX`, so the viewport bounds their number. */
export function clusterMarkers(markers: Marker[]): Marker[] {
  const clusters: Marker[] = [];
  for (const { x, y, pinCount, groups } of markers) {
    const cluster = clusters.find((other) => Math.hypot(other.x - x, other.y - y) < CLUSTER_DISTANCE_PX);
    if (cluster) {
      cluster.pinCount += pinCount;
      cluster.groups.push(...groups);
    } else {
      clusters.push({ x, y, pinCount, groups: [...groups] });
    }
  }
  return clusters;
}

/** The smallest named area that holds all of `groups`. */
function getAreaName(groups: PinGroup[], language: Language): string | undefined {
  const areaNames = groups.map(({ district, regionId }) => {
    const region = getRegion(regionId);
    return [district, region.names, region.countryNames].map((names) => names?.[language]);
  });
  return areaNames[0]?.find((name, level) => name && areaNames.every((names) => names[level] === name));
}

/** Names the largest markers, each name once, where no other marker is in the way below them. */
export function labelMarkers(markers: Marker[], language: Language): Map<string, Marker> {
  const markersByLabel = new Map<string, Marker>();
  for (const marker of markers.toSorted((a, b) => b.pinCount - a.pinCount)) {
    const isNear = (other: Marker) =>
      other !== marker &&
      Math.abs(other.x - marker.x) < LABEL_CLEARANCE.x &&
      Math.abs(other.y - marker.y) < LABEL_CLEARANCE.y;
    const isCovered =
      markers.some((other) => other.y > marker.y && isNear(other)) ||
      [...markersByLabel.values()].some(isNear);
    const name = getAreaName(marker.groups, language);
    if (name && !isCovered && !markersByLabel.has(name)) markersByLabel.set(name, marker);
    if (markersByLabel.size === MAX_LABEL_COUNT) break;
  }
  return markersByLabel;
}
