import type { MazeSettings } from '@domain/maze/types';

/** Returns `settings` with `changes`. A difficulty or a new cell size resets dragged markers. */
export function applySettingChanges(
  settings: MazeSettings,
  changes: Partial<MazeSettings>
): MazeSettings {
  const next = { ...settings, ...changes };
  const shouldResetMarkers = 'difficulty' in changes || next.cellSize !== settings.cellSize;
  return shouldResetMarkers ? { ...next, start: null, goal: null } : next;
}
