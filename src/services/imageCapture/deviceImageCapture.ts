import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { Size } from '@domain/geometry/types';
import { readPngSize } from '@services/images/readPngSize';
import { withDeviceImage } from '@services/images/withDeviceImage';

import type { ImageCapture } from './ImageCapture';

/** iOS rounds the view's size in points, so a capture can differ from `pixelSize` by 1 px. */
async function readPngAtSize(uri: string, pixelSize: Size): Promise<Uint8Array> {
  const bytes = await new File(uri).bytes();
  const { width, height } = readPngSize(bytes);
  if (width === pixelSize.width && height === pixelSize.height) return bytes;
  return withDeviceImage(uri, image => image.encode(pixelSize, 'png'));
}

export const deviceImageCapture: ImageCapture = {
  async capturePng(view, pixelSize) {
    // Android takes a size in pixels. iOS would multiply it by the screen scale, and captures a
    // view larger than the screen as blank unless `useRenderInContext` is set.
    const isIos = Platform.OS === 'ios';
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      ...(isIos ? { useRenderInContext: true } : pixelSize),
    });
    try {
      // iOS returns a path and Android a URI.
      return await readPngAtSize(isIos ? `file://${location}` : location, pixelSize);
    } finally {
      releaseCapture(location);
    }
  },
};
