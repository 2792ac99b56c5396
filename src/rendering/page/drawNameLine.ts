import type { Rect } from '@domain/geometry/types';

import { drawRule } from './drawRule';
import { LABEL_STYLE } from './pageStyle';
import type { MeasureText, PageElement, PageLabels } from './types';

// In mm.
const HANDWRITING_HEIGHT = 7;
const LABEL_GAP = 2;
const FIELD_GAP = 6;
const RULE_OFFSET = 0.6;

/** The name's share of the band's width. */
const NAME_WIDTH_RATIO = 0.66;

/** Returns the labelled blanks for a name and a date. */
export function drawNameLine(
  labels: PageLabels,
  band: Rect,
  measureText: MeasureText
): PageElement[] {
  const baseline = band.y + HANDWRITING_HEIGHT;

  function drawField(text: string, left: number, right: number): PageElement[] {
    const ruleLeft = left + measureText(text) * LABEL_STYLE.fontSize + LABEL_GAP;
    return [
      { ...LABEL_STYLE, text, x: left, y: baseline },
      drawRule(ruleLeft, right, baseline + RULE_OFFSET),
    ];
  }

  const nameRight = band.x + NAME_WIDTH_RATIO * band.w;
  return [
    ...drawField(labels.name, band.x, nameRight),
    ...drawField(labels.date, nameRight + FIELD_GAP, band.x + band.w),
  ];
}
