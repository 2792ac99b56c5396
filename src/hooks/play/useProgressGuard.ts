import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { isSolved, type PlaySession } from '@domain/play/session';

import type { PlayStore } from './createPlayStore';
import { usePlaySelector } from './usePlaySelector';

/** A line of fewer cells is quicker to trace again than a question is to answer. */
const MIN_GUARDED_CELL_COUNT = 50;

type GuardedAction = { kind: 'restart' | 'leave'; run: () => void };

export type ProgressGuard = {
  /** The action that was last asked about. It stays while the dialog fades out. */
  kind: GuardedAction['kind'];
  isAsking: boolean;
  requestRestart: () => void;
  confirm: () => void;
  cancel: () => void;
};

function hasLongLine(session: PlaySession): boolean {
  return session.trace.path.length >= MIN_GUARDED_CELL_COUNT && !isSolved(session);
}

/** Asks before a long line is lost. A trace from the screen's edge can be Android's back gesture. */
export function useProgressGuard(store: PlayStore, restart: () => void): ProgressGuard {
  const navigation = useNavigation();
  const isGuarded = usePlaySelector(store, hasLongLine);
  const [action, setAction] = useState<GuardedAction>({ kind: 'restart', run: restart });
  const [isAsking, setIsAsking] = useState(false);

  const askAbout = (guardedAction: GuardedAction): void => {
    setAction(guardedAction);
    setIsAsking(true);
  };

  usePreventRemove(isGuarded, ({ data }) =>
    askAbout({ kind: 'leave', run: () => navigation.dispatch(data.action) })
  );

  return {
    kind: action.kind,
    isAsking,
    requestRestart: () => (isGuarded ? askAbout({ kind: 'restart', run: restart }) : restart()),
    confirm: () => {
      setIsAsking(false);
      action.run();
    },
    cancel: () => setIsAsking(false),
  };
}
