import { projectEdited } from '@store/slices/projectsSlice';
import { saveAllProjects } from '@store/thunks/autosaveThunks';
import type { StartListening } from '@store/types';

const AUTOSAVE_DELAY_MS = 1000;

/** Throttles rather than debounces, so that continuous drawing cannot postpone a save. */
export function startAutosave(startListening: StartListening): void {
  startListening({
    actionCreator: projectEdited,
    effect: async (_action, listener) => {
      listener.unsubscribe();
      await listener.delay(AUTOSAVE_DELAY_MS);
      listener.subscribe();
      await listener.dispatch(saveAllProjects());
    },
  });
}
