import {
  convertBitmapToRegion,
  createBitmap,
  isBoxUniform,
  writeRun,
} from '@domain/geometry/bitmap';

it.each([
  [0, 1],
  [31, 33],
  [32, 64],
  [5, 200],
  [999, 1000],
])('reads back the run from %i to %i', (start, end) => {
  const bitmap = createBitmap();
  writeRun(bitmap, 3, start, end, true);

  expect(convertBitmapToRegion(bitmap)[3]).toEqual([start, end]);
});

it('clips a run to the canvas', () => {
  const bitmap = createBitmap();
  writeRun(bitmap, 3, -50, 1200, true);

  expect(convertBitmapToRegion(bitmap).slice(2, 5)).toEqual([[], [0, 1000], []]);
});

it('clears part of a run', () => {
  const bitmap = createBitmap();
  writeRun(bitmap, 0, 10, 100, true);
  writeRun(bitmap, 0, 20, 70, false);

  expect(convertBitmapToRegion(bitmap)[0]).toEqual([10, 20, 70, 100]);
});

describe('isBoxUniform', () => {
  const bitmap = createBitmap();
  [10, 11, 12].forEach(row => writeRun(bitmap, row, 20, 90, true));

  it.each([
    ['accepts a set box', 20, 89, 12, true, true],
    ['rejects a clear column on the left', 19, 89, 12, true, false],
    ['rejects a clear column on the right', 20, 90, 12, true, false],
    ['rejects a clear row', 20, 89, 13, true, false],
    ['accepts a clear box', 90, 200, 12, false, true],
    ['rejects a set column', 89, 200, 12, false, false],
  ])('%s', (_, left, right, bottom, isSet, expected) => {
    expect(isBoxUniform(bitmap, { x: left, y: 10 }, { x: right, y: bottom }, isSet)).toBe(expected);
  });
});
