import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { Project } from '@domain/project/types';
import type { UnreadableProject } from '@storage/createProjectRepository';
import { selectDrafts } from '@store/slices/autosaveSlice';
import { selectUnreadableProjects } from '@store/slices/projectsSlice';
import type { RootState } from '@store/types';

export type LibraryItem = Project | UnreadableProject;

export function isReadableProject(item: LibraryItem): item is Project {
  return 'name' in item;
}

const createLibrarySelector = createSelectorCreator(lruMemoize).withTypes<RootState>();

// ISO 8601 timestamps in UTC sort as strings. `localeCompare` is slow on Hermes.
function compareNewestFirst(first: Project, second: Project): number {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}

/** The projects that the Library lists, most recently edited first. */
export const selectLibraryProjects = createLibrarySelector(
  [state => state.projects.entities, selectDrafts],
  (projects, drafts) =>
    Object.values(projects)
      .filter(({ id }) => !drafts[id])
      .sort(compareNewestFirst)
);

export const selectLibraryItems = createLibrarySelector(
  [selectLibraryProjects, selectUnreadableProjects],
  (projects, unreadableProjects): LibraryItem[] => [...projects, ...unreadableProjects]
);

export function selectProjectNames(state: RootState): string[] {
  return selectLibraryProjects(state).map(({ name }) => name);
}
