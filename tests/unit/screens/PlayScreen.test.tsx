import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, type AppStateStatus } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { CellCoordinate } from '@domain/maze/types';
import { advanceToJunction } from '@domain/play/advanceToJunction';
import { getAdjacentCell, getDirection, isOpen, MOVE_DIRECTIONS } from '@domain/play/directions';
import { buildCellLineData } from '@rendering/maze/drawCellLine';
import { drawWalls } from '@rendering/maze/drawWalls';
import { drawPlayerLine } from '@rendering/play/drawPlayerLine';
import { selectMaze } from '@store/selectors/mazeSelectors';
import { buildProject } from '@tests/support/buildProject';
import { buildProjectRecord } from '@tests/support/buildProjectRecord';
import { layOutView, pressButton, renderEditor } from '@tests/support/renderApp';
import { dragFinger } from '@tests/support/viewportTouches';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.mock('@rendering/maze/drawWalls', () => ({
  drawWalls: jest.fn(jest.requireActual('@rendering/maze/drawWalls').drawWalls),
}));
jest.mock('@rendering/play/drawPlayerLine', () => {
  const actual = jest.requireActual('@rendering/play/drawPlayerLine');
  return { ...actual, drawPlayerLine: jest.fn(actual.drawPlayerLine) };
});

const PROJECT = buildProject({ settings: { cellSize: 40 } });
const MAZE = selectMaze(PROJECT)!;
const { solution } = MAZE;
const FIRST_DIRECTION = getDirection(solution[0], solution[1]);
const WALL_DIRECTION = MOVE_DIRECTIONS.find(direction => !isOpen(MAZE, MAZE.start, direction))!;

// Cells are over 24 pt wide on the tablet, and under it on the phone.
const TABLET_WIDTH = 820;
const PHONE_WIDTH = 390;
/** Long enough for the pointer events to be handled, and shorter than a tick of the timer. */
const INPUT_DELAY_MS = 50;

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderPlay(width = TABLET_WIDTH) {
  const services = await renderEditor(PROJECT);
  await pressButton('Play');
  await layOutView('play-board', width, 1000);
  return services;
}

function getLayer(testID: string) {
  return within(screen.getByTestId('play-board')).getByTestId(testID);
}

function readPathData(testID: string): string {
  return getLayer(testID).findAllByType(Path)[0].props.d;
}

/** Drags through the centres of `cells`, on the fitted tablet view. */
async function traceCells(cells: CellCoordinate[]) {
  const { minX, minY, vbWidth } = getLayer('player-line').props;
  const scale = TABLET_WIDTH / vbWidth;
  await dragFinger(
    cells.map(({ col, row }) => ({ x: (col + 0.5 - minX) * scale, y: (row + 0.5 - minY) * scale }))
  );
  await advanceTime(INPUT_DELAY_MS);
}

async function solveMaze() {
  await traceCells(solution);
  await advanceTime(1000);
}

function changeAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.filter(([type]) => type === 'change').forEach(([, notify]) => notify(status)));
}

async function pressAndroidBack() {
  const [, handleBack] = jest.mocked(BackHandler.addEventListener).mock.lastCall!;
  await act(async () => handleBack({ type: 'hardwareBackPress', timeStamp: 0 }));
}

function showArrowPad() {
  fireEvent.press(screen.getByRole('switch', { name: 'Arrow buttons' }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(BackHandler, 'addEventListener');
  jest.mocked(useReducedMotion).mockReturnValue(false);
});
afterEach(() => jest.useRealTimers());

describe('tracing', () => {
  it('draws the line through the traced cells', async () => {
    await renderPlay();
    await traceCells(solution.slice(0, 9));
    expect(readPathData('player-line')).toBe(buildCellLineData(solution.slice(0, 9)));
  });

  it('does not draw the walls again', async () => {
    await renderPlay();
    jest.mocked(drawWalls).mockClear();
    await traceCells(solution.slice(0, 9));
    expect(drawWalls).not.toHaveBeenCalled();
  });

  it('does not draw the line again for a move that changes no cell', async () => {
    await renderPlay();
    jest.mocked(drawPlayerLine).mockClear();
    await traceCells([MAZE.start, getAdjacentCell(MAZE.start, WALL_DIRECTION)]);
    expect(drawPlayerLine).not.toHaveBeenCalled();
  });

  it('plays one haptic for a wall contact', async () => {
    const { haptics } = await renderPlay();
    const behindWall = getAdjacentCell(MAZE.start, WALL_DIRECTION);
    await traceCells([MAZE.start, behindWall, behindWall, behindWall]);
    expect(haptics.impactCount).toBe(1);
  });

  it('removes the instruction at the first move', async () => {
    await renderPlay();
    const instruction = screen.getByText('Trace from the green dot to the star.');
    await traceCells(solution.slice(0, 2));
    expect(instruction).not.toBeOnTheScreen();
  });
});

describe('the timer', () => {
  it('counts from the first move', async () => {
    await renderPlay();
    await advanceTime(3000);
    await traceCells(solution.slice(0, 2));
    await advanceTime(1000);
    expect(screen.getByRole('timer', { name: 'Time: 0:01' })).toBeOnTheScreen();
  });

  it('does not count time in the background', async () => {
    await renderPlay();
    await traceCells(solution.slice(0, 2));
    changeAppState('background');
    await advanceTime(5000);
    changeAppState('active');
    await advanceTime(1000);
    expect(screen.getByRole('timer', { name: 'Time: 0:01' })).toBeOnTheScreen();
  });

  it('does not draw the line again when it ticks', async () => {
    await renderPlay();
    await traceCells(solution.slice(0, 2));
    jest.mocked(drawPlayerLine).mockClear();
    await advanceTime(2000);
    expect(drawPlayerLine).not.toHaveBeenCalled();
  });
});

describe('Hint', () => {
  it('shows the solution until 3 s have passed', async () => {
    await renderPlay();
    await pressButton('Hint');
    await advanceTime(2900);
    expect(readPathData('maze-solution')).toBe(buildCellLineData(solution));
  });

  it('hides the solution after 3 s', async () => {
    await renderPlay();
    await pressButton('Hint');
    await advanceTime(3000);
    expect(screen.queryByTestId('maze-solution')).toBeNull();
  });

  it('announces the next step', async () => {
    await renderPlay();
    await pressButton('Hint');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Go ${FIRST_DIRECTION}`
    );
  });
});

describe('the view', () => {
  it('has a pulsing goal', async () => {
    await renderPlay();
    expect(screen.getByTestId('goal-pulse')).toBeOnTheScreen();
  });

  it('shows a dense maze whole at first', async () => {
    await renderPlay(PHONE_WIDTH);
    expect(screen.getByRole('button', { name: 'Zoom to your line' })).toBeOnTheScreen();
  });

  it('then zooms a dense maze', async () => {
    await renderPlay(PHONE_WIDTH);
    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Fit to screen' })).toBeEnabled();
  });

  it('does not zoom a maze with large cells', async () => {
    await renderPlay();
    await advanceTime(2000);
    expect(screen.getByRole('button', { name: 'Fit to screen' })).toBeDisabled();
  });
});

describe('the arrow pad', () => {
  it('moves the line to the next junction', async () => {
    await renderPlay();
    showArrowPad();
    await pressButton(`Go ${FIRST_DIRECTION}`);
    const expectedPath = advanceToJunction(MAZE, [MAZE.start], FIRST_DIRECTION);
    expect(readPathData('player-line')).toBe(buildCellLineData(expectedPath));
  });

  it('disables an arrow that faces a wall', async () => {
    await renderPlay();
    showArrowPad();
    expect(screen.getByRole('button', { name: `Go ${WALL_DIRECTION}` })).toBeDisabled();
  });

  it('announces where the line can go', async () => {
    await renderPlay();
    showArrowPad();
    await pressButton(`Go ${FIRST_DIRECTION}`);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^You can go \w+ or \w+\. The way back is \w+\.$/)
    );
  });
});

describe('Restart and Close', () => {
  it('restart a short line at once', async () => {
    await renderPlay();
    await traceCells(solution.slice(0, 9));
    await pressButton('Restart');
    expect(readPathData('player-line')).toBe(buildCellLineData([MAZE.start]));
  });

  it('keep a long line when the question is cancelled', async () => {
    await renderPlay();
    await traceCells(solution.slice(0, 60));
    await pressButton('Restart');
    await pressButton('Cancel');
    await advanceTime(500);
    expect(readPathData('player-line')).toBe(buildCellLineData(solution.slice(0, 60)));
  });

  it('restart a long line when the question is confirmed', async () => {
    await renderPlay();
    await traceCells(solution.slice(0, 60));
    await pressButton('Restart');
    await pressButton('Start over');
    await advanceTime(500);
    expect(readPathData('player-line')).toBe(buildCellLineData([MAZE.start]));
  });

  it('leave a long line when the question is confirmed', async () => {
    await renderPlay();
    await traceCells(solution.slice(0, 60));
    await pressButton('Close');
    await pressButton('Leave');
    expect(screen.queryByTestId('play-board')).toBeNull();
  });
});

describe('the result', () => {
  it('shows the time from the first move to the goal', async () => {
    await renderPlay();
    await traceCells(solution.slice(0, 2));
    await advanceTime(2000);
    await traceCells(solution.slice(1));
    await advanceTime(2000);
    expect(screen.getByTestId('result-time')).toHaveTextContent('0:02');
  });

  it('is announced', async () => {
    await renderPlay();
    await solveMaze();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Solved! Your time is 0:00.'
    );
  });

  it('comes once when the finger overshoots the goal and returns to it', async () => {
    const { haptics } = await renderPlay();
    const direction = getDirection(solution[solution.length - 2], MAZE.goal);
    const pastGoal = getAdjacentCell(MAZE.goal, direction);
    await traceCells([...solution.slice(0, -1), pastGoal, ...solution.slice(-3)]);
    await traceCells(solution.slice(-2));
    expect(haptics.successCount).toBe(1);
  });

  it('has confetti', async () => {
    await renderPlay();
    await solveMaze();
    expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('stays open when the scrim is tapped', async () => {
    await renderPlay();
    await solveMaze();
    fireEvent.press(screen.getByTestId('modal-backdrop'));
    expect(screen.getByText('Solved!')).toBeOnTheScreen();
  });

  it('starts the same maze again on Replay', async () => {
    await renderPlay();
    const walls = readPathData('maze-walls');
    await solveMaze();
    await pressButton('Replay');
    expect([readPathData('maze-walls'), readPathData('player-line')]).toEqual([
      walls,
      buildCellLineData([MAZE.start]),
    ]);
  });

  it('plays different walls on Another maze', async () => {
    await renderPlay();
    const walls = readPathData('maze-walls');
    await solveMaze();
    await pressButton('Another maze');
    expect(readPathData('maze-walls')).not.toBe(walls);
  });

  it('leaves the saved project unchanged on Another maze', async () => {
    const { keyValueStore } = await renderPlay();
    await solveMaze();
    await pressButton('Another maze');
    await advanceTime(2000);
    const [key, record] = buildProjectRecord(PROJECT);
    expect(JSON.parse((await keyValueStore.getItem(key))!).seed).toBe(JSON.parse(record).seed);
  });

  it.each([
    ['Back', () => pressButton('Back')],
    ["Android's back button", pressAndroidBack],
  ])('returns to the Editor on %s', async (_, goBack) => {
    await renderPlay();
    await solveMaze();
    await goBack();
    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });
});

describe('with reduced motion', () => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(true));

  it('the goal does not pulse', async () => {
    await renderPlay();
    expect(screen.queryByTestId('goal-pulse')).toBeNull();
  });

  it('the result has no confetti', async () => {
    await renderPlay();
    await solveMaze();
    expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
  });
});
