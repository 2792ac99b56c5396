import { useEffect, useState, type ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { AppDialog } from '@components/common/AppDialog';
import { formatDuration } from '@domain/play/formatDuration';
import { isSolved } from '@domain/play/session';
import type { PlayStore } from '@hooks/play/createPlayStore';
import { usePlaySelector } from '@hooks/play/usePlaySelector';

import { Confetti } from './Confetti';
import { ResultCard, type ResultActions } from './ResultCard';

/** Lets the player see the view zoom out to the whole line. */
const OPEN_DELAY_MS = 700;

type ResultDialogProps = ResultActions & { store: PlayStore };

/**
 * Opens once the maze is solved. Android's back button acts as Back. It ignores taps
 * on the scrim, where a child may still be tapping the arrows.
 */
export function ResultDialog({ store, ...actions }: ResultDialogProps): ReactElement | null {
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

  if (solvedMs === null) return null;
  return (
    <>
      <AppDialog isVisible={isOpen} shouldIgnoreScrim onDismiss={actions.onBack}>
        <ResultCard time={formatDuration(solvedMs)} {...actions} />
      </AppDialog>
      {isOpen && !isMotionReduced && (
        <Portal>
          <Confetti />
        </Portal>
      )}
    </>
  );
}
