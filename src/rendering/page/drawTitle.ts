import type { Rect } from '@domain/geometry/types';

import { CAP_HEIGHT, HEADING_STYLE } from './pageStyle';
import type { MeasureText, TextElement } from './types';

// Largest font sizes, as shares of the band's height.
const ONE_LINE_FONT_SIZE = 0.56;
const TWO_LINE_FONT_SIZE = 0.33;

const LINE_HEIGHT = 1.25;

/** The share of the band's width that text fills. The rest absorbs kerning, which is not measured. */
const FILL_RATIO = 0.96;

/** A line can start at a space, or at a kana or an ideograph, which are written without spaces. */
const LINE_START = /[ \u3041-\u30FA\u4E00-\u9FFF]/g;

/** `width` is that of the longest line at font size 1. */
type TextBlock = { lines: string[]; width: number; fontSize: number };

function listLineSplits(title: string): string[][] {
  return [...title.matchAll(LINE_START)]
    .filter(({ index }) => index > 0)
    .map(({ index }) => [title.slice(0, index).trim(), title.slice(index).trim()]);
}

function fitTitle(title: string, band: Rect, measureText: MeasureText): TextBlock {
  function fitLines(lines: string[], maxFontSize: number): TextBlock {
    const width = Math.max(...lines.map(measureText));
    return { lines, width, fontSize: Math.min(maxFontSize, (FILL_RATIO * band.w) / width) };
  }

  const oneLine = fitLines([title], ONE_LINE_FONT_SIZE * band.h);
  const maxTwoLineFontSize = TWO_LINE_FONT_SIZE * band.h;
  if (oneLine.fontSize >= maxTwoLineFontSize) return oneLine;

  return listLineSplits(title)
    .map(lines => fitLines(lines, maxTwoLineFontSize))
    .reduce((narrowest, block) => (block.width < narrowest.width ? block : narrowest), oneLine);
}

/** Centres `title` in `band`, shrunk to fit, and on two lines where that makes it larger. */
export function drawTitle(title: string, band: Rect, measureText: MeasureText): TextElement[] {
  if (title === '') return [];

  const { lines, fontSize } = fitTitle(title, band, measureText);
  const blockHeight = fontSize * (CAP_HEIGHT + (lines.length - 1) * LINE_HEIGHT);
  const firstBaseline = band.y + (band.h - blockHeight) / 2 + fontSize * CAP_HEIGHT;

  return lines.map((text, index) => ({
    ...HEADING_STYLE,
    text,
    fontSize,
    x: band.x + band.w / 2,
    y: firstBaseline + index * LINE_HEIGHT * fontSize,
  }));
}
