import { useEffect, useLayoutEffect } from 'react';

import type { Project } from '@domain/project/types';
import { useProjectAutosave } from '@hooks/library/useProjectAutosave';
import { usePhotoUri } from '@hooks/usePhotoUri';
import { useAppDispatch } from '@hooks/useStore';
import { editorOpened } from '@store/slices/editorHistorySlice';
import { noticeShown } from '@store/slices/noticeSlice';

/** Selects the project's undo history and reports a missing photo, and saves on close. */
export function useEditorSession(project: Project): void {
  const dispatch = useAppDispatch();
  const isPhotoMissing = usePhotoUri(project) === null && project.photoUri !== null;

  useEffect(() => {
    if (isPhotoMissing) dispatch(noticeShown({ key: 'editor.notice.photoMissing' }));
  }, [dispatch, isPhotoMissing]);

  useProjectAutosave(project.id);
  useLayoutEffect(() => void dispatch(editorOpened(project.id)), [dispatch, project.id]);
}
