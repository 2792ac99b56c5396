import type { MazeResult, MazeSettings } from '@domain/maze/types';
import { splitPathData } from '@rendering/svg/pathData';
import { strokePath, type SvgPath } from '@rendering/svg/SvgPath';

import { buildWallData } from './buildWallData';
import { getWallWidths } from './getWallWidths';

/** Above this cell count, round wall ends are too small to see and slow to rasterize. */
const MAX_ROUND_CAP_CELL_COUNT = 5000;

/**
 * A rasterizer is several times slower on one long path than on the same walls in short ones, which
 * it can also skip when they are off screen. Above this cell count, the inner walls are split.
 */
const MAX_SINGLE_PATH_CELL_COUNT = 2500;
const WALLS_PER_PATH = 400;

type WallPathData = { innerParts: string[]; outline: string };

// A style change draws the same maze again, and reuses its path data.
const wallDataCache = new WeakMap<MazeResult, WallPathData>();

function buildWallPathData(maze: MazeResult): WallPathData {
  const { inner, outline } = buildWallData(maze);
  const isSplit = maze.cellCount > MAX_SINGLE_PATH_CELL_COUNT;
  return { innerParts: isSplit ? splitPathData(inner, WALLS_PER_PATH) : [inner], outline };
}

/** Returns the inner walls and then the outline, in cell units. */
export function drawWalls(
  maze: MazeResult,
  settings: Pick<MazeSettings, 'wallColor' | 'wallThickness' | 'cellSize'>
): SvgPath[] {
  const data = wallDataCache.get(maze) ?? buildWallPathData(maze);
  wallDataCache.set(maze, data);

  const widths = getWallWidths(settings);
  const strokeLinecap = maze.cellCount > MAX_ROUND_CAP_CELL_COUNT ? 'square' : 'round';
  return [
    ...data.innerParts.map((d): SvgPath => ({
      ...strokePath(d, settings.wallColor, widths.inner),
      strokeLinecap,
    })),
    strokePath(data.outline, settings.wallColor, widths.outline),
  ];
}
