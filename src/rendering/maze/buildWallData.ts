import { findOuterSide } from '@domain/maze/findOuterSide';
import { getMaskBounds } from '@domain/maze/getMaskBounds';
import { WALL_EAST, WALL_NORTH, WALL_SOUTH, WALL_WEST, type MazeResult } from '@domain/maze/types';

/** SVG path data in cell units, with collinear walls merged into runs. */
export type WallData = { inner: string; outline: string };

type EdgeKind = keyof WallData | null;

/** The grid lines of one direction. Each separates a cell `before` it from a cell `after` it. */
type GridAxis = {
  firstLine: number;
  lastLine: number;
  firstOffset: number;
  lastOffset: number;
  /** Index distance between the cells on the two sides of a line. */
  lineStride: number;
  /** Index distance between neighbouring cells along a line. */
  offsetStride: number;
  beforeWall: number;
  afterWall: number;
  formatRun: (line: number, offset: number, length: number) => string;
};

/** Returns a copy of the walls with an opening beside each marker on the outer edge. */
function openMarkerWalls(maze: MazeResult): Uint8Array {
  const walls = maze.walls.slice();
  for (const cell of [maze.start, maze.goal]) {
    walls[cell.row * maze.cols + cell.col] &= ~(findOuterSide(maze, cell) ?? 0);
  }
  return walls;
}

/** Corridors get inner walls on both sides, so that the letters that they connect stand out. */
function buildAxisData(maze: MazeResult, walls: Uint8Array, axis: GridAxis): WallData {
  const { mask, corridorMask = [] } = maze;
  const { firstLine, lastLine, firstOffset, lastOffset, lineStride, offsetStride } = axis;
  const { beforeWall, afterWall, formatRun } = axis;
  const runs: Record<keyof WallData, string[]> = { inner: [], outline: [] };

  for (let line = firstLine; line <= lastLine; line++) {
    let runKind: EdgeKind = null;
    let runStart = firstOffset;
    // The last iteration is past the last cell, and only ends the open run.
    for (let offset = firstOffset; offset <= lastOffset; offset++) {
      let kind: EdgeKind = null;
      if (offset < lastOffset) {
        const after = line * lineStride + offset * offsetStride;
        const before = after - lineStride;
        const isBeforeInside = line > firstLine && mask[before];
        const isAfterInside = line < lastLine && mask[after];
        if (isAfterInside) {
          if (walls[after] & afterWall)
            kind = isBeforeInside || corridorMask[after] ? 'inner' : 'outline';
        } else if (isBeforeInside && walls[before] & beforeWall) {
          kind = corridorMask[before] ? 'inner' : 'outline';
        }
      }
      if (kind === runKind) continue;
      if (runKind !== null) runs[runKind].push(formatRun(line, runStart, offset - runStart));
      runKind = kind;
      runStart = offset;
    }
  }
  return { inner: runs.inner.join(''), outline: runs.outline.join('') };
}

export function buildWallData(maze: MazeResult): WallData {
  const { x, y, w, h } = getMaskBounds(maze);
  const walls = openMarkerWalls(maze);
  const horizontal = buildAxisData(maze, walls, {
    firstLine: y,
    lastLine: y + h,
    firstOffset: x,
    lastOffset: x + w,
    lineStride: maze.cols,
    offsetStride: 1,
    beforeWall: WALL_SOUTH,
    afterWall: WALL_NORTH,
    formatRun: (row, col, length) => `M${col} ${row}h${length}`,
  });
  const vertical = buildAxisData(maze, walls, {
    firstLine: x,
    lastLine: x + w,
    firstOffset: y,
    lastOffset: y + h,
    lineStride: 1,
    offsetStride: maze.cols,
    beforeWall: WALL_EAST,
    afterWall: WALL_WEST,
    formatRun: (col, row, length) => `M${col} ${row}v${length}`,
  });
  return {
    inner: horizontal.inner + vertical.inner,
    outline: horizontal.outline + vertical.outline,
  };
}
