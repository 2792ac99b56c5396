import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { darkPalette, lightPalette } from '@styles/palettes';
import { SWATCHES } from '@styles/swatches';

extend([a11yPlugin]);

const TEXT_PAIRS = [
  ...['background', 'surface'].flatMap(ground =>
    ['onSurface', 'onSurfaceVariant', 'primary', 'secondary', 'tertiary', 'error'].map(text => [
      text,
      ground,
    ])
  ),
  ['onPrimary', 'primary'],
  ['onHeader', 'header'],
  ['onSurface', 'surfaceVariant'],
  ['onSurfaceVariant', 'surfaceVariant'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSecondaryContainer', 'secondaryContainer'],
  ['onTertiaryContainer', 'tertiaryContainer'],
  ['onErrorContainer', 'errorContainer'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('meets WCAG AA for %s on %s', (text, ground) => {
    expect(colord(palette[text]).contrast(palette[ground])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(SWATCHES.wallColor)('$name walls have 3:1 contrast on every preset background', wall => {
  const contrasts = SWATCHES.backgroundColor.map(({ color }) => colord(wall.color).contrast(color));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(3);
});
