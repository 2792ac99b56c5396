import { isInRegion } from '@domain/geometry/region';
import { buildClosingStrokes } from '@domain/shape/buildClosingStrokes';
import { fillStrokes } from '@domain/shape/fillStrokes';
import type { Stroke } from '@domain/shape/types';

import { createBox, createCircle, createPenStroke } from './support/drawings';

const OPEN_BOX = createPenStroke('200,200 200,800 800,800 800,200');

function isFilledAfterClosing(strokes: Stroke[], x: number, y: number) {
  return isInRegion(fillStrokes([...strokes, ...buildClosingStrokes(strokes)]).inside, { x, y });
}

it('adds a pen stroke between the two ends of an open outline', () => {
  expect(buildClosingStrokes([OPEN_BOX])).toEqual([createPenStroke('200,200 800,200')]);
});

it('pairs the nearest ends first', () => {
  const halves = [
    createPenStroke('450,200 200,500 400,800'),
    createPenStroke('550,200 800,500 600,800'),
  ];

  expect(buildClosingStrokes(halves)).toEqual([
    createPenStroke('450,200 550,200'),
    createPenStroke('400,800 600,800'),
  ]);
});

it('connects two straight lines to each other, not to themselves', () => {
  const strokes = [createPenStroke('200,400 200,600'), createPenStroke('800,400 800,600')];

  expect(isFilledAfterClosing(strokes, 500, 500)).toBe(true);
});

it('adds nothing to a closed outline', () => {
  expect(buildClosingStrokes([createBox(200, 200, 600)])).toEqual([]);
});

it('adds nothing to a straight line', () => {
  expect(buildClosingStrokes([createPenStroke('100,100 900,700')])).toEqual([]);
});

it('leaves out a connection across the interior', () => {
  const dashes = [createPenStroke('200,600 400,600'), createPenStroke('800,600 600,600')];

  expect(buildClosingStrokes([OPEN_BOX, ...dashes])).toEqual(buildClosingStrokes([OPEN_BOX]));
});

it('keeps the hole of a donut whose outer line is open', () => {
  const strokes = [OPEN_BOX, createCircle(500, 500, 100)];

  expect([300, 500].map(x => isFilledAfterClosing(strokes, x, 500))).toEqual([true, false]);
});

describe('a line with one open end and one end joined to another outline', () => {
  const strokes = [createBox(100, 100, 100), createPenStroke('200,230 200,800 800,800 800,230')];

  it('is closed on itself', () => {
    expect(isFilledAfterClosing(strokes, 500, 500)).toBe(true);
  });

  it('stays attached to that outline', () => {
    expect(buildClosingStrokes(strokes)).toEqual([createPenStroke('800,230 200,230 200,200')]);
  });
});

it('does not fill a crescent whose inner line overshoots', () => {
  const crescent = [
    createPenStroke('700,200 100,500 700,800'),
    createPenStroke('700,200 400,500 800,900'),
  ];

  expect(buildClosingStrokes(crescent)).toEqual([]);
});
