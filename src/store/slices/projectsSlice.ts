import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Project } from '@domain/project/types';

export type ProjectChanges = Partial<Omit<Project, 'id' | 'createdAt' | 'updatedAt'>>;

const projectsAdapter = createEntityAdapter<Project>();

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: projectsAdapter.getInitialState(),
  reducers: {
    projectAdded: projectsAdapter.addOne,
    /** An edit by the user: applies `changes` and sets `updatedAt`. */
    projectEdited: {
      prepare: (id: string, changes: ProjectChanges) => ({
        payload: { id, changes: { ...changes, updatedAt: new Date().toISOString() } },
      }),
      reducer: (state, action: PayloadAction<{ id: string; changes: Partial<Project> }>) => {
        projectsAdapter.updateOne(state, action.payload);
      },
    },
  },
  selectors: {
    selectProject: (state, id: string): Project | undefined => state.entities[id],
  },
});

export const { projectAdded, projectEdited } = projectsSlice.actions;
export const { selectProject } = projectsSlice.selectors;
