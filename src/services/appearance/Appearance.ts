import type { ThemePreference } from '@domain/preferences/types';

export interface Appearance {
  /** Sets the theme of what the system draws for the app, such as the keyboard and the share sheet. */
  applyTheme(theme: ThemePreference): void;
}
