import type { MazeSettings } from '@domain/maze/types';
import type { Shape } from '@domain/shape/types';

import { INITIAL_MAZE_SETTINGS } from './createProject';
import type { Project } from './types';

/** What the Shape step edits, and its undo history restores. */
export type Drawing = Shape & Pick<MazeSettings, 'cellSize' | 'wallThickness'>;

export const BLANK_DRAWING: Drawing = {
  strokes: [],
  areaMode: 'whole',
  areaRect: null,
  lassoPoints: null,
  shouldConnectComponents: false,
  cellSize: INITIAL_MAZE_SETTINGS.cellSize,
  wallThickness: INITIAL_MAZE_SETTINGS.wallThickness,
};

/** Returns the project fields that `changes` sets. The markers are reset, since the cells change. */
export function applyDrawingChanges(
  project: Project,
  changes: Partial<Drawing>
): Partial<Shape> & Pick<Project, 'settings'> {
  const { settings } = project;
  const {
    cellSize = settings.cellSize,
    wallThickness = settings.wallThickness,
    ...shape
  } = changes;
  return { ...shape, settings: { ...settings, cellSize, wallThickness, start: null, goal: null } };
}

/** Returns the changes that undo `changes`: the project's current values of the same fields. */
export function invertDrawingChanges(
  project: Project,
  changes: Partial<Drawing>
): Partial<Drawing> {
  const drawing: Drawing = { ...project, ...project.settings };
  return Object.fromEntries(Object.entries(drawing).filter(([field]) => field in changes));
}
