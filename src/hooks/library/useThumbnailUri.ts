import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import type { Project } from '@domain/project/types';
import { useServices } from '@hooks/useServices';
import { useAppDispatch } from '@hooks/useStore';
import { needsThumbnail } from '@storage/projectFiles';
import { refreshThumbnail } from '@store/thunks/thumbnailThunks';

/**
 * Returns the URI of the project's thumbnail, of its photo when it has no strokes, or null. The
 * thumbnail is redrawn only while the screen has focus, so that it never delays the Editor.
 */
export function useThumbnailUri(project: Project): string | null {
  const dispatch = useAppDispatch();
  const { documentFiles } = useServices();

  useFocusEffect(
    useCallback(() => {
      if (!needsThumbnail(documentFiles, project)) return undefined;
      const controller = new AbortController();
      void dispatch(refreshThumbnail(project.id, controller.signal));
      return () => controller.abort();
    }, [dispatch, documentFiles, project])
  );

  const name = project.strokes.length > 0 ? project.thumbnailUri : project.photoUri;
  return useMemo(() => (name ? documentFiles.getUri(name) : null), [documentFiles, name]);
}
