import type { Point } from '@domain/geometry/types';
import { isInsideCell } from '@domain/maze/isInsideCell';
import { isSameCell } from '@domain/maze/isSameCell';
import type { MazeSettings } from '@domain/maze/types';
import { applySettingChanges } from '@domain/project/applySettingChanges';
import type { MarkerKind } from '@rendering/maze/drawMarkers';
import { createSeed } from '@store/createSeed';
import { selectMaze } from '@store/selectors/mazeSelectors';
import { selectRequiredProject } from '@store/selectors/selectRequiredProject';
import { seedReplaced, seedRestored, selectPreviousSeed } from '@store/slices/editorHistorySlice';
import { projectEdited } from '@store/slices/projectsSlice';
import type { AppThunk } from '@store/types';

export function editMazeSettings(projectId: string, changes: Partial<MazeSettings>): AppThunk {
  return (dispatch, getState) => {
    const { settings } = selectRequiredProject(getState(), projectId);
    dispatch(projectEdited(projectId, { settings: applySettingChanges(settings, changes) }));
  };
}

export function regenerateMaze(projectId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(seedReplaced(selectRequiredProject(getState(), projectId).seed));
    dispatch(projectEdited(projectId, { seed: createSeed() }));
  };
}

export function undoRegenerate(projectId: string): AppThunk {
  return (dispatch, getState) => {
    const seed = selectPreviousSeed(getState());
    if (seed === undefined) return;
    dispatch(seedRestored());
    dispatch(projectEdited(projectId, { seed }));
  };
}

/**
 * Moves a marker to the cell under `point`, in cell units, and stores both markers. Returns false,
 * and changes nothing, when that cell is outside the maze or already holds a marker.
 */
export function moveMarker(projectId: string, kind: MarkerKind, point: Point): AppThunk<boolean> {
  return (dispatch, getState) => {
    const maze = selectMaze(selectRequiredProject(getState(), projectId));
    const cell = { col: Math.floor(point.x), row: Math.floor(point.y) };
    if (maze === null || !isInsideCell(maze, cell)) return false;
    if (isSameCell(cell, maze.start) || isSameCell(cell, maze.goal)) return false;

    dispatch(editMazeSettings(projectId, { start: maze.start, goal: maze.goal, [kind]: cell }));
    return true;
  };
}
