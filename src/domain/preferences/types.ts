import type { Language } from '@config/languages';
import type { PaperName } from '@config/paper';

export type ThemePreference = 'system' | 'light' | 'dark';

export type Preferences = {
  defaultPaper: PaperName;
  /** `system` follows the device language. */
  language: Language | 'system';
  theme: ThemePreference;
  hapticsEnabled: boolean;
};
