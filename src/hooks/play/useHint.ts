import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { findDirectionToGoal } from '@domain/play/findDirectionToGoal';

import type { PlayStore } from './createPlayStore';

const HINT_DURATION_MS = 3000;

/** `showHint` also speaks the next step. Calling it during a hint starts the duration again. */
export function useHint(store: PlayStore): { isHintShown: boolean; showHint: () => void } {
  const { t } = useTranslation();
  // The number of requests since the hint was last hidden.
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    if (requestCount === 0) return;
    const timeout = setTimeout(() => setRequestCount(0), HINT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [requestCount]);

  const showHint = (): void => {
    setRequestCount(count => count + 1);
    const { maze, trace } = store.getState();
    const direction = findDirectionToGoal(maze, trace.path);
    if (direction !== null) AccessibilityInfo.announceForAccessibility(t(`play.move.${direction}`));
  };

  return { isHintShown: requestCount > 0, showHint };
}
