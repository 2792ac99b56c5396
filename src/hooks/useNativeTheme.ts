import { useEffect } from 'react';

import { selectPreferences } from '@store/slices/preferencesSlice';

import { useServices } from './useServices';
import { useAppSelector } from './useStore';

/** Keeps the keyboard and the system's dialogs in the theme that the preferences select. */
export function useNativeTheme(): void {
  const { appearance } = useServices();
  const theme = useAppSelector(state => selectPreferences(state).theme);

  useEffect(() => appearance.applyTheme(theme), [appearance, theme]);
}
