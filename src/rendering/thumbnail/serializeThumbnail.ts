import type { Rect } from '@domain/geometry/types';
import { buildRectData } from '@rendering/svg/pathData';
import { serializePaths } from '@rendering/svg/serializePaths';
import type { SvgPath } from '@rendering/svg/SvgPath';

/** Intrinsic width and height in pixels: a card on a 3x screen. */
const THUMBNAIL_SIZE = 540;

/** The empty border on each side, as a share of the content's longer side. */
const MARGIN_RATIO = 0.1;

/** Returns a square SVG document with `bounds` centred in it. */
export function serializeThumbnail(paths: SvgPath[], bounds: Rect, background: string): string {
  const side = Math.max(bounds.w, bounds.h) * (1 + 2 * MARGIN_RATIO);
  const x = bounds.x - (side - bounds.w) / 2;
  const y = bounds.y - (side - bounds.h) / 2;
  const backdrop = { d: buildRectData({ x, y, w: side, h: side }), fill: background };

  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${THUMBNAIL_SIZE}" height="${THUMBNAIL_SIZE}"` +
    ` viewBox="${x} ${y} ${side} ${side}">` +
    serializePaths([backdrop, ...paths].filter(path => path.d !== '')) +
    '</svg>'
  );
}
