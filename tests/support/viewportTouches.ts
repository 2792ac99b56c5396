import { act } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@domain/geometry/types';

type Touch = Point & { id: number };
type TouchPhase = 'onTouchesDown' | 'onTouchesMove' | 'onTouchesUp' | 'onTouchesCancelled';

/** Sends one touch event to the most recently mounted viewport. Positions are in points. */
export async function sendTouches(
  phase: TouchPhase,
  changedTouches: Touch[],
  allTouches = changedTouches
) {
  await act(async () => {
    getByGestureTestId('viewport').handlers[phase]({ changedTouches, allTouches });
  });
}

export async function dragFinger(points: Point[]) {
  const touches = points.map(point => ({ ...point, id: 0 }));
  await sendTouches('onTouchesDown', touches.slice(0, 1));
  for (const touch of touches.slice(1)) await sendTouches('onTouchesMove', [touch]);
  await sendTouches('onTouchesUp', touches.slice(-1));
}
