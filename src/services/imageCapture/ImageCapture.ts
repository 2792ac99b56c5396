import type { View } from 'react-native';

import type { Size } from '@domain/geometry/types';

export interface ImageCapture {
  /**
   * Resolves to the bytes of a PNG of exactly `pixelSize`. `view` must be laid out, opaque and
   * non-collapsable, measure `pixelSize / PixelRatio.get()` and hold one Svg that fills it.
   */
  capturePng(view: View, pixelSize: Size): Promise<Uint8Array>;
}
