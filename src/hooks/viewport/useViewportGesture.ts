import { useMemo } from 'react';
import { Gesture, type PanGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@domain/geometry/types';
import { aimCamera, invertTransform } from '@domain/viewport/camera';
import type { PointerSample } from '@domain/viewport/pointerInput';

import type { Viewport } from './useViewport';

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

/** After this travel, in points, a further contact is a resting palm, ignored until it lifts. */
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
  const palmIds = useSharedValue<number[]>([]);

  return useMemo(() => {
    const createSample = ({ x, y }: TouchData): PointerSample => {
      'worklet';
      const point = invertTransform(fit, invertTransform(camera.get(), { x, y }));
      return { point, screenPoint: { x, y }, scale: fit.scale * camera.get().scale };
    };

    const listFingers = (touches: TouchData[]): TouchData[] => {
      'worklet';
      return touches.filter(({ id }) => !palmIds.get().includes(id));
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
      .onTouchesDown(({ allTouches, changedTouches }) => {
        'worklet';
        const current = state.get();
        const newIds = changedTouches.map(({ id }) => id);
        if (current.kind === 'pointer' && current.isLocked) {
          palmIds.set([...palmIds.get(), ...newIds]);
          return;
        }
        // The platform reuses the id of a palm that has lifted.
        palmIds.set(palmIds.get().filter(id => !newIds.includes(id)));
        if (current.kind === 'pointer') handlers.onCancel();

        const fingers = listFingers(allTouches);
        const touch = fingers[0];
        if (fingers.length === 1 && handlers.onStart(createSample(touch))) {
          const origin = { x: touch.x, y: touch.y };
          state.set({ kind: 'pointer', touchId: touch.id, origin, isLocked: false });
        } else {
          anchorCamera(fingers);
        }
      })
      .onTouchesMove(({ allTouches, changedTouches }) => {
        'worklet';
        const current = state.get();
        if (current.kind === 'camera') {
          const { center, spread } = measureTouches(listFingers(allTouches));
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

        const remainingTouches = listFingers(allTouches).filter(
          ({ id }) => !liftedIds.includes(id)
        );
        if (remainingTouches.length > 0) anchorCamera(remainingTouches);
        else interruptGesture();
      })
      .onTouchesCancelled(({ changedTouches }) => {
        'worklet';
        const isPalmOnly = changedTouches.length > 0 && listFingers(changedTouches).length === 0;
        if (!isPalmOnly) interruptGesture();
      });
  }, [camera, fit, handlers, limits, palmIds, renderCamera, state]);
}
