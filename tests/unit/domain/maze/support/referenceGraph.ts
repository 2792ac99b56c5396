// Slow, direct graph algorithms that share no code with the implementation under test.
import type { CellCoordinate, MazeResult } from '@domain/maze/types';
import { WALL_EAST, WALL_NORTH, WALL_SOUTH, WALL_WEST } from '@domain/maze/types';
import type { CellMask } from '@domain/shape/types';

const SIDES = [
  { wall: WALL_NORTH, deltaCol: 0, deltaRow: -1 },
  { wall: WALL_EAST, deltaCol: 1, deltaRow: 0 },
  { wall: WALL_SOUTH, deltaCol: 0, deltaRow: 1 },
  { wall: WALL_WEST, deltaCol: -1, deltaRow: 0 },
];

/** The index of every position beyond the grid. */
const BEYOND_GRID = -1;

export function toIndex({ cols, rows }: CellMask, { col, row }: CellCoordinate) {
  return col >= 0 && col < cols && row >= 0 && row < rows ? row * cols + col : BEYOND_GRID;
}

export function toCoordinate({ cols }: CellMask, index: number) {
  return { col: index % cols, row: Math.floor(index / cols) };
}

export function listInsideIndices({ mask }: CellMask) {
  return mask.flatMap((isInside, index) => (isInside ? [index] : []));
}

/** Returns the four adjacent indices in the order of `SIDES`. */
export function listAdjacentIndices(cellMask: CellMask, index: number) {
  const { col, row } = toCoordinate(cellMask, index);
  return SIDES.map(({ deltaCol, deltaRow }) =>
    toIndex(cellMask, { col: col + deltaCol, row: row + deltaRow })
  );
}

/** Returns the adjacent indices that no wall of the cell at `index` blocks. */
export function listOpenIndices(maze: MazeResult, index: number) {
  return listAdjacentIndices(maze, index).filter(
    (_, side) => !(maze.walls[index] & SIDES[side].wall)
  );
}

export function measureDistances(source: number, listSuccessors: (index: number) => number[]) {
  const distances = new Map([[source, 0]]);
  for (const [index, distance] of distances) {
    for (const successor of listSuccessors(index)) {
      if (!distances.has(successor)) distances.set(successor, distance + 1);
    }
  }
  return distances;
}

/** Returns the path length between every two of `indices`. */
export function listPairDistances(maze: MazeResult, indices: number[]) {
  const openIndices = maze.mask.map((_, index) => listOpenIndices(maze, index));
  return indices.flatMap((source, position) => {
    const distances = measureDistances(source, index => openIndices[index]);
    return indices.slice(position + 1).map(target => distances.get(target)!);
  });
}

export function measureDiameter(maze: MazeResult) {
  return listPairDistances(maze, listInsideIndices(maze)).reduce((a, b) => Math.max(a, b));
}

/** Returns, per mask entry, the wall bits of the sides from which one can walk off the grid. */
export function listOuterSides(cellMask: CellMask) {
  const { mask } = cellMask;
  const borderIndices = [...mask.keys()].filter(index =>
    listAdjacentIndices(cellMask, index).includes(BEYOND_GRID)
  );
  const exterior = measureDistances(BEYOND_GRID, index =>
    (index === BEYOND_GRID ? borderIndices : listAdjacentIndices(cellMask, index)).filter(
      adjacent => !mask[adjacent]
    )
  );
  return mask.map((isInside, index) =>
    listAdjacentIndices(cellMask, index).flatMap((adjacent, side) =>
      isInside && exterior.has(adjacent) ? [SIDES[side].wall] : []
    )
  );
}

/** Counts spanning trees by Kirchhoff's theorem: a cofactor of the Laplacian matrix. */
export function countSpanningTrees(cellMask: CellMask) {
  const indices = listInsideIndices(cellMask).slice(1);
  const matrix = indices.map(rowIndex => {
    const adjacent = listAdjacentIndices(cellMask, rowIndex).filter(index => cellMask.mask[index]);
    return indices.map(index =>
      index === rowIndex ? adjacent.length : -Number(adjacent.includes(index))
    );
  });

  let determinant = 1;
  matrix.forEach((pivotRow, pivot) => {
    determinant *= pivotRow[pivot];
    for (const row of matrix.slice(pivot + 1)) {
      const factor = row[pivot] / pivotRow[pivot];
      pivotRow.forEach((value, column) => (row[column] -= factor * value));
    }
  });
  return Math.round(determinant);
}
