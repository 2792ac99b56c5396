import { createRandomInt } from '@domain/maze/createRandomInt';
import type { RgbaImage } from '@domain/photo/types';

import type { Figure } from './figures';

/** Red, green and blue, from 0 to 255. */
export type Color = [number, number, number];

export type Scene = {
  width?: number;
  height?: number;
  background: Color | ((x: number, y: number) => Color);
  /** Painted in order over the background. */
  layers?: [Figure, Color][];
  /** The factor by which the light scales the colour at a position. */
  getLight?: (x: number, y: number) => number;
  /** Standard deviation of the noise in each channel. */
  noise?: number;
  seed?: number;
  /** The opaque pixels; all of them by default. The others are transparent black. */
  opaque?: Figure;
};

/** Renders a synthetic photo, 256 pixels square by default. */
export function renderScene(scene: Scene): RgbaImage {
  const { width = 256, height = 256, background, layers = [], noise = 0, seed = 1 } = scene;
  const randomInt = createRandomInt(seed);
  // The sum of three uniform values from -1 to 1 is close to a standard normal value.
  const getNoise = (): number =>
    (noise * (randomInt(2001) + randomInt(2001) + randomInt(2001) - 3000)) / 1000;

  const data = new Uint8ClampedArray(width * height * 4);
  for (let index = 0; index < width * height; index++) {
    const x = (index % width) + 0.5;
    const y = ((index / width) | 0) + 0.5;
    if (scene.opaque && !scene.opaque(x, y)) continue;
    const color =
      layers.findLast(([figure]) => figure(x, y))?.[1] ??
      (typeof background === 'function' ? background(x, y) : background);
    const light = scene.getLight?.(x, y) ?? 1;
    for (let channel = 0; channel < 3; channel++) {
      data[index * 4 + channel] = color[channel] * light + getNoise();
    }
    data[index * 4 + 3] = 255;
  }
  return { width, height, data };
}
