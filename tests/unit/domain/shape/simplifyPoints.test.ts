import { simplifyPoints } from '@domain/shape/simplifyPoints';

import { parsePoints } from './support/drawings';

it('removes points within the tolerance and keeps corners', () => {
  expect(simplifyPoints(parsePoints('0,0 50,0.5 100,0 100,100'), 1)).toEqual(
    parsePoints('0,0 100,0 100,100')
  );
});

it('rounds to one decimal', () => {
  expect(simplifyPoints(parsePoints('1.2345,6.789'), 1)).toEqual(parsePoints('1.2,6.8'));
});

it('clamps to the canvas', () => {
  expect(simplifyPoints(parsePoints('-20,500 500,1200'), 1)).toEqual(parsePoints('0,500 500,1000'));
});

it('reduces a tap to one point', () => {
  expect(simplifyPoints(parsePoints('5,5 5.01,5 5,5'), 1)).toEqual(parsePoints('5,5'));
});

it('keeps a closed line closed', () => {
  const triangle = parsePoints('0,0 100,0 50,80 0,0');

  expect(simplifyPoints(triangle, 1)).toEqual(triangle);
});

it('drops points that are not finite', () => {
  expect(simplifyPoints(parsePoints('1,1 NaN,4 9,Infinity'), 1)).toEqual(parsePoints('1,1'));
});

it('returns no points for no points', () => {
  expect(simplifyPoints([], 1)).toEqual([]);
});

it('keeps every corner of a 20,000-point zigzag', () => {
  const zigzag = Array.from({ length: 20_000 }, (_, index) => ({
    x: index / 20,
    y: (index % 2) * 500 + index / 50,
  }));

  expect(simplifyPoints(zigzag, 0.01)).toHaveLength(20_000);
});
