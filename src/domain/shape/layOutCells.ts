import { findLargestComponent, selectComponents } from '@domain/geometry/components';
import type { Region } from '@domain/geometry/region';
import {
  convertRegionToMask,
  getRegionArea,
  intersectRegions,
  subtractRegion,
} from '@domain/geometry/region';

import { getGridSize } from './cellGrid';
import type { ShapeFill } from './fillStrokes';
import { findCellComponents, MIN_COMPONENT_CELL_COUNT } from './findCellComponents';
import type { Area, CellMask } from './types';

export type CellLayout = Required<CellMask> & {
  /** The cells of components of at least 4 cells that are left out of `mask`. */
  droppedMask: boolean[];
  droppedCellCount: number;
  corridorCellCount: number;
  /** The three masks, and the cells of the area selection, in run-length form. */
  regions: Record<'kept' | 'dropped' | 'corridor' | 'area', Region>;
};

/** Samples `fill` at the cell centres in `area` and keeps the largest 4-connected component. */
export function layOutCells(fill: ShapeFill, area: Area, cellSize: number): CellLayout {
  const { areaCells, shapeCells, components } = findCellComponents(fill, area, cellSize);
  const keptLabel = findLargestComponent(components);
  const kept = selectComponents(components, label => label === keptLabel);
  const others = selectComponents(
    components,
    label => label !== keptLabel && components.areas[label] >= MIN_COMPONENT_CELL_COUNT
  );
  const dropped = intersectRegions(others, shapeCells);
  const corridor = subtractRegion(kept, shapeCells);

  const gridSize = getGridSize(cellSize);
  return {
    cols: gridSize,
    rows: gridSize,
    mask: convertRegionToMask(kept, gridSize),
    cellCount: getRegionArea(kept),
    droppedMask: convertRegionToMask(dropped, gridSize),
    droppedCellCount: getRegionArea(dropped),
    corridorMask: convertRegionToMask(corridor, gridSize),
    corridorCellCount: getRegionArea(corridor),
    regions: { kept, dropped, corridor, area: areaCells },
  };
}
