import type { MapColors } from '@/constants/mapColors';
import { TILE_SIZE } from '@/utils/viewport';

// The city is a function of position alone, so neighbouring tiles join. It is laid out in world units, which
// are points at REFERENCE_ZOOM, on axes that are rotated against the tiles.

const REFERENCE_ZOOM = 16;
const ROTATION_DEGREES = -9;
const DISTRICT_SIZE = 2 ** 15;
const MIN_BLOCK_UNITS = 36;
const MIN_BLOCK_POINTS = 72;
const MAX_PARK_SIZE = 150;
const MIN_PARK_POINTS = 44;
const PARK_PROBABILITY = 0.06;
const RIVER_SPACING = 1100;
const RIVER_WAVELENGTHS = [150, 560, 2300, 6000];
/** Half the side of a square that covers a rotated tile and the strokes that reach into it, in points. */
const TILE_REACH = 176;

interface Block {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface TileView {
  centerX: number;
  centerY: number;
  /** Points per world unit. */
  scale: number;
}

type Layers = Record<'parks' | 'streets' | 'bridges', string[]>;

/** Returns a repeatable pseudo-random number in [0, 1). */
function hashNumbers(...numbers: number[]): number {
  let hash = 0x9e3779b9;
  for (const number of numbers) {
    hash = Math.imul(hash ^ Math.round(number), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35);
    hash ^= hash >>> 13;
  }
  return (hash >>> 0) / 2 ** 32;
}

/** Returns `block` in points from the tile's centre. */
function projectBlock({ left, top, right, bottom }: Block, { centerX, centerY, scale }: TileView): Block {
  return {
    left: (left - centerX) * scale,
    top: (top - centerY) * scale,
    right: (right - centerX) * scale,
    bottom: (bottom - centerY) * scale,
  };
}

function addStreet(street: Block, blockPoints: number, view: TileView, layers: Layers): void {
  const { left, top, right, bottom } = projectBlock(street, view);
  const limit = (value: number) => Math.max(-TILE_REACH, Math.min(TILE_REACH, value)).toFixed(1);
  const width = Math.min(11, Math.max(1.8, Math.sqrt(blockPoints) / 2.4 - 2.2));
  const path = `M${limit(left)} ${limit(top)}L${limit(right)} ${limit(bottom)}`;
  const crossesRivers = width > 5.5 && left === right;
  layers[crossesRivers ? 'bridges' : 'streets'].push(
    `<path d="${path}" stroke-width="${width.toFixed(1)}"/>`,
  );
}

function splitRange(start: number, end: number, random: number): number {
  return start + (end - start) * (0.36 + 0.28 * random);
}

/** Splits `block` with streets until its parts are too small to see. Some parts become parks. */
function addBlock(block: Block, view: TileView, layers: Layers): void {
  const area = projectBlock(block, view);
  if (Math.max(area.left, area.top, -area.right, -area.bottom) > TILE_REACH) return;

  const { left, top, right, bottom } = block;
  const [width, height] = [right - left, bottom - top];
  const units = Math.max(width, height);
  const points = units * view.scale;
  const getRandom = (salt: number) => hashNumbers(left, top, right, bottom, salt);

  if (
    Math.min(units, points) < MAX_PARK_SIZE &&
    points > MIN_PARK_POINTS &&
    getRandom(0) < PARK_PROBABILITY
  ) {
    const size = `width="${width * view.scale - 7}" height="${height * view.scale - 7}"`;
    layers.parks.push(`<rect x="${area.left + 3.5}" y="${area.top + 3.5}" ${size} rx="9"/>`);
    return;
  }
  if (units < MIN_BLOCK_UNITS || points < MIN_BLOCK_POINTS) return;

  // A side that is much shorter than the other one is not split.
  const splitX = width > height * 0.62 ? splitRange(left, right, getRandom(1)) : right;
  const splitY = height > width * 0.62 ? splitRange(top, bottom, getRandom(2)) : bottom;
  if (splitX < right) addStreet({ ...block, left: splitX, right: splitX }, points, view, layers);
  if (splitY < bottom) addStreet({ ...block, top: splitY, bottom: splitY }, points, view, layers);

  const parts = [
    { left, top, right: splitX, bottom: splitY },
    { left: splitX, top, right, bottom: splitY },
    { left, top: splitY, right: splitX, bottom },
    { left: splitX, top: splitY, right, bottom },
  ];
  for (const part of parts) {
    if (part.right > part.left && part.bottom > part.top) addBlock(part, view, layers);
  }
}

function drawRiver(riverIndex: number, { centerX, centerY, scale }: TileView): string {
  const wavelengths = RIVER_WAVELENGTHS.filter((wavelength) => wavelength * scale > 60);
  const vertices = [];
  for (let x = -TILE_REACH; x <= TILE_REACH; x += 8) {
    let worldY = riverIndex * RIVER_SPACING;
    for (const wavelength of wavelengths) {
      // All rivers share the phase of the long waves, so that they never cross.
      const phase = wavelength < RIVER_SPACING ? 2 * Math.PI * hashNumbers(riverIndex, wavelength) : 0;
      worldY += 0.2 * wavelength * Math.sin((centerX + x / scale) / wavelength + phase);
    }
    vertices.push(`${x},${((worldY - centerY) * scale).toFixed(1)}`);
  }
  return `<polyline points="${vertices.join(' ')}" stroke-width="${Math.min(44, 16 * scale ** 0.25)}"/>`;
}

/** Draws the rivers near the tile. Zooming out leaves out every other one, so their density is constant. */
function drawRivers(view: TileView): string {
  const step = Math.max(1, 1 / view.scale);
  const nearestIndex = Math.round(view.centerY / RIVER_SPACING / step) * step;
  return [-2, -1, 0, 1, 2].map((offset) => drawRiver(nearestIndex + offset * step, view)).join('');
}

/** Returns the SVG content of a tile of an imaginary city. */
export function drawCityTile(tileX: number, tileY: number, zoom: number, colors: MapColors): string {
  const scale = 2 ** (zoom - REFERENCE_ZOOM);
  const x = ((tileX + 0.5) * TILE_SIZE) / scale;
  const y = ((tileY + 0.5) * TILE_SIZE) / scale;
  const angle = (ROTATION_DEGREES * Math.PI) / 180;
  const view = {
    centerX: x * Math.cos(angle) + y * Math.sin(angle),
    centerY: y * Math.cos(angle) - x * Math.sin(angle),
    scale,
  };

  const layers: Layers = { parks: [], streets: [], bridges: [] };
  for (const column of [-1, 0, 1]) {
    for (const row of [-1, 0, 1]) {
      const left = (Math.floor(view.centerX / DISTRICT_SIZE) + column) * DISTRICT_SIZE;
      const top = (Math.floor(view.centerY / DISTRICT_SIZE) + row) * DISTRICT_SIZE;
      const district = { left, top, right: left + DISTRICT_SIZE, bottom: top + DISTRICT_SIZE };
      addStreet({ ...district, right: left }, DISTRICT_SIZE * scale, view, layers);
      addStreet({ ...district, bottom: top }, DISTRICT_SIZE * scale, view, layers);
      addBlock(district, view, layers);
    }
  }

  return `<rect width="${TILE_SIZE}" height="${TILE_SIZE}" fill="${colors.land}"/>
    <g transform="translate(${TILE_SIZE / 2} ${TILE_SIZE / 2}) rotate(${ROTATION_DEGREES})" fill="none">
      <g fill="${colors.park}">${layers.parks.join('')}</g>
      <g stroke="${colors.road}">${layers.streets.join('')}</g>
      <g stroke="${colors.water}">${drawRivers(view)}</g>
      <g stroke="${colors.road}">${layers.bridges.join('')}</g>
    </g>`;
}
