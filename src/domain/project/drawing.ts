import type { Shape } from '@domain/shape/types';

import { INITIAL_MAZE_SETTINGS } from './createProject';
import type { Project } from './types';

/** What the Shape step edits, and its undo history restores. */
export type Drawing = Shape & { cellSize: number };

export const BLANK_DRAWING: Drawing = {
  strokes: [],
  areaMode: 'whole',
  areaRect: null,
  lassoPoints: null,
  shouldConnectComponents: false,
  cellSize: INITIAL_MAZE_SETTINGS.cellSize,
};

/** Returns the project fields that `changes` sets. The markers are reset, since the cells change. */
export function applyDrawingChanges(
  project: Project,
  { cellSize = project.settings.cellSize, ...shapeChanges }: Partial<Drawing>
): Partial<Shape> & Pick<Project, 'settings'> {
  return { ...shapeChanges, settings: { ...project.settings, cellSize, start: null, goal: null } };
}

/** Returns the changes that undo `changes`: the project's current values of the same fields. */
export function invertDrawingChanges(
  project: Project,
  changes: Partial<Drawing>
): Partial<Drawing> {
  const drawing: Drawing = { ...project, cellSize: project.settings.cellSize };
  return Object.fromEntries(Object.entries(drawing).filter(([field]) => field in changes));
}
