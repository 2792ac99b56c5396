import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export type Palette = MD3Theme['colors'] & { header: string; onHeader: string };

const SCRIM = 'rgba(0, 0, 0, 0.6)';

function createElevationColors(surface: string): Palette['elevation'] {
  return {
    level0: 'transparent',
    level1: surface,
    level2: surface,
    level3: surface,
    level4: surface,
    level5: surface,
  };
}

export const lightPalette: Palette = {
  ...MD3LightTheme.colors,
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F3E8FF',
  onPrimaryContainer: '#4C1D95',
  secondary: '#0E7490',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#CFFAFE',
  onSecondaryContainer: '#155E75',
  tertiary: '#B45309',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#FEF3C7',
  onTertiaryContainer: '#92400E',
  error: '#B91C1C',
  onError: '#FFFFFF',
  errorContainer: '#FEE2E2',
  onErrorContainer: '#991B1B',
  background: '#F8FAFC',
  onBackground: '#0F172A',
  surface: '#FFFFFF',
  onSurface: '#0F172A',
  surfaceVariant: '#F1F5F9',
  onSurfaceVariant: '#475569',
  surfaceDisabled: '#E2E8F0',
  onSurfaceDisabled: '#94A3B8',
  outline: '#64748B',
  outlineVariant: '#CBD5E1',
  inverseSurface: '#1E293B',
  inverseOnSurface: '#F8FAFC',
  inversePrimary: '#C4B5FD',
  backdrop: SCRIM,
  elevation: createElevationColors('#FFFFFF'),
  header: '#7C3AED',
  onHeader: '#FFFFFF',
};

export const darkPalette: Palette = {
  ...MD3DarkTheme.colors,
  primary: '#A78BFA',
  onPrimary: '#2E1065',
  primaryContainer: '#4C1D95',
  onPrimaryContainer: '#F3E8FF',
  secondary: '#22D3EE',
  onSecondary: '#083344',
  secondaryContainer: '#155E75',
  onSecondaryContainer: '#CFFAFE',
  tertiary: '#FBBF24',
  onTertiary: '#451A03',
  tertiaryContainer: '#78350F',
  onTertiaryContainer: '#FEF3C7',
  error: '#F87171',
  onError: '#450A0A',
  errorContainer: '#7F1D1D',
  onErrorContainer: '#FEE2E2',
  background: '#0F172A',
  onBackground: '#F1F5F9',
  surface: '#1E293B',
  onSurface: '#F1F5F9',
  surfaceVariant: '#334155',
  onSurfaceVariant: '#CBD5E1',
  surfaceDisabled: '#334155',
  onSurfaceDisabled: '#7C8BA1',
  outline: '#94A3B8',
  outlineVariant: '#475569',
  inverseSurface: '#F1F5F9',
  inverseOnSurface: '#1E293B',
  inversePrimary: '#6D28D9',
  backdrop: SCRIM,
  elevation: createElevationColors('#1E293B'),
  header: '#1E293B',
  onHeader: '#F1F5F9',
};

/** The drawing canvas is white paper in both themes. */
export const canvasColors = {
  paper: '#FFFFFF',
  gridDot: '#CBD5E1',
  line: '#4C1D95',
  keptTint: '#8B5CF6',
  droppedTint: '#F59E0B',
  openEnd: '#B45309',
  eraser: '#94A3B8',
  excludedArea: '#E2E8F0',
  areaBorder: '#0E7490',
} as const;
