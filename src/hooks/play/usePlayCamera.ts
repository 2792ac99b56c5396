import { useEffect, useEffectEvent } from 'react';

import type { Point } from '@domain/geometry/types';
import { getCellCenter } from '@domain/maze/getCellCenter';
import { getPathEnd } from '@domain/play/path';
import { isSolved, type PlaySession } from '@domain/play/session';
import type { Viewport } from '@hooks/viewport/useViewport';

import type { PlayStore } from './createPlayStore';
import { subscribeToChanges } from './subscribeToChanges';

// In points per cell.
/** Narrower cells are too small for a finger. */
const MIN_TRACEABLE_CELL_WIDTH = 24;
const ZOOMED_CELL_WIDTH = 30;

/** How long a dense maze shows whole before the view zooms to the start. */
const OVERVIEW_DURATION_MS = 900;

/** In points. During a drag the view pans as little as it can, to keep the line under the finger. */
const DRAG_MARGIN = 56;
/** Share of the view's shorter side. Between drags the view pans further, to show what is ahead. */
const REST_MARGIN_RATIO = 0.3;

export type PlayCamera = { isDense: boolean; zoomToLine: () => void };

function getLineEnd({ trace }: PlaySession): Point {
  return getCellCenter(getPathEnd(trace.path));
}

function isDragging({ trace }: PlaySession): boolean {
  return trace.touch.kind === 'drag';
}

/** Zooms a dense maze to its start, keeps the line's end in view, and fits the solved maze. */
export function usePlayCamera(store: PlayStore, viewport: Viewport): PlayCamera {
  const { camera, fit, fitToScreen, limits, reveal, zoomTo } = viewport;
  const isDense = fit.scale < MIN_TRACEABLE_CELL_WIDTH;
  const { width, height } = limits.viewportSize;
  const restMargin = REST_MARGIN_RATIO * Math.min(width, height);

  const zoomToLine = (): void =>
    zoomTo(getLineEnd(store.getState()), ZOOMED_CELL_WIDTH, restMargin);

  const endOverview = useEffectEvent(() => {
    const hasUserZoomed = camera.get().scale > 1;
    if (isDense && !hasUserZoomed && !isSolved(store.getState())) zoomToLine();
  });

  useEffect(() => {
    const timeout = setTimeout(endOverview, OVERVIEW_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  // The limits change with the size of the controls or the window, which shifts a zoomed view.
  const reframeLine = useEffectEvent(() => {
    if (viewport.isZoomed) zoomTo(getLineEnd(store.getState()), viewport.scale, restMargin);
  });

  useEffect(() => reframeLine(), [limits]);

  useEffect(() => {
    const followLine = (session: PlaySession): void => {
      if (isSolved(session)) fitToScreen();
      else reveal(getLineEnd(session), isDragging(session) ? DRAG_MARGIN : restMargin);
    };

    return subscribeToChanges(store, (session, previous) => {
      const hasLineMoved = session.trace.path !== previous.trace.path;
      if (hasLineMoved || isDragging(session) !== isDragging(previous)) followLine(session);
    });
  }, [fitToScreen, restMargin, reveal, store]);

  return { isDense, zoomToLine };
}
