import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FitButton } from '@components/viewport/FitButton';
import { ViewportPhoto } from '@components/viewport/ViewportPhoto';
import { ViewportSurface } from '@components/viewport/ViewportSurface';
import { CANVAS_RECT } from '@config/limits';
import type { Point } from '@domain/geometry/types';
import type { CanvasTool } from '@domain/project/buildGestureChanges';
import type { Project } from '@domain/project/types';
import { useLiveStroke } from '@hooks/editor/useLiveStroke';
import { useAppDispatch } from '@hooks/useStore';
import { useViewport } from '@hooks/viewport/useViewport';
import { applyGesture } from '@store/thunks/drawingThunks';
import { canvasColors } from '@styles/palettes';

import { PreviewCard } from '../PreviewCard';
import { DrawingLayer } from './DrawingLayer';
import { LiveStrokeLayer } from './LiveStrokeLayer';

/** The zoom limit, in points per canvas unit. */
const MAX_SCALE = 2.5;
const PHOTO_OPACITY = 0.5;

type ShapeCanvasProps = {
  project: Project;
  photoUri: string | null;
  /** Must keep its identity until the tool changes. */
  tool: CanvasTool;
  sideLength: number;
  onGestureComplete: () => void;
};

export function ShapeCanvas({
  project,
  photoUri,
  tool,
  sideLength,
  onGestureComplete,
}: ShapeCanvasProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const size = useMemo(() => ({ width: sideLength, height: sideLength }), [sideLength]);
  const viewport = useViewport({ size, content: CANVAS_RECT, padding: 0, maxScale: MAX_SCALE });

  const completeGesture = useCallback(
    (points: Point[], scale: number) => {
      dispatch(applyGesture(project.id, tool, points, scale));
      onGestureComplete();
    },
    [dispatch, onGestureComplete, project.id, tool]
  );
  const { pathData, pointerHandlers } = useLiveStroke(tool.kind === 'rect', completeGesture);

  return (
    <PreviewCard size={size} color={canvasColors.paper}>
      <ViewportSurface
        viewport={viewport}
        pointerHandlers={pointerHandlers}
        label={t('editor.shape.canvas')}
        testID="shape-canvas"
      >
        {photoUri !== null && (
          <ViewportPhoto
            viewport={viewport}
            uri={photoUri}
            frame={CANVAS_RECT}
            opacity={PHOTO_OPACITY}
          />
        )}
        <DrawingLayer viewport={viewport} project={project} isOverPhoto={photoUri !== null} />
        <LiveStrokeLayer viewport={viewport} tool={tool} pathData={pathData} />
      </ViewportSurface>
      <FitButton viewport={viewport} />
    </PreviewCard>
  );
}
