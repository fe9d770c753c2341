import type { MultiPolygon, Polygon, Position } from 'geojson';
import { quantize } from 'topojson-client';
import { topology } from 'topojson-server';
import { planarRingArea, presimplify, simplify } from 'topojson-simplify';
import type * as TopoJson from 'topojson-specification';
import { isDiscoveryCountry } from '../src/modules/regions/discovery.js';

/** Visvalingam thresholds in square degrees. 1e-4 is about 1.2 km² at the equator. */
const DISCOVERY_MIN_AREA = 1e-5;
const WORLD_MIN_AREA = 2e-2;

/** Grid cells per axis: 0.001° of longitude, about 110 m. */
const QUANTIZATION = 360_000;

export type Polygons = Position[][][];
type Boundaries = TopoJson.Topology<{ regions: TopoJson.GeometryCollection }>;

export function listPolygons(geometry: Polygon | MultiPolygon): Polygons {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

/** In square degrees. */
export function getArea(polygons: Polygons): number {
  return polygons.reduce((area, [outerRing]) => area + planarRingArea(outerRing as [number, number][]), 0);
}

/** Small regions outside the discovery countries (Berlin, Paris) keep detail in proportion to their size. */
function getMinArea(id: string, polygons: Polygons): number {
  return isDiscoveryCountry(id.slice(0, 2))
    ? DISCOVERY_MIN_AREA
    : Math.min(WORLD_MIN_AREA, getArea(polygons) / 200);
}

/** Returns one simplified geometry per region. Neighbours share their arcs, so borders have no gaps. */
export function buildBoundaries(polygonsById: Map<string, Polygons>): TopoJson.Topology {
  const features = [...polygonsById].map(([id, coordinates]) => {
    const geometry: MultiPolygon = { type: 'MultiPolygon', coordinates };
    return { type: 'Feature' as const, id, geometry, properties: {} };
  });
  const collection = { type: 'FeatureCollection' as const, features };
  const boundaries = presimplify(topology({ regions: collection }) as Boundaries);

  const minAreaByArc = new Map<number, number>();
  for (const region of boundaries.objects.regions.geometries as TopoJson.MultiPolygon[]) {
    const id = String(region.id);
    const minArea = getMinArea(id, polygonsById.get(id) ?? []);
    for (const signedIndex of region.arcs.flat(2)) {
      const arcIndex = signedIndex < 0 ? ~signedIndex : signedIndex;
      minAreaByArc.set(arcIndex, Math.min(minArea, minAreaByArc.get(arcIndex) ?? Infinity));
    }
  }
  // A vertex's third coordinate is its weight. Dividing by each arc's threshold lets one pass apply them all.
  boundaries.arcs = boundaries.arcs.map((arc, arcIndex) =>
    arc.map(([lng = 0, lat = 0, weight = 0]) => [lng, lat, weight / (minAreaByArc.get(arcIndex) ?? 1)]),
  );
  return quantize(simplify(boundaries, 1), QUANTIZATION);
}
