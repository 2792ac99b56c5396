import type { ReactElement } from 'react';

import { SvgPaths } from '@components/common/SvgPaths';
import { ViewportSvg } from '@components/viewport/ViewportSvg';
import { findDetour } from '@domain/play/findDetour';
import type { PlayStore } from '@hooks/play/createPlayStore';
import { usePlaySelector } from '@hooks/play/usePlaySelector';
import type { Viewport } from '@hooks/viewport/useViewport';
import { drawPlayerLine } from '@rendering/play/drawPlayerLine';

type PlayerLineLayerProps = {
  viewport: Viewport;
  store: PlayStore;
  color: string;
  isHintShown: boolean;
};

/** Subscribes to the path itself, so a move redraws this Svg root and no other. */
export function PlayerLineLayer({
  viewport,
  store,
  color,
  isHintShown,
}: PlayerLineLayerProps): ReactElement {
  const maze = usePlaySelector(store, session => session.maze);
  const path = usePlaySelector(store, session => session.trace.path);
  const detour = isHintShown ? findDetour(maze, path) : [];

  return (
    <ViewportSvg viewport={viewport} testID="player-line">
      <SvgPaths paths={drawPlayerLine(path, detour, color, viewport.scale)} />
    </ViewportSvg>
  );
}
