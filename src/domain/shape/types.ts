import type { Point, Rect } from '@domain/geometry/types';

/** One gesture on the canvas, in canvas units: a pen line, a brush stroke or an eraser stroke. */
export type Stroke = {
  points: Point[];
  width: number;
  erase: boolean;
  isBrush: boolean;
};

export type AreaMode = 'whole' | 'rect' | 'lasso';

/** The part of the drawing that becomes the maze. A mode whose geometry is null selects all. */
export type Area = {
  areaMode: AreaMode;
  areaRect: Rect | null;
  lassoPoints: Point[] | null;
  shouldConnectComponents: boolean;
};

export type Shape = Area & { strokes: Stroke[] };

/** The cells of the maze, row-major over the whole canvas. */
export type CellMask = {
  cols: number;
  rows: number;
  mask: boolean[];
  cellCount: number;
  /** The cells of `mask` that are outside the drawn shape and connect its components. */
  corridorMask?: boolean[];
};
