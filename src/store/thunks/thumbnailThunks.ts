import type { Project } from '@domain/project/types';
import { buildShapePaths } from '@rendering/shape/buildShapePaths';
import { drawMazeThumbnail } from '@rendering/thumbnail/drawMazeThumbnail';
import { drawShapeThumbnail } from '@rendering/thumbnail/drawShapeThumbnail';
import { createThumbnailName, deleteFiles, needsThumbnail } from '@storage/projectFiles';
import {
  selectCellLayout,
  selectHasMaze,
  selectMazeSettings,
  selectShapeFill,
} from '@store/selectors/mazeSelectors';
import { selectProject, thumbnailWritten } from '@store/slices/projectsSlice';
import type { AppThunk } from '@store/types';
import { canvasColors } from '@styles/palettes';

function drawThumbnail(project: Project): string {
  const layout = selectCellLayout(project);
  const settings = selectMazeSettings(project);
  if (selectHasMaze(project)) return drawMazeThumbnail(layout, settings, project.seed);

  const paths = buildShapePaths(selectShapeFill(project), layout, settings.cellSize);
  return drawShapeThumbnail(paths, canvasColors);
}

function replaceThumbnail(project: Project): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { documentFiles }, projectRepository }) => {
    const thumbnailUri = createThumbnailName(project);
    try {
      await documentFiles.write(thumbnailUri, drawThumbnail(project));
      dispatch(thumbnailWritten({ id: project.id, thumbnailUri }));
      const currentProject = selectProject(getState(), project.id);
      if (currentProject) await projectRepository.write(currentProject);
    } catch {
      // A thumbnail is derived data: the card requests it again the next time it is shown.
    }

    const referencedName = selectProject(getState(), project.id)?.thumbnailUri;
    const names = [project.thumbnailUri, thumbnailUri];
    await deleteFiles(
      documentFiles,
      names.filter(name => name !== '' && name !== referencedName)
    );
  };
}

/**
 * Redraws a thumbnail that is outdated or missing. Requests run one at a time, each in a task of
 * its own, so touches are handled between them. `signal` withdraws a request that is still queued.
 */
export function refreshThumbnail(projectId: string, signal: AbortSignal): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, enqueueThumbnail }) =>
    enqueueThumbnail(async () => {
      if (!signal.aborted) await new Promise(resolve => setTimeout(resolve));
      const project = selectProject(getState(), projectId);
      if (!signal.aborted && project && needsThumbnail(services.documentFiles, project)) {
        await dispatch(replaceThumbnail(project));
      }
    });
}
