import type { Font } from '@domain/lettering/parseFont';

import type { MeasureText } from './types';

// Widths at font size 1. They err on the wide side, so that shrunk text stays inside the margins.
const LATIN_WIDTH = 0.62;
const SYSTEM_GLYPH_WIDTH = 1.05;
const EMOJI_WIDTH = 1.35;

function estimateCharacterWidth(character: string): number {
  if (/[ -~]/.test(character)) return LATIN_WIDTH;
  return /\p{Extended_Pictographic}/u.test(character) ? EMOJI_WIDTH : SYSTEM_GLYPH_WIDTH;
}

function sumWidths(text: string, measureCharacter: (character: string) => number): number {
  return [...text].reduce((width, character) => width + measureCharacter(character), 0);
}

/** Measures without a font file. */
export function estimateTextWidth(text: string): number {
  return sumWidths(text, estimateCharacterWidth);
}

/** Measures with the advances of `font`, and estimates the characters that it lacks. */
export function createMeasureText(font: Font): MeasureText {
  function measureCharacter(character: string): number {
    const { index, advanceWidth } = font.charToGlyph(character);
    const isMissing = index === 0 || advanceWidth === undefined;
    return isMissing ? estimateCharacterWidth(character) : advanceWidth / font.unitsPerEm;
  }

  return text => sumWidths(text, measureCharacter);
}
