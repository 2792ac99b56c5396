import { configureStore } from '@reduxjs/toolkit';

import { createMemoryServices } from '@dev/memory/createMemoryServices';
import type { Project } from '@domain/project/types';
import { rootReducer } from '@store/rootReducer';
import { selectRequiredProject } from '@store/selectors/selectRequiredProject';
import { projectAdded } from '@store/slices/projectsSlice';

/** A store that holds `project` and has no listeners, so nothing is saved. */
export function createProjectStore(project: Project) {
  const extraArgument = { services: createMemoryServices() };
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(projectAdded(project));
  return { ...store, getProject: () => selectRequiredProject(store.getState(), project.id) };
}
