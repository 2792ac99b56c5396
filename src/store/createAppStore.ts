import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import createLimiter from 'p-limit';

import { createPreferences } from '@domain/preferences/createPreferences';
import type { Services } from '@services/types';
import { createAppRecordRepository } from '@storage/createAppRecordRepository';
import { createProjectRepository } from '@storage/createProjectRepository';

import { startAppRecordPersistence } from './listeners/startAppRecordPersistence';
import { startAutosave } from './listeners/startAutosave';
import { rootReducer } from './rootReducer';
import type { AppDispatch, AppStore, RootState, ThunkExtra } from './types';

export function createAppStore(services: Services): AppStore {
  const extra: ThunkExtra = {
    services,
    projectRepository: createProjectRepository(services.keyValueStore),
    appRecordRepository: createAppRecordRepository(services.keyValueStore),
    enqueueThumbnail: createLimiter(1),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  startAutosave(listeners.startListening);
  startAppRecordPersistence(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: { preferences: createPreferences(services.deviceInfo.regionCode) },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks visit every stroke point of every project on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}
