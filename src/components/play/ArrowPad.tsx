import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isOpen, MOVE_DIRECTIONS } from '@domain/play/directions';
import { getPathEnd } from '@domain/play/path';
import type { PlayStore } from '@hooks/play/createPlayStore';
import { useExitAnnouncement } from '@hooks/play/useExitAnnouncement';
import { usePlaySelector } from '@hooks/play/usePlaySelector';
import { sizes } from '@styles/tokens';

import { FloatingButton } from './FloatingButton';

/** In points. The buttons form a cross, and their rounded corners leave the gaps between them. */
export const ARROW_PAD_SIZE = 3 * sizes.button;

type ArrowPadProps = { store: PlayStore };

/** Each arrow moves the line to the next junction. An arrow that faces a wall is disabled. */
export function ArrowPad({ store }: ArrowPadProps): ReactElement {
  const { t } = useTranslation();
  const maze = usePlaySelector(store, session => session.maze);
  const path = usePlaySelector(store, session => session.trace.path);
  useExitAnnouncement(maze, path);

  return (
    <View style={styles.pad}>
      {MOVE_DIRECTIONS.map(direction => (
        <FloatingButton
          key={direction}
          icon={`arrow-${direction}-bold`}
          label={t(`play.move.${direction}`)}
          disabled={!isOpen(maze, getPathEnd(path), direction)}
          onPress={() =>
            store.dispatch({ type: 'arrowPressed', direction, time: performance.now() })
          }
          style={[styles.arrow, styles[direction]]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: ARROW_PAD_SIZE, height: ARROW_PAD_SIZE, pointerEvents: 'box-none' },
  arrow: { position: 'absolute' },
  up: { top: 0, left: sizes.button },
  right: { top: sizes.button, right: 0 },
  down: { bottom: 0, left: sizes.button },
  left: { top: sizes.button, left: 0 },
});
