import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMemoryServices } from '@dev/memory/createMemoryServices';
import { createMemorySharing } from '@dev/memory/createMemorySharing';
import { buildProject } from '@tests/support/buildProject';
import { pressButton } from '@tests/support/renderApp';

import { choose, FREE_STATUS, printMaze, renderSheet } from './renderSheet';

const PDF_FILE = { name: 'Heart.pdf', mimeType: 'application/pdf' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Jest has no layout engine, so each surface is told that it is laid out. */
async function drawCaptureSurface() {
  const surface = await screen.findByTestId('capture-surface', { includeHiddenElements: true });
  fireEvent(surface, 'layout');
  await act(() => jest.advanceTimersByTimeAsync(3000));
}

async function exportPngPair() {
  choose('PNG');
  choose('Puzzle + solution');
  await pressButton('Share / Save');
  await drawCaptureSurface();
  await drawCaptureSurface();
  await screen.findByText('Your files are ready.');
}

async function renderAndroidSheet() {
  const sharing = createMemorySharing({ canSaveToDirectory: true });
  return renderSheet(buildProject(), createMemoryServices({ sharing }));
}

describe('a PDF', () => {
  it('goes straight to the share sheet', async () => {
    const { sharing } = await renderSheet();

    await pressButton('Share / Save');
    await screen.findByText('Your file is ready.');

    expect(sharing.sharedFiles).toEqual([PDF_FILE]);
  });

  it('can be shared again without an ad', async () => {
    const { adGate, sharing } = await renderSheet();
    await pressButton('Share / Save');

    await pressButton('Share again');
    await screen.findByText('Your file is ready.');

    expect(sharing.sharedFiles).toEqual([PDF_FILE, PDF_FILE]);
    expect(adGate.callCount).toBe(0);
  });

  it('retries a failed share sheet without an ad', async () => {
    const { adGate, sharing } = await renderSheet();
    jest.spyOn(sharing, 'shareFile').mockRejectedValueOnce(new Error('No activity'));
    await pressButton('Share / Save');

    await pressButton('Retry');
    await screen.findByText('Your file is ready.');

    expect(sharing.sharedFiles).toEqual([PDF_FILE]);
    expect(adGate.callCount).toBe(0);
  });

  it('is what Print sends when PNG is chosen', async () => {
    const { printer } = await renderSheet();
    choose('PNG');

    await printMaze();

    expect(printer.prints[0].fileName).toBe('Heart.pdf');
  });
});

describe('a PNG', () => {
  it('is captured at 300 dpi', async () => {
    const { imageCapture } = await renderSheet();
    choose('PNG');

    await pressButton('Share / Save');
    await drawCaptureSurface();

    expect(imageCapture.requestedSizes).toEqual([{ width: 2480, height: 3508 }]);
  });

  it('is captured when the photo sends no load event', async () => {
    const services = createMemoryServices();
    await services.documentFiles.write('photo.jpg', 'PHOTO');
    const project = buildProject({ photoUri: 'photo.jpg', settings: { background: 'photo' } });
    await renderSheet(project, services);
    choose('PNG');

    await pressButton('Share / Save');
    await drawCaptureSurface();

    expect(services.sharing.sharedFiles).toEqual([{ name: 'Heart.png', mimeType: 'image/png' }]);
  });

  it.each([
    ['Share puzzle', 'Heart.png'],
    ['Share solution', 'Heart - Solution.png'],
  ])('with a solution offers "%s"', async (label, expectedName) => {
    const { sharing } = await renderSheet();
    await exportPngPair();

    await pressButton(label);

    await waitFor(() => expect(sharing.sharedFiles.map(file => file.name)).toEqual([expectedName]));
  });

  it('is not counted when the capture fails', async () => {
    const { imageCapture } = await renderSheet();
    jest.spyOn(imageCapture, 'capturePng').mockRejectedValue(new Error('Out of memory'));
    choose('PNG');

    await pressButton('Share / Save');
    await drawCaptureSurface();

    expect(screen.getByText(/The file couldn’t be made/)).toBeOnTheScreen();
    expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  it('saves both PNG files to a directory', async () => {
    const { sharing } = await renderAndroidSheet();
    await exportPngPair();

    await pressButton('Save to a folder');
    await screen.findByText('Saved to your folder.');

    expect(sharing.savedFiles).toHaveLength(2);
  });

  it('offers to share a PDF', async () => {
    const { sharing } = await renderAndroidSheet();
    await pressButton('Share / Save');

    await pressButton('Share');

    await waitFor(() => expect(sharing.sharedFiles).toEqual([PDF_FILE]));
  });

  it('explains a directory that refuses the file', async () => {
    const { sharing } = await renderAndroidSheet();
    sharing.saveToDirectory = jest.fn().mockRejectedValue(new Error('EACCES'));
    await pressButton('Share / Save');

    await pressButton('Save to a folder');

    expect(await screen.findByText('Couldn’t save there. Try another folder.')).toBeOnTheScreen();
  });

  it('returns to the options on Done', async () => {
    await renderAndroidSheet();
    await pressButton('Share / Save');

    await pressButton('Done');

    expect(screen.getByRole('radio', { name: 'PDF' })).toBeOnTheScreen();
  });
});
