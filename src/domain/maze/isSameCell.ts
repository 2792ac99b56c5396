import type { CellCoordinate } from './types';

export function isSameCell(a: CellCoordinate, b: CellCoordinate): boolean {
  return a.col === b.col && a.row === b.row;
}
