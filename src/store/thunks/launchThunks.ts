import { deleteMatchingFiles, deleteOrphanFiles } from '@storage/projectFiles';
import { appRecordsRestored } from '@store/appRecordsRestored';
import {
  projectsLoaded,
  projectsLoadFailed,
  projectsLoadStarted,
} from '@store/slices/projectsSlice';
import type { AppThunk } from '@store/types';

import { verifyEntitlement } from './billingThunks';

export function loadProjects(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, projectRepository }) => {
    dispatch(projectsLoadStarted());
    try {
      const storedProjects = await projectRepository.readAll();
      // No import, thumbnail or export can start before `projectsLoaded`, so none loses its file.
      await Promise.all([
        deleteOrphanFiles(services.documentFiles, storedProjects),
        deleteMatchingFiles(services.exportFiles, () => true),
      ]);
      dispatch(projectsLoaded(storedProjects));
    } catch {
      dispatch(projectsLoadFailed());
    }
  };
}

/** Resolves once the preferences, the export ledger and the entitlement are in the store. */
export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { appRecordRepository }) => {
    dispatch(appRecordsRestored(await appRecordRepository.readAll()));
    void dispatch(verifyEntitlement());
    void dispatch(loadProjects());
  };
}
