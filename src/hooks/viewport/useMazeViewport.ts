import { useMemo } from 'react';

import type { Size } from '@domain/geometry/types';
import { getMaskBounds } from '@domain/maze/getMaskBounds';
import type { MazeResult } from '@domain/maze/types';
import { spacing } from '@styles/tokens';

import { useViewport, type Viewport } from './useViewport';

/** The zoom limit, in points per cell. */
const MAX_CELL_WIDTH = 64;

/** Returns a viewport fitted to the maze's bounding box. Its content units are cells. */
export function useMazeViewport(maze: MazeResult, size: Size, bottomInset = 0): Viewport {
  const content = useMemo(() => getMaskBounds(maze), [maze]);
  return useViewport({ size, content, padding: spacing.lg, maxScale: MAX_CELL_WIDTH, bottomInset });
}
