import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

import type { DeviceInfo } from './DeviceInfo';

export function readDeviceInfo(): DeviceInfo {
  const locales = getLocales();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    languageCodes: locales.flatMap(locale => locale.languageCode ?? []),
    regionCode: locales[0].regionCode,
  };
}
