import { createEntityAdapter, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Project } from '@domain/project/types';
import type { StoredProjects, UnreadableProject } from '@storage/createProjectRepository';

export type ProjectChanges = Partial<Omit<Project, 'id' | 'createdAt' | 'updatedAt'>>;

type LoadState = {
  loadStatus: 'loading' | 'loaded' | 'failed';
  unreadableProjects: UnreadableProject[];
};

const projectsAdapter = createEntityAdapter<Project>();
const initialLoadState: LoadState = { loadStatus: 'loading', unreadableProjects: [] };

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: projectsAdapter.getInitialState(initialLoadState),
  reducers: {
    projectsLoadStarted: state => {
      state.loadStatus = 'loading';
    },
    projectsLoaded: (state, { payload }: PayloadAction<StoredProjects>) => {
      // Immer skips a frozen object. Freezing every point would be three quarters of the launch time.
      const projects = payload.projects.map(project => Object.freeze(project));
      projectsAdapter.addMany(state, projects);
      state.unreadableProjects = payload.unreadableProjects;
      state.loadStatus = 'loaded';
    },
    projectsLoadFailed: state => {
      state.loadStatus = 'failed';
    },
    /** A project whose record is already stored. */
    projectAdded: projectsAdapter.addOne,
    /** A blank project that exists only in memory. */
    draftStarted: projectsAdapter.addOne,
    /** An edit by the user: applies `changes` and sets `updatedAt`. */
    projectEdited: {
      prepare: (id: string, changes: ProjectChanges) => ({
        payload: { id, changes: { ...changes, updatedAt: new Date().toISOString() } },
      }),
      reducer: (state, action: PayloadAction<{ id: string; changes: Partial<Project> }>) => {
        projectsAdapter.updateOne(state, action.payload);
      },
    },
    thumbnailWritten: (state, { payload }: PayloadAction<Pick<Project, 'id' | 'thumbnailUri'>>) => {
      const { id, thumbnailUri } = payload;
      projectsAdapter.updateOne(state, { id, changes: { thumbnailUri } });
    },
    projectDeleted: (state, { payload: projectId }: PayloadAction<string>) => {
      projectsAdapter.removeOne(state, projectId);
      state.unreadableProjects = state.unreadableProjects.filter(({ id }) => id !== projectId);
    },
  },
  selectors: {
    selectProject: (state, id: string): Project | undefined => state.entities[id],
    selectLoadStatus: state => state.loadStatus,
    selectUnreadableProjects: state => state.unreadableProjects,
  },
});

export const {
  projectsLoadStarted,
  projectsLoaded,
  projectsLoadFailed,
  projectAdded,
  draftStarted,
  projectEdited,
  thumbnailWritten,
  projectDeleted,
} = projectsSlice.actions;
export const { selectProject, selectLoadStatus, selectUnreadableProjects } =
  projectsSlice.selectors;
