import type { MultiPolygon, Position } from 'geojson';
import { quantize } from 'topojson-client';
import { topology } from 'topojson-server';
import { planarRingArea, presimplify, simplify } from 'topojson-simplify';
import type * as TopoJson from 'topojson-specification';
import { isDiscoveryCountry } from '../src/modules/regions/discovery.js';
import type { Province } from './natural-earth.js';

/** Visvalingam thresholds in square degrees. 1e-4 is about 1.2 km² at the equator. */
const DISCOVERY_MIN_AREA = 1e-6;
const WORLD_MIN_AREA = 1e-2;

/** Grid cells per axis: 0.001° of longitude, about 110 m. */
const QUANTIZATION = 360_000;

type Boundaries = TopoJson.Topology<{ regions: TopoJson.GeometryCollection }>;

function listPolygons({ geometry }: Province): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

function getArea(province: Province): number {
  const outerRings = listPolygons(province).map(([outerRing]) => outerRing as [number, number][]);
  return outerRings.reduce((area, ring) => area + planarRingArea(ring), 0);
}

export function findLargestProvince(provinces: Province[]): Province {
  return provinces.reduce((largest, province) => (getArea(province) > getArea(largest) ? province : largest));
}

/** Small regions outside the discovery countries (Berlin, Paris) keep detail in proportion to their size. */
function getMinArea(id: string, provinces: Province[]): number {
  if (isDiscoveryCountry(id.slice(0, 2))) return DISCOVERY_MIN_AREA;
  return Math.min(WORLD_MIN_AREA, getArea(findLargestProvince(provinces)) / 200);
}

/** Returns one simplified geometry per region. Neighbours share their arcs, so borders have no gaps. */
export function buildBoundaries(provincesById: Map<string, Province[]>): TopoJson.Topology {
  const features = [...provincesById].map(([id, provinces]) => {
    const geometry: MultiPolygon = { type: 'MultiPolygon', coordinates: provinces.flatMap(listPolygons) };
    return { type: 'Feature' as const, id, geometry, properties: {} };
  });
  const collection = { type: 'FeatureCollection' as const, features };
  const boundaries = presimplify(topology({ regions: collection }) as Boundaries);

  // A vertex's third coordinate is its weight. Dividing by the threshold lets one pass apply them all.
  const minAreaByArc = new Map<number, number>();
  for (const region of boundaries.objects.regions.geometries as TopoJson.MultiPolygon[]) {
    const minArea = getMinArea(String(region.id), provincesById.get(String(region.id)) ?? []);
    for (const signedIndex of region.arcs.flat(2)) {
      const arcIndex = signedIndex < 0 ? ~signedIndex : signedIndex;
      minAreaByArc.set(arcIndex, Math.min(minArea, minAreaByArc.get(arcIndex) ?? Infinity));
    }
  }
  boundaries.arcs = boundaries.arcs.map((arc, arcIndex) =>
    arc.map(([lng = 0, lat = 0, weight = 0]) => [lng, lat, weight / (minAreaByArc.get(arcIndex) ?? 1)]),
  );
  return quantize(simplify(boundaries, 1), QUANTIZATION);
}
