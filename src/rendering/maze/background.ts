import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { CANVAS_SIZE } from '@config/limits';
import type { Rect } from '@domain/geometry/types';
import type { MazeSettings } from '@domain/maze/types';

import { mazeColors } from './mazeColors';

extend([a11yPlugin]);

/** Opacity of a photo background over white. */
export const PHOTO_BACKGROUND_OPACITY = 0.3;

/** The WCAG minimum for graphics. */
const MIN_WALL_CONTRAST = 3;

export function getBackgroundColor({ background, backgroundColor }: MazeSettings): string {
  return background === 'color' ? backgroundColor : mazeColors.paper;
}

/** Returns the square, in cell units, in which the photo is centred and scaled to fit. */
export function getPhotoFrame(cellSize: number): Rect {
  return { x: 0, y: 0, w: CANVAS_SIZE / cellSize, h: CANVAS_SIZE / cellSize };
}

export function hasLowContrast(settings: MazeSettings): boolean {
  return colord(settings.wallColor).contrast(getBackgroundColor(settings)) < MIN_WALL_CONTRAST;
}
