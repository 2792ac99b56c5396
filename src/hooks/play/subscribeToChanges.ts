import type { PlaySession } from '@domain/play/session';

import type { PlayStore } from './createPlayStore';

/** Calls `listener` after each action, with no render. Returns the function that unsubscribes. */
export function subscribeToChanges(
  store: PlayStore,
  listener: (session: PlaySession, previousSession: PlaySession) => void
): () => void {
  let lastSession = store.getState();
  return store.subscribe(() => {
    const previousSession = lastSession;
    lastSession = store.getState();
    listener(lastSession, previousSession);
  });
}
