import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES } from '@config/fonts';
import type { Language } from '@config/languages';

type Typeface = Pick<MD3Theme['fonts']['bodyMedium'], 'fontFamily' | 'fontWeight'>;
type Typefaces = { text: Typeface; title: Typeface };

// The weight is part of the font file; any other `fontWeight` would be synthesized on top of it.
export const NUNITO_TYPEFACES: Typefaces = {
  text: { fontFamily: FONT_FAMILIES.text, fontWeight: 'normal' },
  title: { fontFamily: FONT_FAMILIES.title, fontWeight: 'normal' },
};

const SYSTEM_FONT_FAMILY = MD3LightTheme.fonts.default.fontFamily;

/** Nunito has no Japanese glyphs, and its fallback draws titles and text in the same weight. */
const SYSTEM_TYPEFACES: Typefaces = {
  text: { fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '400' },
  title: { fontFamily: SYSTEM_FONT_FAMILY, fontWeight: '700' },
};

export function createFonts(language: Language): MD3Theme['fonts'] {
  const typefaces = language === 'ja' ? SYSTEM_TYPEFACES : NUNITO_TYPEFACES;
  const text = { ...typefaces.text, letterSpacing: 0 };
  const title = { ...typefaces.title, letterSpacing: 0 };

  return configureFonts({
    config: {
      default: { ...text, fontSize: 14, lineHeight: 20 },
      bodySmall: { ...text, fontSize: 12, lineHeight: 16 },
      bodyMedium: { ...text, fontSize: 14, lineHeight: 20 },
      bodyLarge: { ...text, fontSize: 16, lineHeight: 22 },
      labelSmall: { ...text, fontSize: 12, lineHeight: 16 },
      labelMedium: { ...title, fontSize: 12, lineHeight: 16 },
      labelLarge: { ...title, fontSize: 14, lineHeight: 20 },
      titleSmall: { ...title, fontSize: 14, lineHeight: 20 },
      titleMedium: { ...title, fontSize: 16, lineHeight: 22 },
      titleLarge: { ...title, fontSize: 20, lineHeight: 26 },
      headlineSmall: { ...title, fontSize: 24, lineHeight: 32 },
      headlineLarge: { ...title, fontSize: 32, lineHeight: 42 },
    },
  });
}
