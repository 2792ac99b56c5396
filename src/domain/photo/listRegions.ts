import type { PixelMask } from './types';

/** Returns the pixel indexes of each 4-connected region of set pixels. */
export function listRegions({ width, values }: PixelMask): number[][] {
  const unvisited = values.slice();
  const regions: number[][] = [];
  for (let seed = unvisited.indexOf(1); seed !== -1; seed = unvisited.indexOf(1, seed)) {
    const region = [seed];
    unvisited[seed] = 0;
    for (let head = 0; head < region.length; head++) {
      const index = region[head];
      const x = index % width;
      if (x > 0 && unvisited[index - 1]) {
        unvisited[index - 1] = 0;
        region.push(index - 1);
      }
      if (x < width - 1 && unvisited[index + 1]) {
        unvisited[index + 1] = 0;
        region.push(index + 1);
      }
      if (index >= width && unvisited[index - width]) {
        unvisited[index - width] = 0;
        region.push(index - width);
      }
      if (index + width < values.length && unvisited[index + width]) {
        unvisited[index + width] = 0;
        region.push(index + width);
      }
    }
    regions.push(region);
  }
  return regions;
}
