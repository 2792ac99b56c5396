import type { MazeSettings } from '@domain/maze/types';

/**
 * Returns `settings` with `changes` and what follows from them: a difficulty or a new cell size
 * resets dragged markers, and a background colour switches the background to it.
 */
export function applySettingChanges(
  settings: MazeSettings,
  changes: Partial<MazeSettings>
): MazeSettings {
  const next = { ...settings, ...changes };
  if ('difficulty' in changes || next.cellSize !== settings.cellSize) {
    next.start = null;
    next.goal = null;
  }
  if ('backgroundColor' in changes) next.background = 'color';
  return next;
}
