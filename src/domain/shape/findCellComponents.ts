import type { Components } from '@domain/geometry/components';
import { findLargestComponent, labelComponents } from '@domain/geometry/components';
import type { Region } from '@domain/geometry/region';
import { intersectRegions, uniteRegions } from '@domain/geometry/region';

import { sampleCells } from './cellGrid';
import type { ShapeFill } from './fillStrokes';
import { findCorridors } from './findCorridors';
import { selectAreaCells } from './selectAreaCells';
import type { Area } from './types';

/** A smaller component is an artefact of sampling: it is neither connected nor reported. */
export const MIN_COMPONENT_CELL_COUNT = 4;

export type CellComponents = {
  /** The cells of the area selection, inside the shape or not. */
  areaCells: Region;
  /** The cells of `areaCells` that are inside the shape. */
  shapeCells: Region;
  /** The 4-connected components of `shapeCells` together with any corridors. */
  components: Components;
};

export function findCellComponents(fill: ShapeFill, area: Area, cellSize: number): CellComponents {
  const areaCells = selectAreaCells(area, cellSize);
  const insideCells = sampleCells(cellSize, y => fill.inside[Math.floor(y)]);
  const shapeCells = intersectRegions(insideCells, areaCells);
  const components = labelComponents(shapeCells, 4);
  return {
    areaCells,
    shapeCells,
    components: area.shouldConnectComponents ? addCorridors(components, areaCells) : components,
  };
}

/** Returns the `cellCount` of `layOutCells` without building its masks. */
export function countCells(fill: ShapeFill, area: Area, cellSize: number): number {
  const { components } = findCellComponents(fill, area, cellSize);
  return components.areas[findLargestComponent(components)] ?? 0;
}

function addCorridors(components: Components, areaCells: Region): Components {
  const isLargeEnough = components.areas.map(area => area >= MIN_COMPONENT_CELL_COUNT);
  if (isLargeEnough.filter(Boolean).length < 2) return components;
  const corridors = findCorridors(components, label => isLargeEnough[label], areaCells);
  return labelComponents(uniteRegions(components.region, corridors), 4);
}
