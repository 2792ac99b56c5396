import { useMemo, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Point, Rect, Size } from '@domain/geometry/types';
import {
  applyTransform,
  fitContent,
  FITTED_CAMERA,
  framePoint,
  isSameView,
  panToReveal,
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
  /** Height of the controls that float over the bottom edge. Content can always clear them. */
  bottomInset?: number;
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
  /** Zooms to `scale` points per unit around `point`, in content units. See `framePoint`. */
  zoomTo: (point: Point, scale: number, margin: number) => void;
  /** Pans, if needed, until `point`, in content units, is `margin` points inside the clear area. */
  reveal: (point: Point, margin: number) => void;
  fitToScreen: () => void;
};

// Starts at full speed, so a camera that is given a new target on every frame keeps up.
const CAMERA_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

export function useViewport({
  size,
  content,
  padding,
  maxScale,
  bottomInset = 0,
}: ViewportOptions): Viewport {
  const camera = useSharedValue(FITTED_CAMERA);
  const [renderedCamera, renderCamera] = useState(FITTED_CAMERA);

  const { fit, limits } = useMemo(() => {
    const viewportSize = { width: size.width, height: size.height - bottomInset };
    const fit = fitContent(content, viewportSize, padding);
    const maxZoom = Math.max(maxScale / fit.scale, 1);
    return { fit, limits: { viewportSize, fittedContent: transformRect(fit, content), maxZoom } };
  }, [bottomInset, content, maxScale, padding, size]);

  // Requests one render for each rendered camera that the view leaves, and waits for it.
  const renderedCameraKey = JSON.stringify(renderedCamera);
  useAnimatedReaction(
    () => (isViewportCovered(renderedCamera, camera.get(), size) ? null : renderedCameraKey),
    (staleKey, previousKey) => {
      if (staleKey !== null && staleKey !== previousKey) scheduleOnRN(renderCamera, camera.get());
    },
    [renderedCamera, renderedCameraKey, size]
  );

  const commands = useMemo((): Pick<Viewport, 'zoomTo' | 'reveal' | 'fitToScreen'> => {
    // A pan leaves the layers sharp, so they are drawn again only when the view leaves them.
    const renderZoom = (target: Camera): void =>
      renderCamera(rendered => (rendered.scale === target.scale ? rendered : target));

    const animateCamera = (target: Camera): void => {
      'worklet';
      camera.set(
        withTiming(target, CAMERA_TIMING, isFinished => {
          if (isFinished) scheduleOnRN(renderZoom, target);
        })
      );
    };

    const revealFittedPoint = (fittedPoint: Point, margin: number): void => {
      'worklet';
      const target = panToReveal(camera.get(), fittedPoint, margin, limits);
      if (!isSameView(target, camera.get())) animateCamera(target);
    };

    return {
      zoomTo: (point, scale, margin) =>
        animateCamera(framePoint(applyTransform(fit, point), scale / fit.scale, margin, limits)),
      reveal: (point, margin) =>
        scheduleOnUI(revealFittedPoint, applyTransform(fit, point), margin),
      fitToScreen: () => {
        // The fitted picture covers every frame of the animation.
        renderCamera(FITTED_CAMERA);
        animateCamera(FITTED_CAMERA);
      },
    };
  }, [camera, fit, limits]);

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
      ...commands,
    }),
    [camera, commands, fit, limits, renderedCamera, size]
  );
}
