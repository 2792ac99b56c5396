import type { Rect } from '@domain/geometry/types';

import { fitMaze } from './fitMaze';

// In mm.
const MIN_READABLE_CELL_SIZE = 1.5;
const CAPTION_HEIGHT = 7;
const GUTTER = 5;

/** Grids with the same number of keys, from the most keys to the fewest. */
const GRID_GROUPS = [
  [
    { columnCount: 2, rowCount: 2 },
    { columnCount: 1, rowCount: 4 },
    { columnCount: 4, rowCount: 1 },
  ],
  [
    { columnCount: 1, rowCount: 2 },
    { columnCount: 2, rowCount: 1 },
  ],
];
const SINGLE_KEY_GRID = { columnCount: 1, rowCount: 1 };

type Grid = typeof SINGLE_KEY_GRID;

export type KeySlot = { caption: Rect; area: Rect };

function divideBody(body: Rect, { columnCount, rowCount }: Grid): KeySlot[] {
  const w = (body.w - (columnCount - 1) * GUTTER) / columnCount;
  const h = (body.h - (rowCount - 1) * GUTTER) / rowCount;
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const x = body.x + (index % columnCount) * (w + GUTTER);
    const y = body.y + Math.floor(index / columnCount) * (h + GUTTER);
    return {
      caption: { x, y, w, h: CAPTION_HEIGHT },
      area: { x, y: y + CAPTION_HEIGHT, w, h: h - CAPTION_HEIGHT },
    };
  });
}

/**
 * Divides `body` into as many slots as keep a maze with `bounds`, in cell units, readable: 4, 2 or
 * 1, in reading order. Two mazes get at most 2 slots.
 */
export function layOutAnswerKey(bounds: Rect, body: Rect, mazeCount: number): KeySlot[] {
  function measureCellSize([slot]: KeySlot[]): number {
    return fitMaze(bounds, slot.area).scale;
  }

  function findLargestLayout(grids: Grid[]): KeySlot[] {
    return grids
      .map(grid => divideBody(body, grid))
      .reduce((best, slots) => (measureCellSize(slots) > measureCellSize(best) ? slots : best));
  }

  const readableLayout = GRID_GROUPS.map(findLargestLayout).find(
    slots => mazeCount > slots.length / 2 && measureCellSize(slots) >= MIN_READABLE_CELL_SIZE
  );
  return readableLayout ?? divideBody(body, SINGLE_KEY_GRID);
}
