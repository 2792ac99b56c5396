import type { Language } from '@config/languages';
import type { PaperName } from '@config/paper';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export type Preferences = {
  defaultPaper: PaperName;
  /** `system` follows the device language. */
  language: Language | 'system';
  theme: ThemePreference;
  hapticsEnabled: boolean;
};
