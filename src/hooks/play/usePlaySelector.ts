import { useSyncExternalStore } from 'react';

import type { PlaySession } from '@domain/play/session';

import type { PlayStore } from './createPlayStore';

/** Renders again only when the selected value changes. `select` must not create a new object. */
export function usePlaySelector<Value>(
  store: PlayStore,
  select: (session: PlaySession) => Value
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
