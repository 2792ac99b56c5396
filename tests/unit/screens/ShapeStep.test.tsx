import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryServices } from '@dev/memory/createMemoryServices';
import { buildProject } from '@tests/support/buildProject';
import { pressButton, renderBlankCanvas, renderEditor } from '@tests/support/renderApp';
import {
  buildCirclePoints,
  buildPenStroke,
  buildRectPoints,
  HEART_POINTS,
} from '@tests/support/shapes';
import { dragFinger, sendTouches } from '@tests/support/viewportTouches';

const READY_HINT = 'Looking good! The purple part becomes your maze.';
const FIRST_HINT = 'Draw a big outline, or start from a name or a shape.';
const OPEN_HEART = HEART_POINTS.slice(0, 40);

function choose(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function getNextButton() {
  return screen.getByRole('button', { name: 'Next' });
}

// A worklet reaches React through a microtask.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('hints', () => {
  beforeEach(() => renderBlankCanvas());

  it('says how to begin', () => {
    expect(screen.getByText(FIRST_HINT)).toBeVisible();
  });

  it('enables Next for a closed shape', async () => {
    await dragFinger(HEART_POINTS);

    expect(getNextButton()).toBeEnabled();
  });

  it.each([
    ['a tap', [{ x: 500, y: 500 }], 'Close your shape'],
    ['a straight line', buildRectPoints(100, 500, 800, 0).slice(0, 2), 'Close your shape'],
    ['a tiny loop', buildCirclePoints(500, 500, 40), 'This shape is too small for a maze.'],
    [
      'a line that leaves the canvas',
      buildRectPoints(500, 500, 2000, 0).slice(0, 2),
      'Close your shape',
    ],
  ])('explains why %s leaves Next disabled', async (_description, points, expectedHint) => {
    await dragFinger(points);

    expect(getNextButton()).toBeDisabled();
    expect(screen.getByText(expectedHint)).toBeVisible();
  });

  it('closes an open outline with "Close it for me"', async () => {
    await dragFinger(OPEN_HEART);

    await pressButton('Close it for me');

    expect(screen.getByText(READY_HINT)).toBeVisible();
  });

  it('makes a small shape usable with "Use smaller cells"', async () => {
    await dragFinger(buildCirclePoints(500, 500, 100));

    await pressButton('Use smaller cells');

    expect(getNextButton()).toBeEnabled();
  });

  it('leaves a small selection with "Use whole shape"', async () => {
    await dragFinger(HEART_POINTS);
    choose('Rectangle');
    await dragFinger(buildRectPoints(450, 450, 100, 100).slice(0, 3));

    await pressButton('Use whole shape');

    expect(getNextButton()).toBeEnabled();
  });

  describe('with two separate shapes', () => {
    beforeEach(async () => {
      await dragFinger(buildCirclePoints(300, 500, 220));
      await dragFinger(buildCirclePoints(800, 500, 120));
    });

    it('joins them with "Connect them"', async () => {
      await pressButton('Connect them');

      expect(screen.getByText('Looking good! Paths connect the parts.')).toBeVisible();
    });

    it('separates them again with "Disconnect"', async () => {
      await pressButton('Connect them');

      await pressButton('Disconnect');

      expect(screen.getByText('The amber parts are left out.')).toBeVisible();
    });
  });
});

describe('tools', () => {
  beforeEach(() => renderBlankCanvas());

  it('opens an outline with the eraser', async () => {
    await dragFinger(buildRectPoints(200, 200, 600, 600));
    choose('Eraser');

    await dragFinger(buildRectPoints(400, 200, 200, 0).slice(0, 2));

    expect(screen.getByText('Close your shape')).toBeVisible();
  });

  it('makes an open stroke of the thick brush the shape itself', async () => {
    choose('Brush');
    choose('Thick');

    await dragFinger(buildRectPoints(200, 200, 600, 600).slice(0, 4));

    expect(screen.getByText(READY_HINT)).toBeVisible();
  });

  it.each([
    ['Rectangle', 'Drag a rectangle over the part to keep.'],
    ['Lasso', 'Draw a loop around the part to keep.'],
  ])('explains the %s area', (area, expectedHint) => {
    choose(area);

    expect(screen.getByText(expectedHint)).toBeVisible();
  });

  it('brings a cleared drawing back with Undo', async () => {
    await dragFinger(HEART_POINTS);
    await pressButton('Clear');

    await pressButton('Undo');

    expect(getNextButton()).toBeEnabled();
  });

  it('adds no line for a cancelled gesture', async () => {
    await sendTouches('onTouchesDown', [{ id: 0, x: 10, y: 500 }]);
    await sendTouches('onTouchesMove', [{ id: 0, x: 200, y: 500 }]);

    await sendTouches('onTouchesCancelled', [{ id: 0, x: 200, y: 500 }]);

    expect(screen.getByText(FIRST_HINT)).toBeVisible();
  });
});

describe('photo mode', () => {
  const IMAGE_SIDE = 64;

  /** A white image, with a black square in its centre when `hasSubject`. */
  function buildImage(hasSubject) {
    const data = new Uint8ClampedArray(IMAGE_SIDE * IMAGE_SIDE * 4).fill(255);
    for (let y = 16; hasSubject && y < 48; y++) {
      for (let x = 16; x < 48; x++) data.set([0, 0, 0], (y * IMAGE_SIDE + x) * 4);
    }
    return { width: IMAGE_SIDE, height: IMAGE_SIDE, data };
  }

  async function openPhotoProject(readPixels, strokes = []) {
    const services = createMemoryServices();
    services.photos.readPixels = readPixels;
    await services.documentFiles.write('photo.jpg', new Uint8Array(1));
    await renderEditor(buildProject({ photoUri: 'photo.jpg', strokes }), services);
  }

  it('shows the photo at half opacity', async () => {
    await openPhotoProject(jest.fn());

    expect(screen.getByTestId('photo')).toHaveStyle({ opacity: 0.5 });
  });

  it('traces the subject with "Trace it for me"', async () => {
    await openPhotoProject(async () => buildImage(true));

    await pressButton('Trace it for me');

    expect(await screen.findByText(READY_HINT)).toBeVisible();
  });

  it('asks before tracing replaces a drawing', async () => {
    await openPhotoProject(jest.fn(), [buildPenStroke(OPEN_HEART)]);

    await pressButton('Trace');

    expect(await screen.findByText('Replace your drawing?')).toBeOnTheScreen();
  });

  it('says that there is no clear subject and keeps the drawing', async () => {
    await openPhotoProject(async () => buildImage(false), [buildPenStroke(OPEN_HEART)]);

    await pressButton('Trace');
    await pressButton('Trace it for me');

    expect(await screen.findByText(/^No clear subject found/)).toBeOnTheScreen();
    expect(screen.getByText('Close your shape')).toBeOnTheScreen();
  });

  it('says that the photo could not be read', async () => {
    await openPhotoProject(() => Promise.reject(new Error('decode failed')));

    await pressButton('Trace it for me');

    expect(await screen.findByText(/^This photo couldn’t be read/)).toBeOnTheScreen();
  });

  it('opens in draw mode with a notice when the photo is missing', async () => {
    await renderEditor(buildProject({ photoUri: 'missing.jpg', strokes: [] }));

    expect(await screen.findByText(/^The photo for this maze is missing/)).toBeOnTheScreen();
    expect(screen.getByText(FIRST_HINT)).toBeOnTheScreen();
  });
});
