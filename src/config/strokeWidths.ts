/** Stroke widths, in canvas units. */
export const PEN_WIDTH = 8;
export const ERASER_WIDTH = 60;
export const BRUSH_WIDTHS = { small: 30, medium: 45, large: 80 } as const;

export type BrushSize = keyof typeof BRUSH_WIDTHS;
