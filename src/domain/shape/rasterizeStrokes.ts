import type { Bitmap } from '@domain/geometry/bitmap';
import { createBitmap } from '@domain/geometry/bitmap';
import { copyWithHairlines } from '@domain/geometry/copyWithHairlines';
import { drawWideLine } from '@domain/geometry/drawWideLine';
import type { Point } from '@domain/geometry/types';

import { cutPenLines } from './cutPenLines';
import { isClosedLine } from './lineEnds';
import type { Stroke } from './types';

/** The pixels that `strokes` leave on the canvas. */
export type StrokeRaster = {
  strokes: Stroke[];
  /** The pen strokes after erasing. */
  penLines: Point[][];
  penBitmap: Bitmap;
  /** Null without a brush stroke. */
  brushBitmap: Bitmap | null;
};

const EMPTY_RASTER: StrokeRaster = {
  strokes: [],
  penLines: [],
  penBitmap: createBitmap(),
  brushBitmap: null,
};

/**
 * When `strokes` begins with the strokes of `previous`, only the rest is drawn, on a copy of it.
 * The result does not depend on `previous`.
 */
export function rasterizeStrokes(strokes: Stroke[], previous = EMPTY_RASTER): StrokeRaster {
  const isExtension = previous.strokes.every((stroke, index) => stroke === strokes[index]);
  const base = isExtension ? previous : EMPTY_RASTER;
  const addedStrokes = strokes.slice(base.strokes.length);

  // An eraser stroke can cut any earlier pen line, so all of them are drawn again.
  const penBase = addedStrokes.some(({ erase }) => erase) ? EMPTY_RASTER : base;
  const addedLines = cutPenLines(strokes.slice(penBase.strokes.length));
  return {
    strokes,
    penLines: [...penBase.penLines, ...addedLines],
    penBitmap: copyWithHairlines(penBase.penBitmap, addedLines.map(closeIfEndsMeet)),
    brushBitmap: copyWithBrushStrokes(base.brushBitmap, addedStrokes),
  };
}

function closeIfEndsMeet(line: Point[]): Point[] {
  return isClosedLine(line) ? [...line, line[0]] : line;
}

function copyWithBrushStrokes(bitmap: Bitmap | null, strokes: Stroke[]): Bitmap | null {
  let copy: Bitmap | null = bitmap?.slice() ?? null;
  for (const { points, width, erase, isBrush } of strokes) {
    if (isBrush && !erase) copy ??= createBitmap();
    if (copy && (isBrush || erase)) drawWideLine(copy, points, width, !erase);
  }
  return copy;
}
