import { createMemoryAppearance } from '@dev/memory/createMemoryAppearance';
import { createMemoryHaptics, type MemoryHaptics } from '@dev/memory/createMemoryHaptics';
import type { MemoryPrinter } from '@dev/memory/createMemoryPrinter';
import { readDeviceInfo } from '@services/deviceInfo/readDeviceInfo';
import { createPhotos } from '@services/photos/createPhotos';
import type { PlatformServices } from '@services/types';

import { createBrowserFileStore } from './createBrowserFileStore';
import { createBrowserFontSource } from './createBrowserFontSource';
import { createBrowserImageCapture } from './createBrowserImageCapture';
import { createBrowserKeyValueStore } from './createBrowserKeyValueStore';
import { createBrowserPrinter } from './createBrowserPrinter';
import { createBrowserSharing, type BrowserSharing } from './createBrowserSharing';
import { withBrowserImage } from './withBrowserImage';

export type BrowserServices = PlatformServices & {
  haptics: MemoryHaptics;
  printer: MemoryPrinter;
  sharing: BrowserSharing;
};

export async function createBrowserServices(): Promise<BrowserServices> {
  const [documentFiles, exportFiles, fonts] = await Promise.all([
    createBrowserFileStore('mazelet-documents'),
    createBrowserFileStore('mazelet-exports'),
    createBrowserFontSource(),
  ]);
  const printer = createBrowserPrinter(exportFiles);

  return {
    appearance: createMemoryAppearance(),
    deviceInfo: readDeviceInfo(),
    documentFiles,
    exportFiles,
    fonts,
    haptics: createMemoryHaptics(),
    imageCapture: createBrowserImageCapture(fonts),
    keyValueStore: createBrowserKeyValueStore('mazelet-records'),
    network: { isOffline: async () => !navigator.onLine },
    photos: createPhotos(withBrowserImage, uri => URL.revokeObjectURL(uri)),
    printer,
    sharing: createBrowserSharing(exportFiles, printer),
  };
}
