import type { Rect } from '@domain/geometry/types';

import type { Placement } from './types';

/** In mm. Holds the outline and a marker ring, which both reach past the outermost cells. */
const MAZE_PADDING = 4;

/** Centres `bounds`, in cell units, in `area` as large as fits. The scale is the cell size in mm. */
export function fitMaze(bounds: Rect, area: Rect): Placement {
  const scale = Math.min(
    (area.w - 2 * MAZE_PADDING) / bounds.w,
    (area.h - 2 * MAZE_PADDING) / bounds.h
  );
  return {
    x: area.x + area.w / 2 - (bounds.x + bounds.w / 2) * scale,
    y: area.y + area.h / 2 - (bounds.y + bounds.h / 2) * scale,
    scale,
  };
}
