import type { ThemePreference } from '@domain/preferences/types';
import type { Appearance } from '@services/appearance/Appearance';

export type MemoryAppearance = Appearance & { theme: ThemePreference };

export function createMemoryAppearance(): MemoryAppearance {
  const appearance: MemoryAppearance = {
    theme: 'system',
    applyTheme(theme) {
      appearance.theme = theme;
    },
  };
  return appearance;
}
