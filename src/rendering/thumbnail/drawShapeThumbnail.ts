import { CANVAS_RECT } from '@config/limits';
import type { ShapePaths } from '@rendering/shape/buildShapePaths';
import { strokePath, type SvgPath } from '@rendering/svg/SvgPath';

import { serializeThumbnail } from './serializeThumbnail';

/** In canvas units. Wider than the pen, because a card is smaller than the canvas. */
const LINE_WIDTH = 16;
const TINT_OPACITY = 0.3;

type ShapeColors = { paper: string; line: string; keptTint: string };

/** Returns an SVG document of the whole canvas, for a drawing that gives no maze yet. */
export function drawShapeThumbnail(paths: ShapePaths, colors: ShapeColors): string {
  const inside: SvgPath = {
    d: paths.keptPath + paths.droppedPath,
    fill: colors.keptTint,
    fillOpacity: TINT_OPACITY,
    fillRule: 'evenodd',
  };
  const lines = strokePath(paths.linePath, colors.line, LINE_WIDTH);
  return serializeThumbnail([inside, lines], CANVAS_RECT, colors.paper);
}
