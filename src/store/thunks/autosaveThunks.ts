import { isBlankProject } from '@domain/project/isBlankProject';
import { getWriteFailure } from '@storage/getWriteFailure';
import {
  saveFailed,
  saveStarted,
  saveSucceeded,
  selectDrafts,
  selectUnsaved,
} from '@store/slices/autosaveSlice';
import { selectProject } from '@store/slices/projectsSlice';
import type { AppThunk } from '@store/types';

/** Writes the project if it has unsaved edits. A draft is written only once it has content. */
export function saveProject(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { projectRepository }) => {
    const state = getState();
    const project = selectProject(state, projectId);
    if (project === undefined || !selectUnsaved(state)[projectId]) return;
    if (selectDrafts(state)[projectId] && isBlankProject(project)) return;

    dispatch(saveStarted(projectId));
    try {
      await projectRepository.write(project);
      dispatch(saveSucceeded(projectId));
    } catch (error) {
      dispatch(saveFailed({ id: projectId, failure: getWriteFailure(error) }));
    }
  };
}

export function saveAllProjects(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const projectIds = Object.keys(selectUnsaved(getState()));
    await Promise.all(projectIds.map(id => dispatch(saveProject(id))));
  };
}
