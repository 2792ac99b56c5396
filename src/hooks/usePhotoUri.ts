import { useMemo } from 'react';

import type { Project } from '@domain/project/types';

import { useServices } from './useServices';

/** Returns a loadable URI of the project's photo, or null when it has none or the file is missing. */
export function usePhotoUri({ photoUri }: Pick<Project, 'photoUri'>): string | null {
  const { documentFiles } = useServices();
  return useMemo(
    () => (photoUri === null ? null : documentFiles.getUri(photoUri)),
    [documentFiles, photoUri]
  );
}
