/** Row-major pixels, 4 bytes each, with straight (not premultiplied) alpha. */
export type RgbaImage = { width: number; height: number; data: Uint8ClampedArray };

/** One number per pixel, row-major. */
export type Plane = { width: number; height: number; values: Float32Array };

/** One byte per pixel, row-major: 1 for a set pixel, otherwise 0. */
export type PixelMask = { width: number; height: number; values: Uint8Array };

/** Luma (0 to 255) and two opponent chroma channels, which are 0 for grey. */
export type ColorPlanes = { luma: Plane; redGreen: Plane; blueYellow: Plane };

/** How each pixel differs from the estimated background, in 8-bit levels. */
export type Contrast = {
  /** Colour distance from the background. */
  distance: Plane;
  /** Pixels whose colour no shadow or highlight on the background explains. */
  distinctColors: PixelMask;
  /** The largest `distance` at which a pixel still has the background's colour. */
  tolerance: number;
};
