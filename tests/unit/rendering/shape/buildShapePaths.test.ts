import fc from 'fast-check';

import { getDistance } from '@domain/geometry/distance';
import { isInRegion } from '@domain/geometry/region';
import { fillStrokes } from '@domain/shape/fillStrokes';
import { layOutCells } from '@domain/shape/layOutCells';
import type { Area, Stroke } from '@domain/shape/types';
import { buildShapePaths } from '@rendering/shape/buildShapePaths';
import { isInPolygons } from '@tests/unit/domain/geometry/support/isInPolygons';
import {
  areaArbitrary,
  cellSizeArbitrary,
  PROPERTY_OPTIONS,
  strokesArbitrary,
} from '@tests/unit/domain/shape/support/arbitraries';
import {
  CONNECTED_AREA,
  createBox,
  createBrushStroke,
  createCircle,
  createEraserStroke,
  createPenStroke,
  createRectArea,
  DONUT,
  FISH,
  parsePoints,
  WHOLE_AREA,
} from '@tests/unit/domain/shape/support/drawings';

const TWO_BOXES = [createBox(100, 100, 200), createBox(400, 100, 100)];

function buildPaths(strokes: Stroke[], area: Area = WHOLE_AREA, cellSize = 20) {
  const fill = fillStrokes(strokes);
  return buildShapePaths(fill, layOutCells(fill, area, cellSize), cellSize);
}

function parsePolygons(path: string) {
  return path
    .split('Z')
    .slice(0, -1)
    .map(polygon => parsePoints(polygon.slice(1).replaceAll(' ', ',').replaceAll('L', ' ')));
}

/** Returns the names of the tint paths that cover each of `points`. */
function listTints(strokes: Stroke[], points: string, area: Area = WHOLE_AREA) {
  const paths = buildPaths(strokes, area);
  return parsePoints(points).map(point =>
    (['keptPath', 'droppedPath'] as const)
      .filter(name => isInPolygons(parsePolygons(paths[name]), point))
      .join()
  );
}

it('returns empty paths without strokes', () => {
  expect(Object.values(buildPaths([]))).toEqual(['', '', '', '', '']);
});

describe('tint', () => {
  it('follows a circle within 2 units instead of following the cells', () => {
    const [outline] = parsePolygons(buildPaths([createCircle(500, 500, 200)]).keptPath);
    const errors = outline.map(point => Math.abs(getDistance(point, { x: 500, y: 500 }) - 200));

    expect(Math.max(...errors)).toBeLessThan(2);
  });

  it('leaves a hole empty', () => {
    expect(listTints(DONUT, '200,500 500,500')).toEqual(['keptPath', '']);
  });

  it('shows brush area without its erased part', () => {
    const strokes = [createBrushStroke('100,500 900,500'), createEraserStroke('900,500')];

    expect(listTints(strokes, '500,500 900,500')).toEqual(['keptPath', '']);
  });

  it('shows a dropped component up to its corners', () => {
    expect(listTints(FISH, '500,500 700,500 916,328')).toEqual([
      'keptPath',
      'droppedPath',
      'droppedPath',
    ]);
  });

  it('shows a connected component as kept', () => {
    expect(listTints(FISH, '800,500', CONNECTED_AREA)).toEqual(['keptPath']);
  });

  it('divides a part at a neck that is narrower than a cell', () => {
    const strokes = [...TWO_BOXES, createBrushStroke('290,140 410,140', 10)];

    expect(listTints(strokes, '310,140 390,140 497,197')).toEqual([
      'keptPath',
      'droppedPath',
      'droppedPath',
    ]);
  });

  it('shows a part without any cell as dropped', () => {
    expect(listTints([...DONUT, createBrushStroke('40,40', 10)], '40,40')).toEqual(['droppedPath']);
  });

  it('does not show what the area excludes as dropped', () => {
    expect(listTints(TWO_BOXES, '280,150 450,150', createRectArea(0, 0, 200, 400))).toEqual([
      'keptPath',
      'keptPath',
    ]);
  });

  it('covers the interior of any drawing exactly once', () => {
    const probes = Array.from({ length: 144 }, (_, index) => ({
      x: (index % 12) * 90 + 4.5,
      y: Math.floor(index / 12) * 90 + 4.2,
    }));
    const offsets = [-2, 0, 2].flatMap(dx => [-2, 0, 2].map(dy => [dx, dy]));

    fc.assert(
      fc.property(strokesArbitrary, areaArbitrary, cellSizeArbitrary, (strokes, area, cellSize) => {
        const { inside } = fillStrokes(strokes);
        const { keptPath, droppedPath } = buildPaths(strokes, area, cellSize);
        const polygons = parsePolygons(keptPath + droppedPath);

        const interiorProbes = probes.filter(({ x, y }) =>
          offsets.every(([dx, dy]) => isInRegion(inside, { x: x + dx, y: y + dy }))
        );
        expect(interiorProbes.filter(probe => !isInPolygons(polygons, probe))).toEqual([]);
      }),
      PROPERTY_OPTIONS
    );
  });
});

it('draws corridor cells as rectangles', () => {
  expect(buildPaths(TWO_BOXES, CONNECTED_AREA).corridorPath).toBe('M300 140h100v20h-100Z');
});

describe('lines', () => {
  it('draws pen lines without their erased part', () => {
    const strokes = [createPenStroke('100,500 900,500'), createEraserStroke('900,500')];

    expect(buildPaths(strokes).linePath).toBe('M100 500L869 500');
  });

  it('draws a tap as a segment of length 0', () => {
    expect(buildPaths([createPenStroke('5,6')]).linePath).toBe('M5 6L5 6');
  });

  it('draws joins separately', () => {
    const strokes = [createPenStroke('100,500 900,500'), createPenStroke('400,100 400,470')];

    expect(buildPaths(strokes).joinPath).toBe('M400 470L400 500');
  });
});
