import { LANGUAGES, type Language } from '@config/languages';

import type { Preferences } from './types';

function isSupportedLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Resolves `system` to the first supported device language, or to English. */
export function resolveLanguage(
  preference: Preferences['language'],
  deviceLanguageCodes: string[]
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.find(isSupportedLanguage) ?? 'en';
}
