import { CANVAS_SIZE } from '@config/limits';

import type { Region } from './region';
import type { Point } from './types';

/**
 * The canvas at one bit per square unit. A row is a sequence of 32-bit words, and the most
 * significant bit of a word is its leftmost pixel. The bits after a row's last pixel stay clear.
 */
export type Bitmap = Int32Array;

/** A local copy, because each read of an imported constant is a getter call. */
const PIXELS_PER_SIDE = CANVAS_SIZE;
const WORDS_PER_ROW = (PIXELS_PER_SIDE >> 5) + 1;
const ALL_BITS = -1;
const LEFTMOST_BIT = 1 << 31;

export function createBitmap(): Bitmap {
  return new Int32Array(WORDS_PER_ROW * PIXELS_PER_SIDE);
}

/** Returns the column or row of `canvasCoordinate`; beyond the canvas, the nearest one. */
export function getPixelCoordinate(canvasCoordinate: number): number {
  if (canvasCoordinate < 0) return 0;
  return canvasCoordinate < PIXELS_PER_SIDE ? canvasCoordinate | 0 : PIXELS_PER_SIDE - 1;
}

export function isPixelSet(bitmap: Bitmap, x: number, y: number): boolean {
  const col = getPixelCoordinate(x);
  const word = bitmap[getPixelCoordinate(y) * WORDS_PER_ROW + (col >> 5)];
  return (word & (LEFTMOST_BIT >>> (col & 31))) !== 0;
}

/** Sets or clears the pixels of `row` from `start` to `end`, exclusive, clipped to the canvas. */
export function writeRun(
  bitmap: Bitmap,
  row: number,
  start: number,
  end: number,
  isSet: boolean
): void {
  const firstPixel = start > 0 ? start : 0;
  const lastPixel = (end < PIXELS_PER_SIDE ? end : PIXELS_PER_SIDE) - 1;
  if (firstPixel > lastPixel) return;

  const rowOffset = row * WORDS_PER_ROW;
  const lastWord = rowOffset + (lastPixel >> 5);
  let bits = (ALL_BITS >>> (firstPixel & 31)) | 0;
  for (let word = rowOffset + (firstPixel >> 5); word <= lastWord; word++) {
    if (word === lastWord) bits &= ALL_BITS << (31 - (lastPixel & 31));
    if (isSet) bitmap[word] |= bits;
    else bitmap[word] &= ~bits;
    bits = ALL_BITS;
  }
}

/** Whether all pixels of the box from `topLeft` to `bottomRight` are set, or all are clear. */
export function isBoxUniform(
  bitmap: Bitmap,
  topLeft: Point,
  bottomRight: Point,
  isSet: boolean
): boolean {
  const firstPixel = getPixelCoordinate(topLeft.x);
  const lastPixel = getPixelCoordinate(bottomRight.x);
  const firstRowOffset = getPixelCoordinate(topLeft.y) * WORDS_PER_ROW;
  const lastRowOffset = getPixelCoordinate(bottomRight.y) * WORDS_PER_ROW;
  let bits = (ALL_BITS >>> (firstPixel & 31)) | 0;
  for (let word = firstPixel >> 5; word <= lastPixel >> 5; word++) {
    if (word === lastPixel >> 5) bits &= ALL_BITS << (31 - (lastPixel & 31));
    const expectedBits = isSet ? bits : 0;
    for (let rowOffset = firstRowOffset; rowOffset <= lastRowOffset; rowOffset += WORDS_PER_ROW) {
      if ((bitmap[rowOffset + word] & bits) !== expectedBits) return false;
    }
    bits = ALL_BITS;
  }
  return true;
}

export function convertBitmapToRegion(bitmap: Bitmap): Region {
  const region: Region = [];
  for (let rowOffset = 0; rowOffset < bitmap.length; rowOffset += WORDS_PER_ROW) {
    const runs: number[] = [];
    // All bits are set inside a run and clear outside, so a word equal to it has no run boundary.
    let currentBits = 0;
    for (let word = 0; word < WORDS_PER_ROW; word++) {
      let differentBits = bitmap[rowOffset + word] ^ currentBits;
      while (differentBits !== 0) {
        const bit = Math.clz32(differentBits);
        runs.push(word * 32 + bit);
        currentBits = ~currentBits;
        differentBits ^= ALL_BITS >>> bit;
      }
    }
    region.push(runs);
  }
  return region;
}
