import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from './Appearance';

export const deviceAppearance: Appearance = {
  applyTheme: theme => NativeAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
