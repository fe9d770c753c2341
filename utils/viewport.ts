import { type Bounds, type Coordinate, getBounds, getLongitudeSpan, wrapLongitude } from '@/utils/geo';

export interface Camera {
  /** The centre of the area inside the map's padding. */
  center: Coordinate;
  /** The Web Mercator zoom level: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export type CameraTarget = Camera | { coordinates: readonly Coordinate[] };

export interface Viewport extends Camera {
  /** The whole map view, its padding included. */
  bounds: Bounds;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The size and padding of a map view, in points. */
export interface MapLayout {
  width: number;
  height: number;
  padding: MapPadding;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 20;
export const STREET_ZOOM = 16;
export const TILE_SIZE = 256;

const MAX_MERCATOR_LATITUDE = 85.0511;
/** Room between a fitted coordinate and the padding, so that its marker is not clipped. */
const FIT_MARGIN = 48;
const WORLD_CAMERA: Camera = { center: { lat: 20, lng: 120 }, zoom: MIN_ZOOM };

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the Web Mercator y of `lat`, from 0 in the north to 1 in the south. */
function projectLatitude(lat: number): number {
  const radians = (clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * Math.PI) / 180;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

/** Returns the coordinate that lies `x` points right of and `y` points below the camera's centre. */
export function getOffsetCoordinate({ center, zoom }: Camera, x: number, y: number): Coordinate {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: unprojectLatitude(projectLatitude(center.lat) + y / worldSize),
    lng: wrapLongitude(center.lng + (360 * x) / worldSize),
  };
}

/** Adds the bounds that a north-up, untilted `camera` shows in `layout`. */
export function getViewport(camera: Camera, { width, height, padding }: MapLayout): Viewport {
  const centerX = (width + padding.left - padding.right) / 2;
  const centerY = (height + padding.top - padding.bottom) / 2;
  const northWest = getOffsetCoordinate(camera, -centerX, -centerY);
  const southEast = getOffsetCoordinate(camera, width - centerX, height - centerY);
  const showsAllLongitudes = width >= TILE_SIZE * 2 ** camera.zoom;
  const longitudes = showsAllLongitudes
    ? { west: -180, east: 180 }
    : { west: northWest.lng, east: southEast.lng };
  return { ...camera, bounds: { north: northWest.lat, south: southEast.lat, ...longitudes } };
}

/** Returns the camera for `target`. Coordinates are fitted inside the padding, at `STREET_ZOOM` at most. */
export function resolveCamera(target: CameraTarget, { width, height, padding }: MapLayout): Camera {
  if (!('coordinates' in target)) return target;
  if (target.coordinates.length === 0) return WORLD_CAMERA;

  const bounds = getBounds(target.coordinates);
  const longitudeSpan = getLongitudeSpan(bounds);
  const top = projectLatitude(bounds.north);
  const bottom = projectLatitude(bounds.south);
  const availableWidth = Math.max(width - padding.left - padding.right - 2 * FIT_MARGIN, FIT_MARGIN);
  const availableHeight = Math.max(height - padding.top - padding.bottom - 2 * FIT_MARGIN, FIT_MARGIN);
  const worldSize = Math.min(availableWidth / (longitudeSpan / 360), availableHeight / (bottom - top));
  return {
    center: {
      lat: unprojectLatitude((top + bottom) / 2),
      lng: wrapLongitude(bounds.west + longitudeSpan / 2),
    },
    zoom: clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, STREET_ZOOM),
  };
}
