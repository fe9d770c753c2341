import { computeDistanceM, METRES_PER_DEGREE, type Position } from '../places/geometry.js';
import { requireAny, type TokenQuery } from './token-query.js';

/** Cell sizes in degrees, from about 300 m to 1,250 km. Each divides 360, so columns wrap at 180°. */
const CELL_SIZES = [17, 15, 13, 11, 9, 7, 5].map((exponent) => 360 / 2 ** exponent);
const SUBDIVISION_COUNT = 4;
const COARSEST_LEVEL = CELL_SIZES.length - 1;

/** The scope of a level is the 3×3 cells around an origin. That of this level spans about 3 km. */
export const WALKING_SCOPE_LEVEL = 1;
/** About 50 km. */
export const LOCAL_SCOPE_LEVEL = 3;
/** About 200 km. */
export const LAST_SCOPE_LEVEL = 4;

/** The index lists every match in a cell before the first is read, so a cell with more places is subdivided. */
const MAX_CELL_PLACE_COUNT = 50_000;
/** The same, for a cell next to the origin, where the order of the subcells matters. */
const MAX_ADJACENT_CELL_PLACE_COUNT = 5000;
/** Beyond this distance, a cell that is not known to have places is not read. */
const MAX_SPARSE_CELL_DISTANCE_M = 3_000_000;

interface Cell {
  level: number;
  row: number;
  column: number;
}

function getCellSize(level: number): number {
  return CELL_SIZES[level] ?? 360;
}

function locateCell({ lat, lng }: Position, level: number): Cell {
  const size = getCellSize(level);
  return { level, row: Math.floor((lat + 90) / size), column: Math.floor((lng + 180) / size) };
}

function countColumns(level: number): number {
  return 360 / getCellSize(level);
}

function wrapColumn({ level, column }: Cell): number {
  return (column + countColumns(level)) % countColumns(level);
}

function formatCellToken(cell: Cell): string {
  const index = cell.row * countColumns(cell.level) + wrapColumn(cell);
  return `#${cell.level}${index.toString(36)}`;
}

function listBlock(corner: Cell, rowCount: number, columnCount: number): Cell[] {
  return Array.from({ length: rowCount * columnCount }, (_, index) => ({
    level: corner.level,
    row: corner.row + Math.floor(index / columnCount),
    column: corner.column + (index % columnCount),
  }));
}

function listScopeCells(origin: Position, level: number): Cell[] {
  const { row, column } = locateCell(origin, level);
  return listBlock({ level, row: row - 1, column: column - 1 }, 3, 3);
}

function subdivideCell({ level, row, column }: Cell): Cell[] {
  const corner = { level: level - 1, row: row * SUBDIVISION_COUNT, column: column * SUBDIVISION_COUNT };
  return listBlock(corner, SUBDIVISION_COUNT, SUBDIVISION_COUNT);
}

function computeCellDistanceM(origin: Position, cell: Cell): number {
  const size = getCellSize(cell.level);
  return computeDistanceM(origin, {
    lat: (cell.row + 0.5) * size - 90,
    lng: (cell.column + 0.5) * size - 180,
  });
}

function listTokensByDistance(origin: Position, cells: Cell[]): string[] {
  return cells
    .map((cell) => ({ cell, distanceM: computeCellDistanceM(origin, cell) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ cell }) => formatCellToken(cell));
}

const WORLD_CELLS = listBlock(
  { level: COARSEST_LEVEL, row: 0, column: 0 },
  countColumns(COARSEST_LEVEL) / 2,
  countColumns(COARSEST_LEVEL),
);

export function listCellTokens(position: Position): string[] {
  return CELL_SIZES.map((_, level) => formatCellToken(locateCell(position, level)));
}

/** The coarsest cell at `position`, which holds about one country. */
export function formatCountryCellToken(position: Position): string {
  return formatCellToken(locateCell(position, COARSEST_LEVEL));
}

export function buildScopeQuery(origin: Position, level: number): TokenQuery {
  return requireAny(listScopeCells(origin, level).map(formatCellToken));
}

/** The tokens of the cells one level finer that make up the scope of `level`, nearest to `origin` first. */
export function partitionScope(origin: Position, level: number): string[] {
  return listTokensByDistance(origin, listScopeCells(origin, level).flatMap(subdivideCell));
}

/**
 * The tokens of cells that cover the places beyond the last scope, nearest to `origin` first.
 * `estimatePlaceCount` returns 0 for an empty cell and for a sparse one.
 */
export function listDistantCells(origin: Position, estimatePlaceCount: (token: string) => number): string[] {
  const scopeTokens = listScopeCells(origin, LAST_SCOPE_LEVEL).map(formatCellToken);

  function refineCell(cell: Cell): Cell[] {
    const token = formatCellToken(cell);
    const placeCount = estimatePlaceCount(token);
    const distanceM = computeCellDistanceM(origin, cell);
    if (placeCount === 0) {
      return cell.level === COARSEST_LEVEL && distanceM < MAX_SPARSE_CELL_DISTANCE_M ? [cell] : [];
    }
    if (scopeTokens.includes(token)) return [];
    const isAdjacent =
      cell.level > LAST_SCOPE_LEVEL && distanceM < getCellSize(cell.level) * METRES_PER_DEGREE;
    const maxPlaceCount = isAdjacent ? MAX_ADJACENT_CELL_PLACE_COUNT : MAX_CELL_PLACE_COUNT;
    return cell.level > 0 && placeCount > maxPlaceCount ? subdivideCell(cell).flatMap(refineCell) : [cell];
  }

  return listTokensByDistance(origin, WORLD_CELLS.flatMap(refineCell));
}
