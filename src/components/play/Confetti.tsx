import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { ConfettiPiece } from './ConfettiPiece';

const PIECE_COUNT = 40;
const DURATION_MS = 2000;

/** Falls once over its parent, and takes no touches. */
export function Confetti(): ReactElement {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.confetti]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} fallHeight={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  confetti: { overflow: 'hidden', pointerEvents: 'none' },
});
