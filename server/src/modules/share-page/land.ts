import { merge } from 'topojson-client';
import type { MultiPolygon } from 'topojson-specification';
import { readBoundaryTopology } from '../regions/locator.js';
import { getMercatorY, type Point, type Projection, type Size } from './projection.js';

/** A vertex closer than this to the previous one is omitted. */
const MIN_SEGMENT_PX = 2;

/** Mercator y is computed once, because a page may visit every vertex. */
function createCoastline(ring: number[][]) {
  const vertices = ring.map(([lng = 0, lat = 0]) => ({ lng, mercatorY: getMercatorY(lat) }));
  const lngs = vertices.map(({ lng }) => lng);
  const ys = vertices.map(({ mercatorY }) => mercatorY);
  return {
    vertices,
    west: Math.min(...lngs),
    east: Math.max(...lngs),
    south: Math.min(...ys),
    north: Math.max(...ys),
  };
}

type Coastline = ReturnType<typeof createCoastline>;

function readCoastlines(): Coastline[] {
  const topology = readBoundaryTopology();
  const land = merge(topology, topology.objects.regions.geometries as MultiPolygon[]);
  // Only outer rings: the holes are mostly slivers between regions from different sources.
  return land.coordinates.map(([ring = []]) => createCoastline(ring));
}

let coastlines: Coastline[] | undefined;

function isCoastlineVisible(
  coastline: Coastline,
  lngOffset: number,
  { bounds, pixelsPerDegree }: Projection,
): boolean {
  const { west, east, south, north } = coastline;
  const lngSpan = Math.min(east + lngOffset, bounds.east) - Math.max(west + lngOffset, bounds.west);
  const ySpan = Math.min(north, bounds.north) - Math.max(south, bounds.south);
  return Math.min(lngSpan, ySpan) * pixelsPerDegree >= MIN_SEGMENT_PX;
}

/** Clamping moves the vertices outside the viewport onto its edge, where most of them coincide. */
function drawCoastline(coastline: Coastline, lngOffset: number, projection: Projection, size: Size): string {
  const projectX = (lng: number) =>
    Math.max(0, Math.min(size.width, projection.projectLongitude(lng + lngOffset)));
  const projectY = (y: number) => Math.max(0, Math.min(size.height, projection.projectMercatorY(y)));
  const points: Point[] = [];
  let previous: Point | undefined;
  for (const { lng, mercatorY } of coastline.vertices) {
    const x = projectX(lng);
    const y = projectY(mercatorY);
    if (previous && (x - previous.x) ** 2 + (y - previous.y) ** 2 < MIN_SEGMENT_PX ** 2) continue;
    previous = { x, y };
    points.push(previous);
  }
  return points.length > 2 ? `M${points.map(({ x, y }) => `${x} ${y}`).join(' ')}z` : '';
}

/** The SVG path of the land in the viewport. It has coastlines and no borders. */
export function getLandPath(projection: Projection, size: Size): string {
  coastlines ??= readCoastlines();
  let path = '';
  // A viewport across the 180° meridian shows the neighbouring copies of the world.
  for (const lngOffset of [-360, 0, 360]) {
    const visibleCoastlines = coastlines.filter((coastline) =>
      isCoastlineVisible(coastline, lngOffset, projection),
    );
    for (const coastline of visibleCoastlines) path += drawCoastline(coastline, lngOffset, projection, size);
  }
  return path;
}
