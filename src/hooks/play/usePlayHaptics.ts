import { useEffect } from 'react';

import { isSolved } from '@domain/play/session';
import { useHaptics } from '@hooks/useHaptics';

import type { PlayStore } from './createPlayStore';
import { subscribeToChanges } from './subscribeToChanges';

/** Plays one haptic for each wall contact, and one at the goal. */
export function usePlayHaptics(store: PlayStore): void {
  const haptics = useHaptics();

  useEffect(
    () =>
      subscribeToChanges(store, (session, previous) => {
        if (isSolved(session) && !isSolved(previous)) haptics.playSuccess();
        else if (session.trace.wallContactCount > previous.trace.wallContactCount) {
          haptics.playImpact();
        }
      }),
    [haptics, store]
  );
}
