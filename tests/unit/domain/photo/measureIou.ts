import { CANVAS_SIZE } from '@config/limits';
import type { Size } from '@domain/geometry/types';
import { buildCellMask } from '@domain/shape/buildCellMask';
import type { Stroke } from '@domain/shape/types';

import type { Figure } from './figures';

const CELL_SIZE = 4;

/** Returns the intersection over union of the cells of `strokes` and `figure` in an image. */
export function measureIou(strokes: Stroke[], figure: Figure, { width, height }: Size): number {
  const { cols, mask } = buildCellMask(
    {
      strokes,
      areaMode: 'whole',
      areaRect: null,
      lassoPoints: null,
      shouldConnectComponents: true,
    },
    CELL_SIZE
  );
  const scale = Math.max(width, height) / CANVAS_SIZE;
  const expectedMask = mask.map((_, index) => {
    const x = width / 2 + (((index % cols) + 0.5) * CELL_SIZE - CANVAS_SIZE / 2) * scale;
    const y = height / 2 + ((Math.floor(index / cols) + 0.5) * CELL_SIZE - CANVAS_SIZE / 2) * scale;
    return x >= 0 && x < width && y >= 0 && y < height && figure(x, y);
  });
  const intersection = mask.filter((isInside, index) => isInside && expectedMask[index]).length;
  const union = mask.filter((isInside, index) => isInside || expectedMask[index]).length;
  return intersection / union;
}
