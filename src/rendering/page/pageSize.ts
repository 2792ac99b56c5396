import type { PaperSize } from '@config/paper';
import type { Orientation } from '@domain/export/options';
import type { Size } from '@domain/geometry/types';

const MM_PER_INCH = 25.4;
const POINTS_PER_INCH = 72;

export const POINTS_PER_MM = POINTS_PER_INCH / MM_PER_INCH;
export const PNG_DPI = 300;

/** Returns the page size in mm. */
export function orientPaper({ widthMm, heightMm }: PaperSize, orientation: Orientation): Size {
  return orientation === 'portrait'
    ? { width: widthMm, height: heightMm }
    : { width: heightMm, height: widthMm };
}

function convertSize({ width, height }: Size, unitsPerInch: number): Size {
  const scale = unitsPerInch / MM_PER_INCH;
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function convertToPoints(pageSize: Size): Size {
  return convertSize(pageSize, POINTS_PER_INCH);
}

export function convertToPixels(pageSize: Size): Size {
  return convertSize(pageSize, PNG_DPI);
}
