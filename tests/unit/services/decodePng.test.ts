import { Buffer } from 'node:buffer';

import { encode } from 'fast-png';

import { decodePng } from '@services/images/decodePng';

// 2 x 1 pixels, 8-bit indexes into the palette [red at alpha 128, blue].
const PALETTE_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAMAAADD/I+4AAAABlBMVEX/AAAAAP9sof2OAAAAAXRSTlOArV5bRgAAAAtJREFUeJxjYGAEAAAEAAK/ej9KAAAAAElFTkSuQmCC';

it.each([
  ['grey', 1, [10, 20], [10, 10, 10, 255, 20, 20, 20, 255]],
  ['grey with alpha', 2, [10, 1, 20, 2], [10, 10, 10, 1, 20, 20, 20, 2]],
  ['RGB', 3, [1, 2, 3, 4, 5, 6], [1, 2, 3, 255, 4, 5, 6, 255]],
  ['RGBA', 4, [1, 2, 3, 4, 5, 6, 7, 8], [1, 2, 3, 4, 5, 6, 7, 8]],
])('expands %s to RGBA', (_name, channels, samples, expected) => {
  const png = encode({ width: 2, height: 1, channels, data: Uint8Array.from(samples) });
  expect([...decodePng(png).data]).toEqual(expected);
});

it('reduces 16-bit samples to 8 bits', () => {
  const data = Uint16Array.of(0xff00, 0x80ff, 0x0100, 0xffff);
  const png = encode({ width: 1, height: 1, depth: 16, data });
  expect([...decodePng(png).data]).toEqual([255, 128, 1, 255]);
});

it('looks up palette colours and their alpha', () => {
  const png = Uint8Array.from(Buffer.from(PALETTE_PNG_BASE64, 'base64'));
  expect([...decodePng(png).data]).toEqual([255, 0, 0, 128, 0, 0, 255, 255]);
});

it('throws for bytes that are not a PNG', () => {
  expect(() => decodePng(new Uint8Array(32))).toThrow('signature');
});
