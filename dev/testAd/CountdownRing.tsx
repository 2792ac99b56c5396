import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Circle } from 'react-native-svg';

import { Glyph } from '@components/common/Glyph';
import { useAppTheme } from '@styles/theme';

type CountdownRingProps = { remainingSeconds: number; totalSeconds: number };

const SIZE = 132;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 60, strokeWidth: 10, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function CountdownRing({
  remainingSeconds,
  totalSeconds,
}: CountdownRingProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View role="timer" style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.surfaceVariant} />
        <Circle
          {...RING}
          stroke={colors.secondary}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          strokeDashoffset={(CIRCUMFERENCE * remainingSeconds) / totalSeconds}
          transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
        />
      </Svg>
      {remainingSeconds > 0 ? (
        <Text variant="headlineLarge">{remainingSeconds}</Text>
      ) : (
        <Glyph name="check" size={SIZE / 2} color={colors.secondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
