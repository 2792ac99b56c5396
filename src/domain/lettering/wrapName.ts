import { MIN_CELL_SIZE } from '@config/limits';

import { LETTERING_AREA_SIZE, MIN_CELLS_PER_EM } from './letteringGrid';
import type { Font } from './parseFont';
import { typesetLine } from './typesetLine';

/** A wider word is broken. One size above the minimum leaves room for a finer grid. */
const MAX_WORD_COLS = LETTERING_AREA_SIZE / (MIN_CELL_SIZE + 1);

// Estimates in cells, which only choose the line breaks.
const SPACE_COLS = 0.4 * MIN_CELLS_PER_EM;
const LINE_ROWS = 0.95 * MIN_CELLS_PER_EM;

type Word = { text: string; cols: number };

/** Returns the lines with which `name` fits the smallest square, so that its letters are largest. */
export function wrapName(font: Font, name: string): string[] {
  const words = name.split(' ').flatMap(word => breakWord(font, word));
  for (let side = Math.max(...words.map(({ cols }) => cols)); ; side++) {
    const lines = fillLines(words, side);
    if (lines.length * LINE_ROWS <= side) return lines;
  }
}

/** Divides a word that is too wide after a hyphen, or else in the middle. */
function breakWord(font: Font, text: string): Word[] {
  const { cols } = typesetLine(font, text, MIN_CELLS_PER_EM);
  if (cols <= MAX_WORD_COLS) return [{ text, cols }];

  const hyphenIndex = text.slice(0, -1).lastIndexOf('-');
  const breakIndex = hyphenIndex > 0 ? hyphenIndex + 1 : Math.ceil(text.length / 2);
  return [text.slice(0, breakIndex), text.slice(breakIndex)].flatMap(part => breakWord(font, part));
}

function fillLines(words: Word[], maxCols: number): string[] {
  const lines: string[] = [];
  let lineCols = Infinity;
  for (const { text, cols } of words) {
    lineCols += SPACE_COLS + cols;
    if (lineCols <= maxCols) {
      lines[lines.length - 1] += ` ${text}`;
    } else {
      lines.push(text);
      lineCols = cols;
    }
  }
  return lines;
}
