import { configureStore, Tuple, type Store } from '@reduxjs/toolkit';

import type { MazeResult } from '@domain/maze/types';
import {
  createPlaySession,
  reducePlaySession,
  type PlayAction,
  type PlaySession,
} from '@domain/play/session';

export type PlayStore = Store<PlaySession, PlayAction>;

/**
 * Creates the store of one attempt. It takes an action for every pointer sample, so it is separate
 * from the app's store, whose middleware and subscribers would run for each of them.
 */
export function createPlayStore(maze: MazeResult): PlayStore {
  return configureStore({
    reducer: (session: PlaySession = createPlaySession(maze), action: PlayAction) =>
      reducePlaySession(session, action),
    middleware: () => new Tuple(),
    devTools: false,
  });
}
