import { useEffect, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppDialog } from '@components/common/AppDialog';
import { formatDuration } from '@domain/play/formatDuration';
import { isSolved } from '@domain/play/session';
import type { PlayStore } from '@hooks/play/createPlayStore';
import { usePlaySelector } from '@hooks/play/usePlaySelector';

import { Confetti } from './Confetti';
import { ResultCard, type ResultActions } from './ResultCard';

/** Lets the player see the line reach the goal and the view zoom out. */
const OPEN_DELAY_MS = 450;

type ResultDialogProps = ResultActions & { store: PlayStore };

/** Opens once, when the maze is solved. Android's back button closes it, to show the solved maze. */
export function ResultDialog({ store, ...actions }: ResultDialogProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const solvedMs = usePlaySelector(store, session =>
    isSolved(session) ? session.stopwatch.elapsedMs : null
  );
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (solvedMs === null) return;
    const timeout = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [solvedMs]);

  return (
    <>
      <AppDialog isVisible={isOpen} onDismiss={() => setIsOpen(false)}>
        {solvedMs !== null && <ResultCard time={formatDuration(solvedMs)} {...actions} />}
      </AppDialog>
      {isOpen && !isMotionReduced && <Confetti />}
    </>
  );
}
