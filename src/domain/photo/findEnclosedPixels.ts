import { computeClearance } from './computeClearance';
import { listBorderIndexes } from './listBorderIndexes';
import type { Contrast, PixelMask, Plane } from './types';

/**
 * Gaps of up to twice each radius are closed, in pixels. The small radius seals narrow limbs, into
 * which a disc of the large one does not fit.
 */
const GAP_RADII = [2, 6];

/** Pixel states. A pixel is wide when a disc of the gap radius fits around it. */
const FOREGROUND = 0;
const NARROW = 1;
const WIDE = 2;
const OUTSIDE = 3;
const INSIDE = 4;

/** Breadth-first search from `queue`: pixels in `openState` take the state of the nearest seed. */
function spreadStates(states: Uint8Array, width: number, queue: number[], openState: number): void {
  const visit = (index: number, state: number): void => {
    states[index] = state;
    queue.push(index);
  };
  for (let head = 0; head < queue.length; head++) {
    const index = queue[head];
    const state = states[index];
    const x = index % width;
    if (x > 0 && states[index - 1] === openState) visit(index - 1, state);
    if (x < width - 1 && states[index + 1] === openState) visit(index + 1, state);
    if (states[index - width] === openState) visit(index - width, state);
    if (states[index + width] === openState) visit(index + width, state);
  }
}

/**
 * Trapped-ball fill. The wide pixels that a disc of `radius` reaches from `seeds` are outside and
 * the other wide pixels are inside. Each narrow pixel then joins the nearer of the two.
 */
function classifyPixels({ width, values }: Plane, seeds: number[], radius: number): Uint8Array {
  const states = new Uint8Array(values.length).fill(FOREGROUND);
  for (let index = 0; index < values.length; index++) {
    if (values[index] > 0) states[index] = values[index] > radius ? WIDE : NARROW;
  }
  for (const index of seeds) states[index] = OUTSIDE;
  spreadStates(states, width, [...seeds], WIDE);

  const frontier = [...seeds];
  for (let index = 0; index < values.length; index++) {
    if (states[index] === WIDE) states[index] = INSIDE;
    if (values[index] > radius && values[index] <= radius + 1) frontier.push(index);
  }
  spreadStates(states, width, frontier, NARROW);
  return states;
}

/** Returns the pixels that `foreground` cuts off from the background, small gaps aside. */
export function findEnclosedPixels(foreground: PixelMask, contrast: Contrast): PixelMask {
  const { width, height } = foreground;
  const seeds = listBorderIndexes(foreground).filter(
    index => !foreground.values[index] && contrast.distance.values[index] <= contrast.tolerance
  );
  const clearance = computeClearance(foreground);

  const values = new Uint8Array(width * height);
  for (const radius of GAP_RADII) {
    const states = classifyPixels(clearance, seeds, radius);
    for (let index = 0; index < values.length; index++) {
      if (states[index] === INSIDE || states[index] === NARROW) values[index] = 1;
    }
  }
  return { width, height, values };
}
