import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createMemoryServices } from '@dev/memory/createMemoryServices';
import { buildProject } from '@tests/support/buildProject';
import { pressButton } from '@tests/support/renderApp';
import { buildPenStroke, buildRectPoints } from '@tests/support/shapes';

import { choose, FREE_STATUS, printMaze, renderSheet } from './renderSheet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createRegionalServices(regionCode: string) {
  const deviceInfo = { appVersion: '1.0.0', languageCodes: ['en'], regionCode };
  return createMemoryServices({ deviceInfo });
}

function getCountField() {
  return screen.getByLabelText('Different mazes');
}

describe('the page', () => {
  it('starts on the default paper', async () => {
    await renderSheet(buildProject(), createRegionalServices('US'));

    expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
  });

  it('is landscape for a wide maze', async () => {
    const strokes = [buildPenStroke(buildRectPoints(50, 400, 900, 200))];
    const { printer } = await renderSheet(buildProject({ strokes }));

    await printMaze();

    expect(printer.prints).toEqual([{ fileName: 'Heart.pdf', isLandscape: true }]);
  });

  it('is JIS B5 in Japan', async () => {
    const { printer } = await renderSheet(buildProject(), createRegionalServices('JP'));
    choose('B5');

    await printMaze();

    expect(printer.pdfRequests[0].pageSize).toEqual({ width: 516, height: 729 });
  });

  it('has the project’s name as its title', async () => {
    const { printer } = await renderSheet();

    await printMaze();

    expect(printer.pdfRequests[0].html).toContain('>Heart</text>');
  });

  it('has a typed title', async () => {
    const { printer } = await renderSheet();
    fireEvent.changeText(screen.getByLabelText('Title (optional)'), 'たんじょうび');

    await printMaze();

    expect(printer.pdfRequests[0].html).toContain('>たんじょうび</text>');
  });

  it('can leave out the name and date line', async () => {
    const { printer } = await renderSheet();
    fireEvent.press(screen.getByRole('switch', { name: 'Name and date line' }));

    await printMaze();

    expect(printer.pdfRequests[0].html).not.toContain('>Date</text>');
  });

  it('has the photo background', async () => {
    const services = createMemoryServices();
    await services.documentFiles.write('photo.jpg', 'PHOTO');
    const project = buildProject({ photoUri: 'photo.jpg', settings: { background: 'photo' } });
    await renderSheet(project, services);

    await printMaze();

    expect(services.printer.pdfRequests[0].html).toContain('data:image/jpeg;base64,UEhPVE8=');
  });

  it('has no photo when the background is white', async () => {
    const services = createMemoryServices();
    await services.documentFiles.write('photo.jpg', 'PHOTO');
    await renderSheet(buildProject({ photoUri: 'photo.jpg' }), services);

    await printMaze();

    expect(services.printer.pdfRequests[0].html).not.toContain('<image');
  });
});

it('keeps only the focused field, the status and the actions above the keyboard', async () => {
  await renderSheet();
  const endCoordinates = { screenX: 0, screenY: 360, width: 360, height: 280 };

  fireEvent(screen.getByLabelText('Title (optional)'), 'focus');
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

  expect(screen.queryByRole('radio', { name: 'PDF' })).toBeNull();
  expect(screen.getByLabelText('Title (optional)')).toBeOnTheScreen();
  expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
});

describe('a class set', () => {
  it('grows by one maze a tap', async () => {
    await renderSheet();

    await pressButton('More mazes');

    expect(screen.getByLabelText('Preview, 2 pages')).toBeOnTheScreen();
  });

  it('has at most 40 mazes', async () => {
    await renderSheet();

    fireEvent.changeText(getCountField(), '99');

    expect(getCountField()).toHaveDisplayValue('40');
    expect(screen.getByRole('button', { name: 'More mazes' })).toBeDisabled();
  });

  it('says why a dense maze allows fewer', async () => {
    const strokes = [buildPenStroke(buildRectPoints(0, 0, 1000, 1000))];

    await renderSheet(buildProject({ strokes, settings: { cellSize: 5 } }));

    expect(screen.getByText('Up to 10, because this maze has so many cells')).toBeOnTheScreen();
  });

  it('is one maze for PNG', async () => {
    await renderSheet();
    fireEvent.changeText(getCountField(), '28');

    choose('PNG');

    expect(getCountField()).toHaveDisplayValue('1');
    expect(screen.getByText('Choose PDF for more than one')).toBeOnTheScreen();
  });

  it('counts as the one free export', async () => {
    const { adGate, printer } = await renderSheet();
    fireEvent.changeText(getCountField(), '3');

    await printMaze();

    expect(printer.pdfRequests[0].html.match(/class="page"/g)).toHaveLength(3);
    expect(adGate.callCount).toBe(0);
  });

  it('shows its progress', async () => {
    await renderSheet();
    fireEvent.changeText(getCountField(), '28');

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Print' })));

    expect(screen.getByText('Making page 1 of 28…')).toBeOnTheScreen();
  });

  it('can be cancelled without being counted', async () => {
    const { printer } = await renderSheet();
    fireEvent.changeText(getCountField(), '28');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Print' })));

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(printer.pdfRequests).toEqual([]);
    expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  });
});
