import AsyncStorage from '@react-native-async-storage/async-storage';
import { Paths } from 'expo-file-system';

import { deviceAppearance } from './appearance/deviceAppearance';
import { readDeviceInfo } from './deviceInfo/readDeviceInfo';
import { createDeviceFileStore } from './files/createDeviceFileStore';
import { deleteFile } from './files/deleteFile';
import { deviceFontSource } from './fonts/deviceFontSource';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceImageCapture } from './imageCapture/deviceImageCapture';
import { withDeviceImage } from './images/withDeviceImage';
import { deviceNetwork } from './network/deviceNetwork';
import { createPhotos } from './photos/createPhotos';
import { createDevicePrinter } from './printer/createDevicePrinter';
import { createDeviceSharing } from './sharing/createDeviceSharing';
import type { PlatformServices } from './types';

export function createDeviceServices(): PlatformServices {
  const exportFiles = createDeviceFileStore(Paths.cache, 'exports');
  return {
    appearance: deviceAppearance,
    deviceInfo: readDeviceInfo(),
    documentFiles: createDeviceFileStore(Paths.document, 'projects'),
    exportFiles,
    fonts: deviceFontSource,
    haptics: deviceHaptics,
    imageCapture: deviceImageCapture,
    keyValueStore: AsyncStorage,
    network: deviceNetwork,
    photos: createPhotos(withDeviceImage, deleteFile),
    printer: createDevicePrinter(exportFiles),
    sharing: createDeviceSharing(exportFiles),
  };
}
