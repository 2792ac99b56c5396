import { buildPolylineData } from '@rendering/svg/pathData';
import { strokePath } from '@rendering/svg/SvgPath';

import { PAGE_PLACEMENT, pageColors } from './pageStyle';
import type { PathsElement } from './types';

/** In mm. */
const RULE_WIDTH = 0.2;

/** Returns a thin horizontal line whose round ends stay between `left` and `right`. */
export function drawRule(left: number, right: number, y: number): PathsElement {
  const d = buildPolylineData([
    { x: left + RULE_WIDTH / 2, y },
    { x: right - RULE_WIDTH / 2, y },
  ]);
  const paths = [strokePath(d, pageColors.rule, RULE_WIDTH)];
  return { kind: 'paths', placement: PAGE_PLACEMENT, paths };
}
