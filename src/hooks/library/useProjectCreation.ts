import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { selectLoadStatus } from '@store/slices/projectsSlice';
import { importPhoto, startDrawing } from '@store/thunks/libraryThunks';

export type ProjectCreation = {
  isImporting: boolean;
  drawShape: () => void;
  tracePhoto: () => void;
};

/** Also imports a photo that was picked while Android destroyed the activity. */
export function useProjectCreation(onCreated: (projectId: string) => void): ProjectCreation {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLoaded = useAppSelector(state => selectLoadStatus(state) === 'loaded');
  const [isImporting, setIsImporting] = useState(false);
  const formatName = (ordinal: number): string => t('library.defaultName', { ordinal });

  const tracePhoto = async (): Promise<void> => {
    setIsImporting(true);
    const projectId = await dispatch(importPhoto('pickPhoto', formatName));
    setIsImporting(false);
    if (projectId !== null) onCreated(projectId);
  };

  const recoverPhoto = useEffectEvent(async () => {
    const projectId = await dispatch(importPhoto('recoverPickedPhoto', formatName));
    if (projectId !== null) onCreated(projectId);
  });

  useEffect(() => {
    if (isLoaded) void recoverPhoto();
  }, [isLoaded]);

  return {
    isImporting,
    drawShape: () => onCreated(dispatch(startDrawing(formatName))),
    tracePhoto: () => void tracePhoto(),
  };
}
