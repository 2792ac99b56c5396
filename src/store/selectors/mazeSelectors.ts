import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import { MIN_CELL_COUNT } from '@config/limits';
import { buildMaze } from '@domain/maze/buildMaze';
import type { MazeResult, MazeSettings } from '@domain/maze/types';
import { INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';
import type { Project } from '@domain/project/types';
import { fillStrokes, type ShapeFill } from '@domain/shape/fillStrokes';
import { findCellSizeRange } from '@domain/shape/findCellSizeRange';
import { findShapeHint } from '@domain/shape/findShapeHint';
import { layOutCells } from '@domain/shape/layOutCells';
import { limitCellSize } from '@domain/shape/limitCellSize';
import type { Area } from '@domain/shape/types';

// These selectors take a project. Each keeps its last result only: the default cache would keep
// the maze of every seed and cell size for as long as the strokes stay the same.
const createProjectSelector = createSelectorCreator(lruMemoize).withTypes<Project>();

// A new stroke is drawn onto the last fill, instead of drawing every earlier stroke again.
let lastFill: ShapeFill | undefined;

export const selectShapeFill = createProjectSelector([project => project.strokes], strokes => {
  lastFill = fillStrokes(strokes, lastFill);
  return lastFill;
});

const selectArea = createProjectSelector(
  [
    project => project.areaMode,
    project => project.areaRect,
    project => project.lassoPoints,
    project => project.shouldConnectComponents,
  ],
  (areaMode, areaRect, lassoPoints, shouldConnectComponents): Area => ({
    areaMode,
    areaRect,
    lassoPoints,
    shouldConnectComponents,
  })
);

/** The cell size in effect: the stored one, raised where it would exceed the cell count limit. */
export const selectCellSize = createProjectSelector(
  [selectShapeFill, selectArea, project => project.settings.cellSize],
  limitCellSize
);

export const selectCellSizeRange = createProjectSelector(
  [selectShapeFill, selectArea],
  findCellSizeRange
);

export const selectCellLayout = createProjectSelector(
  [selectShapeFill, selectArea, selectCellSize],
  layOutCells
);

export const selectShapeHint = createProjectSelector(
  [project => project.strokes, selectArea, selectShapeFill, selectCellLayout, selectCellSize],
  (strokes, area, fill, layout, cellSize) =>
    findShapeHint({ strokes, area, fill, layout, cellSize })
);

export function selectHasMaze(project: Project): boolean {
  return selectCellLayout(project).cellCount >= MIN_CELL_COUNT;
}

/** The project's settings with the cell size in effect. Draw mazes with these. */
export const selectMazeSettings = createProjectSelector(
  [project => project.settings, selectCellSize],
  (settings, cellSize): MazeSettings => ({ ...settings, cellSize })
);

// Leaves out the style settings, so that changing one does not rebuild the maze.
const selectPuzzleSettings = createProjectSelector(
  [
    project => project.settings.algorithm,
    project => project.settings.difficulty,
    project => project.settings.start,
    project => project.settings.goal,
    selectCellSize,
  ],
  (algorithm, difficulty, start, goal, cellSize): MazeSettings => ({
    ...INITIAL_MAZE_SETTINGS,
    algorithm,
    difficulty,
    start,
    goal,
    cellSize,
  })
);

/** The project's maze, or null when its shape has too few cells. */
export const selectMaze = createProjectSelector(
  [selectHasMaze, selectCellLayout, selectPuzzleSettings, project => project.seed],
  (hasMaze, layout, settings, seed): MazeResult | null =>
    hasMaze ? buildMaze(layout, settings, seed) : null
);
