import { useEffect, useRef, useState } from 'react';

import { TRACE_IMAGE_SIZE, traceOutline } from '@domain/photo/traceOutline';
import type { Project } from '@domain/project/types';
import { useServices } from '@hooks/useServices';
import { useAppDispatch } from '@hooks/useStore';
import { noticeShown } from '@store/slices/noticeSlice';
import { replaceDrawing } from '@store/thunks/drawingThunks';

export type OutlineTracing = {
  status: 'idle' | 'confirming' | 'tracing';
  /** Traces at once on a blank canvas; otherwise asks first. */
  request: () => void;
  confirm: () => void;
  cancel: () => void;
};

/** "Trace it for me". Returns null when the project has no photo. */
export function useOutlineTracing(
  project: Project,
  photoUri: string | null
): OutlineTracing | null {
  const { photos } = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<OutlineTracing['status']>('idle');

  // A result that arrives after the drawing changed, or the step closed, would replace newer work.
  const currentStrokes = useRef<Project['strokes'] | null>(null);
  useEffect(() => {
    currentStrokes.current = project.strokes;
    return () => {
      currentStrokes.current = null;
    };
  }, [project.strokes]);

  if (photoUri === null) return null;

  const tracePhoto = async (): Promise<void> => {
    setStatus('tracing');
    try {
      const strokes = traceOutline(await photos.readPixels(photoUri, TRACE_IMAGE_SIZE));
      if (currentStrokes.current !== project.strokes) return;
      if (strokes.length === 0) dispatch(noticeShown({ key: 'editor.trace.noSubject' }));
      else dispatch(replaceDrawing(project.id, { strokes }));
    } catch {
      dispatch(noticeShown({ key: 'editor.trace.failed' }));
    } finally {
      setStatus('idle');
    }
  };

  return {
    status,
    request: () => {
      if (status !== 'idle') return;
      if (project.strokes.length > 0) setStatus('confirming');
      else void tracePhoto();
    },
    confirm: () => void tracePhoto(),
    cancel: () => setStatus('idle'),
  };
}
