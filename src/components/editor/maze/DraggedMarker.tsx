import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { SvgPaths } from '@components/common/SvgPaths';
import type { Point } from '@domain/geometry/types';
import { applyTransform } from '@domain/viewport/camera';
import type { Viewport } from '@hooks/viewport/useViewport';
import { drawMarker, type MarkerKind } from '@rendering/maze/drawMarkers';

/** In points: wider than a fingertip, so the ring shows around it. */
const SIZE = 80;
/** In multiples of the symbol's size. */
const RING_DIAMETER = 3.4;

type DraggedMarkerProps = { viewport: Viewport; kind: MarkerKind; position: SharedValue<Point> };

export function DraggedMarker({ viewport, kind, position }: DraggedMarkerProps): ReactElement {
  const { camera, fit } = viewport;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = applyTransform(camera.get(), applyTransform(fit, position.get()));
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View testID="dragged-marker" style={[styles.marker, positionStyle]}>
      <Svg width={SIZE} height={SIZE} viewBox="-2 -2 4 4">
        <SvgPaths paths={drawMarker(kind, { x: 0, y: 0 }, RING_DIAMETER)} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: -SIZE / 2, top: -SIZE / 2, pointerEvents: 'none' },
});
