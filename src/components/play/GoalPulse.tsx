import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { getCellCenter } from '@domain/maze/getCellCenter';
import type { CellCoordinate } from '@domain/maze/types';
import { applyTransform } from '@domain/viewport/camera';
import type { Viewport } from '@hooks/viewport/useViewport';
import { mazeColors } from '@rendering/maze/mazeColors';

const PULSE_PERIOD_MS = 2000;
/** In points. The pulse grows to this, or to `DIAMETER_IN_CELLS` where that is larger. */
const DIAMETER = 56;
const DIAMETER_IN_CELLS = 2.2;
const START_OPACITY = 0.55;

type GoalPulseProps = { viewport: Viewport; goal: CellCoordinate };

/** A plain view over the maze, animated by transform and opacity, so no Svg is redrawn. */
export function GoalPulse({ viewport, goal }: GoalPulseProps): ReactElement {
  const { camera, fit } = viewport;
  const fittedCenter = applyTransform(fit, getCellCenter(goal));
  const progress = useSharedValue(0);

  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    progress.set(withRepeat(withTiming(1, { duration: PULSE_PERIOD_MS, easing }), -1));
  }, [progress]);

  const pulseStyle = useAnimatedStyle(() => {
    const { x, y } = applyTransform(camera.get(), fittedCenter);
    const fullScale = Math.max((DIAMETER_IN_CELLS * fit.scale * camera.get().scale) / DIAMETER, 1);
    return {
      opacity: START_OPACITY * (1 - progress.get()),
      transform: [{ translateX: x }, { translateY: y }, { scale: fullScale * progress.get() }],
    };
  });

  return <Animated.View testID="goal-pulse" style={[styles.pulse, pulseStyle]} />;
}

const styles = StyleSheet.create({
  pulse: {
    position: 'absolute',
    left: -DIAMETER / 2,
    top: -DIAMETER / 2,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    backgroundColor: mazeColors.goal,
    pointerEvents: 'none',
  },
});
