import { readFileSync } from 'node:fs';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import whichPolygon from 'which-polygon';
import { getDataFileUrl } from '../../data-files.js';
import { getRegion } from './catalog.js';
import type { Region } from './schemas.js';

type Boundaries = FeatureCollection<MultiPolygon, Region>;

export function readBoundaryTopology() {
  return JSON.parse(readFileSync(getDataFileUrl('regions/boundaries.topojson'), 'utf8')) as Topology<{
    regions: GeometryCollection;
  }>;
}

function readBoundaries(): Boundaries {
  const topology = readBoundaryTopology();
  const boundaries = feature(topology, topology.objects.regions) as Boundaries;
  for (const boundary of boundaries.features) boundary.properties = getRegion(String(boundary.id));
  return boundaries;
}

function buildIndexes() {
  const boundaries = readBoundaries();
  const vertices = boundaries.features.flatMap(({ geometry, properties: region }) =>
    geometry.coordinates.flat(2).map(([lng = 0, lat = 0]) => ({ lng, lat, region })),
  );
  const vertexIndex = new KDBush(vertices.length, 16);
  for (const { lng, lat } of vertices) vertexIndex.add(lng, lat);
  return {
    findContainingRegion: whichPolygon(boundaries),
    vertexIndex: vertexIndex.finish(),
    vertexRegions: vertices.map(({ region }) => region),
  };
}

// Built on first use, so that a command which locates nothing does not pay for it.
let indexes: ReturnType<typeof buildIndexes> | undefined;

/** Returns the region that contains the point or, off the simplified coastline, the nearest one. */
export function locateRegion(lat: number, lng: number): Region {
  indexes ??= buildIndexes();
  const containingRegion = indexes.findContainingRegion([lng, lat]);
  if (containingRegion) return containingRegion;

  const [vertexId = -1] = around(indexes.vertexIndex, lng, lat, 1);
  const nearestRegion = indexes.vertexRegions[vertexId];
  if (!nearestRegion) throw new RangeError(`Invalid coordinate: lat=${lat}, lng=${lng}`);
  return nearestRegion;
}
