/** Row-major pixels, 4 bytes each, with straight (not premultiplied) alpha. */
export type RgbaImage = { width: number; height: number; data: Uint8ClampedArray };
