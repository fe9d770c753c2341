import { METRES_PER_DEGREE, type Position } from '../places/geometry.js';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

const PADDING_PX = 52;
/** About 500 m, so that a single place is not magnified without limit. */
const MIN_SPAN_DEGREES = 0.005;
const MAX_MERCATOR_LAT = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function getMercatorY(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** The narrowest range that holds `lngs`: the complement of their widest gap, which may cross the 180° meridian. */
function getLongitudeRange(lngs: number[]) {
  const sortedLngs = lngs.toSorted((a, b) => a - b);
  let range = { west: 0, span: Infinity };
  let previousLng = (sortedLngs.at(-1) ?? 0) - 360;
  for (const lng of sortedLngs) {
    const span = 360 - (lng - previousLng);
    if (span < range.span) range = { west: lng, span };
    previousLng = lng;
  }
  return range;
}

/** A Mercator projection that fits `positions`, which must not be empty, into `size`. */
export function fitProjection(positions: Position[], { width, height }: Size) {
  const { west, span: lngSpan } = getLongitudeRange(positions.map(({ lng }) => lng));
  const ys = positions.map(({ lat }) => getMercatorY(lat)).sort((a, b) => a - b);
  const [minY = 0, maxY = 0] = [ys[0], ys.at(-1)];
  const centreLng = west + lngSpan / 2;
  const centreY = (minY + maxY) / 2;
  const pixelsPerDegree = Math.min(
    (width - 2 * PADDING_PX) / Math.max(lngSpan, MIN_SPAN_DEGREES),
    (height - 2 * PADDING_PX) / Math.max(maxY - minY, MIN_SPAN_DEGREES),
  );
  const projectLongitude = (lng: number) => Math.round(width / 2 + (lng - centreLng) * pixelsPerDegree);
  const projectMercatorY = (y: number) => Math.round(height / 2 - (y - centreY) * pixelsPerDegree);
  const [halfLngSpan, halfYSpan] = [width / 2 / pixelsPerDegree, height / 2 / pixelsPerDegree];
  return {
    /** The viewport, in longitude and Mercator y. */
    bounds: {
      west: centreLng - halfLngSpan,
      east: centreLng + halfLngSpan,
      south: centreY - halfYSpan,
      north: centreY + halfYSpan,
    },
    pixelsPerDegree,
    metresPerPixel: METRES_PER_DEGREE / Math.cosh(centreY * RADIANS_PER_DEGREE) / pixelsPerDegree,
    /** Positions west of the range are treated as 360° further east. */
    unwrapLongitude: (lng: number) => (lng < west ? lng + 360 : lng),
    projectLongitude,
    projectMercatorY,
    project: ({ lat, lng }: Position): Point => ({
      x: projectLongitude(lng),
      y: projectMercatorY(getMercatorY(lat)),
    }),
  };
}

export type Projection = ReturnType<typeof fitProjection>;
