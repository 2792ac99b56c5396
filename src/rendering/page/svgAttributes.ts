import { FONT_FAMILIES } from '@config/fonts';

import type { Placement, TextElement } from './types';

/**
 * Text is set at this size and scaled to its own. At a size of a few units, text engines round
 * glyph advances, and react-native-svg on iOS draws emoji from a few pixels.
 */
export const NOMINAL_FONT_SIZE = 100;

export function formatTransform({ x, y, scale }: Placement): string {
  return `translate(${x.toFixed(4)} ${y.toFixed(4)}) scale(${scale.toFixed(6)})`;
}

export function formatTextTransform({ x, y, fontSize }: TextElement): string {
  return formatTransform({ x, y, scale: fontSize / NOMINAL_FONT_SIZE });
}

/** react-native-svg reads only the first family, and the system supplies the missing glyphs. */
export function formatFontFamily({ font }: TextElement): string {
  return `${FONT_FAMILIES[font]}, sans-serif`;
}
