import { fireEvent, screen } from '@testing-library/react-native';

import { buildProject } from '@tests/support/buildProject';
import { pressButton, renderEditor } from '@tests/support/renderApp';
import { buildCirclePoints, buildPenStroke, buildRectPoints } from '@tests/support/shapes';

function getSlider() {
  return screen.getByTestId('slider', { includeHiddenElements: true });
}

function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('navigation', () => {
  beforeEach(() => renderEditor(buildProject()));

  it('opens a project with a maze on the Maze step', () => {
    expect(screen.getByText('Step 2 of 2 · Maze')).toBeVisible();
  });

  it('reaches the Shape step in one tap', async () => {
    await pressButton('Edit shape');

    expect(screen.getByText('Step 1 of 2 · Shape')).toBeVisible();
  });

  it('goes back from the Shape step to the Maze step that it opened on', async () => {
    await pressButton('Edit shape');

    await pressButton('Back');

    expect(screen.getByText('Step 2 of 2 · Maze')).toBeVisible();
  });
});

describe('settings', () => {
  beforeEach(() => renderEditor(buildProject()));

  it('shows the solution on request', () => {
    fireEvent.press(screen.getByRole('switch', { name: 'Show solution' }));

    expect(screen.getByTestId('maze-solution')).toBeOnTheScreen();
  });

  it('shows the cell count and the passage width on the default paper', () => {
    expect(screen.getByText(/^9\d\d cells · \d\.\d mm paths on A4$/)).toBeVisible();
  });

  it('gives more cells at the right end of the complexity slider', async () => {
    const slider = getSlider();

    fireEvent(slider, 'valueChange', slider.props.maximumValue);

    expect(await screen.findByText(/^2\d,\d\d\d cells/)).toBeVisible();
  });

  it('steps a slider for a screen reader', () => {
    openTab('Walls');
    const slider = screen.getByRole('adjustable', { name: 'Wall thickness' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(slider).toHaveAccessibilityValue({ text: '4' });
  });

  it('offers to go back after Regenerate', async () => {
    await pressButton('Regenerate');

    expect(screen.getByRole('button', { name: 'Back to the previous maze' })).toBeEnabled();
  });

  it('offers no photo background without a photo', () => {
    openTab('Background');

    expect(screen.queryByRole('radio', { name: 'Photo' })).toBeNull();
  });

  it('keeps the preview on screen while the colour picker is open', () => {
    openTab('Walls');

    fireEvent.press(screen.getByRole('radio', { name: 'Custom color' }));

    expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
    expect(screen.getByTestId('maze-preview')).toBeVisible();
  });
});

describe('notices', () => {
  it('warns of low contrast', async () => {
    await renderEditor(buildProject({ settings: { wallColor: '#FDE047' } }));

    expect(screen.getByText('The walls are hard to see on this background.')).toBeVisible();
  });

  it('names the 40,000-cell limit', async () => {
    const strokes = [buildPenStroke(buildRectPoints(20, 20, 960, 960))];

    await renderEditor(buildProject({ strokes, settings: { cellSize: 4 } }));

    expect(screen.getByText(/a maze has at most 40,000/)).toBeVisible();
  });

  it('names the 200-cell limit at the left end of the complexity slider', async () => {
    const strokes = [buildPenStroke(buildCirclePoints(500, 500, 220))];
    await renderEditor(buildProject({ strokes }));

    fireEvent(getSlider(), 'valueChange', 0);

    expect(await screen.findByText(/a maze needs at least 200/)).toBeVisible();
  });

  it('connects the parts that are left out', async () => {
    const circles = [buildCirclePoints(300, 500, 220), buildCirclePoints(800, 500, 120)];
    await renderEditor(buildProject({ strokes: circles.map(buildPenStroke) }));

    await pressButton('Connect them');

    expect(screen.queryByText('Parts of your drawing are left out.')).toBeNull();
  });
});
