import { configureFonts, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES } from '@config/fonts';

function createTextStyle(
  role: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number
): MD3Theme['fonts']['bodyMedium'] {
  // The weight is part of the font file; any other `fontWeight` would be synthesized on top of it.
  return {
    fontFamily: FONT_FAMILIES[role],
    fontWeight: 'normal',
    letterSpacing: 0,
    fontSize,
    lineHeight,
  };
}

export const fonts = configureFonts({
  config: {
    default: createTextStyle('text', 14, 20),
    bodySmall: createTextStyle('text', 12, 16),
    bodyMedium: createTextStyle('text', 14, 20),
    bodyLarge: createTextStyle('text', 16, 22),
    labelSmall: createTextStyle('text', 12, 16),
    labelMedium: createTextStyle('title', 12, 16),
    labelLarge: createTextStyle('title', 14, 20),
    titleSmall: createTextStyle('title', 14, 20),
    titleMedium: createTextStyle('title', 16, 22),
    titleLarge: createTextStyle('title', 20, 26),
    headlineSmall: createTextStyle('title', 24, 32),
    headlineLarge: createTextStyle('title', 32, 42),
  },
});
