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

/** The district that holds all of the marker's pins, or else a region or country that holds no other marker's. */
function getAreaName(marker: Marker, markers: Marker[], language: Language): string | undefined {
  const listNames = ({ groups }: Marker, getNames: (group: PinGroup) => LabelMap | null) =>
    new Set(groups.map((group) => getNames(group)?.[language]));

  const [districtName, ...otherDistrictNames] = listNames(marker, ({ district }) => district);
  if (districtName && otherDistrictNames.length === 0) return districtName;

  for (const field of ['names', 'countryNames'] as const) {
    const getNames = ({ regionId }: PinGroup) => getRegion(regionId)[field];
    const [name, ...otherNames] = listNames(marker, getNames);
    const isShared = markers.some((other) => other !== marker && listNames(other, getNames).has(name));
    if (otherNames.length === 0 && !isShared) return name;
  }
  return undefined;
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
    const name = isCovered ? undefined : getAreaName(marker, markers, language);
    if (name && !markersByLabel.has(name)) markersByLabel.set(name, marker);
    if (markersByLabel.size === MAX_LABEL_COUNT) break;
  }
  return markersByLabel;
}
