import { memo, type ReactElement } from 'react';

import { SvgPaths } from '@components/common/SvgPaths';
import { ViewportSvg } from '@components/viewport/ViewportSvg';
import type { MazeResult } from '@domain/maze/types';
import type { Viewport } from '@hooks/viewport/useViewport';
import { drawMarkers } from '@rendering/maze/drawMarkers';

/** In points. */
const MARKER_RING_DIAMETER = 24;

type MarkerLayerProps = { viewport: Viewport; maze: MazeResult };

export const MarkerLayer = memo(function MarkerLayer({
  viewport,
  maze,
}: MarkerLayerProps): ReactElement {
  return (
    <ViewportSvg viewport={viewport} testID="maze-markers">
      <SvgPaths paths={drawMarkers(maze, MARKER_RING_DIAMETER / viewport.scale)} />
    </ViewportSvg>
  );
});
