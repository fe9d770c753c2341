import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import landTopology from 'world-atlas/land-50m.json';

import { type MapColors, mapPalettes } from '@/constants/mapColors';
import type { ColorScheme } from '@/constants/theme';
import { TILE_SIZE } from '@/utils/viewport';

import { drawCityTile } from './cityTile';

/** Tiles below this zoom show Natural Earth's coastlines and no streets. */
export const MIN_CITY_ZOOM = 10;

const land = feature(landTopology as unknown as Parameters<typeof feature>[0], 'land');
const tileUrls = new Map<string, string>();

function drawCoastlineTile(x: number, y: number, zoom: number, colors: MapColors): string {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const projection = geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2 - x * TILE_SIZE, worldSize / 2 - y * TILE_SIZE])
    .clipExtent([
      [-1, -1],
      [TILE_SIZE + 1, TILE_SIZE + 1],
    ]);
  return `<rect width="${TILE_SIZE}" height="${TILE_SIZE}" fill="${colors.water}"/>
    <path d="${geoPath(projection).digits(1)(land) ?? ''}" fill="${colors.land}"/>`;
}

/** Returns a tile as a data URL. The map asks for each tile on every frame, so the result is cached. */
export function getTileUrl(x: number, y: number, zoom: number, colorScheme: ColorScheme): string {
  const key = [x, y, zoom, colorScheme].join('/');
  const cachedUrl = tileUrls.get(key);
  if (cachedUrl) return cachedUrl;

  const drawTile = zoom < MIN_CITY_ZOOM ? drawCoastlineTile : drawCityTile;
  const content = drawTile(x, y, zoom, mapPalettes[colorScheme]);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}">${content}</svg>`;
  const url = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  tileUrls.set(key, url);
  return url;
}
