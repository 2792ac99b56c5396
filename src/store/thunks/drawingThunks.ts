import { MAX_POINT_COUNT } from '@config/limits';
import type { Point } from '@domain/geometry/types';
import { buildGestureChanges, type CanvasTool } from '@domain/project/buildGestureChanges';
import {
  applyDrawingChanges,
  BLANK_DRAWING,
  invertDrawingChanges,
  type Drawing,
} from '@domain/project/drawing';
import { countPoints } from '@domain/shape/countPoints';
import type { Stroke } from '@domain/shape/types';
import { selectRequiredProject } from '@store/selectors/selectRequiredProject';
import {
  drawingEdited,
  drawingRedone,
  drawingUndone,
  selectRedoTarget,
  selectUndoTarget,
} from '@store/slices/editorHistorySlice';
import { noticeShown } from '@store/slices/noticeSlice';
import { projectEdited } from '@store/slices/projectsSlice';
import type { AppThunk } from '@store/types';

type HistoryActionCreator = typeof drawingEdited | typeof drawingUndone | typeof drawingRedone;

function commitChanges(
  projectId: string,
  changes: Partial<Drawing>,
  createHistoryAction: HistoryActionCreator
): AppThunk {
  return (dispatch, getState) => {
    const project = selectRequiredProject(getState(), projectId);
    dispatch(createHistoryAction(invertDrawingChanges(project, changes)));
    dispatch(projectEdited(projectId, applyDrawingChanges(project, changes)));
  };
}

/** Applies `changes` as one undo step, or refuses them with a notice past the point limit. */
export function editDrawing(projectId: string, changes: Partial<Drawing>): AppThunk {
  return (dispatch, getState) => {
    const { strokes, lassoPoints } = {
      ...selectRequiredProject(getState(), projectId),
      ...changes,
    };
    if (countPoints(strokes) + (lassoPoints?.length ?? 0) > MAX_POINT_COUNT) {
      dispatch(noticeShown({ key: 'editor.notice.pointLimit' }));
      return;
    }
    dispatch(commitChanges(projectId, changes, drawingEdited));
  };
}

export function appendStrokes(projectId: string, strokes: Stroke[]): AppThunk {
  return (dispatch, getState) => {
    const project = selectRequiredProject(getState(), projectId);
    dispatch(editDrawing(projectId, { strokes: [...project.strokes, ...strokes] }));
  };
}

/** Starts over with `drawing`; the fields that it leaves out return to their defaults. */
export function replaceDrawing(projectId: string, drawing: Partial<Drawing>): AppThunk {
  return editDrawing(projectId, { ...BLANK_DRAWING, ...drawing });
}

export function undoDrawingEdit(projectId: string): AppThunk {
  return (dispatch, getState) => {
    const changes = selectUndoTarget(getState());
    if (changes) dispatch(commitChanges(projectId, changes, drawingUndone));
  };
}

export function redoDrawingEdit(projectId: string): AppThunk {
  return (dispatch, getState) => {
    const changes = selectRedoTarget(getState());
    if (changes) dispatch(commitChanges(projectId, changes, drawingRedone));
  };
}

export function applyGesture(
  projectId: string,
  tool: CanvasTool,
  points: Point[],
  scale: number
): AppThunk {
  return (dispatch, getState) => {
    const { strokes } = selectRequiredProject(getState(), projectId);
    const changes = buildGestureChanges(strokes, tool, points, scale);
    if (changes) dispatch(editDrawing(projectId, changes));
  };
}
