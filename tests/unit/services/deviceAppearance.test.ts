import { Appearance } from 'react-native';

import { deviceAppearance } from '@services/appearance/deviceAppearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the %s theme as the colour scheme "%s"', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});

  deviceAppearance.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
