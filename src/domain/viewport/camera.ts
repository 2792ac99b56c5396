import { clamp } from '@domain/geometry/clamp';
import type { Point, Rect, Size } from '@domain/geometry/types';

/** Maps a point `p` to `p * scale + (x, y)`. */
export type Transform = { scale: number; x: number; y: number };

/** The user's pan and zoom, applied after the content has been fitted to the viewport. */
export type Camera = Transform;

export type CameraLimits = {
  /** The part of the viewport, from its top left corner, that no control covers. */
  viewportSize: Size;
  /** The content's rectangle in the viewport, before the camera applies. */
  fittedContent: Rect;
  maxZoom: number;
};

export const FITTED_CAMERA: Camera = { scale: 1, x: 0, y: 0 };

// A worklet captures the functions that it calls when it is created, so callees come first.

export function applyTransform({ scale, x, y }: Transform, point: Point): Point {
  'worklet';
  return { x: point.x * scale + x, y: point.y * scale + y };
}

export function invertTransform({ scale, x, y }: Transform, point: Point): Point {
  'worklet';
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function transformRect(transform: Transform, rect: Rect): Rect {
  return {
    ...applyTransform(transform, rect),
    w: rect.w * transform.scale,
    h: rect.h * transform.scale,
  };
}

/** Returns the transform that centres `content` in `size`, as large as `padding` allows. */
export function fitContent(content: Rect, size: Size, padding: number): Transform {
  const scale = Math.min(
    Math.max(size.width - 2 * padding, 1) / content.w,
    Math.max(size.height - 2 * padding, 1) / content.h
  );
  return {
    scale,
    x: size.width / 2 - (content.x + content.w / 2) * scale,
    y: size.height / 2 - (content.y + content.h / 2) * scale,
  };
}

/** Keeps the viewport inside its fitted extent and its centre on the content, along one axis. */
function clampOffset(
  offset: number,
  zoom: number,
  viewportLength: number,
  contentStart: number,
  contentLength: number
): number {
  'worklet';
  const center = viewportLength / 2;
  const min = Math.max(viewportLength * (1 - zoom), center - (contentStart + contentLength) * zoom);
  return clamp(offset, min, Math.min(0, center - contentStart * zoom));
}

/** Returns the camera within `limits` that best shows `fittedPoint` at `screenPoint` and `zoom`. */
export function aimCamera(
  fittedPoint: Point,
  screenPoint: Point,
  zoom: number,
  { viewportSize, fittedContent: content, maxZoom }: CameraLimits
): Camera {
  'worklet';
  const scale = clamp(zoom, 1, maxZoom);
  const x = screenPoint.x - fittedPoint.x * scale;
  const y = screenPoint.y - fittedPoint.y * scale;
  return {
    scale,
    x: clampOffset(x, scale, viewportSize.width, content.x, content.w),
    y: clampOffset(y, scale, viewportSize.height, content.y, content.h),
  };
}

/** Returns the camera within `limits` that pans least to show `fittedPoint` `margin` from the edges. */
export function panToReveal(
  camera: Camera,
  fittedPoint: Point,
  margin: number,
  limits: CameraLimits
): Camera {
  'worklet';
  const { width, height } = limits.viewportSize;
  const { x, y } = applyTransform(camera, fittedPoint);
  const marginX = Math.min(margin, width / 2);
  const marginY = Math.min(margin, height / 2);
  const screenPoint = {
    x: clamp(x, marginX, width - marginX),
    y: clamp(y, marginY, height - marginY),
  };
  return aimCamera(fittedPoint, screenPoint, camera.scale, limits);
}

/**
 * Returns the camera that centres `fittedPoint` at `zoom`, except that near the content's edge it
 * leaves no more than `margin` empty beside the content.
 */
export function framePoint(
  fittedPoint: Point,
  zoom: number,
  margin: number,
  limits: CameraLimits
): Camera {
  const { viewportSize, fittedContent: content } = limits;
  const center = { x: viewportSize.width / 2, y: viewportSize.height / 2 };
  const insetX = clamp((center.x - margin) / zoom, 0, content.w / 2);
  const insetY = clamp((center.y - margin) / zoom, 0, content.h / 2);
  const focus = {
    x: clamp(fittedPoint.x, content.x + insetX, content.x + content.w - insetX),
    y: clamp(fittedPoint.y, content.y + insetY, content.y + content.h - insetY),
  };
  return aimCamera(focus, center, zoom, limits);
}

/** Tells whether two cameras show the same view, to within rounding. */
export function isSameView(a: Camera, b: Camera): boolean {
  'worklet';
  return a.scale === b.scale && Math.abs(a.x - b.x) < 0.5 && Math.abs(a.y - b.y) < 0.5;
}
