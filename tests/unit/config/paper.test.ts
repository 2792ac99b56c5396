import { getPaperSize, getRegionalPaper } from '@config/paper';

it.each([
  ['JP', { widthMm: 182, heightMm: 257 }],
  ['DE', { widthMm: 176, heightMm: 250 }],
])('sizes B5 for the region %s', (regionCode, expectedSize) => {
  expect(getPaperSize('B5', regionCode)).toEqual(expectedSize);
});

it.each([
  ['US', 'Letter'],
  ['CA', 'Letter'],
  ['GB', 'A4'],
  [null, 'A4'],
])('defaults the region %s to %s', (regionCode, expectedPaper) => {
  expect(getRegionalPaper(regionCode)).toBe(expectedPaper);
});
