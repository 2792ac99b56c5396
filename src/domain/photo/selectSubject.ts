import { listBorderIndexes } from './listBorderIndexes';
import { listRegions } from './listRegions';
import { countPixels, createMask } from './pixelMask';
import type { PixelMask } from './types';

/** A part smaller than this share of the largest part is dust or a caption, and is dropped. */
const MIN_PART_RATIO = 0.08;

/** The smallest subject, as a share of the image's area. */
const MIN_SUBJECT_SHARE = 0.01;

/** More parts than this are a pattern or a page of text. */
const MAX_PART_COUNT = 26;

/** The kept parts must hold this share of all candidate pixels; otherwise the image is cluttered. */
const MIN_KEPT_SHARE = 0.7;

/** A part with more of its outline on the image's edge is a table's edge or a wall. */
const MAX_BORDER_SHARE = 0.4;

export function selectSubject(silhouette: PixelMask): PixelMask | null {
  const border = listBorderIndexes(silhouette);
  const isBorder = createMask(silhouette, [border]).values;
  const candidates = listRegions(silhouette).filter(region => {
    const contact = region.filter(index => isBorder[index]).length;
    return contact < MAX_BORDER_SHARE * border.length && region.length > 10 * contact;
  });
  const largestArea = Math.max(0, ...candidates.map(region => region.length));
  const parts = candidates.filter(region => region.length >= MIN_PART_RATIO * largestArea);
  const area = countPixels(parts);
  const isClear =
    area >= MIN_SUBJECT_SHARE * silhouette.values.length &&
    area >= MIN_KEPT_SHARE * countPixels(candidates) &&
    parts.length <= MAX_PART_COUNT;
  return isClear ? createMask(silhouette, parts) : null;
}
