import { MAX_POINT_COUNT } from '@config/limits';
import { editorOpened, selectUndoTarget } from '@store/slices/editorHistorySlice';
import { selectNotice } from '@store/slices/noticeSlice';
import {
  appendStrokes,
  editDrawing,
  redoDrawingEdit,
  replaceDrawing,
  undoDrawingEdit,
} from '@store/thunks/drawingThunks';
import { editMazeSettings } from '@store/thunks/mazeThunks';
import { buildProject } from '@tests/support/buildProject';
import { createProjectStore } from '@tests/support/createProjectStore';
import { buildCirclePoints, buildPenStroke } from '@tests/support/shapes';

const PROJECT = buildProject();
const { id } = PROJECT;
const CIRCLE = buildPenStroke(buildCirclePoints(500, 400, 80));

describe('undo', () => {
  it.each([
    ['a stroke', appendStrokes(id, [CIRCLE])],
    ['several strokes added together', appendStrokes(id, [CIRCLE, CIRCLE])],
    ['Clear', replaceDrawing(id, {})],
    ['an area change', editDrawing(id, { areaMode: 'lasso', lassoPoints: CIRCLE.points })],
    ['a replacement', replaceDrawing(id, { strokes: [CIRCLE], cellSize: 6 })],
  ])('reverts %s in one step', (_description, edit) => {
    const { dispatch, getProject } = createProjectStore(PROJECT);

    dispatch(edit);
    dispatch(undoDrawingEdit(id));

    expect(getProject()).toEqual({ ...PROJECT, updatedAt: expect.any(String) });
  });

  it('keeps a complexity that was set after the stroke', () => {
    const { dispatch, getProject } = createProjectStore(PROJECT);
    dispatch(appendStrokes(id, [CIRCLE]));
    dispatch(editMazeSettings(id, { cellSize: 10 }));

    dispatch(undoDrawingEdit(id));

    expect(getProject().settings.cellSize).toBe(10);
  });
});

describe('after Clear', () => {
  function clearAndReopen(openedIds) {
    const store = createProjectStore(PROJECT);
    store.dispatch(editorOpened(id));
    store.dispatch(replaceDrawing(id, {}));
    openedIds.forEach(openedId => store.dispatch(editorOpened(openedId)));
    return store;
  }

  it('undoes it when the same project is opened again', () => {
    const { dispatch, getProject } = clearAndReopen([id]);

    dispatch(undoDrawingEdit(id));

    expect(getProject().strokes).toEqual(PROJECT.strokes);
  });

  it('has nothing to undo in another project', () => {
    const { getState } = clearAndReopen(['other-project']);

    expect(selectUndoTarget(getState())).toBeUndefined();
  });
});

describe('redo', () => {
  it('applies an undone edit again', () => {
    const { dispatch, getProject } = createProjectStore(PROJECT);
    dispatch(appendStrokes(id, [CIRCLE]));
    dispatch(undoDrawingEdit(id));

    dispatch(redoDrawingEdit(id));

    expect(getProject().strokes).toEqual([...PROJECT.strokes, CIRCLE]);
  });

  it('does nothing after a new edit', () => {
    const { dispatch, getProject } = createProjectStore(PROJECT);
    dispatch(appendStrokes(id, [CIRCLE]));
    dispatch(undoDrawingEdit(id));
    dispatch(editDrawing(id, { areaMode: 'rect' }));

    dispatch(redoDrawingEdit(id));

    expect(getProject().strokes).toEqual(PROJECT.strokes);
  });
});

it('resets dragged markers when the shape changes', () => {
  const settings = { start: { col: 20, row: 20 }, goal: { col: 25, row: 25 } };
  const { dispatch, getProject } = createProjectStore(buildProject({ settings }));

  dispatch(appendStrokes(id, [CIRCLE]));

  expect(getProject().settings).toMatchObject({ start: null, goal: null });
});

describe('a stroke past the point limit', () => {
  const oversizedStroke = buildPenStroke(Array(MAX_POINT_COUNT).fill({ x: 1, y: 1 }));

  it('leaves the drawing as it was', () => {
    const { dispatch, getProject } = createProjectStore(PROJECT);

    dispatch(appendStrokes(id, [oversizedStroke]));

    expect(getProject()).toEqual(PROJECT);
  });

  it('shows a notice', () => {
    const { dispatch, getState } = createProjectStore(PROJECT);

    dispatch(appendStrokes(id, [oversizedStroke]));

    expect(selectNotice(getState())).toEqual({ key: 'editor.notice.pointLimit' });
  });
});
