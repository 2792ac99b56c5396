import fc from 'fast-check';

import type { CellMask } from '@domain/shape/types';

import { listAdjacentIndices, measureDistances } from './referenceGraph';

export function createMask(cols: number, mask: boolean[]): CellMask {
  return { cols, rows: mask.length / cols, mask, cellCount: mask.filter(Boolean).length };
}

/** `#` is an inside cell and `.` an outside cell. */
export function parseMask(lines: string[]): CellMask {
  return createMask(
    lines[0].length,
    [...lines.join('')].map(character => character === '#')
  );
}

export function createSquareMask(size: number): CellMask {
  return createMask(size, new Array(size * size).fill(true));
}

function keepLargestComponent(cellMask: CellMask): CellMask {
  const { cols, mask } = cellMask;
  const visited = new Set<number>();
  let largest = new Set<number>();
  mask.forEach((isInside, index) => {
    if (!isInside || visited.has(index)) return;
    const distances = measureDistances(index, cell =>
      listAdjacentIndices(cellMask, cell).filter(adjacent => mask[adjacent])
    );
    const component = new Set(distances.keys());
    component.forEach(cell => visited.add(cell));
    if (component.size > largest.size) largest = component;
  });
  return createMask(
    cols,
    mask.map((_, index) => largest.has(index))
  );
}

/** Connected masks from solid to porous. Their holes often touch diagonally. */
export const connectedMaskArbitrary = fc
  .record({
    cols: fc.integer({ min: 1, max: 16 }),
    rows: fc.integer({ min: 1, max: 16 }),
    holePercentage: fc.integer({ min: 0, max: 35 }),
  })
  .chain(({ cols, rows, holePercentage }) =>
    fc
      .array(fc.noBias(fc.nat(99)), { minLength: cols * rows, maxLength: cols * rows })
      .map(samples => samples.map(sample => sample >= holePercentage))
      .map(mask => keepLargestComponent(createMask(cols, mask)))
  )
  .filter(({ cellCount }) => cellCount >= 2);
