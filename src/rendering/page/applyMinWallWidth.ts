import type { MazeSettings } from '@domain/maze/types';

/** Half a point. Home printers and photocopiers break up thinner lines. */
const MIN_WALL_WIDTH_MM = 0.18;

/** Returns `settings` with a wall thickness that prints where a cell measures `cellSizeMm`. */
export function applyMinWallWidth(settings: MazeSettings, cellSizeMm: number): MazeSettings {
  const minThickness = (MIN_WALL_WIDTH_MM / cellSizeMm) * settings.cellSize;
  return { ...settings, wallThickness: Math.max(settings.wallThickness, minThickness) };
}
