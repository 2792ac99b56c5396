import { memo, type ReactElement } from 'react';

import { SvgPaths } from '@components/common/SvgPaths';
import { ViewportSvg } from '@components/viewport/ViewportSvg';
import type { MazeResult } from '@domain/maze/types';
import type { Viewport } from '@hooks/viewport/useViewport';
import { drawCellLine } from '@rendering/maze/drawCellLine';
import { mazeColors } from '@rendering/maze/mazeColors';

/** In points. */
const HAIRLINE_WIDTH = 1.5;

type SolutionLayerProps = { viewport: Viewport; maze: MazeResult };

export const SolutionLayer = memo(function SolutionLayer({
  viewport,
  maze,
}: SolutionLayerProps): ReactElement {
  return (
    <ViewportSvg viewport={viewport} testID="maze-solution">
      <SvgPaths
        paths={drawCellLine(maze.solution, mazeColors.solution, HAIRLINE_WIDTH / viewport.scale)}
      />
    </ViewportSvg>
  );
});
