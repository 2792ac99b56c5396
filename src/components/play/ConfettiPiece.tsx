import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { createRandomInt } from '@domain/maze/createRandomInt';
import { darkPalette } from '@styles/palettes';

// Confetti falls over the scrim, which is dark in both themes.
const COLORS = [darkPalette.primary, darkPalette.secondary, darkPalette.tertiary, '#34D399'];

// In points.
const LENGTH = 14;
const MAX_DRIFT = 60;

const MAX_SPIN_DEGREES = 540;

type ConfettiPieceProps = {
  /** Seeds the piece's position, delay and spin. */
  index: number;
  /** From 0 to 1 over the whole celebration. */
  progress: SharedValue<number>;
  /** In points. */
  fallHeight: number;
};

export function ConfettiPiece({ index, progress, fallHeight }: ConfettiPieceProps): ReactElement {
  const randomInt = createRandomInt(index);
  const left = `${randomInt(100)}%` as const;
  const startProgress = randomInt(35) / 100;
  const distance = (fallHeight * (50 + randomInt(50))) / 100;
  const drift = randomInt(2 * MAX_DRIFT) - MAX_DRIFT;
  const spin = randomInt(2 * MAX_SPIN_DEGREES) - MAX_SPIN_DEGREES;

  const fallStyle = useAnimatedStyle(() => {
    const fall = interpolate(progress.get(), [startProgress, 1], [0, 1], 'clamp');
    return {
      opacity: interpolate(fall, [0.75, 1], [1, 0], 'clamp'),
      transform: [
        { translateX: drift * fall },
        { translateY: distance * fall },
        { rotate: `${Math.round(spin * fall)}deg` },
      ],
    };
  });

  const backgroundColor = COLORS[index % COLORS.length];
  return <Animated.View style={[styles.piece, { left, backgroundColor }, fallStyle]} />;
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', top: -LENGTH, width: 9, height: LENGTH, borderRadius: 2 },
});
