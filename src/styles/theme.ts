import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import type { Language } from '@config/languages';

import { darkPalette, lightPalette, type Palette } from './palettes';
import { createFonts } from './typography';

export type AppTheme = MD3Theme & { colors: Palette };

export function createAppTheme(
  isDark: boolean,
  isMotionReduced: boolean,
  language: Language = 'en'
): AppTheme {
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: isDark ? darkPalette : lightPalette,
    fonts: createFonts(language),
    animation: { scale: isMotionReduced ? 0 : 1 },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
