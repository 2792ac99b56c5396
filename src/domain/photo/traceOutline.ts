import type { Stroke } from '@domain/shape/types';

import { buildOutlineStrokes } from './buildOutlineStrokes';
import { findSubject } from './findSubject';
import { resizeImage } from './resizeImage';
import type { RgbaImage } from './types';

/** The longer side at which an image is traced. Every constant in pixels is tuned for it. */
export const TRACE_IMAGE_SIZE = 256;

/** An image more elongated than this is too thin to hold a subject. */
const MAX_ASPECT_RATIO = 20;

/**
 * Returns the silhouette of the image's subject as closed pen strokes, in canvas units, with the
 * image centred in the canvas and scaled to fit it. Returns none when there is no clear subject.
 */
export function traceOutline(image: RgbaImage): Stroke[] {
  const { width, height } = image;
  if (Math.max(width, height) >= MAX_ASPECT_RATIO * Math.min(width, height)) return [];

  const resized = resizeImage(image, TRACE_IMAGE_SIZE);
  const subject = findSubject(resized);
  return subject ? buildOutlineStrokes(subject, resized) : [];
}
