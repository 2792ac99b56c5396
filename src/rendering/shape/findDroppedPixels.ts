import { CANVAS_SIZE } from '@config/limits';
import type { Components } from '@domain/geometry/components';
import { forEachRun, labelComponents, selectComponents } from '@domain/geometry/components';
import {
  createSeedGrid,
  growSeeds,
  labelRegion,
  selectGridCells,
} from '@domain/geometry/growSeeds';
import type { Region } from '@domain/geometry/region';
import { intersectRegions, uniteRegions } from '@domain/geometry/region';
import { findFirstCellFrom, getCellCenter } from '@domain/shape/cellGrid';
import type { CellLayout } from '@domain/shape/layOutCells';

const KEPT_LABEL = 0;
const DROPPED_LABEL = 1;

/**
 * Returns the pixels of `inside` that are in the area selection but not part of the maze. Whole
 * parts of the drawing are classified, so the result follows the drawn outline and not the cells.
 */
export function findDroppedPixels(inside: Region, layout: CellLayout, cellSize: number): Region {
  const parts = labelComponents(inside, 4);
  const hasKeptCell = findPartsWithCell(parts, layout.mask, layout.cols, cellSize);
  const hasDroppedCell = findPartsWithCell(parts, layout.droppedMask, layout.cols, cellSize);
  const isInArea = findPartsInArea(parts, layout.regions.area, cellSize);
  const droppedParts = selectComponents(parts, label => isInArea[label] && !hasKeptCell[label]);

  // A neck narrower than a cell, or the area selection, can divide one part.
  const isDivided = hasKeptCell.map((hasKept, label) => hasKept && hasDroppedCell[label]);
  if (!isDivided.includes(true)) return droppedParts;
  const dividedParts = selectComponents(parts, label => isDivided[label]);
  const droppedZone = findPixelsNearDroppedCells(layout, cellSize);
  return uniteRegions(droppedParts, intersectRegions(dividedParts, droppedZone));
}

/** Returns, for each part, whether it contains the centre of a cell of `mask`. */
function findPartsWithCell(
  parts: Components,
  mask: boolean[],
  gridSize: number,
  cellSize: number
): boolean[] {
  const hasCell = parts.areas.map(() => false);
  forEachRun(parts, (label, y, start, end) => {
    const row = Math.floor(y / cellSize);
    if (hasCell[label] || y !== Math.floor(getCellCenter(row, cellSize))) return;
    const startIndex = row * gridSize + findFirstCellFrom(start, cellSize);
    const endIndex = row * gridSize + findFirstCellFrom(end, cellSize);
    hasCell[label] = mask.slice(startIndex, endIndex).includes(true);
  });
  return hasCell;
}

/** Returns, for each part, whether it overlaps a cell of `areaCells`. */
function findPartsInArea(parts: Components, areaCells: Region, cellSize: number): boolean[] {
  const areaPixels = convertCellsToPixels(areaCells, cellSize);
  const isInArea = parts.areas.map(() => false);
  forEachRun(parts, (label, y, start, end) => {
    isInArea[label] ||= intersectRegions([[start, end]], [areaPixels[y]])[0].length > 0;
  });
  return isInArea;
}

/** Returns the pixels that are nearer to a dropped cell than to a kept cell. */
function findPixelsNearDroppedCells({ cols, regions }: CellLayout, cellSize: number): Region {
  const grid = createSeedGrid(regions.kept.map(() => [0, cols]));
  labelRegion(grid, regions.kept, KEPT_LABEL);
  labelRegion(grid, regions.dropped, DROPPED_LABEL);
  growSeeds(grid);
  return convertCellsToPixels(selectGridCells(grid, grid.labels, DROPPED_LABEL), cellSize);
}

/** The last column and row extend over the margin that the grid leaves at the canvas edge. */
function convertCellsToPixels(cells: Region, cellSize: number): Region {
  const gridSize = cells.length;
  const scaledRows = cells.map(runs =>
    runs.map(col => (col === gridSize ? CANVAS_SIZE : Math.round(col * cellSize)))
  );
  return Array.from(
    { length: CANVAS_SIZE },
    (_, y) => scaledRows[Math.min(Math.floor(y / cellSize), gridSize - 1)]
  );
}
