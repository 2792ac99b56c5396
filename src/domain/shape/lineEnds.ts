import { PEN_WIDTH } from '@config/strokeWidths';
import { getDistance, getPolylineLength } from '@domain/geometry/distance';
import type { Point } from '@domain/geometry/types';

/** Two ends this close overlap on screen, so they meet. */
const MAX_MEETING_DISTANCE = PEN_WIDTH;

/**
 * A line can be closed on itself when it is this many times as long as the distance between its
 * ends. A straighter line would enclose only a sliver.
 */
const MIN_CLOSABLE_LENGTH_RATIO = 1.05;

/** One end of a pen line that is not closed. */
export type LineEnd = { point: Point; line: Point[]; isFirst: boolean; isLineClosable: boolean };

export function isClosedLine(line: Point[]): boolean {
  return getDistance(line[0], line[line.length - 1]) <= MAX_MEETING_DISTANCE;
}

export function listLineEnds(lines: Point[][]): LineEnd[] {
  return lines
    .filter(line => !isClosedLine(line))
    .flatMap(line => {
      const first = line[0];
      const last = line[line.length - 1];
      const isLineClosable =
        getPolylineLength(line) >= MIN_CLOSABLE_LENGTH_RATIO * getDistance(first, last);
      return [
        { point: first, line, isFirst: true, isLineClosable },
        { point: last, line, isFirst: false, isLineClosable },
      ];
    });
}

export function canConnectEnds(a: LineEnd, b: LineEnd): boolean {
  return a !== b && (a.line !== b.line || a.isLineClosable);
}
