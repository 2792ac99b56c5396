import { useMemo } from 'react';
import { Gesture, type PanGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@domain/geometry/types';
import { aimCamera, invertTransform } from '@domain/viewport/camera';

import type { Viewport } from './useViewport';

export type PointerSample = {
  /** In content units. */
  point: Point;
  /** In points, from the viewport's top left corner. */
  screenPoint: Point;
  /** Points per content unit. */
  scale: number;
};

/** Worklets for a one-finger gesture. Each accepted `onStart` is followed by `onEnd` or `onCancel`. */
export type PointerHandlers = {
  /** Returns false to leave the gesture to the viewport, which then pans. */
  onStart: (sample: PointerSample) => boolean;
  onMove: (sample: PointerSample) => void;
  onEnd: () => void;
  onCancel: () => void;
};

type GestureState =
  | { kind: 'idle' }
  | { kind: 'pointer'; touchId: number; origin: Point; isLocked: boolean }
  | { kind: 'camera'; anchor: Point; zoom: number; spread: number };

/** After this travel, in points, a further contact is a resting palm and does not start a pinch. */
const POINTER_LOCK_DISTANCE = 40;

/** Returns the midpoint of the first two touches and their distance; one touch has a spread of 1. */
function measureTouches(touches: TouchData[]): { center: Point; spread: number } {
  'worklet';
  const first = touches[0];
  const second = touches[1] ?? first;
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spread: Math.max(Math.hypot(first.x - second.x, first.y - second.y), 1),
  };
}

/**
 * One finger goes to `handlers`; two pan and zoom. Touches are tracked by id, because a pan's own
 * position follows the newest contact on Android.
 */
export function useViewportGesture(
  { camera, fit, limits, renderCamera }: Viewport,
  handlers: PointerHandlers
): PanGesture {
  const state = useSharedValue<GestureState>({ kind: 'idle' });

  return useMemo(() => {
    const createSample = ({ x, y }: TouchData): PointerSample => {
      'worklet';
      const point = invertTransform(fit, invertTransform(camera.get(), { x, y }));
      return { point, screenPoint: { x, y }, scale: fit.scale * camera.get().scale };
    };

    const anchorCamera = (touches: TouchData[]): void => {
      'worklet';
      const { center, spread } = measureTouches(touches);
      const anchor = invertTransform(camera.get(), center);
      state.set({ kind: 'camera', anchor, zoom: camera.get().scale, spread });
    };

    const interruptGesture = (): void => {
      'worklet';
      if (state.get().kind === 'pointer') handlers.onCancel();
      if (state.get().kind === 'camera') scheduleOnRN(renderCamera, camera.get());
      state.set({ kind: 'idle' });
    };

    return Gesture.Pan()
      .withTestId('viewport')
      .minDistance(0)
      .onTouchesDown(({ allTouches }) => {
        'worklet';
        const current = state.get();
        if (current.kind === 'pointer' && current.isLocked) return;
        if (current.kind === 'pointer') handlers.onCancel();

        const touch = allTouches[0];
        if (allTouches.length === 1 && handlers.onStart(createSample(touch))) {
          const origin = { x: touch.x, y: touch.y };
          state.set({ kind: 'pointer', touchId: touch.id, origin, isLocked: false });
        } else {
          anchorCamera(allTouches);
        }
      })
      .onTouchesMove(({ allTouches, changedTouches }) => {
        'worklet';
        const current = state.get();
        if (current.kind === 'camera') {
          const { center, spread } = measureTouches(allTouches);
          const zoom = (current.zoom * spread) / current.spread;
          camera.set(aimCamera(current.anchor, center, zoom, limits));
        }
        if (current.kind !== 'pointer') return;

        const touch = changedTouches.find(({ id }) => id === current.touchId);
        if (touch === undefined) return;
        handlers.onMove(createSample(touch));
        const travel = Math.hypot(touch.x - current.origin.x, touch.y - current.origin.y);
        if (!current.isLocked && travel > POINTER_LOCK_DISTANCE) {
          state.set({ ...current, isLocked: true });
        }
      })
      .onTouchesUp(({ allTouches, changedTouches }) => {
        'worklet';
        const current = state.get();
        const liftedIds = changedTouches.map(({ id }) => id);
        if (current.kind === 'pointer' && liftedIds.includes(current.touchId)) {
          state.set({ kind: 'idle' });
          handlers.onEnd();
        }
        if (current.kind !== 'camera') return;

        const remainingTouches = allTouches.filter(({ id }) => !liftedIds.includes(id));
        if (remainingTouches.length > 0) anchorCamera(remainingTouches);
        else interruptGesture();
      })
      .onTouchesCancelled(interruptGesture);
  }, [camera, fit, handlers, limits, renderCamera, state]);
}
