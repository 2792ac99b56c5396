import { getWindowClass } from '@styles/getWindowClass';

it.each([
  [360, 640, 'short'],
  [390, 844, 'regular'],
  [820, 1180, 'regular'],
  [1180, 820, 'landscape'],
])('classifies a window of %d x %d as %s', (width, height, expected) => {
  expect(getWindowClass({ width, height })).toBe(expected);
});
