import { clamp } from '@domain/geometry/clamp';
import { buildMaze } from '@domain/maze/buildMaze';
import { getMaskBounds } from '@domain/maze/getMaskBounds';
import type { MazeResult, MazeSettings } from '@domain/maze/types';
import type { CellMask } from '@domain/shape/types';
import { getBackgroundColor } from '@rendering/maze/background';
import { drawWalls } from '@rendering/maze/drawWalls';

import { downsampleMask } from './downsampleMask';
import { serializeThumbnail } from './serializeThumbnail';

/** With more cells than this, the walls on a card blur into one tone and are slow to rasterize. */
const MAX_THUMBNAIL_CELL_COUNT = 2500;

// Inner wall widths that read well on a card, in cell units.
const MIN_WALL_WIDTH = 0.22;
const MAX_WALL_WIDTH = 0.3;

/** A dense maze is represented by a maze of the same shape with fewer cells. */
function buildThumbnailMaze(cellMask: CellMask, settings: MazeSettings, seed: number): MazeResult {
  if (cellMask.cellCount <= MAX_THUMBNAIL_CELL_COUNT) return buildMaze(cellMask, settings, seed);

  const scale = Math.sqrt(MAX_THUMBNAIL_CELL_COUNT / cellMask.cellCount);
  return buildMaze(downsampleMask(cellMask, scale), { ...settings, start: null, goal: null }, seed);
}

/** Returns an SVG document of the maze, cropped to its bounding box. */
export function drawMazeThumbnail(
  cellMask: CellMask,
  settings: MazeSettings,
  seed: number
): string {
  const maze = buildThumbnailMaze(cellMask, settings, seed);
  const wallThickness = clamp(
    settings.wallThickness / settings.cellSize,
    MIN_WALL_WIDTH,
    MAX_WALL_WIDTH
  );
  const walls = drawWalls(maze, { wallColor: settings.wallColor, wallThickness, cellSize: 1 });
  return serializeThumbnail(walls, getMaskBounds(maze), getBackgroundColor(settings));
}
