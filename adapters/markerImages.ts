import type { MapMarker } from '@/adapters/map';
import darkImages from '@/assets/markers/dark';
import lightImages from '@/assets/markers/light';
import type { ColorScheme } from '@/constants/theme';

export interface MarkerImage {
  source: number;
  /** The point of the image, as fractions of its size, that lies on the marker's coordinate. */
  anchor: { x: number; y: number };
  zIndex: number;
}

const imageSets = { light: lightImages, dark: darkImages };

const PIN_ANCHOR = { x: 0.5, y: 0.9 };
const DISC_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEXES = {
  user: 1,
  nearby: 2,
  friend: 3,
  bookmark: 4,
  cluster: 5,
  own: 6,
  pending: 7,
  stop: 8,
  selected: 9,
};

/** Returns the image with the greatest key that does not exceed `value`. */
function findNumberedImage(images: Record<number, number>, value: number): number {
  const entry = Object.entries(images).findLast(([key]) => Number(key) <= value);
  if (!entry) throw new RangeError(`No marker image has a key of at most value=${value}`);
  return entry[1];
}

export function getMarkerImage(marker: MapMarker, colorScheme: ColorScheme): MarkerImage {
  const images = imageSets[colorScheme];
  const zIndex = Z_INDEXES[marker.isSelected ? 'selected' : marker.kind];

  if (marker.kind === 'cluster') {
    return { source: findNumberedImage(images.cluster, marker.count), anchor: DISC_ANCHOR, zIndex };
  }
  if (marker.kind === 'stop') {
    const unselectedImages = marker.isDimmed ? images.dimmedStop : images.stop;
    const stopImages = marker.isSelected ? images.selectedStop : unselectedImages;
    return { source: findNumberedImage(stopImages, marker.number), anchor: DISC_ANCHOR, zIndex };
  }
  const variant = marker.isSelected ? 'selected' : marker.kind;
  const isPin = variant === 'selected' || variant === 'own' || variant === 'pending';
  return { source: images[variant][marker.artwork], anchor: isPin ? PIN_ANCHOR : DISC_ANCHOR, zIndex };
}

export function getUserPositionImage(colorScheme: ColorScheme): MarkerImage {
  return { source: imageSets[colorScheme].user.position, anchor: DISC_ANCHOR, zIndex: Z_INDEXES.user };
}
