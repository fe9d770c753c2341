import { merge } from 'topojson-client';
import type { MultiPolygon } from 'topojson-specification';
import type { Position } from '../places/geometry.js';
import { readBoundaryTopology } from '../regions/locator.js';
import type { Point, Projection, Size } from './projection.js';

/** A vertex closer than this to the previous one is omitted. */
const MIN_SEGMENT_PX = 2;

interface Coastline {
  vertices: Position[];
  northWest: Position;
  southEast: Position;
}

function createCoastline(vertices: Position[]): Coastline {
  const lats = vertices.map(({ lat }) => lat);
  const lngs = vertices.map(({ lng }) => lng);
  return {
    vertices,
    northWest: { lat: Math.max(...lats), lng: Math.min(...lngs) },
    southEast: { lat: Math.min(...lats), lng: Math.max(...lngs) },
  };
}

function readCoastlines(): Coastline[] {
  const topology = readBoundaryTopology();
  const land = merge(topology, topology.objects.regions.geometries as MultiPolygon[]);
  // Only outer rings: the holes are mostly slivers between regions from different sources.
  return land.coordinates.map(([ring = []]) =>
    createCoastline(ring.map(([lng = 0, lat = 0]) => ({ lat, lng }))),
  );
}

let coastlines: Coastline[] | undefined;

/** Clamping moves the vertices outside the viewport onto its edge, where most of them coincide. */
function clipRing(ring: Point[], offsetX: number, { width, height }: Size): Point[] {
  const points: Point[] = [];
  for (const vertex of ring) {
    const x = Math.max(0, Math.min(width, Math.round(vertex.x + offsetX)));
    const y = Math.max(0, Math.min(height, vertex.y));
    const previous = points.at(-1);
    if (!previous || Math.hypot(x - previous.x, y - previous.y) >= MIN_SEGMENT_PX) points.push({ x, y });
  }
  const hasArea = points.some(({ x }) => x !== points[0]?.x) && points.some(({ y }) => y !== points[0]?.y);
  return hasArea ? points : [];
}

/** The SVG path of the land in the viewport. It has coastlines and no borders. */
export function getLandPath({ project, worldWidthPx }: Projection, size: Size): string {
  coastlines ??= readCoastlines();
  return coastlines
    .flatMap(({ vertices, northWest, southEast }) => {
      const [min, max] = [project(northWest), project(southEast)];
      if (max.y < 0 || min.y > size.height) return [];
      return [-worldWidthPx, 0, worldWidthPx]
        .filter((offsetX) => max.x + offsetX >= 0 && min.x + offsetX <= size.width)
        .map((offsetX) => clipRing(vertices.map(project), offsetX, size));
    })
    .filter((points) => points.length > 2)
    .map((points) => `M${points.map(({ x, y }) => `${x} ${y}`).join(' ')}z`)
    .join('');
}
