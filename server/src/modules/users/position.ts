import { METRES_PER_DEGREE, type Position } from '../places/geometry.js';

const GRID_SIZE_M = 500;

/** The centre of the cell that contains `value`, with [-halfRange, halfRange] split into `cellCount` cells. */
function snapToCell(value: number, halfRange: number, cellCount: number): number {
  const cellSize = (2 * halfRange) / cellCount;
  const index = Math.min(Math.floor((value + halfRange) / cellSize), cellCount - 1);
  return (index + 0.5) * cellSize - halfRange;
}

/** Moves a position to the centre of its 500 m grid cell. A user's position is stored only in this form. */
export function snapPosition(position: Position): Position {
  const lat = snapToCell(position.lat, 90, Math.floor((180 * METRES_PER_DEGREE) / GRID_SIZE_M));
  // Derived from the snapped latitude; otherwise the longitude would encode the exact one.
  const parallelLengthM = 360 * METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return { lat, lng: snapToCell(position.lng, 180, Math.floor(parallelLengthM / GRID_SIZE_M)) };
}
