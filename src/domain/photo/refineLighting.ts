import type { Size } from '@domain/geometry/types';

import { getQuantile } from './getQuantile';
import { listBorderIndexes } from './listBorderIndexes';
import type { Background, ColorPlanes, Plane } from './types';

/** Pixels between the nodes of the grid. Smaller values follow steeper changes of light. */
const NODE_SPACING = 8;

/** Distance of a node's outer samples from its centre, in pixels. Exceeds a pen line's radius. */
const MEDIAN_RADIUS = 3;

/** Relaxation passes over the nodes under the subject. More of them give a smoother estimate. */
const RELAXATION_COUNT = 6;

/** A grid point: how the pixel there differs from the background, and the estimate of the light. */
type LightNode = {
  lumaResidual: number;
  chromaResidual: number;
  /** The luma to add to the background; null until it is estimated. */
  offset: number | null;
  adjacentNodes: LightNode[];
};

type LightGrid = Size & { nodes: LightNode[] };

function getNodePosition(nodeIndex: number, nodeCount: number, pixelCount: number): number {
  return Math.round((nodeIndex * (pixelCount - 1)) / (nodeCount - 1));
}

/** Returns the median of a pixel and four around it, which a pen line through it does not change. */
function readMedian({ width, height, values }: Plane, x: number, y: number): number {
  const left = Math.max(0, x - MEDIAN_RADIUS);
  const right = Math.min(width - 1, x + MEDIAN_RADIUS);
  const top = Math.max(0, y - MEDIAN_RADIUS) * width;
  const bottom = Math.min(height - 1, y + MEDIAN_RADIUS) * width;
  const indexes = [y * width + x, top + left, top + right, bottom + left, bottom + right];
  return getQuantile(
    indexes.map(index => values[index]),
    0.5
  );
}

function createGrid(planes: ColorPlanes, background: ColorPlanes): LightGrid {
  const { luma, redGreen, blueYellow } = planes;
  const width = Math.ceil(luma.width / NODE_SPACING) + 1;
  const height = Math.ceil(luma.height / NODE_SPACING) + 1;
  const nodes = Array.from({ length: width * height }, (_, nodeIndex): LightNode => {
    const x = getNodePosition(nodeIndex % width, width, luma.width);
    const y = getNodePosition(Math.floor(nodeIndex / width), height, luma.height);
    const index = y * luma.width + x;
    return {
      lumaResidual: readMedian(luma, x, y) - background.luma.values[index],
      chromaResidual: Math.hypot(
        redGreen.values[index] - background.redGreen.values[index],
        blueYellow.values[index] - background.blueYellow.values[index]
      ),
      offset: null,
      adjacentNodes: [],
    };
  });
  nodes.forEach((node, nodeIndex) => {
    const link = (other: LightNode): void => {
      node.adjacentNodes.push(other);
      other.adjacentNodes.push(node);
    };
    if (nodeIndex % width > 0) link(nodes[nodeIndex - 1]);
    if (nodeIndex >= width) link(nodes[nodeIndex - width]);
  });
  return { width, height, nodes };
}

/** Returns the mean offset of the adjacent nodes that have one. At least one must. */
function getAdjacentOffset({ adjacentNodes }: LightNode): number {
  let sum = 0;
  let count = 0;
  for (const { offset } of adjacentNodes) {
    if (offset === null) continue;
    sum += offset;
    count++;
  }
  return sum / count;
}

/** Breadth-first search from `seeds`. Returns the nodes to which `getOffset` gave an offset. */
function spreadOffsets(
  seeds: LightNode[],
  getOffset: (node: LightNode) => number | null
): LightNode[] {
  const queue = [...seeds];
  for (let head = 0; head < queue.length; head++) {
    for (const node of queue[head].adjacentNodes) {
      if (node.offset !== null) continue;
      node.offset = getOffset(node);
      if (node.offset !== null) queue.push(node);
    }
  }
  return queue.slice(seeds.length);
}

/** Returns `luma` plus the bilinear interpolation of the grid's offsets. */
function addOffsets(luma: Plane, grid: LightGrid): Plane {
  const { width, height } = luma;
  const offsets = grid.nodes.map(node => node.offset ?? 0);
  const values = luma.values.slice();
  for (let y = 0; y < height; y++) {
    const gridY = (y * (grid.height - 1)) / (height - 1);
    const row = Math.min(Math.floor(gridY), grid.height - 2);
    const interpolateColumn = (column: number): number => {
      const upper = offsets[row * grid.width + column];
      return upper + (offsets[(row + 1) * grid.width + column] - upper) * (gridY - row);
    };
    let x = 0;
    let offset = interpolateColumn(0);
    for (let column = 1; column < grid.width; column++) {
      const endX = getNodePosition(column, grid.width, width);
      const slope = (interpolateColumn(column) - offset) / (endX - x);
      for (; x < endX; x++, offset += slope) values[y * width + x] += offset;
    }
    values[y * width + x] += offset;
  }
  return { width, height, values };
}

/**
 * Corrects the background's luma for light that no quadratic describes, such as a lamp's spot or a
 * soft shadow. The correction follows the image inwards from its border for as long as the luma
 * changes gradually, and is interpolated under the subject.
 */
export function refineLighting(planes: ColorPlanes, background: Background): Background {
  const { tolerance } = background;
  const grid = createGrid(planes, background.planes);
  const seeds = listBorderIndexes(grid)
    .map(nodeIndex => grid.nodes[nodeIndex])
    .filter(node => Math.hypot(node.lumaResidual, node.chromaResidual) <= tolerance);
  for (const node of seeds) node.offset = node.lumaResidual;

  const backgroundNodes = spreadOffsets(seeds, node => {
    const step = Math.abs(node.lumaResidual - getAdjacentOffset(node));
    return step <= tolerance && node.chromaResidual <= tolerance ? node.lumaResidual : null;
  });
  const subjectNodes = spreadOffsets([...seeds, ...backgroundNodes], getAdjacentOffset);
  for (let pass = 0; pass < RELAXATION_COUNT; pass++) {
    for (const node of subjectNodes) node.offset = getAdjacentOffset(node);
  }
  const luma = addOffsets(background.planes.luma, grid);
  return { planes: { ...background.planes, luma }, tolerance };
}
