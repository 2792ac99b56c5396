import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Viewport } from '@hooks/viewport/useViewport';
import { useViewportGesture, type PointerHandlers } from '@hooks/viewport/useViewportGesture';

type ViewportSurfaceProps = {
  viewport: Viewport;
  /** Must keep its identity between renders. */
  pointerHandlers: PointerHandlers;
  /** Describes the content to screen readers. */
  label: string;
  testID: string;
  /** `ViewportSvg` and `ViewportPhoto` layers, bottom first. */
  children: ReactNode;
};

/** Fills its parent, takes the touches and moves its layers with the camera. */
export function ViewportSurface({
  viewport,
  pointerHandlers,
  label,
  testID,
  children,
}: ViewportSurfaceProps): ReactElement {
  const gesture = useViewportGesture(viewport, pointerHandlers);
  const { camera } = viewport;
  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, scale } = camera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        testID={testID}
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.surface]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.layers, cameraStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  layers: { transformOrigin: 'left top', pointerEvents: 'none' },
});
