import type { MazeResult, MazeSettings } from '@domain/maze/types';
import { strokePath, type SvgPath } from '@rendering/svg/SvgPath';

import { buildWallData, type WallData } from './buildWallData';
import { getWallWidths } from './getWallWidths';

/** Above this cell count, round wall ends are too small to see and slow to rasterize. */
const MAX_ROUND_CAP_CELL_COUNT = 5000;

// A style change draws the same maze again, and reuses its path data.
const wallDataCache = new WeakMap<MazeResult, WallData>();

/** Returns the inner walls and the outline, in cell units. */
export function drawWalls(
  maze: MazeResult,
  settings: Pick<MazeSettings, 'wallColor' | 'wallThickness' | 'cellSize'>
): SvgPath[] {
  const data = wallDataCache.get(maze) ?? buildWallData(maze);
  wallDataCache.set(maze, data);

  const widths = getWallWidths(settings);
  const strokeLinecap = maze.cellCount > MAX_ROUND_CAP_CELL_COUNT ? 'square' : 'round';
  return [
    { ...strokePath(data.inner, settings.wallColor, widths.inner), strokeLinecap },
    strokePath(data.outline, settings.wallColor, widths.outline),
  ];
}
