import type { Region } from '@domain/geometry/region';

/** Row-major pixels, 4 bytes each, with straight (not premultiplied) alpha. */
export type RgbaImage = { width: number; height: number; data: Uint8ClampedArray };

/** One number per pixel, row-major. */
export type Plane = { width: number; height: number; values: Float32Array };

/** Luma (0 to 255) and two opponent chroma channels, which are 0 for grey. */
export type ColorPlanes = { luma: Plane; redGreen: Plane; blueYellow: Plane };

export type Background = {
  /** The colour that each pixel would have without the subject. */
  planes: ColorPlanes;
  /** The largest colour distance from `planes` that noise and texture explain. */
  tolerance: number;
};

/** How each pixel differs from the background, in 8-bit levels. */
export type Contrast = {
  /** Colour distance from the background. */
  distance: Plane;
  /** The mean of `distance` over a few pixels around each pixel. */
  localMean: Plane;
  /** The pixels whose `distance` is within the background's tolerance. */
  backgroundColored: Region;
  /** 1 for each pixel whose colour no shadow or highlight on the background explains. */
  isDistinct: Uint8Array;
};

export type Foreground = {
  /** The pixels that certainly belong to a subject. */
  pixels: Region;
  /** Pen lines and the inner side of sharp changes of colour. */
  edges: Region;
};
