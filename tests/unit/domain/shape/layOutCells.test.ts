import { fillStrokes } from '@domain/shape/fillStrokes';
import { layOutCells } from '@domain/shape/layOutCells';
import type { Area, Stroke } from '@domain/shape/types';

import {
  BRUSH_EMMA,
  CONNECTED_AREA,
  createBox,
  createLassoArea,
  createRectArea,
  FISH,
  parsePoints,
  WHOLE_AREA,
} from './support/drawings';

/** 30 x 30 cells. */
const BOX = createBox(200, 200, 600);
/** 10 x 10 cells and 5 x 5 cells, with 5 columns between them. */
const TWO_BOXES = [createBox(100, 100, 200), createBox(400, 100, 100)];

function layOutStrokes(strokes: Stroke[], area: Area = WHOLE_AREA, cellSize = 20) {
  return layOutCells(fillStrokes(strokes), area, cellSize);
}

function listCells(mask: boolean[]) {
  return mask.flatMap((isSet, index) => (isSet ? [[index % 50, Math.floor(index / 50)]] : []));
}

describe('grid', () => {
  it('has floor(1000 / cellSize) columns and rows', () => {
    const { cols, rows, mask } = layOutStrokes([BOX], WHOLE_AREA, 30);

    expect([cols, rows, mask.length]).toEqual([33, 33, 33 * 33]);
  });

  it('takes the cells whose centre is inside', () => {
    expect(listCells(layOutStrokes([createBox(108, 212, 44, 20)]).mask)).toEqual([
      [5, 11],
      [6, 11],
      [7, 11],
    ]);
  });

  it('has no cells without strokes', () => {
    expect(layOutStrokes([])).toMatchObject({ cellCount: 0, droppedCellCount: 0 });
  });
});

describe('components', () => {
  it('keeps the largest and reports the other as dropped', () => {
    expect(layOutStrokes(TWO_BOXES)).toMatchObject({ cellCount: 100, droppedCellCount: 25 });
  });

  it('marks a dropped component of 4 cells', () => {
    const { droppedMask } = layOutStrokes([BOX, createBox(20, 20, 40)]);

    expect(listCells(droppedMask)).toEqual([
      [1, 1],
      [2, 1],
      [1, 2],
      [2, 2],
    ]);
  });

  it('does not report a component of 3 cells', () => {
    expect(layOutStrokes([BOX, createBox(20, 20, 60, 20)]).droppedCellCount).toBe(0);
  });

  it('does not connect cells that touch at a corner', () => {
    expect(layOutStrokes([BOX, createBox(100, 100, 100)]).droppedCellCount).toBe(25);
  });

  it('applies the area before choosing the largest', () => {
    const layout = layOutStrokes(TWO_BOXES, createRectArea(280, 0, 400, 400));

    expect(layout).toMatchObject({ cellCount: 25, droppedCellCount: 10 });
  });
});

describe('area', () => {
  it.each([
    ['top left', createRectArea(100, 100, 400, 300)],
    ['top right', createRectArea(500, 100, -400, 300)],
    ['bottom left', createRectArea(100, 400, 400, -300)],
    ['bottom right', createRectArea(500, 400, -400, -300)],
  ])('selects the overlap with a rectangle dragged from the %s', (_, area) => {
    expect(layOutStrokes([BOX], area).mask).toEqual(
      layOutStrokes([createBox(200, 200, 300, 200)]).mask
    );
  });

  it('closes a lasso and selects the overlap', () => {
    const area = createLassoArea(parsePoints('500,100 100,100 100,900 500,900'));

    expect(layOutStrokes([BOX], area).mask).toEqual(
      layOutStrokes([createBox(200, 200, 300, 600)]).mask
    );
  });

  it('selects the inside of a lasso that circles twice', () => {
    const { points } = createBox(300, 300, 200);

    expect(layOutStrokes([BOX], createLassoArea([...points, ...points])).cellCount).toBe(100);
  });

  it.each(['rect', 'lasso'] as const)('selects everything until the %s is drawn', areaMode => {
    expect(layOutStrokes([BOX], { ...WHOLE_AREA, areaMode }).cellCount).toBe(900);
  });

  it('ignores a stored rectangle in whole-shape mode', () => {
    expect(
      layOutStrokes([BOX], { ...createRectArea(0, 0, 300, 300), areaMode: 'whole' }).cellCount
    ).toBe(900);
  });

  it.each([
    ['a zero-size rectangle', createRectArea(510, 510, 0, 0)],
    ['a 2-point lasso', createLassoArea(parsePoints('100,100 900,900'))],
    ['an empty lasso', createLassoArea([])],
  ])('selects nothing with %s', (_, area) => {
    expect(layOutStrokes([BOX], area).cellCount).toBe(0);
  });
});

describe('corridors', () => {
  it('counts corridor cells as part of the maze', () => {
    expect(layOutStrokes(TWO_BOXES, CONNECTED_AREA)).toMatchObject({
      cellCount: 130,
      corridorCellCount: 5,
      droppedCellCount: 0,
    });
  });

  it('runs straight through the middle of two facing sides', () => {
    const { corridorMask } = layOutStrokes(TWO_BOXES, CONNECTED_AREA);

    expect(listCells(corridorMask)).toEqual([15, 16, 17, 18, 19].map(col => [col, 7]));
  });

  it('uses only the shortest corridors that connect everything', () => {
    const strokes = [...TWO_BOXES, createBox(400, 240, 100, 60), createBox(560, 100, 100)];

    expect(layOutStrokes(strokes, CONNECTED_AREA).corridorCellCount).toBe(5 + 2 + 3);
  });

  it('does not connect a component of 3 cells', () => {
    expect(layOutStrokes([BOX, createBox(20, 20, 60, 20)], CONNECTED_AREA).cellCount).toBe(900);
  });

  it('makes a detour to stay inside the lasso', () => {
    const lasso = parsePoints('80,80 340,80 340,400 360,400 360,80 520,80 520,460 80,460');
    const area = { ...createLassoArea(lasso), shouldConnectComponents: true };
    const cells = listCells(layOutStrokes(TWO_BOXES, area).corridorMask);

    expect(cells.filter(([col]) => col === 17)).toEqual([[17, 20]]);
  });

  it('reports a component that no corridor can reach', () => {
    const lasso = parsePoints(
      '80,80 320,80 320,320 80,320 80,80 380,80 520,80 520,220 380,220 380,80'
    );
    const area = { ...createLassoArea(lasso), shouldConnectComponents: true };

    expect(layOutStrokes(TWO_BOXES, area)).toMatchObject({ cellCount: 100, droppedCellCount: 25 });
  });

  it.each([
    ['the tail of a fish', FISH],
    ['the letters of a handwritten name', BRUSH_EMMA],
  ])('connects %s', (_, strokes) => {
    const separate = layOutStrokes(strokes);
    const connected = layOutStrokes(strokes, CONNECTED_AREA);

    expect(separate.droppedCellCount).toBeGreaterThan(100);
    expect(connected.cellCount).toBe(
      separate.cellCount + separate.droppedCellCount + connected.corridorCellCount
    );
  });
});
