import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@styles/layout';
import { sizes, spacing } from '@styles/tokens';

import { ARROW_PAD_SIZE } from './ArrowPad';

/** Returns how much of the board's bottom the controls cover, above the safe area inset. */
export function getControlsHeight(isPadShown: boolean): number {
  return spacing.lg + (isPadShown ? ARROW_PAD_SIZE : sizes.button);
}

type PlayControlsProps = {
  /** Buttons for the bottom corners. */
  leading: ReactNode;
  trailing: ReactNode;
  /** Sits above the corner buttons, with its bottom row between them. */
  pad: ReactNode;
};

/** Floats over the bottom of the maze. Touches between the buttons reach the maze. */
export function PlayControls({ leading, trailing, pad }: PlayControlsProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay, { bottom: bottom + spacing.lg }]}>
      <View style={styles.pad}>{pad}</View>
      <View style={[layoutStyles.column, styles.row]}>
        <View style={styles.group}>{leading}</View>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  pad: { position: 'absolute', bottom: 0, alignSelf: 'center', pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  group: { flexDirection: 'row', gap: spacing.sm },
});
