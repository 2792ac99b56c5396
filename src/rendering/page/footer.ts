import type { Rect } from '@domain/geometry/types';
import { drawMarker, type MarkerKind } from '@rendering/maze/drawMarkers';

import { CAP_HEIGHT, CAPTION_STYLE, LABEL_STYLE } from './pageStyle';
import { getRingDiameter } from './printedMarkers';
import type { MeasureText, PageElement, PageLabels, TextElement } from './types';

// In mm.
const SYMBOL_SIZE = 5;
const SYMBOL_GAP = 1.6;
const ENTRY_GAP = 8;
const CENTER_LINE_OFFSET = 3.2;

/** The smallest diameter of a ring in the legend, in sizes of the symbol inside it. */
const MIN_RING_DIAMETER = 1.7;

function getCenterLine(band: Rect): number {
  return band.y + band.h - CENTER_LINE_OFFSET;
}

function getBaseline(band: Rect): number {
  return getCenterLine(band) + (CAP_HEIGHT * LABEL_STYLE.fontSize) / 2;
}

/** Returns the centred legend, with the markers as they appear in cells of `cellSizeMm`. */
export function drawLegend(
  labels: PageLabels,
  band: Rect,
  cellSizeMm: number,
  measureText: MeasureText
): PageElement[] {
  const mazeRingDiameter = getRingDiameter(cellSizeMm);
  const ringDiameter = mazeRingDiameter > 1 ? Math.max(mazeRingDiameter, MIN_RING_DIAMETER) : 1;

  function measureEntry(kind: MarkerKind): number {
    return SYMBOL_SIZE + SYMBOL_GAP + measureText(labels[kind]) * LABEL_STYLE.fontSize;
  }

  function drawEntry(kind: MarkerKind, left: number): PageElement[] {
    const center = { x: left + SYMBOL_SIZE / 2, y: getCenterLine(band) };
    const placement = { ...center, scale: SYMBOL_SIZE / ringDiameter };
    const labelLeft = left + SYMBOL_SIZE + SYMBOL_GAP;
    return [
      { kind: 'paths', placement, paths: drawMarker(kind, { x: 0, y: 0 }, ringDiameter) },
      { ...LABEL_STYLE, text: labels[kind], x: labelLeft, y: getBaseline(band) },
    ];
  }

  const goalOffset = measureEntry('start') + ENTRY_GAP;
  const left = band.x + (band.w - goalOffset - measureEntry('goal')) / 2;
  return [...drawEntry('start', left), ...drawEntry('goal', left + goalOffset)];
}

export function drawMazeNumber(text: string, band: Rect): TextElement {
  return { ...CAPTION_STYLE, text, x: band.x, y: getBaseline(band) };
}

export function drawPageNumber(text: string, band: Rect): TextElement {
  return { ...LABEL_STYLE, text, anchor: 'end', x: band.x + band.w, y: getBaseline(band) };
}
