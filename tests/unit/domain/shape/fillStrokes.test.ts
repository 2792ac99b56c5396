import { getRegionArea, isInRegion } from '@domain/geometry/region';
import { fillStrokes } from '@domain/shape/fillStrokes';
import type { Stroke } from '@domain/shape/types';

import {
  createBox,
  createBrushStroke,
  createCircle,
  createEraserStroke,
  createPenStroke,
  DONUT,
  parsePoints,
  PENTAGRAM,
  TWO_STROKE_HEART,
} from './support/drawings';

const BOX = createBox(200, 200, 600);

function isFilledAt(strokes: Stroke[], x: number, y: number) {
  return isInRegion(fillStrokes(strokes).inside, { x, y });
}

function getFilledArea(strokes: Stroke[]) {
  return getRegionArea(fillStrokes(strokes).inside);
}

function createBoxWithGap(gap: number) {
  return createPenStroke(`${400 + gap},200 800,200 800,800 200,800 200,200 400,200`);
}

describe('erasing', () => {
  it('opens an outline and creates two ends at the edges of the eraser', () => {
    const { openEnds } = fillStrokes([BOX, createEraserStroke('500,150 500,250')]);

    expect(openEnds.map(({ x }) => x)).toEqual([
      expect.closeTo(530, -0.5),
      expect.closeTo(470, -0.5),
    ]);
  });

  it('removes the fill of the opened outline', () => {
    expect(getFilledArea([BOX, createEraserStroke('500,200')])).toBe(0);
  });

  it('leaves a closed line that is cut once in one piece', () => {
    expect(fillStrokes([BOX, createEraserStroke('500,800')]).penLines).toHaveLength(1);
  });

  it('splits an open line in two', () => {
    const strokes = [createPenStroke('100,500 900,500'), createEraserStroke('500,500')];

    expect(fillStrokes(strokes).penLines).toHaveLength(2);
  });

  it('does not cut a later line', () => {
    expect(fillStrokes([createEraserStroke('500,200'), BOX]).penLines).toEqual([BOX.points]);
  });

  it('cuts a line that runs along the far edge of the canvas', () => {
    const strokes = [createPenStroke('1000,100 1000,900'), createEraserStroke('990,500')];

    expect(fillStrokes(strokes).penLines).toHaveLength(2);
  });

  it('does not remove the area inside an untouched outline', () => {
    expect(isFilledAt([BOX, createEraserStroke('500,500')], 500, 500)).toBe(true);
  });

  it('removes earlier brush area', () => {
    const strokes = [createBrushStroke('100,500 900,500'), createEraserStroke('500,500')];

    expect([460, 500, 540].map(x => isFilledAt(strokes, x, 500))).toEqual([true, false, true]);
  });

  it('does not remove later brush area', () => {
    const brushStroke = createBrushStroke('100,500 900,500');

    expect(isFilledAt([brushStroke, createEraserStroke('500,500'), brushStroke], 500, 500)).toBe(
      true
    );
  });
});

describe('joins', () => {
  it('closes a gap of 49 units', () => {
    expect(isFilledAt([createBoxWithGap(49)], 500, 500)).toBe(true);
  });

  it('leaves a gap of 50 units open', () => {
    expect(fillStrokes([createBoxWithGap(50)]).openEnds).toEqual(parsePoints('450,200 400,200'));
  });

  it('lists a join between two ends once', () => {
    expect(fillStrokes([createBoxWithGap(30)]).joins).toEqual([parsePoints('430,200 400,200')]);
  });

  it('closes a heart that is drawn in two strokes', () => {
    expect(isFilledAt(TWO_STROKE_HEART, 500, 500)).toBe(true);
  });

  it('joins an end to the nearest point of another line', () => {
    const strokes = [createPenStroke('100,500 900,500'), createPenStroke('400,100 400,470')];

    expect(fillStrokes(strokes).joins).toEqual([parsePoints('400,470 400,500')]);
  });

  it('joins an end to a distant part of its own line', () => {
    const digitSix = createPenStroke('300,100 300,800 700,800 700,500 330,500');

    expect(fillStrokes([digitSix]).joins).toEqual([parsePoints('330,500 300,500')]);
  });

  it('joins an end to both the nearest end and the nearest line', () => {
    const strokes = ['400,100 400,480', '100,500 900,500', '440,480 700,100'].map(points =>
      createPenStroke(points)
    );

    expect(fillStrokes(strokes).joins).toEqual(
      expect.arrayContaining([parsePoints('400,480 440,480'), parsePoints('400,480 400,500')])
    );
  });

  it('ignores the stretch that leads up to the end', () => {
    const hookedLine = createPenStroke('100,500 480,500 500,500 500,510 490,510');

    expect(fillStrokes([hookedLine]).joins).toEqual([]);
  });

  it('does not join the two ends of a short dash', () => {
    expect(fillStrokes([createPenStroke('100,100 130,100')]).joins).toEqual([]);
  });

  it('gives no joins to a line whose ends meet', () => {
    const eye = createPenStroke('220,220 300,220 300,300 220,300 220,224');

    expect(fillStrokes([BOX, eye]).joins).toEqual([]);
  });

  it('fills a line whose ends meet without coinciding', () => {
    expect(isFilledAt([createBoxWithGap(6)], 500, 500)).toBe(true);
  });
});

describe('enclosure', () => {
  it('fills an outline up to its centre line', () => {
    expect(getFilledArea([BOX])).toBe(599 * 599);
  });

  it('fills the overlap of two loops', () => {
    expect(isFilledAt([createCircle(400, 500, 200), createCircle(600, 500, 200)], 500, 500)).toBe(
      true
    );
  });

  it('fills the centre of a pentagram', () => {
    expect(isFilledAt(PENTAGRAM, 500, 500)).toBe(true);
  });

  it('fills the area between lines that overshoot their crossings', () => {
    const strokes = ['100,300 900,300', '100,700 900,700', '300,100 300,900', '700,100 700,900'];

    expect(getFilledArea(strokes.map(points => createPenStroke(points)))).toBe(399 * 399);
  });

  it('is not split by a line across the interior', () => {
    expect(getFilledArea([BOX, createPenStroke('200,300 800,700')])).toBe(getFilledArea([BOX]));
  });

  it('follows the canvas edge where a loop leaves the canvas', () => {
    expect(isFilledAt([createCircle(0, 0, 400)], 5, 5)).toBe(true);
  });
});

describe('holes', () => {
  it('leaves the middle of a donut empty', () => {
    expect([200, 500].map(x => isFilledAt(DONUT, x, 500))).toEqual([true, false]);
  });

  it('finds the hole when it is drawn first', () => {
    expect(isFilledAt([...DONUT].reverse(), 500, 500)).toBe(false);
  });

  it('fills an inner outline that touches the outer one', () => {
    expect(isFilledAt([BOX, createBox(400, 600, 200)], 500, 700)).toBe(true);
  });

  it('alternates between inside and hole in deeper nesting', () => {
    const rings = [400, 300, 200, 100].map(radius => createCircle(500, 500, radius));

    expect([150, 250, 350, 450].map(x => isFilledAt(rings, x, 500))).toEqual([
      true,
      false,
      true,
      false,
    ]);
  });

  it('keeps both halves of a divided hole empty', () => {
    const strokes = [BOX, createBox(400, 400, 200), createPenStroke('500,400 500,600')];

    expect([450, 500, 550].map(x => isFilledAt(strokes, x, 500))).toEqual([false, false, false]);
  });

  it('keeps the counter of a letter whose stem is 3 units wide', () => {
    expect(isFilledAt([createCircle(500, 500, 20), createCircle(500, 500, 17)], 500, 500)).toBe(
      false
    );
  });

  it('does not enclose the space between letters that are 3 units apart', () => {
    const letterC = createPenStroke(
      '100,100 160,100 160,120 120,120 120,180 160,180 160,200 100,200 100,100'
    );

    expect(isFilledAt([letterC, createBox(163, 100, 20, 100)], 145, 150)).toBe(false);
  });
});

describe('lines that enclose nothing', () => {
  it('adds no area for a lone line', () => {
    expect(getFilledArea([createPenStroke('100,130 500,870 900,200')])).toBe(0);
  });

  it('adds no area for a whisker', () => {
    expect(getFilledArea([BOX, createPenStroke('700,500 980,560')])).toBe(getFilledArea([BOX]));
  });
});

describe('brush', () => {
  it('is inside along its full width', () => {
    const strokes = [createBrushStroke('100,500 900,500', 80)];

    expect([459, 460, 539, 540].map(y => isFilledAt(strokes, 500, y))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it('does not fill a loop', () => {
    expect(isFilledAt([createBrushStroke(BOX.points)], 500, 500)).toBe(false);
  });

  it('is not joined to a pen line', () => {
    const strokes = [createBrushStroke('100,500 500,500'), createPenStroke('530,500 900,500')];

    expect(fillStrokes(strokes).joins).toEqual([]);
  });

  it('covers a hole', () => {
    expect(isFilledAt([...DONUT, createBrushStroke('500,500')], 500, 500)).toBe(true);
  });
});
