import { CANVAS_SIZE } from '@config/limits';
import { PEN_WIDTH } from '@config/strokeWidths';
import { createRandomInt } from '@domain/maze/createRandomInt';
import { traceOutline } from '@domain/photo/traceOutline';

import {
  createDisc,
  createFlower,
  createRectangle,
  createRoundedSquare,
  type Figure,
  intersectFigures,
  outlineFigure,
  rotateFigure,
  subtractFigure,
  uniteFigures,
} from './figures';
import { measureIou } from './measureIou';
import { type Color, renderScene, type Scene } from './renderScene';

const MIN_IOU = 0.9;

const WHITE: Color = [245, 245, 245];
const PAPER: Color = [225, 220, 208];
const GREY: Color = [200, 200, 200];
const BLACK: Color = [25, 25, 30];
const RED: Color = [200, 60, 50];
const INK: Color = [50, 55, 110];

const FLOWER = createFlower(128, 128, 95);
const FLOWER_LINE = outlineFigure(FLOWER, 1.5);
const DONUT = subtractFigure(createDisc(128, 128, 90), createDisc(128, 128, 45));

function traceScene(scene: Scene) {
  return traceOutline(renderScene(scene));
}

function expectSilhouette(scene: Scene, expected: Figure) {
  const image = renderScene(scene);
  const iou = measureIou(traceOutline(image), expected, image);
  expect(iou).toBeGreaterThanOrEqual(MIN_IOU);
}

function getVignette(x: number, y: number) {
  return 1 - 0.5 * (Math.hypot(x - 128, y - 128) / 181) ** 3;
}

function getSoftShadow(x: number, y: number) {
  return 1 - 0.4 / (1 + Math.exp((Math.hypot(x - 160, y - 165) - 65) / 6));
}

function createRandomDiscs(count: number, radius: number): [Figure, Color][] {
  const randomInt = createRandomInt(7);
  return Array.from({ length: count }, () => [
    createDisc(randomInt(256), randomInt(256), radius),
    [randomInt(256), randomInt(256), randomInt(256)],
  ]);
}

describe('the strokes', () => {
  const scene: Scene = { background: WHITE, layers: [[DONUT, RED]] };

  it('are closed', () => {
    const [outline, hole] = traceScene(scene);
    expect(outline.points.at(-1)).toEqual(outline.points[0]);
    expect(hole.points.at(-1)).toEqual(hole.points[0]);
  });

  it('are pen strokes', () => {
    const penStroke = { width: PEN_WIDTH, erase: false, isBrush: false };
    expect(traceScene(scene)).toMatchObject([penStroke, penStroke]);
  });

  it('are simplified', () => {
    expect(traceScene(scene)[0].points.length).toBeLessThan(120);
  });

  it('stay inside the canvas when the subject leaves the image', () => {
    const [{ points }] = traceScene({
      background: WHITE,
      layers: [[createDisc(240, 20, 110), RED]],
    });
    expect(Math.max(...points.map(({ x }) => x))).toBeLessThanOrEqual(CANVAS_SIZE);
    expect(Math.min(...points.map(({ y }) => y))).toBeGreaterThanOrEqual(0);
  });
});

describe('a subject on a plain background', () => {
  it.each<[string, Color, Color]>([
    ['dark on light', BLACK, WHITE],
    ['light on dark', WHITE, BLACK],
    ['red on green of the same luma', [190, 100, 90], [90, 150, 90]],
    ['light grey on white', [225, 225, 225], WHITE],
  ])('is traced when it is %s', (_, color, background) => {
    expectSilhouette({ background, layers: [[FLOWER, color]], noise: 2 }, FLOWER);
  });

  it('is traced whole when it is both darker and lighter than the background', () => {
    const layers: Scene['layers'] = [
      [FLOWER, BLACK],
      [intersectFigures(FLOWER, x => x > 100), WHITE],
      [intersectFigures(FLOWER, (_, y) => y > 150), RED],
    ];
    expectSilhouette({ background: [130, 130, 130], layers }, FLOWER);
  });

  it.each([
    ['one edge', createDisc(128, 215, 100)],
    ['nearly all of one edge', createDisc(128, 230, 122)],
    ['two adjacent edges', createDisc(40, 40, 130)],
    ['two opposite edges', createRectangle(80, 0, 176, 256)],
  ])('is traced when it touches %s of the image', (_, subject) => {
    expectSilhouette({ background: WHITE, layers: [[subject, GREY]], noise: 2 }, subject);
  });

  it('is traced when it nearly fills the image', () => {
    const subject = createDisc(128, 128, 124);
    expectSilhouette({ background: WHITE, layers: [[subject, RED]] }, subject);
  });

  it('is traced when it is small', () => {
    const subject = createDisc(90, 150, 20);
    expectSilhouette({ background: WHITE, layers: [[subject, RED]] }, subject);
  });

  it('keeps several parts of similar size apart', () => {
    const letters = uniteFigures(
      createRectangle(20, 80, 42, 180),
      createRectangle(20, 158, 80, 180),
      subtractFigure(createRectangle(88, 80, 158, 180), createRectangle(110, 80, 136, 158)),
      createRectangle(166, 80, 236, 102),
      createRectangle(190, 80, 212, 180)
    );
    const scene: Scene = { background: WHITE, layers: [[letters, BLACK]] };
    expect(traceScene(scene)).toHaveLength(3);
    expectSilhouette(scene, letters);
  });

  it('leaves out a crumb', () => {
    const layers: Scene['layers'] = [[uniteFigures(FLOWER, createDisc(25, 25, 6)), BLACK]];
    expect(traceScene({ background: WHITE, layers })).toHaveLength(1);
  });

  it('leaves out a strip of table along the edge', () => {
    const layers: Scene['layers'] = [[uniteFigures(FLOWER, (_, y) => y > 242), BLACK]];
    expectSilhouette({ background: WHITE, layers }, FLOWER);
  });
});

describe('holes', () => {
  it.each<[string, Color]>([
    ['red', RED],
    ['grey', GREY],
  ])('keeps the hole of a %s donut', (_, color) => {
    expectSilhouette({ background: WHITE, layers: [[DONUT, color]], noise: 3 }, DONUT);
  });

  it("keeps the hole of a mug's handle", () => {
    const handle = subtractFigure(createDisc(170, 128, 48), createDisc(170, 128, 34));
    const mug = uniteFigures(createRectangle(40, 55, 170, 200), handle);
    expect(traceScene({ background: WHITE, layers: [[mug, RED]] })).toHaveLength(2);
  });

  it('keeps the space between two legs open when the feet nearly touch', () => {
    const space = uniteFigures(
      createRectangle(103, 120, 153, 200),
      createRectangle(124, 200, 132, 220)
    );
    const subject = subtractFigure(createRectangle(80, 60, 176, 220), space);
    expectSilhouette({ background: WHITE, layers: [[subject, BLACK]] }, subject);
  });

  it('fills a light patch that differs from the background', () => {
    const layers: Scene['layers'] = [
      [FLOWER, BLACK],
      [createDisc(128, 128, 35), WHITE],
    ];
    expect(traceScene({ background: PAPER, layers })).toHaveLength(1);
  });

  it("fills a small highlight of the background's colour", () => {
    const layers: Scene['layers'] = [
      [FLOWER, BLACK],
      [createDisc(110, 110, 6), WHITE],
    ];
    expect(traceScene({ background: WHITE, layers })).toHaveLength(1);
  });
});

describe('a pen drawing', () => {
  const drawLines = (...lines: Figure[]): Scene => ({
    background: PAPER,
    layers: [[uniteFigures(...lines), INK]],
    noise: 3,
  });

  it.each([1, 3, 8])('gives the silhouette of a line %d pixels wide', width => {
    expectSilhouette(drawLines(outlineFigure(FLOWER, width)), FLOWER);
  });

  it('gives the silhouette of a faint pencil line', () => {
    expectSilhouette(
      { background: PAPER, layers: [[FLOWER_LINE, [185, 182, 175]]], noise: 2 },
      FLOWER
    );
  });

  it('closes a small gap in the line', () => {
    expectSilhouette(drawLines(subtractFigure(FLOWER_LINE, createDisc(223, 128, 6))), FLOWER);
  });

  it('fills inner details', () => {
    const eyes = [105, 150].map(x => outlineFigure(createDisc(x, 120, 16), 2));
    expect(traceScene(drawLines(FLOWER_LINE, ...eyes))).toHaveLength(1);
  });

  it('fills an outlined area beside a coloured one', () => {
    const coloredArea = intersectFigures(FLOWER, (_, y) => y > 110);
    expectSilhouette(drawLines(FLOWER_LINE, coloredArea), FLOWER);
  });

  it('ignores ruled lines', () => {
    const layers: Scene['layers'] = [
      [(_, y) => y % 14 < 1, [200, 205, 210]],
      [FLOWER_LINE, INK],
    ];
    expectSilhouette({ background: PAPER, layers }, FLOWER);
  });

  it.each<[string, Scene['background']]>([
    ['plain', [70, 80, 95]],
    ['grained', (x, y) => [110 + 45 * Math.sin(y / 3 + x / 20), 70, 40]],
  ])('is found on a sheet that lies on a %s table', (_, background) => {
    const drawing = createFlower(128, 128, 65);
    const sheet = rotateFigure(createRectangle(40, 22, 216, 234), 0.1);
    const layers: Scene['layers'] = [
      [sheet, PAPER],
      [outlineFigure(drawing, 1.5), INK],
    ];
    expectSilhouette({ background, layers, noise: 2 }, drawing);
  });
});

describe('a sheet of paper on a table', () => {
  it('is the subject when it is blank', () => {
    const sheet = createRectangle(40, 22, 216, 234);
    expectSilhouette({ background: BLACK, layers: [[sheet, PAPER]] }, sheet);
  });

  it('is not seen in a round white subject with a patch', () => {
    const subject = createDisc(128, 128, 110);
    const layers: Scene['layers'] = [
      [subject, WHITE],
      [createDisc(128, 128, 30), RED],
    ];
    expectSilhouette({ background: BLACK, layers }, subject);
  });
});

describe('transparency', () => {
  it('gives the opaque pixels, whatever their colours', () => {
    expectSilhouette(
      { background: WHITE, layers: createRandomDiscs(40, 20), opaque: FLOWER },
      FLOWER
    );
  });

  it('keeps a transparent hole', () => {
    expectSilhouette({ background: BLACK, opaque: DONUT }, DONUT);
  });

  it('gives the silhouette of a pen line', () => {
    expectSilhouette({ background: INK, opaque: outlineFigure(FLOWER, 3) }, FLOWER);
  });

  it('traces a cutout that is cropped to its edges', () => {
    const cutout = createDisc(128, 128, 132);
    expectSilhouette({ background: RED, opaque: cutout }, cutout);
  });

  it('looks inside a rounded frame', () => {
    const opaque = createRoundedSquare(256, 50);
    expectSilhouette({ background: WHITE, layers: [[FLOWER, RED]], opaque }, FLOWER);
  });
});

describe.each<[string, Figure]>([
  ['solid subject', FLOWER],
  ['pen drawing', FLOWER_LINE],
])('a %s', (_, figure) => {
  const scene: Scene = { background: PAPER, layers: [[figure, INK]], noise: 3 };

  it.each<[string, Scene['getLight']]>([
    ['light from one side', x => 1.05 - x / 450],
    ['vignetting', getVignette],
    ["a lamp's spot", (x, y) => 0.6 + 0.45 * Math.exp(-(((x - 100) ** 2 + (y - 90) ** 2) / 9000))],
    ['a soft shadow', getSoftShadow],
  ])('is traced under %s', (__, getLight) => {
    expectSilhouette({ ...scene, getLight }, FLOWER);
  });

  it.each([1, 2, 3])('is traced through heavy noise with seed %d', seed => {
    expectSilhouette({ ...scene, noise: 20, seed }, FLOWER);
  });
});

describe('the image size', () => {
  it.each([
    ['a panorama', 256, 48],
    ['a portrait', 144, 256],
    ['a tiny image', 24, 24],
    ['a large image', 640, 480],
  ])('is fitted to the canvas for %s', (_, width, height) => {
    const subject = createRectangle(width / 4, height / 4, width / 2, (height * 3) / 4);
    expectSilhouette({ width, height, background: WHITE, layers: [[subject, RED]] }, subject);
  });
});

describe('no clear subject', () => {
  it.each<[string, Scene]>([
    ['a blank image', { background: WHITE }],
    ['faint noise', { background: GREY, noise: 8 }],
    ['pure noise', { background: [128, 128, 128], noise: 75 }],
    ['a gradient', { background: (x, y) => [x, (x + y) / 2, 255 - y] }],
    ['vignetting', { background: WHITE, getLight: getVignette, noise: 3 }],
    ['a soft shadow', { background: WHITE, getLight: getSoftShadow, noise: 3 }],
    ['a horizon', { background: (_, y) => (y < 150 ? [150, 190, 240] : [60, 110, 50]) }],
    ['a busy scene', { background: GREY, layers: createRandomDiscs(200, 18) }],
    ['confetti', { background: WHITE, layers: createRandomDiscs(120, 4) }],
    ['a speck', { background: WHITE, layers: [[createDisc(128, 128, 5), BLACK]] }],
    [
      'an open line',
      {
        background: PAPER,
        layers: [
          [(x, y) => x > 20 && x < 236 && Math.abs(y - 128 - 40 * Math.sin(x / 30)) < 2, INK],
        ],
      },
    ],
    ['a fully transparent image', { background: RED, opaque: () => false }],
    ['a single pixel', { width: 1, height: 1, background: RED }],
    ['a single row', { width: 256, height: 1, background: RED }],
    ['an image without pixels', { width: 0, height: 0, background: RED }],
  ])('gives no strokes for %s', (_, scene) => {
    expect(traceScene(scene)).toEqual([]);
  });
});
