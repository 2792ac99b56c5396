import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { buildProject } from '@tests/support/buildProject';
import {
  layOutView,
  pressButton,
  readPenLines,
  renderBlankCanvas,
  renderEditor,
} from '@tests/support/renderApp';

const WARNING = 'The shape replaces your drawing. Undo brings it back.';

/** Presses the first button named `name` and waits for the sheet to close. */
async function closeSheetWith(name: string) {
  const [button] = await screen.findAllByRole('button', { name });
  fireEvent.press(button);
  await waitForElementToBeRemoved(() => screen.getByText('Pick a shape'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('on a blank canvas', () => {
  beforeEach(async () => {
    await renderBlankCanvas();
    await pressButton('Shapes');
  });

  it('does not warn about replacing a drawing', async () => {
    await screen.findByText('Pick a shape');

    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('inserts a shape with one tap', async () => {
    await closeSheetWith('Dinosaur');

    expect(await screen.findByRole('button', { name: 'Next' })).toBeEnabled();
  });
});

describe('on a drawing', () => {
  beforeEach(async () => {
    await renderEditor(buildProject());
    await pressButton('Edit shape');
    await layOutView('editor-preview', 1000, 1000);
  });

  it('warns that the shape replaces it', async () => {
    await pressButton('Shapes');

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it('keeps it when the sheet is dismissed', async () => {
    const originalLines = readPenLines();
    await pressButton('Shapes');
    await closeSheetWith('Close');

    expect(readPenLines()).toBe(originalLines);
  });

  it('replaces it as one undo step', async () => {
    const originalLines = readPenLines();
    await pressButton('Shapes');
    await closeSheetWith('Rocket');
    expect(readPenLines()).not.toBe(originalLines);

    await pressButton('Undo');

    expect(readPenLines()).toBe(originalLines);
  });

  it('selects the pen afterwards', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Eraser' }));
    await pressButton('Shapes');
    await closeSheetWith('Rocket');

    expect(await screen.findByRole('radio', { name: 'Pen' })).toBeChecked();
  });
});
