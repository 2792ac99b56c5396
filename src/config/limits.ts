/** Width and height of the square drawing canvas, in canvas units. */
export const CANVAS_SIZE = 1000;
export const CANVAS_RECT = { x: 0, y: 0, w: CANVAS_SIZE, h: CANVAS_SIZE };

/** Cell side length, in canvas units. */
export const MIN_CELL_SIZE = 4;
export const MAX_CELL_SIZE = 40;

export const MIN_CELL_COUNT = 200;
export const MAX_CELL_COUNT = 40_000;

/** Wall thickness, in canvas units. */
export const MIN_WALL_THICKNESS = 1;
export const MAX_WALL_THICKNESS = 8;

/** Stroke points per project. Keeps a record far below Android's 2 MB AsyncStorage row limit. */
export const MAX_POINT_COUNT = 20_000;

export const MAX_PROJECT_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 80;
export const MAX_TYPED_NAME_LENGTH = 24;

export const MAX_CLASS_SET_SIZE = 40;
export const MAX_CLASS_SET_CELL_COUNT = 400_000;
