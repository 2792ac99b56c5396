import { getCellCenter } from '@domain/maze/getCellCenter';
import { selectMaze } from '@store/selectors/mazeSelectors';
import {
  editMazeSettings,
  moveMarker,
  regenerateMaze,
  undoRegenerate,
} from '@store/thunks/mazeThunks';
import { buildProject } from '@tests/support/buildProject';
import { createProjectStore } from '@tests/support/createProjectStore';

const PROJECT = buildProject();
const { id } = PROJECT;
const MARKERS = { start: { col: 20, row: 20 }, goal: { col: 25, row: 25 } };

describe('Regenerate', () => {
  it('changes the walls', () => {
    const { dispatch, getProject } = createProjectStore(PROJECT);

    dispatch(regenerateMaze(id));

    expect(selectMaze(getProject()).walls).not.toEqual(selectMaze(PROJECT).walls);
  });

  it('can be undone as often as it was done', () => {
    const { dispatch, getProject } = createProjectStore(PROJECT);
    dispatch(regenerateMaze(id));
    dispatch(regenerateMaze(id));

    dispatch(undoRegenerate(id));
    dispatch(undoRegenerate(id));

    expect(getProject().seed).toBe(PROJECT.seed);
  });
});

describe('moveMarker', () => {
  it('stores both markers', () => {
    const { dispatch, getProject } = createProjectStore(PROJECT);

    dispatch(moveMarker(id, 'start', { x: 25.9, y: 25.1 }));

    expect(getProject().settings).toMatchObject({
      start: { col: 25, row: 25 },
      goal: selectMaze(PROJECT).goal,
    });
  });

  it.each([
    ['outside the shape', { x: 1, y: 1 }],
    ['outside the canvas', { x: -25, y: 26 }],
    ['on the other marker', getCellCenter(selectMaze(PROJECT).goal)],
  ])('refuses a point %s', (_description, point) => {
    const { dispatch, getProject } = createProjectStore(PROJECT);

    expect(dispatch(moveMarker(id, 'start', point))).toBe(false);
    expect(getProject()).toEqual(PROJECT);
  });
});

describe('dragged markers', () => {
  it.each([
    ['Regenerate', regenerateMaze(id)],
    ['an algorithm switch', editMazeSettings(id, { algorithm: 'wilson' })],
    ['a new wall colour', editMazeSettings(id, { wallColor: '#BE185D' })],
  ])('survive %s', (_description, edit) => {
    const { dispatch, getProject } = createProjectStore(buildProject({ settings: MARKERS }));

    dispatch(edit);

    expect(selectMaze(getProject())).toMatchObject(MARKERS);
  });

  it.each([{ difficulty: 'hard' }, { cellSize: 19 }])('are reset by %j', changes => {
    const { dispatch, getProject } = createProjectStore(buildProject({ settings: MARKERS }));

    dispatch(editMazeSettings(id, changes));

    expect(getProject().settings).toMatchObject({ start: null, goal: null });
  });
});

it('switches to a colour background when a background colour is picked', () => {
  const { dispatch, getProject } = createProjectStore(PROJECT);

  dispatch(editMazeSettings(id, { backgroundColor: '#DBEAFE' }));

  expect(getProject().settings.background).toBe('color');
});
