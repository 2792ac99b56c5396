import type { Plane } from './types';

/** Writes the moving average of one row or column to `output`, repeating the end values. */
function blurLine(
  input: Float32Array,
  output: Float32Array,
  first: number,
  last: number,
  stride: number,
  radius: number
): void {
  const weight = 1 / (2 * radius + 1);
  const reach = radius * stride;
  let sum = radius * input[first];
  for (let index = first; index <= first + reach; index += stride) {
    sum += input[index < last ? index : last];
  }
  for (let index = first; index <= last; index += stride) {
    output[index] = sum * weight;
    const entering = index + reach + stride;
    const leaving = index - reach;
    sum += input[entering < last ? entering : last] - input[leaving > first ? leaving : first];
  }
}

/** Returns the mean of the square of side `2 * radius + 1` around each pixel. */
export function blurPlane({ width, height, values }: Plane, radius: number): Plane {
  const rowMeans = new Float32Array(values.length);
  for (let y = 0; y < height; y++) {
    blurLine(values, rowMeans, y * width, (y + 1) * width - 1, 1, radius);
  }
  const means = new Float32Array(values.length);
  for (let x = 0; x < width; x++) {
    blurLine(rowMeans, means, x, (height - 1) * width + x, width, radius);
  }
  return { width, height, values: means };
}
