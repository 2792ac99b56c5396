import type { Rect, Size } from '@domain/geometry/types';

import { applyTransform, invertTransform, type Camera } from './camera';

/** Share of the viewport that is drawn beyond each edge while zoomed, so a pan shows no blank. */
const OVERSCAN_RATIO = 0.25;

/** Returns the region that is drawn for `camera`, in viewport coordinates. */
export function getRenderedRegion(camera: Camera, { width, height }: Size): Rect {
  'worklet';
  const ratio = camera.scale > 1 ? OVERSCAN_RATIO : 0;
  const marginX = Math.round(width * ratio);
  const marginY = Math.round(height * ratio);
  return { x: -marginX, y: -marginY, w: width + 2 * marginX, h: height + 2 * marginY };
}

/** Tells whether what was drawn for `rendered` still fills the viewport under `live`. */
export function isViewportCovered(rendered: Camera, live: Camera, size: Size): boolean {
  'worklet';
  const { x, y, w, h } = getRenderedRegion(rendered, size);
  const topLeft = applyTransform(live, invertTransform(rendered, { x, y }));
  const bottomRight = applyTransform(live, invertTransform(rendered, { x: x + w, y: y + h }));
  // The tolerance of 1 pt absorbs rounding at the fitted camera.
  return (
    topLeft.x <= 1 &&
    topLeft.y <= 1 &&
    bottomRight.x >= size.width - 1 &&
    bottomRight.y >= size.height - 1
  );
}
