import type { Bitmap } from '@domain/geometry/bitmap';
import { convertBitmapToRegion } from '@domain/geometry/bitmap';
import { copyWithHairlines } from '@domain/geometry/copyWithHairlines';
import type { Region } from '@domain/geometry/region';
import { uniteRegions } from '@domain/geometry/region';
import type { Point } from '@domain/geometry/types';

import { findEnclosedArea } from './findEnclosedArea';
import { joinLineEnds } from './joinLineEnds';
import type { LineEnd } from './lineEnds';
import { rasterizeStrokes, type StrokeRaster } from './rasterizeStrokes';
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
  raster: StrokeRaster;
};

/**
 * Finds the inside of a drawing. A pen line bounds it at its centre line whatever its `width`, so
 * outlines that are a few units apart, such as letters, stay separate. `previous`, the fill
 * of an earlier version of the drawing, only saves time.
 */
export function fillStrokes(strokes: Stroke[], previous?: ShapeFill): ShapeFill {
  const raster = rasterizeStrokes(strokes, previous?.raster);
  const { penLines, penBitmap, brushBitmap } = raster;
  const { joins, unjoinedEnds } = joinLineEnds(penLines);
  const lineBitmap = copyWithHairlines(penBitmap, joins);
  const enclosedArea = findEnclosedArea(lineBitmap);
  const brushArea = brushBitmap && convertBitmapToRegion(brushBitmap);
  return {
    inside: brushArea ? uniteRegions(enclosedArea, brushArea) : enclosedArea,
    brushArea,
    lineBitmap,
    penLines,
    joins,
    openEnds: unjoinedEnds.map(({ point }) => point),
    unjoinedEnds,
    raster,
  };
}
