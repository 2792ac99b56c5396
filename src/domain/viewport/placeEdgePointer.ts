import type { Point, Size } from '@domain/geometry/types';

/** `angle` is in radians, clockwise from east. */
type EdgePointer = Point & { angle: number; isTargetOutside: boolean };

/** Returns where the ray from the view's centre to `target` comes within `margin` of the edge. */
export function placeEdgePointer(target: Point, size: Size, margin: number): EdgePointer {
  'worklet';
  const halfWidth = size.width / 2;
  const halfHeight = size.height / 2;
  const dx = target.x - halfWidth;
  const dy = target.y - halfHeight;
  const excess = Math.max(
    Math.abs(dx) / (halfWidth - margin),
    Math.abs(dy) / (halfHeight - margin),
    1
  );
  return {
    x: halfWidth + dx / excess,
    y: halfHeight + dy / excess,
    angle: Math.atan2(dy, dx),
    isTargetOutside: Math.abs(dx) > halfWidth || Math.abs(dy) > halfHeight,
  };
}
