import { computeDistanceM, type Position } from '../places/geometry.js';

/** Cell sizes in degrees, from about 300 m to 1,250 km. Each divides 360, so columns wrap at 180°. */
const CELL_SIZES = [17, 15, 13, 11, 9, 7, 5].map((exponent) => 360 / 2 ** exponent);
const SUBDIVISION_COUNT = 4;

/** The scope of a level is the 3×3 cells around an origin. Level 0 only subdivides level 1. */
export const FIRST_SCOPE_LEVEL = 1;
export const WORLD_LEVEL = CELL_SIZES.length;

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

export function listCellTokens(position: Position): string[] {
  return CELL_SIZES.map((_, level) => formatCellToken(locateCell(position, level)));
}

export function listScopeTokens(origin: Position, level: number): string[] {
  const { row, column } = locateCell(origin, level);
  return listBlock({ level, row: row - 1, column: column - 1 }, 3, 3).map(formatCellToken);
}

/** The cells one level finer that make up the scope of `level`, nearest to `origin` first. */
export function listSubcells(origin: Position, level: number) {
  const size = getCellSize(level - 1);
  const { row, column } = locateCell(origin, level);
  const cells =
    level === WORLD_LEVEL
      ? listBlock({ level: level - 1, row: 0, column: 0 }, 180 / size, 360 / size)
      : listBlock(
          { level: level - 1, row: (row - 1) * SUBDIVISION_COUNT, column: (column - 1) * SUBDIVISION_COUNT },
          3 * SUBDIVISION_COUNT,
          3 * SUBDIVISION_COUNT,
        );
  return cells
    .map((cell) => {
      const [south, west] = [cell.row * size - 90, wrapColumn(cell) * size - 180];
      const distanceM = computeDistanceM(origin, { lat: south + size / 2, lng: west + size / 2 });
      return { token: formatCellToken(cell), south, west, size, distanceM };
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}
