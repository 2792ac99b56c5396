import { buildCircleData } from '@rendering/svg/pathData';
import { strokePath, type SvgPath } from '@rendering/svg/SvgPath';

/** Width and height of the logo's coordinate system. */
export const LOGO_SIZE = 100;
export const LOGO_TILE = { x: 6, y: 6, width: 88, height: 88, rx: 24 } as const;
export const LOGO_TILE_TRANSFORM = 'rotate(-7 50 50)';

// A heart whose outline winds inwards like a maze passage.
const LINE_DATA =
  'M43 70.5L27 54.5C19.5 47 20.5 36 28.5 31.5C36 27 45 29.5 50 37C55 29.5 64 27 71.5 31.5C79.5 36 80.5 47 73 54.5L52 76M50 37L59 46L49.5 55.5L39 45';

export function drawLogoMark(lineColor: string, dotColor: string): SvgPath[] {
  return [
    strokePath(LINE_DATA, lineColor, 6.5),
    { d: buildCircleData({ x: 37.5, y: 43.5 }, 5.5), fill: dotColor },
  ];
}
