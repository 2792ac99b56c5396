import type { Point } from '@domain/geometry/types';
import { mazeColors } from '@rendering/maze/mazeColors';
import type { Page, PathsElement } from '@rendering/page/types';

import { buildRectangleMask, drawPages, listFigures, listTexts } from './support/buildDocument';

function drawSet(mazeCount: number, sideLength = 20) {
  const cellMask = buildRectangleMask(sideLength, sideLength);
  const pages = drawPages({ cellMask, mazeCount, hasSolutions: true });
  return { puzzles: pages.slice(0, mazeCount), keyPages: pages.slice(mazeCount) };
}

/** Pairs each maze on `pages` with the "No. n" label on its page, in drawing order. */
function mapFiguresByLabel(pages: Page[]) {
  return new Map(
    pages.flatMap(page => {
      const labels = listTexts(page).filter(text => text.startsWith('No. '));
      return listFigures(page).map((figure, index) => [labels[index], figure] as const);
    })
  );
}

/** Returns the midpoint, as "x,y", of every unit of wall in the printed path data. */
function readWallMidpoints({ paths }: PathsElement) {
  const runs = (paths[0].d + paths[1].d).matchAll(/M(\d+) (\d+)([hv])(\d+)/g);
  return new Set(
    [...runs].flatMap(([, x, y, direction, length]) =>
      Array.from({ length: Number(length) }, (_, step) =>
        direction === 'h' ? `${Number(x) + step + 0.5},${y}` : `${x},${Number(y) + step + 0.5}`
      )
    )
  );
}

/** Returns the printed solution as points half a cell apart. */
function readSolutionPoints({ paths }: PathsElement) {
  const { d } = paths.find(path => path.stroke === mazeColors.solution)!;
  const [startX, startY] = d.match(/[\d.]+/g)!.map(Number);
  const points: Point[] = [{ x: startX, y: startY }];
  for (const [, command, value] of d.matchAll(/([HV])([\d.]+)/g)) {
    const axis = command === 'H' ? 'x' : 'y';
    while (points.at(-1)![axis] !== Number(value)) {
      const last = points.at(-1)!;
      points.push({ ...last, [axis]: last[axis] + Math.sign(Number(value) - last[axis]) / 2 });
    }
  }
  return points;
}

/** Returns the centre of the cell that holds the marker filled with `color`. */
function readMarkerCenter({ paths }: PathsElement, color: string) {
  const { d } = paths.findLast(path => path.fill === color)!;
  const [x, y] = d.match(/[\d.]+/g)!.map(Number);
  return { x: Math.floor(x) + 0.5, y: Math.floor(y) + 0.5 };
}

function isSolvedBy(puzzle: PathsElement, key: PathsElement) {
  const walls = readWallMidpoints(puzzle);
  const points = readSolutionPoints(key);
  const markers = [mazeColors.start, mazeColors.goal].map(color => readMarkerCenter(puzzle, color));
  const connectsMarkers = JSON.stringify([points[0], points.at(-1)]) === JSON.stringify(markers);
  return connectsMarkers && points.every(({ x, y }) => !walls.has(`${x},${y}`));
}

it('has keys that each solve the maze with their number and no other', () => {
  const { puzzles, keyPages } = drawSet(28);
  const keys = [...mapFiguresByLabel(keyPages)];

  const solvingLabels = [...mapFiguresByLabel(puzzles)].map(([label, puzzle]) => [
    label,
    keys.filter(([, key]) => isSolvedBy(puzzle, key)).map(([keyLabel]) => keyLabel),
  ]);

  expect(solvingLabels).toEqual(
    Array.from({ length: 28 }, (_, index) => [`No. ${index + 1}`, [`No. ${index + 1}`]])
  );
});

it.each([
  ['4 keys on a page', 6, 20, [4, 2]],
  ['2 keys on a page where 4 would be too small', 3, 60, [2, 1]],
  ['1 key on a page for a dense maze', 2, 150, [1, 1]],
])('puts %s', (_behavior, mazeCount, sideLength, expectedKeyCounts) => {
  const { keyPages } = drawSet(mazeCount, sideLength);

  expect(keyPages.map(page => listFigures(page).length)).toEqual(expectedKeyCounts);
});

it('numbers every page of a set', () => {
  const pages = drawPages({ mazeCount: 2, hasSolutions: true });

  expect(pages.map(listTexts)).toEqual([
    ['Heart', 'Start', 'Goal', 'No. 1', '1 / 3'],
    ['Heart', 'Start', 'Goal', 'No. 2', '2 / 3'],
    ['Heart · Answer key', 'No. 1', 'No. 2', 'Start', 'Goal', '3 / 3'],
  ]);
});

it('has no answer key without solutions', () => {
  expect(drawPages({ mazeCount: 5 })).toHaveLength(5);
});
