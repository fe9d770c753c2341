import {
  type Bounds,
  type Coordinate,
  getBounds,
  getDistanceM,
  getLongitudeSpan,
  wrapLongitude,
} from '@/utils/geo';

export interface Camera {
  /** The centre of the area inside the map's padding. */
  center: Coordinate;
  /** The Web Mercator zoom level: the world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export type CameraTarget = Camera | { coordinates: readonly Coordinate[] };

/** A missing `zoom` keeps the current one. */
export type CameraMove = { center: Coordinate; zoom?: number } | { coordinates: readonly Coordinate[] };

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
export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

const MAX_MERCATOR_LATITUDE = 85.0511;
/** Room between a fitted coordinate and the padding, so that its marker is not clipped. */
const MAX_FIT_MARGIN = 58;
/** Below this, a phone's map may refuse the zoom, and clusters merge whole continents. */
const MIN_FIT_ZOOM = 2;
const DENSITY_CELL_DEGREES = 10;
const DENSEST_AREA_RADIUS_M = 2_000_000;
export const WORLD_CAMERA: Camera = { center: { lat: 20, lng: 120 }, zoom: MIN_ZOOM };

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

/** Takes the margins off `length`. They shrink on a small map. */
function getFitLength(length: number): number {
  return Math.max(length - 2 * MAX_FIT_MARGIN, length * 0.6, 1);
}

function getFittingCamera(coordinates: readonly Coordinate[], { width, height, padding }: MapLayout): Camera {
  const bounds = getBounds(coordinates);
  const longitudeSpan = getLongitudeSpan(bounds);
  const top = projectLatitude(bounds.north);
  const bottom = projectLatitude(bounds.south);
  const availableWidth = getFitLength(width - padding.left - padding.right);
  const availableHeight = getFitLength(height - padding.top - padding.bottom);
  const worldSize = Math.min(availableWidth / (longitudeSpan / 360), availableHeight / (bottom - top));
  return {
    center: {
      lat: unprojectLatitude((top + bottom) / 2),
      lng: wrapLongitude(bounds.west + longitudeSpan / 2),
    },
    zoom: clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, STREET_ZOOM),
  };
}

/** Returns the coordinates in and around the grid cell that holds the most of them. */
function filterDensestArea(coordinates: readonly Coordinate[]): Coordinate[] {
  const getCellKey = ({ lat, lng }: Coordinate): string =>
    `${Math.floor(lat / DENSITY_CELL_DEGREES)},${Math.floor(lng / DENSITY_CELL_DEGREES)}`;
  const countsByCell = new Map<string, number>();
  const getCount = (coordinate: Coordinate): number => countsByCell.get(getCellKey(coordinate)) ?? 0;
  for (const coordinate of coordinates) countsByCell.set(getCellKey(coordinate), getCount(coordinate) + 1);
  const center = coordinates.reduce((densest, other) =>
    getCount(other) > getCount(densest) ? other : densest,
  );
  return coordinates.filter((coordinate) => getDistanceM(center, coordinate) <= DENSEST_AREA_RADIUS_M);
}

/**
 * Returns the camera for `target`. Coordinates are fitted inside the padding, at `STREET_ZOOM` at most.
 * Of coordinates that span continents, only the densest area is fitted, because their midpoint may show none.
 */
export function resolveCamera(target: CameraMove, layout: MapLayout, currentZoom = STREET_ZOOM): Camera {
  if ('center' in target)
    return { center: target.center, zoom: clamp(target.zoom ?? currentZoom, MIN_ZOOM, MAX_ZOOM) };
  if (target.coordinates.length === 0) return WORLD_CAMERA;

  const camera = getFittingCamera(target.coordinates, layout);
  return camera.zoom >= MIN_FIT_ZOOM
    ? camera
    : getFittingCamera(filterDensestArea(target.coordinates), layout);
}
