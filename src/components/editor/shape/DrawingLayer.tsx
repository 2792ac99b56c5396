import { memo, useMemo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ViewportSvg } from '@components/viewport/ViewportSvg';
import { CANVAS_SIZE } from '@config/limits';
import { PEN_WIDTH } from '@config/strokeWidths';
import type { Point } from '@domain/geometry/types';
import type { Project } from '@domain/project/types';
import type { Viewport } from '@hooks/viewport/useViewport';
import { buildShapePaths } from '@rendering/shape/buildShapePaths';
import { strokePath, type SvgPath } from '@rendering/svg/SvgPath';
import {
  selectCellLayout,
  selectCellSize,
  selectShapeFill,
  selectShapeHint,
} from '@store/selectors/mazeSelectors';
import { canvasColors } from '@styles/palettes';

import { AreaOverlay } from './AreaOverlay';

// In canvas units.
const GRID_SPACING = 50;
const GRID_DOT_WIDTH = 5;
const TINT_EDGE_WIDTH = 3;
// In points.
const OPEN_END_WIDTH = 10;
const OPEN_END_HALO_WIDTH = 26;

const TINT_OPACITY = 0.3;
/** A fainter tint mixes with the photo and no longer has the colour that the hint names. */
const TINT_OPACITY_OVER_PHOTO = 0.55;
const MAX_LINE_WIDTH_IN_CELLS = 0.75;

/** The edge outlines brush strokes, whose tint alone is faint over a photo. */
function tintPath(d: string, color: string, fillOpacity: number): SvgPath {
  const edge = strokePath(d, color, TINT_EDGE_WIDTH);
  return { ...edge, fill: color, fillOpacity, fillRule: 'evenodd' };
}

/** A round cap turns each zero-length segment into a dot. */
function buildDotData(points: Point[]): string {
  return points.map(({ x, y }) => `M${x} ${y}h.01`).join('');
}

const GRID_OFFSETS = Array.from(
  { length: CANVAS_SIZE / GRID_SPACING },
  (_, index) => (index + 0.5) * GRID_SPACING
);
const GRID_DATA = buildDotData(GRID_OFFSETS.flatMap(y => GRID_OFFSETS.map(x => ({ x, y }))));

type DrawingLayerProps = { viewport: Viewport; project: Project; isOverPhoto: boolean };

/** The finished strokes, the tint of what becomes the maze, and the area selection. */
export const DrawingLayer = memo(function DrawingLayer({
  viewport,
  project,
  isOverPhoto,
}: DrawingLayerProps): ReactElement {
  const fill = selectShapeFill(project);
  const layout = selectCellLayout(project);
  const cellSize = selectCellSize(project);
  const paths = useMemo(() => buildShapePaths(fill, layout, cellSize), [fill, layout, cellSize]);
  // A full-width line would hide the letters of a long name.
  const lineWidth = Math.min(PEN_WIDTH, cellSize * MAX_LINE_WIDTH_IN_CELLS);
  const tintOpacity = isOverPhoto ? TINT_OPACITY_OVER_PHOTO : TINT_OPACITY;
  const openEndData = selectShapeHint(project).kind === 'open' ? buildDotData(fill.openEnds) : '';

  return (
    <ViewportSvg viewport={viewport}>
      {!isOverPhoto && <Path {...strokePath(GRID_DATA, canvasColors.gridDot, GRID_DOT_WIDTH)} />}
      <Path {...tintPath(paths.corridorPath, canvasColors.keptTint, tintOpacity)} stroke="none" />
      <Path {...tintPath(paths.keptPath, canvasColors.keptTint, tintOpacity)} />
      <Path {...tintPath(paths.droppedPath, canvasColors.droppedTint, tintOpacity)} />
      <Path testID="pen-lines" {...strokePath(paths.linePath, canvasColors.line, lineWidth)} />
      <Path
        {...strokePath(paths.joinPath, canvasColors.line, PEN_WIDTH * 0.75)}
        strokeDasharray={[0.1, PEN_WIDTH * 1.5]}
      />
      <AreaOverlay area={project} scale={viewport.scale} />
      <Path
        {...strokePath(openEndData, canvasColors.droppedTint, OPEN_END_HALO_WIDTH / viewport.scale)}
        strokeOpacity={0.25}
      />
      <Path
        testID="open-ends"
        {...strokePath(openEndData, canvasColors.openEnd, OPEN_END_WIDTH / viewport.scale)}
      />
    </ViewportSvg>
  );
});
