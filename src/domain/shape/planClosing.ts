import { PEN_WIDTH } from '@config/strokeWidths';
import type { Bitmap } from '@domain/geometry/bitmap';
import { copyWithHairlines } from '@domain/geometry/copyWithHairlines';
import { getPolylineLength } from '@domain/geometry/distance';
import type { Region } from '@domain/geometry/region';
import { getRegionArea, isInRegion, subtractRegion, uniteRegions } from '@domain/geometry/region';
import type { Point } from '@domain/geometry/types';

import type { ShapeFill } from './fillStrokes';
import { findEnclosedArea } from './findEnclosedArea';
import type { LineEnd } from './lineEnds';
import { measureBorder } from './measureBorder';
import { pairOpenEnds } from './pairOpenEnds';
import type { Stroke } from './types';

/** Strokes that close a drawing, and the area in square canvas units that they add to it. */
export type ClosingPlan = { closingStrokes: Stroke[]; addedArea: number };

/** A drawing together with the closing lines that have been chosen so far. */
type Draft = { inside: Region; lineBitmap: Bitmap; closingLines: Point[][] };

/**
 * Connects the nearest open ends, and then closes each line that still has an open end on itself.
 * A connection that encloses nothing new, such as one across the interior, is left out.
 */
export function planClosing(fill: ShapeFill): ClosingPlan {
  const { inside, lineBitmap, unjoinedEnds } = fill;
  const paired = addEnclosingLines(
    { inside, lineBitmap, closingLines: [] },
    pairOpenEnds(unjoinedEnds)
  );
  const closed = addEnclosingLines(paired, listSelfClosingLines(fill, paired));
  return {
    closingStrokes: closed.closingLines.map(createPenStroke),
    addedArea: closed.inside === inside ? 0 : getRegionArea(subtractRegion(closed.inside, inside)),
  };
}

/** Adds those of `candidates` that separate newly enclosed area from the outside. */
function addEnclosingLines(draft: Draft, candidates: Point[][]): Draft {
  if (candidates.length === 0) return draft;

  const enclosedArea = findEnclosedArea(copyWithHairlines(draft.lineBitmap, candidates));
  const inside = uniteRegions(draft.inside, enclosedArea);
  const isNewBorder = (inner: Point, outer: Point): boolean =>
    !isInRegion(inside, outer) && isInRegion(inside, inner) && !isInRegion(draft.inside, inner);
  const lines = candidates.filter(
    line => measureBorder(line, (a, b) => isNewBorder(a, b) || isNewBorder(b, a)) > 0
  );
  if (lines.length === 0) return draft;
  return {
    inside,
    lineBitmap: copyWithHairlines(draft.lineBitmap, lines),
    closingLines: [...draft.closingLines, ...lines],
  };
}

/** Covers a line whose ends were not paired with each other because a detail was nearer. */
function listSelfClosingLines({ unjoinedEnds, joins }: ShapeFill, draft: Draft): Point[][] {
  const connectedPoints = new Set(draft.closingLines.flat());
  const openEnds = unjoinedEnds.filter(end => !connectedPoints.has(end.point));
  const openEndsByLine = new Map(openEnds.map(end => [end.line, end]));
  return [...openEndsByLine.values()]
    .filter(({ line, isLineClosable }) => isLineClosable && !isOutline(line, draft.inside))
    .map(end => {
      const otherEnd = getOtherEnd(end);
      // A stroke that ended at `otherEnd` would replace its join, so the stroke follows the join.
      const join = joins.find(points => points.includes(otherEnd)) ?? [];
      return [end.point, otherEnd, ...join.filter(point => point !== otherEnd)];
    });
}

function getOtherEnd({ line, isFirst }: LineEnd): Point {
  return line[isFirst ? line.length - 1 : 0];
}

/** Whether most of `line` already runs along or through `inside`. */
function isOutline(line: Point[], inside: Region): boolean {
  const length = measureBorder(line, (a, b) => isInRegion(inside, a) || isInRegion(inside, b));
  return length > getPolylineLength(line) / 2;
}

function createPenStroke(points: Point[]): Stroke {
  return { points, width: PEN_WIDTH, erase: false, isBrush: false };
}
