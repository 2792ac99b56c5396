import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkerLayer } from '@components/maze/MarkerLayer';
import { SolutionLayer } from '@components/maze/SolutionLayer';
import { WallLayer } from '@components/maze/WallLayer';
import { FitButton } from '@components/viewport/FitButton';
import { ViewportSurface } from '@components/viewport/ViewportSurface';
import type { Size } from '@domain/geometry/types';
import type { MazeResult } from '@domain/maze/types';
import type { Project } from '@domain/project/types';
import { useMarkerDrag } from '@hooks/editor/useMarkerDrag';
import { usePhotoUri } from '@hooks/usePhotoUri';
import { useMazeViewport } from '@hooks/viewport/useMazeViewport';
import { getBackgroundColor } from '@rendering/maze/background';
import { selectMazeSettings } from '@store/selectors/mazeSelectors';

import { PreviewCard } from '../PreviewCard';
import { DraggedMarker } from './DraggedMarker';

type MazePreviewProps = {
  project: Project;
  maze: MazeResult;
  size: Size;
  isSolutionShown: boolean;
};

export function MazePreview({
  project,
  maze,
  size,
  isSolutionShown,
}: MazePreviewProps): ReactElement {
  const { t } = useTranslation();
  const settings = selectMazeSettings(project);
  const photoUri = usePhotoUri(project);
  const viewport = useMazeViewport(maze, size);
  const { draggedKind, position, pointerHandlers } = useMarkerDrag(project.id, maze);

  return (
    <PreviewCard size={size} color={getBackgroundColor(settings)}>
      <ViewportSurface
        viewport={viewport}
        pointerHandlers={pointerHandlers}
        label={t('editor.maze.preview')}
        testID="maze-preview"
      >
        <WallLayer viewport={viewport} maze={maze} settings={settings} photoUri={photoUri} />
        {isSolutionShown && <SolutionLayer viewport={viewport} maze={maze} />}
        <MarkerLayer viewport={viewport} maze={maze} />
      </ViewportSurface>
      {draggedKind && <DraggedMarker viewport={viewport} kind={draggedKind} position={position} />}
      <FitButton viewport={viewport} />
    </PreviewCard>
  );
}
