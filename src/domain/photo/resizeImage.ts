import type { RgbaImage } from './types';

/** Returns the source indexes `[start, end)` that output index `index` covers; never empty. */
function getSourceRange(index: number, outputLength: number, sourceLength: number): number[] {
  const scale = sourceLength / outputLength;
  if (scale < 1) {
    const nearest = Math.floor((index + 0.5) * scale);
    return [nearest, nearest + 1];
  }
  return [Math.round(index * scale), Math.round((index + 1) * scale)];
}

/**
 * Scales `image` so that its longer side is `longerSide` pixels. Reduction averages the covered
 * pixels and enlargement repeats the nearest one, so edges stay sharp.
 */
export function resizeImage(image: RgbaImage, longerSide: number): RgbaImage {
  const scale = longerSide / Math.max(image.width, image.height);
  if (scale === 1) return image;

  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const source = image.data;
  const data = new Uint8ClampedArray(width * height * 4);
  const columnRanges = Array.from({ length: width }, (_, x) =>
    getSourceRange(x, width, image.width)
  );

  for (let y = 0; y < height; y++) {
    const [top, bottom] = getSourceRange(y, height, image.height);
    for (let x = 0; x < width; x++) {
      const left = columnRanges[x][0];
      const right = columnRanges[x][1];
      let red = 0;
      let green = 0;
      let blue = 0;
      let alpha = 0;
      for (let sourceY = top; sourceY < bottom; sourceY++) {
        for (let sourceX = left; sourceX < right; sourceX++) {
          const sourceOffset = (sourceY * image.width + sourceX) * 4;
          red += source[sourceOffset];
          green += source[sourceOffset + 1];
          blue += source[sourceOffset + 2];
          alpha += source[sourceOffset + 3];
        }
      }
      const pixelCount = (bottom - top) * (right - left);
      const offset = (y * width + x) * 4;
      data[offset] = red / pixelCount;
      data[offset + 1] = green / pixelCount;
      data[offset + 2] = blue / pixelCount;
      data[offset + 3] = alpha / pixelCount;
    }
  }
  return { width, height, data };
}
