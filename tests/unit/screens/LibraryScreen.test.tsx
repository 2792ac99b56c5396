import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, StatusBar } from 'react-native';

import { createMemoryFileStore } from '@dev/memory/createMemoryFileStore';
import { createMemoryServices } from '@dev/memory/createMemoryServices';
import * as mazeBuilder from '@domain/maze/buildMaze';
import { createThumbnailName } from '@storage/projectFiles';
import { buildProject } from '@tests/support/buildProject';
import { layOutView, pressButton, renderApp, renderEditor } from '@tests/support/renderApp';
import { HEART_POINTS } from '@tests/support/shapes';
import {
  blockNextCall,
  buildPhotoProject,
  createStoredServices,
  readStoredRecord,
  STORAGE_FULL_ERROR,
} from '@tests/support/storage';
import { dragFinger } from '@tests/support/viewportTouches';

import { App } from '../../../App';

const HEART = buildProject({ id: 'heart' });
const SHAPE_STEP = 'Step 1 of 2 · Shape';

const getCardLabels = () =>
  screen.getAllByRole('button', { name: /, Edited/ }).map(card => card.props.accessibilityLabel);

const findThumbnailUri = async () =>
  (await screen.findByTestId('project-thumbnail')).props.source[0].uri;

const waitUntilAbsent = text => waitFor(() => expect(screen.queryByText(text)).toBeNull());

async function chooseMenuItem(name) {
  await pressButton('Options for Heart');
  await pressButton(name);
  await waitUntilAbsent('Duplicate');
}

async function renderWithRecord(text) {
  const services = createMemoryServices();
  services.keyValueStore.items.set('project:other', text);
  return renderApp([HEART], services);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 10, 12) }));

afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('launch', () => {
  it('shows a loading state, and no empty state, until the projects are read', async () => {
    const services = createMemoryServices();
    blockNextCall(services.keyValueStore, 'getAllKeys');

    await renderApp([], services);

    expect(screen.getByRole('progressbar', { name: 'Loading your mazes' })).toBeOnTheScreen();
    expect(screen.queryByText('No mazes yet')).toBeNull();
  });

  it('loads the projects on Retry after a failure', async () => {
    const services = createMemoryServices();
    jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await renderApp([HEART], services);

    await pressButton('Retry');

    expect(await screen.findByText('Heart')).toBeOnTheScreen();
  });

  it('opens a photo that was picked while Android destroyed the activity', async () => {
    const services = createMemoryServices();
    services.photos.pendingPhoto = services.photos.pickedPhoto;

    render(<App services={services} />);

    expect(await screen.findByText(SHAPE_STEP)).toBeOnTheScreen();
  });

  describe('with 500 projects', () => {
    const buildMaze = jest.spyOn(mazeBuilder, 'buildMaze');

    beforeEach(async () => {
      const services = createMemoryServices();
      const projects = Array.from({ length: 500 }, (_, index) => {
        const project = buildProject({ id: `${index}` });
        project.thumbnailUri = createThumbnailName(project);
        services.documentFiles.files.set(project.thumbnailUri, '');
        return project;
      });
      await renderApp(projects, services);
      await screen.findAllByTestId('project-thumbnail');
      await act(() => jest.advanceTimersByTimeAsync(1000));
    });

    it('builds no maze', () => {
      expect(buildMaze).not.toHaveBeenCalled();
    });

    it('mounts only the first cards', () => {
      expect(screen.getAllByText('Heart').length).toBeLessThan(50);
    });
  });
});

describe('cards', () => {
  const buildEditedProject = (name, ...date) =>
    buildProject({ id: name, name, strokes: [], updatedAt: new Date(...date).toISOString() });

  it('are ordered by their last edit, which they show', async () => {
    await renderApp([
      buildEditedProject('C', 2027, 0, 4),
      buildEditedProject('A', 2027, 0, 10, 0, 1),
      buildEditedProject('D', 2026, 11, 28),
      buildEditedProject('B', 2027, 0, 9, 23, 59),
    ]);
    await screen.findByText('A');

    expect(getCardLabels()).toEqual([
      'A, Edited today',
      'B, Edited yesterday',
      'C, Edited Jan 4',
      'D, Edited Dec 28, 2026',
    ]);
  });

  it.each([
    ['de', 'Bearbeitet 4. Jan.'],
    ['es', 'Editado el 4 ene'],
    ['fr', 'Modifié le 4 janv.'],
    ['ja', '1月4日に編集'],
  ])('show the date in the language %s', async (language, expected) => {
    const services = createMemoryServices();
    services.deviceInfo.languageCodes = [language];

    await renderApp([buildEditedProject('A', 2027, 0, 4)], services);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('rebuild a missing thumbnail', async () => {
    const services = await renderApp([{ ...HEART, thumbnailUri: createThumbnailName(HEART) }]);

    const uri = await findThumbnailUri();

    const [name] = await services.documentFiles.listNames();
    expect(uri).toBe(`memory://documents/${name}`);
  });

  it('show the photo of a project with no strokes, also from a moved app directory', async () => {
    const { keyValueStore, documentFiles } = createStoredServices([
      buildPhotoProject({ strokes: [] }),
    ]);
    const movedFiles = createMemoryFileStore('moved');
    documentFiles.files.forEach((content, name) => movedFiles.files.set(name, content));

    await renderApp([], createMemoryServices({ keyValueStore, documentFiles: movedFiles }));

    expect(await findThumbnailUri()).toBe('memory://moved/cat.photo.jpg');
  });

  it('open their menu on a long press', async () => {
    await renderApp([HEART]);

    fireEvent(await screen.findByText('Heart'), 'longPress');

    expect(await screen.findByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });
});

describe('an unreadable project', () => {
  it.each([
    ['{', /^This maze couldn’t be read/],
    ['{"schemaVersion":2}', /Update the app to open it/],
  ])('explains the record %s', async (text, expected) => {
    await renderWithRecord(text);

    fireEvent.press(await screen.findByText('Unreadable maze'));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('is kept untouched while another project is edited', async () => {
    const services = await renderWithRecord('{');
    fireEvent.press(await screen.findByText('Heart'));

    await pressButton('Regenerate');

    await waitFor(() => expect(readStoredRecord(services, 'project:heart').seed).not.toBe(7));
    expect(services.keyValueStore.items.get('project:other')).toBe('{');
  });

  it('can be deleted after a confirmation', async () => {
    const services = await renderWithRecord('{');
    fireEvent.press(await screen.findByText('Unreadable maze'));
    await pressButton('Delete');
    await waitUntilAbsent('Keep it');

    await pressButton('Delete');

    await waitFor(() => expect(services.keyValueStore.items.has('project:other')).toBe(false));
  });
});

describe('a new maze', () => {
  it('starts from the New maze sheet with an unused name', async () => {
    await renderApp([buildProject({ name: 'Maze 1' })]);

    await pressButton('New maze');
    await pressButton('Draw a shape');

    expect(await screen.findByText('Maze 2')).toBeOnTheScreen();
  });

  it('is discarded when it is left blank', async () => {
    await renderApp();
    await pressButton('Draw a shape');

    await pressButton('Back');

    expect(await screen.findByText('No mazes yet')).toBeOnTheScreen();
  });

  it('is listed once it has a stroke', async () => {
    await renderApp();
    await pressButton('Draw a shape');
    await layOutView('editor-preview', 1000, 1000);
    await dragFinger(HEART_POINTS);

    await pressButton('Back');

    await findThumbnailUri();
    expect(getCardLabels()).toEqual(['Maze 1, Edited today']);
  });

  it('shows progress while a photo is imported', async () => {
    const services = await renderApp();
    blockNextCall(services.photos, 'pickPhoto');

    await pressButton('Trace a photo');

    expect(screen.getByRole('button', { name: 'Preparing your photo…' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Draw a shape' })).toBeDisabled();
  });

  it('does not open over a screen that was opened during the import', async () => {
    const services = await renderApp();
    const unblock = blockNextCall(services.photos, 'pickPhoto');
    await pressButton('Trace a photo');
    await pressButton('Open menu');
    await pressButton('Settings');

    await act(async () => unblock());

    expect(services.documentFiles.files.size).toBe(1);
    expect(screen.queryByText(SHAPE_STEP)).toBeNull();
  });

  it('says that storage is full when the photo cannot be written', async () => {
    const services = await renderApp();
    jest.spyOn(services.documentFiles, 'write').mockRejectedValue(STORAGE_FULL_ERROR);

    await pressButton('Trace a photo');

    expect(await screen.findByText(/your storage is full/)).toBeOnTheScreen();
  });
});

describe('the card menu', () => {
  it('renames a project, trimming the name', async () => {
    const services = await renderApp([HEART]);
    await chooseMenuItem('Rename');

    fireEvent.changeText(screen.getByDisplayValue('Heart'), '  For Grandma ');
    await pressButton('Save');

    expect(await screen.findByText('For Grandma')).toBeOnTheScreen();
    expect(readStoredRecord(services, 'project:heart').name).toBe('For Grandma');
  });

  it.each([
    [' ', 'Enter a name.'],
    ['a'.repeat(61), 'Use at most 60 characters.'],
  ])('refuses the name "%s"', async (name, expected) => {
    await renderApp([HEART]);
    await chooseMenuItem('Rename');

    fireEvent.changeText(screen.getByDisplayValue('Heart'), name);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('lists a duplicate first', async () => {
    await renderApp([HEART]);

    await chooseMenuItem('Duplicate');

    expect(getCardLabels()).toEqual(['Heart (copy), Edited today', 'Heart, Edited Jan 4']);
  });

  it('keeps the project when the deletion is cancelled', async () => {
    const services = await renderApp([HEART]);
    await chooseMenuItem('Delete');

    await pressButton('Cancel');

    await waitUntilAbsent('Delete “Heart”?');
    expect(readStoredRecord(services, 'project:heart')).toBeDefined();
  });

  it('shows the empty state once the last project is deleted', async () => {
    await renderApp([HEART]);
    await chooseMenuItem('Delete');

    await pressButton('Delete');

    expect(await screen.findByText('No mazes yet')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  async function regenerateHeart() {
    const services = await renderEditor(HEART);
    const regenerateButton = await screen.findByRole('button', { name: 'Regenerate' });
    await act(async () => fireEvent.press(regenerateButton));
    return services;
  }

  it('happens at once on leaving the Editor', async () => {
    const services = await regenerateHeart();

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Back' })));

    expect(readStoredRecord(services, 'project:heart').seed).not.toBe(HEART.seed);
  });

  it('happens at once on going to the background', async () => {
    const services = await regenerateHeart();

    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
    });

    expect(readStoredRecord(services, 'project:heart').seed).not.toBe(HEART.seed);
  });

  it('draws no thumbnail while the Editor is open', async () => {
    const services = await regenerateHeart();
    const write = jest.spyOn(services.documentFiles, 'write');

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(write).not.toHaveBeenCalled();
  });

  it('reports full storage in the Library until Retry succeeds', async () => {
    const services = await regenerateHeart();
    const setItem = jest.spyOn(services.keyValueStore, 'setItem');
    setItem.mockRejectedValue(STORAGE_FULL_ERROR);
    await pressButton('Back');
    await screen.findByText(/^Not saved: your storage is full/);

    setItem.mockRestore();
    await pressButton('Retry');

    await waitUntilAbsent(/^Not saved/);
    expect(readStoredRecord(services, 'project:heart').seed).not.toBe(HEART.seed);
  });
});

describe('Android’s back button', () => {
  const listeners = [];

  beforeAll(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
      listeners.push(listener);
      return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
    });
  });

  it.each([
    [['Open menu'], 'My mazes'],
    [['New maze'], 'Trace a photo'],
    [['Options for Heart'], 'Duplicate'],
    [['Options for Heart', 'Rename'], 'Rename maze'],
    [['Options for Heart', 'Delete'], 'Delete “Heart”?'],
    [['Options for Unreadable maze'], 'Keep it'],
  ])('closes the overlay of %j', async (buttonNames, overlayText) => {
    await renderWithRecord('{');
    for (const name of buttonNames) await pressButton(name);
    await screen.findByText(overlayText);

    await act(async () => listeners.findLast(listener => listener()));

    await waitUntilAbsent(overlayText);
  });
});

describe('the status bar', () => {
  it('is dark on the light background again after returning from another screen', async () => {
    await renderEditor(HEART);

    await pressButton('Back');

    await screen.findByText('New maze');
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
  });
});
