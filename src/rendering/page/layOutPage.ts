import type { Rect, Size } from '@domain/geometry/types';

// All lengths are in mm.

/** 10 mm, plus what rounding the paper size to whole points can take from a margin. */
const MARGIN = 10.25;
const NAME_LINE_HEIGHT = 12;
const FOOTER_HEIGHT = 10;

/** The height of the title band, as a share of the paper's shorter side. */
const TITLE_HEIGHT_RATIO = 0.085;

export type PageBands = { hasNameLine: boolean; hasTitle: boolean };

/** The bands of a page from top to bottom. An absent band has no height. */
export type PageLayout = { nameLine: Rect; title: Rect; body: Rect; footer: Rect };

export function layOutPage(
  { width, height }: Size,
  { hasNameLine, hasTitle }: PageBands
): PageLayout {
  const column = { x: MARGIN, w: width - 2 * MARGIN };
  const nameLine = { ...column, y: MARGIN, h: hasNameLine ? NAME_LINE_HEIGHT : 0 };
  const titleHeight = hasTitle ? TITLE_HEIGHT_RATIO * Math.min(width, height) : 0;
  const title = { ...column, y: nameLine.y + nameLine.h, h: titleHeight };
  const footer = { ...column, y: height - MARGIN - FOOTER_HEIGHT, h: FOOTER_HEIGHT };
  const bodyTop = title.y + title.h;
  return { nameLine, title, body: { ...column, y: bodyTop, h: footer.y - bodyTop }, footer };
}
