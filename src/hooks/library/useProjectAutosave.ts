import { useEffect } from 'react';

import { useAppDispatch } from '@hooks/useStore';
import { saveProject } from '@store/thunks/autosaveThunks';

/**
 * Saves the project at once on unmount. A new project that is still blank is discarded: it is
 * neither stored nor listed, but stays in the store for the screens that are still closing.
 */
export function useProjectAutosave(projectId: string): void {
  const dispatch = useAppDispatch();
  useEffect(() => () => void dispatch(saveProject(projectId)), [dispatch, projectId]);
}
