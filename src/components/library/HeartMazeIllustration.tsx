import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { SvgPaths } from '@components/common/SvgPaths';
import { drawHeartMaze, HEART_GRID } from '@rendering/thumbnail/drawHeartMaze';
import { useAppTheme } from '@styles/theme';
import { spacing } from '@styles/tokens';

const MAX_SIZE = 300;
/** Leaves room for the text and both buttons on a small phone. */
const WINDOW_HEIGHT_RATIO = 0.29;

/** In cell units. The maze sits slightly low, because a heart is heavier at the top. */
const VIEW_BOX = `-2.5 -3.5 ${HEART_GRID.cols + 5} ${HEART_GRID.rows + 6}`;

export function HeartMazeIllustration(): ReactElement {
  const { colors } = useAppTheme();
  const size = Math.min(useWindowDimensions().height * WINDOW_HEIGHT_RATIO, MAX_SIZE);
  const paths = useMemo(() => drawHeartMaze(colors.primary), [colors.primary]);

  return (
    <View
      aria-hidden
      style={[styles.tile, { borderRadius: size / 4, backgroundColor: colors.primaryContainer }]}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <SvgPaths paths={paths} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { marginBottom: spacing.sm, transform: [{ rotate: '-6deg' }] },
});
