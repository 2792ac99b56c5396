import { buildGestureChanges } from '@domain/project/buildGestureChanges';
import { buildPenStroke, HEART_POINTS } from '@tests/support/shapes';

const STROKES = [buildPenStroke(HEART_POINTS)];
const DIAGONAL = [
  { x: 700, y: 600 },
  { x: 400, y: 400 },
  { x: 100, y: 200 },
];

it('simplifies a pen stroke', () => {
  const { strokes } = buildGestureChanges([], { kind: 'pen' }, DIAGONAL, 1);

  expect(strokes).toEqual([buildPenStroke([DIAGONAL[0], DIAGONAL[2]])]);
});

it('gives a brush stroke the width of the brush', () => {
  const { strokes } = buildGestureChanges([], { kind: 'brush', width: 80 }, DIAGONAL, 1);

  expect(strokes[0]).toMatchObject({ width: 80, isBrush: true, erase: false });
});

it('appends an eraser stroke after the earlier strokes', () => {
  const { strokes } = buildGestureChanges(STROKES, { kind: 'eraser' }, DIAGONAL, 1);

  expect(strokes).toEqual([STROKES[0], expect.objectContaining({ width: 60, erase: true })]);
});

it('ignores the eraser on a blank canvas', () => {
  expect(buildGestureChanges([], { kind: 'eraser' }, DIAGONAL, 1)).toBeNull();
});

it('builds a rectangle that was dragged from its bottom right corner', () => {
  expect(buildGestureChanges(STROKES, { kind: 'rect' }, DIAGONAL, 1)).toEqual({
    areaRect: { x: 100, y: 200, w: 600, h: 400 },
  });
});

it.each(['rect', 'lasso'])('ignores a tap with the %s tool', kind => {
  expect(buildGestureChanges(STROKES, { kind }, [DIAGONAL[0]], 1)).toBeNull();
});
