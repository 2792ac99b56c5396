import { useCallback, useMemo, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Rect, Size } from '@domain/geometry/types';
import {
  aimCamera,
  applyTransform,
  fitContent,
  FITTED_CAMERA,
  transformRect,
  type Camera,
  type CameraLimits,
  type Transform,
} from '@domain/viewport/camera';
import { isViewportCovered } from '@domain/viewport/renderedRegion';
import { MOTION_DURATION_MS } from '@styles/tokens';

type ViewportOptions = {
  size: Size;
  /** The rectangle to fit, in content units. Must keep its identity between renders. */
  content: Rect;
  /** Space around the fitted content, in points. */
  padding: number;
  /** The zoom limit, in points per content unit. */
  maxScale: number;
};

/**
 * A pannable, zoomable view of vector content. `camera` moves on the UI thread and only stretches
 * what is already drawn; the layers are drawn again, sharp, when `renderedCamera` catches up.
 */
export type Viewport = {
  size: Size;
  /** From content units to the viewport, before the camera applies. */
  fit: Transform;
  limits: CameraLimits;
  camera: SharedValue<Camera>;
  renderedCamera: Camera;
  /** Points per content unit at `renderedCamera`. */
  scale: number;
  isZoomed: boolean;
  renderCamera: (camera: Camera) => void;
  /** Animates to show `point`, in content units, in the centre at `scale` points per unit. */
  centerOn: (point: Point, scale: number) => void;
  fitToScreen: () => void;
};

export function useViewport({ size, content, padding, maxScale }: ViewportOptions): Viewport {
  const camera = useSharedValue(FITTED_CAMERA);
  const [renderedCamera, renderCamera] = useState(FITTED_CAMERA);

  const fit = useMemo(() => fitContent(content, size, padding), [content, size, padding]);
  const limits = useMemo(
    () => ({
      viewportSize: size,
      fittedContent: transformRect(fit, content),
      maxZoom: Math.max(maxScale / fit.scale, 1),
    }),
    [content, fit, maxScale, size]
  );

  useAnimatedReaction(
    () => isViewportCovered(renderedCamera, camera.get(), size),
    (isCovered, wasCovered) => {
      if (!isCovered && wasCovered !== false) scheduleOnRN(renderCamera, camera.get());
    },
    [renderedCamera, size]
  );

  const animateCamera = useCallback(
    (target: Camera) => {
      camera.set(
        withTiming(target, { duration: MOTION_DURATION_MS }, isFinished => {
          if (isFinished) scheduleOnRN(renderCamera, target);
        })
      );
    },
    [camera]
  );

  return useMemo(
    () => ({
      size,
      fit,
      limits,
      camera,
      renderedCamera,
      scale: fit.scale * renderedCamera.scale,
      isZoomed: renderedCamera.scale > 1,
      renderCamera,
      centerOn: (point, scale) => {
        const center = { x: size.width / 2, y: size.height / 2 };
        animateCamera(aimCamera(applyTransform(fit, point), center, scale / fit.scale, limits));
      },
      fitToScreen: () => animateCamera(FITTED_CAMERA),
    }),
    [animateCamera, camera, fit, limits, renderedCamera, size]
  );
}
