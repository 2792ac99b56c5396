import { useMemo, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@domain/geometry/types';
import { getCellCenter } from '@domain/maze/getCellCenter';
import type { MazeResult } from '@domain/maze/types';
import { useAppDispatch } from '@hooks/useStore';
import type { PointerHandlers } from '@hooks/viewport/useViewportGesture';
import type { MarkerKind } from '@rendering/maze/drawMarkers';
import { moveMarker } from '@store/thunks/mazeThunks';
import { MOTION_DURATION_MS, sizes } from '@styles/tokens';

type MarkerDrag = {
  draggedKind: MarkerKind | null;
  /** Centre of the dragged marker, in cell units. */
  position: SharedValue<Point>;
  pointerHandlers: PointerHandlers;
};

/** Lets one finger drag the nearer marker. A marker dropped on an invalid cell snaps back. */
export function useMarkerDrag(projectId: string, { start, goal }: MazeResult): MarkerDrag {
  const dispatch = useAppDispatch();
  const [draggedKind, setDraggedKind] = useState<MarkerKind | null>(null);
  const position = useSharedValue<Point>({ x: 0, y: 0 });
  const grip = useSharedValue({ kind: 'start' as MarkerKind, offset: { x: 0, y: 0 } });

  const pointerHandlers = useMemo((): PointerHandlers => {
    const centers = { start: getCellCenter(start), goal: getCellCenter(goal) };
    const gripRadius = sizes.touchTarget / 2;

    const snapBack = (kind: MarkerKind): void => {
      position.set(
        withTiming(centers[kind], { duration: MOTION_DURATION_MS }, isFinished => {
          if (isFinished) scheduleOnRN(setDraggedKind, null);
        })
      );
    };

    const dropMarker = (kind: MarkerKind, point: Point): void => {
      if (dispatch(moveMarker(projectId, kind, point))) setDraggedKind(null);
      else snapBack(kind);
    };

    return {
      onStart: ({ point, scale }) => {
        'worklet';
        const measureDistance = (center: Point): number =>
          Math.hypot(center.x - point.x, center.y - point.y) * scale;
        const kind =
          measureDistance(centers.start) <= measureDistance(centers.goal) ? 'start' : 'goal';
        const center = centers[kind];
        if (measureDistance(center) > Math.max(gripRadius, scale / 2)) return false;

        grip.set({ kind, offset: { x: center.x - point.x, y: center.y - point.y } });
        position.set(center);
        scheduleOnRN(setDraggedKind, kind);
        return true;
      },
      onMove: ({ point }) => {
        'worklet';
        const { offset } = grip.get();
        position.set({ x: point.x + offset.x, y: point.y + offset.y });
      },
      onEnd: () => {
        'worklet';
        scheduleOnRN(dropMarker, grip.get().kind, position.get());
      },
      onCancel: () => {
        'worklet';
        scheduleOnRN(snapBack, grip.get().kind);
      },
    };
  }, [dispatch, goal, grip, position, projectId, start]);

  return { draggedKind, position, pointerHandlers };
}
