import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlayStore } from '@hooks/play/createPlayStore';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { radii, shadows, sizes, spacing } from '@styles/tokens';

import { ARROW_PAD_SIZE, ArrowPad } from './ArrowPad';
import { FloatingButton } from './FloatingButton';

/** In points. The pad's bottom arrow fits between the corner buttons, and the others clear them. */
const PAD_PANEL_HEIGHT = spacing.md + ARROW_PAD_SIZE + spacing.lg;

/** Returns how much of the board's bottom the controls cover, above the safe area inset. */
export function getControlsHeight(isPadShown: boolean): number {
  return spacing.lg + (isPadShown ? PAD_PANEL_HEIGHT : sizes.button);
}

type PlayControlsProps = {
  store: PlayStore;
  isPadShown: boolean;
  onTogglePad: () => void;
  zoomButton: ReactNode;
  hintButton: ReactNode;
};

/** Buttons that float over the bottom of the maze. With the arrow pad, a panel is behind them. */
export function PlayControls({
  store,
  isPadShown,
  onTogglePad,
  zoomButton,
  hintButton,
}: PlayControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const height = bottom + getControlsHeight(isPadShown);

  return (
    <View style={[styles.controls, { height, paddingBottom: bottom + spacing.lg }]}>
      {isPadShown && (
        <View
          style={[layoutStyles.column, styles.panel, { height, backgroundColor: colors.surface }]}
        >
          <ArrowPad store={store} />
        </View>
      )}
      <View style={[layoutStyles.column, styles.row]}>
        <View style={styles.group}>
          {zoomButton}
          <FloatingButton
            icon="gamepad-outline"
            label={t('play.pad.label')}
            isChecked={isPadShown}
            onPress={onTogglePad}
          />
        </View>
        {hintButton}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    position: 'absolute',
    bottom: 0,
    alignItems: 'center',
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  group: { flexDirection: 'row', gap: spacing.sm },
});
