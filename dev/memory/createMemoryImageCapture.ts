import { encode } from 'fast-png';

import type { Size } from '@domain/geometry/types';
import type { ImageCapture } from '@services/imageCapture/ImageCapture';

export type MemoryImageCapture = ImageCapture & { requestedSizes: Size[] };

/** Records each `pixelSize` and returns a valid PNG of one white pixel. */
export function createMemoryImageCapture(): MemoryImageCapture {
  const requestedSizes: Size[] = [];
  return {
    requestedSizes,
    async capturePng(_view, pixelSize) {
      requestedSizes.push(pixelSize);
      return encode({ width: 1, height: 1, channels: 1, data: Uint8Array.of(255) });
    },
  };
}
