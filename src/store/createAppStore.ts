import { configureStore } from '@reduxjs/toolkit';

import { createPreferences } from '@domain/preferences/createPreferences';
import type { Services } from '@services/types';

import { rootReducer } from './rootReducer';
import type { AppStore } from './types';

export function createAppStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { preferences: createPreferences(services.deviceInfo.regionCode) },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services } },
        // Both checks visit every stroke point of every project on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
