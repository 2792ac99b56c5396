import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@components/common/GlyphButton';
import { isOpen, MOVE_DIRECTIONS } from '@domain/play/directions';
import { getPathEnd } from '@domain/play/path';
import type { PlayStore } from '@hooks/play/createPlayStore';
import { useExitAnnouncement } from '@hooks/play/useExitAnnouncement';
import { usePlaySelector } from '@hooks/play/usePlaySelector';
import { useAppTheme } from '@styles/theme';
import { sizes } from '@styles/tokens';

/** In points. The arrows are round, so the cross is a little narrower than three of them. */
export const ARROW_PAD_SIZE = 152;
const CENTER_OFFSET = (ARROW_PAD_SIZE - sizes.button) / 2;

type ArrowPadProps = { store: PlayStore };

/** Each arrow moves the line to the next junction. An arrow that faces a wall is disabled. */
export function ArrowPad({ store }: ArrowPadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const maze = usePlaySelector(store, session => session.maze);
  const path = usePlaySelector(store, session => session.trace.path);
  useExitAnnouncement(maze, path);

  return (
    <View style={styles.pad}>
      {MOVE_DIRECTIONS.map(direction => (
        <GlyphButton
          key={direction}
          icon={`arrow-${direction}-bold`}
          label={t(`play.move.${direction}`)}
          color={colors.onPrimary}
          disabled={!isOpen(maze, getPathEnd(path), direction)}
          onPress={() =>
            store.dispatch({ type: 'arrowPressed', direction, time: performance.now() })
          }
          style={[styles.arrow, styles[direction], { backgroundColor: colors.primary }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: ARROW_PAD_SIZE, height: ARROW_PAD_SIZE },
  arrow: {
    position: 'absolute',
    width: sizes.button,
    height: sizes.button,
    borderRadius: sizes.button / 2,
  },
  up: { top: 0, left: CENTER_OFFSET },
  right: { top: CENTER_OFFSET, right: 0 },
  down: { bottom: 0, left: CENTER_OFFSET },
  left: { top: CENTER_OFFSET, left: 0 },
});
