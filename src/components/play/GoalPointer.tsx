import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { Glyph } from '@components/common/Glyph';
import { getCellCenter } from '@domain/maze/getCellCenter';
import type { CellCoordinate } from '@domain/maze/types';
import { applyTransform } from '@domain/viewport/camera';
import { placeEdgePointer } from '@domain/viewport/placeEdgePointer';
import type { Viewport } from '@hooks/viewport/useViewport';
import { mazeColors } from '@rendering/maze/mazeColors';
import { sizes } from '@styles/tokens';

// In points.
const SIZE = 30;
/** From the view's edge to the pin's centre. The view keeps the line's end further in than this. */
const EDGE_MARGIN = 24;

/** The pin's square corner is its top right one, which points this far anticlockwise from east. */
const TIP_ANGLE = Math.PI / 4;

type GoalPointerProps = { viewport: Viewport; goal: CellCoordinate };

/** A pin at the view's edge that points to the goal while the goal is out of view. */
export function GoalPointer({ viewport, goal }: GoalPointerProps): ReactElement {
  const { camera, fit, limits } = viewport;
  const fittedCenter = applyTransform(fit, getCellCenter(goal));
  const placement = useDerivedValue(() =>
    placeEdgePointer(applyTransform(camera.get(), fittedCenter), limits.viewportSize, EDGE_MARGIN)
  );

  const positionStyle = useAnimatedStyle(() => {
    const { x, y, isTargetOutside } = placement.get();
    return { opacity: isTargetOutside ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(placement.get().angle + TIP_ANGLE).toFixed(3)}rad` }],
  }));

  return (
    <Animated.View style={[styles.pointer, positionStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.pin, rotationStyle]} />
      <View>
        <Glyph name="star" size={sizes.smallIcon} color={mazeColors.goal} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    left: -SIZE / 2,
    top: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pin: {
    borderRadius: SIZE / 2,
    borderTopRightRadius: 2,
    borderWidth: 2,
    borderColor: mazeColors.goalEdge,
    backgroundColor: mazeColors.casing,
  },
});
