import type { Rect } from '@domain/geometry/types';

import { drawRule } from './drawRule';
import { CAPTION_STYLE } from './pageStyle';
import type { PageElement } from './types';

// In mm, above the bottom of the band.
const BASELINE_OFFSET = 3.2;
const RULE_OFFSET = 1.6;

/** Returns the ruled caption above one key of an answer key. */
export function drawKeyCaption(text: string, { x, y, w, h }: Rect): PageElement[] {
  return [
    { ...CAPTION_STYLE, text, x, y: y + h - BASELINE_OFFSET },
    drawRule(x, x + w, y + h - RULE_OFFSET),
  ];
}
