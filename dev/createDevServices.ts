import { Platform } from 'react-native';

import { createDeviceServices } from '@services/createDeviceServices';
import type { PlatformServices } from '@services/types';

import { createBrowserServices, type BrowserServices } from './browser/createBrowserServices';
import { createFakes, type Fakes } from './createFakes';
import { readDevOptions } from './devOptions';

export type DevServices = PlatformServices & Fakes;

declare global {
  interface Window {
    /** The services of the browser preview, for end-to-end tests. Set before the app renders. */
    mazeletDev: BrowserServices & Fakes;
  }
}

export async function createDevServices(): Promise<DevServices> {
  if (Platform.OS !== 'web') {
    const services = createDeviceServices();
    return { ...services, ...(await createFakes(readDevOptions(), services.keyValueStore)) };
  }

  const services = await createBrowserServices();
  const fakes = await createFakes(readDevOptions(location.search), services.keyValueStore);
  window.mazeletDev = { ...services, ...fakes };
  return window.mazeletDev;
}
