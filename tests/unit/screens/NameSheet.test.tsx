import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { createMemoryServices } from '@dev/memory/createMemoryServices';
import { buildProject } from '@tests/support/buildProject';
import {
  layOutView,
  pressButton,
  readPenLines,
  renderBlankCanvas,
  renderEditor,
} from '@tests/support/renderApp';

const PROMPT = 'A name, an age or a greeting: the letters become your maze.';
const WARNING = 'The name replaces your drawing. Undo brings it back.';

async function openSheet() {
  await pressButton('Name');
  await screen.findByText(PROMPT);
}

function getField() {
  return screen.getByLabelText('Name or word');
}

async function waitUntilSheetCloses() {
  await waitForElementToBeRemoved(() => screen.getByText('Type a name'));
}

async function applyName(name: string) {
  fireEvent.changeText(getField(), name);
  fireEvent.press(screen.getByRole('button', { name: 'Use it' }));
  await waitUntilSheetCloses();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('on a blank canvas', () => {
  beforeEach(async () => {
    await renderBlankCanvas();
    await openSheet();
  });

  it('does not warn about replacing a drawing', () => {
    expect(screen.queryByText(WARNING)).toBeNull();
  });

  it('previews the name as it is typed', () => {
    fireEvent.changeText(getField(), 'Zoe\u0308');

    expect(screen.getByRole('img', { name: 'Preview of Zoë' })).toBeOnTheScreen();
  });

  it('draws the name with its letters connected', async () => {
    await applyName('EMMA');

    expect(await screen.findByText('Looking good! Paths connect the parts.')).toBeVisible();
  });

  it('applies the name from the keyboard', async () => {
    fireEvent.changeText(getField(), '7');
    fireEvent(getField(), 'submitEditing');
    await waitUntilSheetCloses();

    expect(await screen.findByRole('button', { name: 'Next' })).toBeEnabled();
  });

  it.each([
    ['only spaces', '  '],
    ['25 characters', 'A'.repeat(25)],
    ['a missing character', 'Mia 花'],
  ])('cannot apply %s', (_, text) => {
    fireEvent.changeText(getField(), text);

    expect(screen.getByRole('button', { name: 'Use it' })).toBeDisabled();
  });

  it('states the length limit', () => {
    fireEvent.changeText(getField(), 'A'.repeat(25));

    expect(screen.getByText('Use at most 24 characters.')).toBeOnTheScreen();
  });

  it('counts a decomposed accent as part of its letter', () => {
    fireEvent.changeText(getField(), 'e\u0301'.repeat(24));

    expect(screen.getByRole('button', { name: 'Use it' })).toBeEnabled();
  });

  it('names the missing characters', () => {
    fireEvent.changeText(getField(), 'Mia 花🎂');

    expect(screen.getByText(/doesn’t have “花 🎂”/)).toBeOnTheScreen();
  });

  it('offers the brush for a missing character', async () => {
    fireEvent.changeText(getField(), '花');
    fireEvent.press(screen.getByRole('button', { name: 'Use brush' }));
    await waitUntilSheetCloses();

    expect(await screen.findByRole('radio', { name: 'Brush' })).toBeChecked();
  });

  it('keeps the typed text when it is dismissed', async () => {
    fireEvent.changeText(getField(), 'Maximilian');
    const [scrim] = screen.getAllByRole('button', { name: 'Close' });
    fireEvent.press(scrim);
    await waitUntilSheetCloses();
    await pressButton('Name');

    expect(getField()).toHaveDisplayValue('Maximilian');
  });

  it('gives the name to the project', async () => {
    await applyName('Emma');

    expect(await screen.findByText('Emma')).toBeVisible();
  });

  it('corrects the project’s name along with the drawing', async () => {
    await applyName('Ema');
    await pressButton('Name');
    await applyName('Emma');

    expect(await screen.findByText('Emma')).toBeVisible();
  });
});

describe('on a drawing', () => {
  beforeEach(async () => {
    await renderEditor(buildProject({ name: 'Class 2' }));
    await pressButton('Edit shape');
    await layOutView('editor-preview', 1000, 1000);
  });

  it('warns that the name replaces it', async () => {
    await openSheet();

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  it('replaces it as one undo step', async () => {
    const originalLines = readPenLines();
    await openSheet();
    await applyName('Emma');
    expect(readPenLines()).not.toBe(originalLines);

    await pressButton('Undo');

    expect(readPenLines()).toBe(originalLines);
  });

  it('keeps a project name that the user chose', async () => {
    await openSheet();
    await applyName('Emma');

    expect(await screen.findByText('Class 2')).toBeVisible();
  });

  it('selects the pen afterwards', async () => {
    fireEvent.press(screen.getByRole('radio', { name: 'Eraser' }));
    await openSheet();
    await applyName('Emma');

    expect(await screen.findByRole('radio', { name: 'Pen' })).toBeChecked();
  });
});

it('offers a retry when the font cannot be read', async () => {
  const services = createMemoryServices();
  await renderBlankCanvas(services);
  jest.spyOn(services.fonts, 'readBuffer').mockRejectedValueOnce(new Error('Read failed.'));
  await pressButton('Name');
  await screen.findByText('The letters didn’t load.');

  await pressButton('Retry');

  expect(await screen.findByText(PROMPT)).toBeOnTheScreen();
});
