import { FakeAdGate } from '@dev/FakeAdGate';
import { FakeBilling } from '@dev/FakeBilling';
import type { Services } from '@services/types';

import { createMemoryAppearance, type MemoryAppearance } from './createMemoryAppearance';
import { createMemoryFileStore, type MemoryFileStore } from './createMemoryFileStore';
import { createMemoryHaptics, type MemoryHaptics } from './createMemoryHaptics';
import { createMemoryImageCapture, type MemoryImageCapture } from './createMemoryImageCapture';
import { createMemoryKeyValueStore, type MemoryKeyValueStore } from './createMemoryKeyValueStore';
import { createMemoryNetwork, type MemoryNetwork } from './createMemoryNetwork';
import { createMemoryPhotos, type MemoryPhotos } from './createMemoryPhotos';
import { createMemoryPrinter, type MemoryPrinter } from './createMemoryPrinter';
import { createMemorySharing, type MemorySharing } from './createMemorySharing';
import { nodeFontSource } from './nodeFontSource';

export type MemoryServices = Services & {
  adGate: FakeAdGate;
  appearance: MemoryAppearance;
  billing: FakeBilling;
  documentFiles: MemoryFileStore;
  exportFiles: MemoryFileStore;
  haptics: MemoryHaptics;
  imageCapture: MemoryImageCapture;
  keyValueStore: MemoryKeyValueStore;
  network: MemoryNetwork;
  photos: MemoryPhotos;
  printer: MemoryPrinter;
  sharing: MemorySharing;
};

/** Services for Jest. Every call succeeds without delay; public fields set and record results. */
export function createMemoryServices<Overrides extends Partial<Services> = object>(
  overrides: Overrides = {} as Overrides
): Omit<MemoryServices, keyof Overrides> & Overrides {
  const exportFiles = createMemoryFileStore('exports');
  const services: MemoryServices = {
    adGate: new FakeAdGate({ outcome: 'completed' }),
    appearance: createMemoryAppearance(),
    billing: new FakeBilling(),
    deviceInfo: { appVersion: '1.0.0', languageCodes: ['en'], regionCode: 'GB' },
    documentFiles: createMemoryFileStore('documents'),
    exportFiles,
    fonts: { ...nodeFontSource },
    haptics: createMemoryHaptics(),
    imageCapture: createMemoryImageCapture(),
    keyValueStore: createMemoryKeyValueStore(),
    network: createMemoryNetwork(),
    photos: createMemoryPhotos(),
    printer: createMemoryPrinter(overrides.exportFiles ?? exportFiles),
    sharing: createMemorySharing(),
  };
  return { ...services, ...overrides };
}
