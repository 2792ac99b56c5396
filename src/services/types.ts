import type { AdGate } from './adGate/AdGate';
import type { Appearance } from './appearance/Appearance';
import type { Billing } from './billing/Billing';
import type { DeviceInfo } from './deviceInfo/DeviceInfo';
import type { FileStore } from './files/FileStore';
import type { FontSource } from './fonts/FontSource';
import type { Haptics } from './haptics/Haptics';
import type { ImageCapture } from './imageCapture/ImageCapture';
import type { KeyValueStore } from './keyValueStore/KeyValueStore';
import type { Network } from './network/Network';
import type { Photos } from './photos/Photos';
import type { Printer } from './printer/Printer';
import type { Sharing } from './sharing/Sharing';

/** Every native capability that the app uses. An entry point passes these to `App`. */
export type Services = {
  adGate: AdGate;
  appearance: Appearance;
  billing: Billing;
  deviceInfo: DeviceInfo;
  /** Photos and thumbnails, in the app-private document directory. */
  documentFiles: FileStore;
  /** Exported PDFs and PNGs, in the cache directory. */
  exportFiles: FileStore;
  fonts: FontSource;
  haptics: Haptics;
  imageCapture: ImageCapture;
  keyValueStore: KeyValueStore;
  network: Network;
  photos: Photos;
  printer: Printer;
  sharing: Sharing;
};

/** The services that the operating system provides. Each entry point adds ads and billing. */
export type PlatformServices = Omit<Services, 'adGate' | 'billing'>;
