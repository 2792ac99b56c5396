import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { formatDuration } from '@domain/play/formatDuration';
import { isSolved } from '@domain/play/session';
import type { PlayStore } from '@hooks/play/createPlayStore';
import { usePlaySelector } from '@hooks/play/usePlaySelector';
import { useAppTheme } from '@styles/theme';
import { radii, sizes, spacing } from '@styles/tokens';

import { Confetti } from './Confetti';
import { ResultCard, type ResultActions } from './ResultCard';

/** Lets the player see the view zoom out to the whole line. */
const OPEN_DELAY_MS = 700;

type ResultDialogProps = ResultActions & { store: PlayStore };

/**
 * Opens once the maze is solved. Android's back button acts as Back. Unlike `AppDialog`, it ignores
 * taps on the scrim, where a child may still be tapping the arrows.
 */
export function ResultDialog({ store, ...actions }: ResultDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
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
    <Portal>
      <Modal
        visible={isOpen}
        dismissable={false}
        dismissableBackButton
        onDismiss={actions.onBack}
        overlayAccessibilityLabel={t('play.result.title')}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <ResultCard time={formatDuration(solvedMs)} {...actions} />
        </ScrollView>
      </Modal>
      {isOpen && !isMotionReduced && <Confetti />}
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '85%',
    maxWidth: sizes.maxDialogWidth,
    maxHeight: '92%',
    alignSelf: 'center',
    borderRadius: radii.sheet,
  },
  content: { padding: spacing.xl, gap: spacing.md },
});
