import type { Project } from '@domain/project/types';
import { selectProject } from '@store/slices/projectsSlice';
import type { RootState } from '@store/types';

export function selectRequiredProject(state: RootState, projectId: string): Project {
  const project = selectProject(state, projectId);
  if (project === undefined) throw new Error(`No project has the id "${projectId}".`);
  return project;
}
