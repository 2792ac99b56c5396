import type { Rect } from '@domain/geometry/types';
import { getMaskBounds } from '@domain/maze/getMaskBounds';
import type { MazeResult } from '@domain/maze/types';
import { getPhotoFrame } from '@rendering/maze/background';
import { drawCellLine } from '@rendering/maze/drawCellLine';
import { drawMarkers } from '@rendering/maze/drawMarkers';
import { drawWalls } from '@rendering/maze/drawWalls';
import { mazeColors } from '@rendering/maze/mazeColors';

import { applyMinWallWidth } from './applyMinWallWidth';
import { fitMaze } from './fitMaze';
import { PAGE_PLACEMENT } from './pageStyle';
import { drawHalos, getRingDiameter } from './printedMarkers';
import type { PageElement, Placement, PrintDocument } from './types';

// In mm.
const MIN_SOLUTION_WIDTH = 0.6;
const PANEL_RADIUS = 4;

type Figure = { maze: MazeResult; area: Rect; hasSolution: boolean };

function buildPanelData({ x, y, w, h }: Rect): string {
  const r = PANEL_RADIUS;
  const arc = `a${r} ${r} 0 0 1`;
  return (
    `M${x + r} ${y}H${x + w - r}${arc} ${r} ${r}V${y + h - r}${arc} ${-r} ${r}` +
    `H${x + r}${arc} ${-r} ${-r}V${y + r}${arc} ${r} ${-r}z`
  );
}

function drawBackground(
  { settings, hasPhoto }: PrintDocument,
  area: Rect,
  { x, y, scale }: Placement
): PageElement[] {
  if (hasPhoto) {
    const { w, h } = getPhotoFrame(settings.cellSize);
    const frame = { x, y, w: w * scale, h: h * scale };
    return [{ kind: 'photo', frame, clipData: buildPanelData(area) }];
  }
  if (settings.background !== 'color') return [];
  const panel = { d: buildPanelData(area), fill: settings.backgroundColor };
  return [{ kind: 'paths', placement: PAGE_PLACEMENT, paths: [panel] }];
}

/** Returns `maze` with its background and markers, fitted to `area`. */
export function drawMazeFigure(
  document: PrintDocument,
  { maze, area, hasSolution }: Figure
): PageElement[] {
  const placement = fitMaze(getMaskBounds(maze), area);
  const { scale } = placement;
  const paths = [
    ...drawWalls(maze, applyMinWallWidth(document.settings, scale)),
    ...drawHalos(maze, scale),
    ...(hasSolution
      ? drawCellLine(maze.solution, mazeColors.solution, MIN_SOLUTION_WIDTH / scale)
      : []),
    ...drawMarkers(maze, getRingDiameter(scale)),
  ];
  return [...drawBackground(document, area, placement), { kind: 'paths', placement, paths }];
}
