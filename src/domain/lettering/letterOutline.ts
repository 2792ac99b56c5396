import type { Glyph } from 'opentype.js';

import { getPolygonBounds } from '@domain/geometry/getPolygonBounds';
import { measureSignedArea } from '@domain/geometry/measureSignedArea';
import { traceFilledPath } from '@domain/geometry/traceFilledPath';
import { transformPolygons } from '@domain/geometry/transformPolygons';
import type { Point, Rect } from '@domain/geometry/types';

import type { Font } from './parseFont';
import { raiseAccents } from './raiseAccents';

/** The font size at which a glyph is traced. */
const TRACING_SIZE = 1000;

/** In ems from the glyph's origin on the baseline, with y pointing down. */
export type LetterOutline = { polygons: Point[][]; bounds: Rect; area: number };

// The preview lays the whole name out again after each keystroke.
const outlineCache = new WeakMap<Glyph, LetterOutline>();

/** Whether one visible glyph draws `character`. Accents that do not compose need two. */
export function hasLetter(font: Font, character: string): boolean {
  const isOneCodePoint = [...character].length === 1;
  return (
    isOneCodePoint &&
    font.hasChar(character) &&
    font.charToGlyph(character).path.commands.length > 0
  );
}

export function getLetterOutline(glyph: Glyph): LetterOutline {
  const outline = outlineCache.get(glyph) ?? traceLetter(glyph);
  outlineCache.set(glyph, outline);
  return outline;
}

function traceLetter(glyph: Glyph): LetterOutline {
  const traced = traceFilledPath(glyph.getPath(0, 0, TRACING_SIZE).toPathData(1));
  const polygons = raiseAccents(transformPolygons(traced, 1 / TRACING_SIZE, { x: 0, y: 0 }));
  // A counter runs in the opposite direction, so its signed area is subtracted.
  const area = Math.abs(polygons.reduce((sum, polygon) => sum + measureSignedArea(polygon), 0));
  return { polygons, bounds: getPolygonBounds(polygons), area };
}
