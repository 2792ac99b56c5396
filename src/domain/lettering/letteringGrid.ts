import { CANVAS_SIZE } from '@config/limits';

/** The coarsest grid. Stems are 3 to 4 cells wide on it, and the eye of an "e" stays open. */
export const MIN_CELLS_PER_EM = 20;

/** Lowercase letters are half an em high, so an even grid has a cell boundary along their top. */
export const CELLS_PER_EM_STEP = 2;

/** Side of the square that a name may fill, in canvas units. */
export const LETTERING_AREA_SIZE = CANVAS_SIZE * 0.96;

/** Space between the lowest point of a line and the highest point of the next, in ems. */
export const LINE_GAP = 0.16;
