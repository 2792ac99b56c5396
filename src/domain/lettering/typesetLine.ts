import type { Glyph } from 'opentype.js';

import { getLetterOutline, type LetterOutline } from './letterOutline';
import type { Font } from './parseFont';

/** Added to the font's letter spacing, in ems, since a maze's heavy outline narrows each gap. */
const TRACKING = 0.06;
/** Empty columns between two letters. */
const MIN_GAP_COLS = 2;

/** In cells. `x` is the position of the glyph's origin. */
export type PlacedLetter = { outline: LetterOutline; x: number };

/** `ascent` and `descent` are the rows that the letters reach above and below the baseline. */
export type TextLine = { letters: PlacedLetter[]; cols: number; ascent: number; descent: number };

/**
 * Places each letter in whole columns of its own. Neighbours therefore never touch, and a letter
 * gets the same cells wherever it stands.
 */
export function typesetLine(font: Font, text: string, cellsPerEm: number): TextLine {
  const line: TextLine = { letters: [], cols: 0, ascent: 0, descent: 0 };
  let previousGlyph: Glyph | null = null;
  let spaceWidth = 0;
  for (const character of text) {
    const glyph = font.charToGlyph(character);
    if (character === ' ') {
      spaceWidth = getAdvance(font, glyph);
      continue;
    }
    if (previousGlyph) {
      const gap = measureGap(font, previousGlyph, glyph) + spaceWidth + TRACKING;
      line.cols += Math.max(MIN_GAP_COLS, Math.round(gap * cellsPerEm));
    }
    appendLetter(line, getLetterOutline(glyph), cellsPerEm);
    previousGlyph = glyph;
    spaceWidth = 0;
  }
  return line;
}

function appendLetter(line: TextLine, outline: LetterOutline, cellsPerEm: number): void {
  const { x, y, w, h } = outline.bounds;
  const cols = Math.round(w * cellsPerEm);
  line.letters.push({ outline, x: line.cols + cols / 2 - (x + w / 2) * cellsPerEm });
  line.cols += cols;
  line.ascent = Math.max(line.ascent, Math.round(-y * cellsPerEm));
  line.descent = Math.max(line.descent, Math.round((y + h) * cellsPerEm));
}

function getAdvance(font: Font, glyph: Glyph): number {
  return (glyph.advanceWidth ?? 0) / font.unitsPerEm;
}

/** Returns the distance that the font leaves between the bounding boxes of two glyphs, in ems. */
function measureGap(font: Font, left: Glyph, right: Glyph): number {
  const leftBounds = getLetterOutline(left).bounds;
  const kerning = font.getKerningValue(left, right) / font.unitsPerEm;
  const rightStart = getAdvance(font, left) + kerning + getLetterOutline(right).bounds.x;
  return rightStart - (leftBounds.x + leftBounds.w);
}
