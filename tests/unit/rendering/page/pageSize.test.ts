import { getPaperSize } from '@config/paper';
import { findDefaultLayout } from '@rendering/page/findDefaultLayout';
import { convertToPixels, convertToPoints, orientPaper } from '@rendering/page/pageSize';

const A4 = getPaperSize('A4', null);

it('rounds a landscape page to whole points', () => {
  expect(convertToPoints(orientPaper(A4, 'landscape'))).toEqual({ width: 842, height: 595 });
});

it('converts a page to pixels at 300 dpi', () => {
  expect(convertToPixels(orientPaper(A4, 'portrait'))).toEqual({ width: 2480, height: 3508 });
});

it.each([
  [50, 12, 'landscape'],
  [30, 30, 'portrait'],
  [12, 50, 'portrait'],
])('prints %i x %i cells larger in %s', (w, h, expectedOrientation) => {
  expect(findDefaultLayout({ x: 0, y: 0, w, h }, A4).orientation).toBe(expectedOrientation);
});
