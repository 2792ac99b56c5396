import { useEffect } from 'react';

import type { Project } from '@domain/project/types';
import { useProjectAutosave } from '@hooks/library/useProjectAutosave';
import { usePhotoUri } from '@hooks/usePhotoUri';
import { useAppDispatch } from '@hooks/useStore';
import { historyCleared } from '@store/slices/editorHistorySlice';
import { noticeShown } from '@store/slices/noticeSlice';

/** Reports a missing photo when the Editor opens, and saves and ends the undo history on close. */
export function useEditorSession(project: Project): void {
  const dispatch = useAppDispatch();
  const isPhotoMissing = usePhotoUri(project) === null && project.photoUri !== null;

  useEffect(() => {
    if (isPhotoMissing) dispatch(noticeShown({ key: 'editor.notice.photoMissing' }));
  }, [dispatch, isPhotoMissing]);

  useProjectAutosave(project.id);
  useEffect(() => () => void dispatch(historyCleared()), [dispatch]);
}
