import type { Stroke } from '@domain/shape/types';

import { buildOutlineStrokes } from './buildOutlineStrokes';
import { convertToColorPlanes } from './convertToColorPlanes';
import { detectForeground } from './detectForeground';
import { estimateBackground } from './estimateBackground';
import { fillSilhouette } from './fillSilhouette';
import { measureContrast } from './measureContrast';
import { resizeImage } from './resizeImage';
import { selectSubject } from './selectSubject';
import { isCutout, readOpaquePixels } from './transparency';
import type { PixelMask, RgbaImage } from './types';

/** The longer side at which an image is traced. Every constant in pixels is tuned for it. */
export const TRACE_IMAGE_SIZE = 256;

/** An image whose shorter side has fewer pixels than this, once resized, holds no subject. */
const MIN_SHORTER_SIDE = 12;

function segmentByColor(image: RgbaImage): PixelMask | null {
  const planes = convertToColorPlanes(image);
  const background = estimateBackground(planes);
  if (!background) return null;
  const contrast = measureContrast(planes, background);
  return fillSilhouette(detectForeground(contrast), contrast);
}

/**
 * Returns the silhouette of the image's subject as closed pen strokes, in canvas units, with the
 * image centred in the canvas and scaled to fit it. Returns none when there is no clear subject.
 */
export function traceOutline(image: RgbaImage): Stroke[] {
  if (image.width === 0 || image.height === 0) return [];
  const resized = resizeImage(image, TRACE_IMAGE_SIZE);
  if (Math.min(resized.width, resized.height) < MIN_SHORTER_SIDE) return [];

  const opaquePixels = readOpaquePixels(resized);
  const silhouette = isCutout(opaquePixels) ? opaquePixels : segmentByColor(resized);
  const subject = silhouette && selectSubject(silhouette);
  return subject ? buildOutlineStrokes(subject) : [];
}
