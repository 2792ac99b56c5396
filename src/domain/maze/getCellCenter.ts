import type { Point } from '@domain/geometry/types';

import type { CellCoordinate } from './types';

export function getCellCenter({ col, row }: CellCoordinate): Point {
  'worklet';
  return { x: col + 0.5, y: row + 0.5 };
}
