import type { Bitmap } from '@domain/geometry/bitmap';
import { createBitmap } from '@domain/geometry/bitmap';
import { drawHairline } from '@domain/geometry/drawHairline';
import type { Region } from '@domain/geometry/region';
import { uniteRegions } from '@domain/geometry/region';
import type { Point } from '@domain/geometry/types';

import { cutPenLines } from './cutPenLines';
import { findEnclosedArea } from './findEnclosedArea';
import { joinLineEnds } from './joinLineEnds';
import type { LineEnd } from './lineEnds';
import { isClosedLine } from './lineEnds';
import { paintBrushArea } from './paintBrushArea';
import type { Stroke } from './types';

/** What a list of strokes fills, at one pixel per canvas unit. */
export type ShapeFill = {
  /** The pixels that pen lines enclose or brush strokes cover. */
  inside: Region;
  /** The pixels that brush strokes cover; null without a brush stroke. */
  brushArea: Region | null;
  /** The pixels of `penLines` and `joins`. */
  lineBitmap: Bitmap;
  /** The pen strokes after erasing. */
  penLines: Point[][];
  /** The segments that bridge small gaps at the ends of `penLines`. */
  joins: [Point, Point][];
  /** The ends of `penLines` that have no join. */
  openEnds: Point[];
  /** `openEnds` with the line that each belongs to. */
  unjoinedEnds: LineEnd[];
};

/**
 * Finds the inside of a drawing. A pen line bounds it at its centre line whatever its `width`, so
 * outlines that are a few units apart, such as letters, stay separate.
 */
export function fillStrokes(strokes: Stroke[]): ShapeFill {
  const penLines = cutPenLines(strokes);
  const { joins, unjoinedEnds } = joinLineEnds(penLines);
  const lineBitmap = drawLines(penLines, joins);
  const enclosedArea = findEnclosedArea(lineBitmap);
  const brushArea = paintBrushArea(strokes);
  return {
    inside: brushArea ? uniteRegions(enclosedArea, brushArea) : enclosedArea,
    brushArea,
    lineBitmap,
    penLines,
    joins,
    openEnds: unjoinedEnds.map(({ point }) => point),
    unjoinedEnds,
  };
}

function drawLines(penLines: Point[][], joins: [Point, Point][]): Bitmap {
  const bitmap = createBitmap();
  penLines.forEach(line => drawHairline(bitmap, isClosedLine(line) ? [...line, line[0]] : line));
  joins.forEach(join => drawHairline(bitmap, join));
  return bitmap;
}
