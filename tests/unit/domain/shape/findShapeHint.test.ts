import { fillStrokes } from '@domain/shape/fillStrokes';
import { findShapeHint } from '@domain/shape/findShapeHint';
import { layOutCells } from '@domain/shape/layOutCells';
import type { Area, Stroke } from '@domain/shape/types';

import {
  BRUSH_EMMA,
  CONNECTED_AREA,
  createBox,
  createBrushStroke,
  createCircle,
  createEraserStroke,
  createLassoArea,
  createPenStroke,
  createRectArea,
  DONUT,
  FISH,
  parsePoints,
  WHOLE_AREA,
} from './support/drawings';

const BOX = createBox(100, 100, 400);

function findHint(strokes: Stroke[], area: Area = WHOLE_AREA, cellSize = 20) {
  const fill = fillStrokes(strokes);
  return findShapeHint({
    strokes,
    area,
    fill,
    layout: layOutCells(fill, area, cellSize),
    cellSize,
  });
}

describe('empty', () => {
  it('applies without strokes', () => {
    expect(findHint([])).toEqual({ kind: 'empty' });
  });

  it('applies when everything is erased', () => {
    const strokes = [
      createPenStroke('490,500 510,500'),
      createBrushStroke('500,500'),
      createEraserStroke('500,500'),
    ];

    expect(findHint(strokes)).toEqual({ kind: 'empty' });
  });
});

describe('open', () => {
  it('offers the closing strokes of an open outline', () => {
    expect(findHint([createPenStroke('200,200 500,800 800,200')])).toEqual({
      kind: 'open',
      closingStrokes: [createPenStroke('200,200 800,200')],
    });
  });

  it.each([
    ['a tap', '500,500'],
    ['a straight line', '100,100 900,700'],
    ['a stroke beyond the canvas', '-300,-100 -50,-400'],
  ])('offers no strokes for %s', (_, points) => {
    expect(findHint([createPenStroke(points)])).toEqual({ kind: 'open', closingStrokes: [] });
  });

  it('applies when closing adds more than a quarter', () => {
    expect(findHint([BOX, createPenStroke('100,600 100,705 500,705 500,600')]).kind).toBe('open');
  });

  it('does not apply when closing adds less than a quarter', () => {
    expect(findHint([BOX, createPenStroke('100,600 100,695 500,695 500,600')]).kind).toBe('ready');
  });

  it('does not apply to a pen line beside a brush stroke', () => {
    expect(findHint([createBrushStroke('100,100'), createPenStroke('100,500 900,500')]).kind).toBe(
      'tooSmall'
    );
  });

  it('takes precedence over a small selection', () => {
    const strokes = [BOX, createPenStroke('100,600 100,900 500,900 500,600')];

    expect(findHint(strokes, createRectArea(0, 0, 200, 200)).kind).toBe('open');
  });
});

describe('selectionTooSmall', () => {
  it.each([
    ['a small rectangle', createRectArea(0, 0, 200, 200)],
    ['a zero-size rectangle', createRectArea(300, 300, 0, 0)],
    ['a 2-point lasso', createLassoArea(parsePoints('100,100 900,900'))],
  ])('applies to %s over a large shape', (_, area) => {
    expect(findHint([BOX], area)).toEqual({ kind: 'selectionTooSmall' });
  });

  it('does not apply when the whole shape is too small', () => {
    expect(findHint([createBox(100, 100, 200)], createRectArea(0, 0, 200, 200)).kind).toBe(
      'tooSmall'
    );
  });

  it('takes precedence over dropped components', () => {
    expect(findHint(DONUT, createRectArea(0, 460, 1000, 80)).kind).toBe('selectionTooSmall');
  });
});

describe('droppedComponents', () => {
  it('applies to a fish whose tail only touches its body', () => {
    expect(findHint(FISH)).toEqual({ kind: 'droppedComponents' });
  });

  it('takes precedence over a small cell count', () => {
    expect(findHint(BRUSH_EMMA)).toEqual({ kind: 'droppedComponents' });
  });
});

describe('tooSmall', () => {
  it('offers the largest cell size that gives 200 cells', () => {
    expect(findHint([createBox(0, 0, 201, 101)])).toEqual({
      kind: 'tooSmall',
      smallerCellSize: 10,
    });
  });

  it('offers no cell size for a tiny loop', () => {
    expect(findHint([createCircle(500, 500, 10)])).toEqual({
      kind: 'tooSmall',
      smallerCellSize: null,
    });
  });

  it('applies at 199 cells', () => {
    expect(findHint([createBox(0, 0, 400, 200), createCircle(110, 110, 8)]).kind).toBe('tooSmall');
  });
});

describe('ready', () => {
  it('applies at 200 cells', () => {
    expect(findHint([createBox(0, 0, 400, 200)])).toEqual({ kind: 'ready' });
  });

  it('applies to a handwritten name once it is connected', () => {
    expect(findHint(BRUSH_EMMA, CONNECTED_AREA)).toEqual({ kind: 'ready' });
  });
});
