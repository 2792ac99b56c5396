import { useEffect, useMemo, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { CANVAS_SIZE } from '@config/limits';
import { clamp } from '@domain/geometry/clamp';
import type { Point } from '@domain/geometry/types';
import { buildRectBetween } from '@domain/project/buildGestureChanges';
import type { PointerHandlers } from '@hooks/viewport/useViewportGesture';
import { buildRectData } from '@rendering/svg/pathData';

type LiveStroke = {
  /** SVG path data of the gesture in progress, in canvas units. */
  pathData: SharedValue<string>;
  pointerHandlers: PointerHandlers;
};

// An empty `d` is not a valid path on every platform.
const EMPTY_PATH_DATA = 'M0 0';

function snapToCanvas({ x, y }: Point): Point {
  'worklet';
  const snapCoordinate = (value: number): number =>
    Math.round(clamp(value, 0, CANVAS_SIZE) * 10) / 10;
  return { x: snapCoordinate(x), y: snapCoordinate(y) };
}

/**
 * Records a one-finger gesture on the UI thread, with no React render per point, and passes its
 * points to `onComplete` once. `onComplete` must keep its identity between renders.
 */
export function useLiveStroke(
  isRectangle: boolean,
  onComplete: (points: Point[], scale: number) => void
): LiveStroke {
  const points = useSharedValue<Point[]>([]);
  const pathData = useSharedValue(EMPTY_PATH_DATA);
  const gestureScale = useSharedValue(1);
  const [completedCount, setCompletedCount] = useState(0);

  // The live line stays until the render that shows its result, so the stroke does not blink.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (points.get().length === 0) pathData.set(EMPTY_PATH_DATA);
    });
  }, [completedCount, pathData, points]);

  const pointerHandlers = useMemo((): PointerHandlers => {
    const completeGesture = (gesturePoints: Point[], scale: number): void => {
      onComplete(gesturePoints, scale);
      setCompletedCount(count => count + 1);
    };

    return {
      onStart: sample => {
        'worklet';
        const { x, y } = snapToCanvas(sample.point);
        points.set([{ x, y }]);
        gestureScale.set(sample.scale);
        pathData.set(`M${x} ${y}h0`);
        return true;
      },
      onMove: sample => {
        'worklet';
        const point = snapToCanvas(sample.point);
        points.modify(recorded => {
          recorded.push(point);
          return recorded;
        });
        pathData.set(
          isRectangle
            ? buildRectData(buildRectBetween(points.get()[0], point))
            : `${pathData.get()}L${point.x} ${point.y}`
        );
      },
      onEnd: () => {
        'worklet';
        scheduleOnRN(completeGesture, points.get(), gestureScale.get());
        points.set([]);
      },
      onCancel: () => {
        'worklet';
        points.set([]);
        pathData.set(EMPTY_PATH_DATA);
      },
    };
  }, [gestureScale, isRectangle, onComplete, pathData, points]);

  return { pathData, pointerHandlers };
}
