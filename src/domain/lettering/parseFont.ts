import { parse, type Font } from 'opentype.js';

export type { Font };

/** Parses a TrueType file. `lowMemory` defers each glyph until it is used, which halves the time. */
export function parseFont(buffer: ArrayBuffer): Font {
  return parse(buffer, { lowMemory: true });
}
