import { getLocales } from 'expo-localization';

import { readDeviceInfo } from '@services/deviceInfo/readDeviceInfo';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

it('reads the version, the known languages and the first region', () => {
  getLocales.mockReturnValue([
    { languageCode: 'ja', regionCode: 'JP' },
    { languageCode: null, regionCode: null },
    { languageCode: 'en', regionCode: 'US' },
  ]);
  expect(readDeviceInfo()).toEqual({
    appVersion: '1.2.3',
    languageCodes: ['ja', 'en'],
    regionCode: 'JP',
  });
});
