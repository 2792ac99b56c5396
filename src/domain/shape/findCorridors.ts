import type { Components } from '@domain/geometry/components';
import { forEachRun } from '@domain/geometry/components';
import { createDisjointSet, mergeSets } from '@domain/geometry/disjointSet';
import type { SeedGrid } from '@domain/geometry/growSeeds';
import { createSeedGrid, growSeeds, labelRun, selectGridCells } from '@domain/geometry/growSeeds';
import type { Region } from '@domain/geometry/region';

/** The shortest corridors between two components, each as the two cells where its halves meet. */
type Link = { length: number; meetings: [number, number][] };

/**
 * Returns one-cell corridors through `areaCells` that connect the components whose label passes
 * `shouldConnect`. All components grow at once until they meet, and Kruskal's algorithm picks a
 * minimum spanning forest from the meetings.
 */
export function findCorridors(
  components: Components,
  shouldConnect: (label: number) => boolean,
  areaCells: Region
): Region {
  const grid = createSeedGrid(areaCells);
  forEachRun(components, (label, row, start, end) => {
    if (shouldConnect(label)) labelRun(grid, label, row, start, end);
  });
  const distances = growSeeds(grid);

  const componentCount = components.areas.length;
  const connected = createDisjointSet(componentCount);
  const isCorridor = new Int32Array(distances.length);
  for (const { meetings } of listLinksByLength(grid, distances, componentCount)) {
    // Among equally short corridors, the middle one avoids the corners of two parallel sides.
    const [a, b] = meetings[meetings.length >> 1];
    if (!mergeSets(connected, grid.labels[a], grid.labels[b])) continue;
    for (const cell of [...traceToSeed(grid, distances, a), ...traceToSeed(grid, distances, b)]) {
      isCorridor[cell] = 1;
    }
  }
  return selectGridCells(grid, isCorridor, 1);
}

function listLinksByLength(
  { stride, labels }: SeedGrid,
  distances: Int32Array,
  componentCount: number
): Link[] {
  const linksByPair = new Map<number, Link>();
  const addMeeting = (a: number, b: number): void => {
    const key = Math.min(labels[a], labels[b]) * componentCount + Math.max(labels[a], labels[b]);
    const length = distances[a] + distances[b];
    const link = linksByPair.get(key);
    if (!link || length < link.length) linksByPair.set(key, { length, meetings: [[a, b]] });
    else if (length === link.length) link.meetings.push([a, b]);
  };

  for (let cell = 0; cell < labels.length; cell++) {
    const label = labels[cell];
    if (label < 0) continue;
    if (labels[cell + 1] !== label && labels[cell + 1] >= 0) addMeeting(cell, cell + 1);
    if (labels[cell + stride] !== label && labels[cell + stride] >= 0) {
      addMeeting(cell, cell + stride);
    }
  }
  // Of two equally short links, the one between longer sides comes first: a letter is joined to the
  // stem of an "i" rather than to its dot.
  return [...linksByPair.values()].sort(
    (a, b) => a.length - b.length || b.meetings.length - a.meetings.length
  );
}

/** Lists the cells of a shortest path from `start` to its seed, without the seed cell. */
function traceToSeed({ stride, labels }: SeedGrid, distances: Int32Array, start: number): number[] {
  const offsets = [-1, 1, -stride, stride];
  const path: number[] = [];
  let cell = start;
  for (let distance = distances[start]; distance > 0; distance--) {
    path.push(cell);
    const adjacentCells = offsets.map(offset => cell + offset);
    [cell] = adjacentCells.filter(
      adjacent => labels[adjacent] === labels[start] && distances[adjacent] === distance - 1
    );
  }
  return path;
}
