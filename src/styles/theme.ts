import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from './palettes';
import { fonts } from './typography';

export type AppTheme = MD3Theme & { colors: Palette };

export function createAppTheme(isDark: boolean, isMotionReduced: boolean): AppTheme {
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    colors: isDark ? darkPalette : lightPalette,
    fonts,
    animation: { scale: isMotionReduced ? 0 : 1 },
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
