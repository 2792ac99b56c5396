import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { resolveLanguage } from '@domain/preferences/resolveLanguage';
import { useServices } from '@hooks/useServices';
import { useAppSelector } from '@hooks/useStore';
import { createI18n } from '@i18n/createI18n';
import { selectPreferences } from '@store/slices/preferencesSlice';
import { createAppTheme } from '@styles/theme';

type PreferencesProviderProps = { children: ReactNode };

/** Provides the language and the Paper theme that the preferences select. */
export function PreferencesProvider({ children }: PreferencesProviderProps): ReactElement {
  const { deviceInfo } = useServices();
  const preferences = useAppSelector(selectPreferences);
  const systemScheme = useColorScheme();
  const isMotionReduced = useReducedMotion();

  const language = resolveLanguage(preferences.language, deviceInfo.languageCodes);
  const isDark = (preferences.theme === 'system' ? systemScheme : preferences.theme) === 'dark';
  const i18n = useMemo(() => createI18n(language), [language]);
  const theme = useMemo(
    () => createAppTheme(isDark, isMotionReduced, language),
    [isDark, isMotionReduced, language]
  );

  // The root view shows during screen transitions and rotation.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </I18nextProvider>
  );
}
