import type { Project } from '@domain/project/types';
import { selectRequiredProject } from '@store/selectors/selectRequiredProject';

import { useAppSelector } from './useStore';

/** Returns the project that a route names. It must stay in the store while that route is mounted. */
export function useProject(projectId: string): Project {
  return useAppSelector(state => selectRequiredProject(state, projectId));
}
