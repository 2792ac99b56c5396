import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { CANVAS_RECT } from '@config/limits';
import type { Area } from '@domain/shape/types';
import { buildPolylineData, buildRectData } from '@rendering/svg/pathData';
import { canvasColors } from '@styles/palettes';

/** In points. */
export const AREA_BORDER_WIDTH = 2;

const CANVAS_DATA = buildRectData(CANVAS_RECT);

type AreaOverlayProps = { area: Area; scale: number };

function buildSelectionData({ areaMode, areaRect, lassoPoints }: Area): string | null {
  if (areaMode === 'rect' && areaRect) return buildRectData(areaRect);
  if (areaMode === 'lasso' && lassoPoints) return `${buildPolylineData(lassoPoints)}z`;
  return null;
}

/** Dims what the rectangle or lasso excludes. */
export function AreaOverlay({ area, scale }: AreaOverlayProps): ReactElement | null {
  const selectionData = buildSelectionData(area);
  const borderWidth = AREA_BORDER_WIDTH / scale;

  if (selectionData === null) return null;
  return (
    <>
      <Path
        testID="excluded-area"
        d={CANVAS_DATA + selectionData}
        fill={canvasColors.excludedArea}
        fillOpacity={0.72}
        fillRule="evenodd"
      />
      <Path
        d={selectionData}
        fill="none"
        stroke={canvasColors.areaBorder}
        strokeWidth={borderWidth}
        strokeDasharray={[3 * borderWidth, 2 * borderWidth]}
        strokeLinejoin="round"
      />
    </>
  );
}
