import { memo, type ReactElement } from 'react';

import { SvgPaths } from '@components/common/SvgPaths';
import { ViewportPhoto } from '@components/viewport/ViewportPhoto';
import { ViewportSvg } from '@components/viewport/ViewportSvg';
import type { MazeResult, MazeSettings } from '@domain/maze/types';
import type { Viewport } from '@hooks/viewport/useViewport';
import { getPhotoFrame, PHOTO_BACKGROUND_OPACITY } from '@rendering/maze/background';
import { drawWalls } from '@rendering/maze/drawWalls';

type WallLayerProps = {
  viewport: Viewport;
  maze: MazeResult;
  settings: MazeSettings;
  photoUri: string | null;
};

/** The walls, over the faded photo where the settings ask for it. Content units are cells. */
export const WallLayer = memo(function WallLayer({
  viewport,
  maze,
  settings,
  photoUri,
}: WallLayerProps): ReactElement {
  return (
    <>
      {settings.background === 'photo' && photoUri !== null && (
        <ViewportPhoto
          viewport={viewport}
          uri={photoUri}
          frame={getPhotoFrame(settings.cellSize)}
          opacity={PHOTO_BACKGROUND_OPACITY}
        />
      )}
      <ViewportSvg viewport={viewport} testID="maze-walls">
        <SvgPaths paths={drawWalls(maze, settings)} />
      </ViewportSvg>
    </>
  );
});
