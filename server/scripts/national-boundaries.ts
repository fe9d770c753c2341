// Natural Earth draws Korean and Japanese cities too coarsely (its Gwangju misses the city), so these
// two countries take their boundaries from their governments' data.
import { readFileSync } from 'node:fs';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { merge } from 'topojson-client';
import type * as TopoJson from 'topojson-specification';
import { listPolygons, type Polygons } from './region-boundaries.js';

/** Region ids by the prefix of a Statistics Korea municipality code. Gunwi (37310) joined Daegu in 2023. */
const KOREAN_REGION_IDS: Record<string, string> = {
  11: 'KR-11',
  21: 'KR-26',
  22: 'KR-27',
  23: 'KR-28',
  24: 'KR-29',
  25: 'KR-30',
  26: 'KR-31',
  29: 'KR-50',
  31: 'KR-41',
  32: 'KR-42',
  33: 'KR-43',
  34: 'KR-44',
  35: 'KR-45',
  36: 'KR-46',
  37: 'KR-47',
  38: 'KR-48',
  39: 'KR-49',
  37310: 'KR-27',
};

type KoreanMunicipality = (TopoJson.Polygon | TopoJson.MultiPolygon) & { properties: { code: string } };

/** Reads Statistics Korea's municipalities (TopoJSON) and merges them into regions. */
export function readKoreanBoundaries(path: string): Map<string, Polygons> {
  const topology = JSON.parse(readFileSync(path, 'utf8')) as TopoJson.Topology;
  const [collection] = Object.values(topology.objects) as [TopoJson.GeometryCollection];
  const municipalities = collection.geometries as KoreanMunicipality[];
  return new Map(
    Object.values(KOREAN_REGION_IDS).map((id) => {
      const members = municipalities.filter(
        ({ properties: { code } }) => (KOREAN_REGION_IDS[code] ?? KOREAN_REGION_IDS[code.slice(0, 2)]) === id,
      );
      return [id, merge(topology, members).coordinates];
    }),
  );
}

/** The southern Kurils and the Liancourt Rocks, which the other sources draw under their administrators. */
function isOnOverlappingIsland([lng = 0, lat = 0]: Position): boolean {
  return (lng > 145.39 && lat > 43.35) || (lng > 131.8 && lng < 131.9 && lat > 37.2);
}

/** Reads the prefectures of Japan's National Land Numerical Information (GeoJSON), by Japanese name. */
export function readJapaneseBoundaries(path: string): Map<string, Polygons> {
  const { features } = JSON.parse(readFileSync(path, 'utf8')) as FeatureCollection<
    Polygon | MultiPolygon,
    { N03_001: string }
  >;
  return new Map(
    features.map(({ geometry, properties }) => [
      properties.N03_001,
      listPolygons(geometry).filter((polygon) => !polygon.flat().every(isOnOverlappingIsland)),
    ]),
  );
}
