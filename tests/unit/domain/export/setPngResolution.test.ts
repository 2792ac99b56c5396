import { decode, encode } from 'fast-png';
import extractChunks from 'png-chunks-extract';

import { setPngResolution } from '@domain/export/setPngResolution';

const PIXELS = Uint8Array.of(0, 80, 160, 255);
const PNG = encode({ width: 2, height: 2, channels: 1, data: PIXELS });

it('declares 300 dpi as 11811 pixels per meter', () => {
  expect(decode(setPngResolution(PNG, 300)).resolution).toEqual({ x: 11811, y: 11811, unit: 1 });
});

it('keeps the pixels', () => {
  expect(decode(setPngResolution(PNG, 300), { checkCrc: true }).data).toEqual(PIXELS);
});

it('replaces an existing pHYs chunk', () => {
  const chunks = extractChunks(setPngResolution(setPngResolution(PNG, 72), 300));

  expect(chunks.map(chunk => chunk.name)).toEqual(['IHDR', 'pHYs', 'IDAT', 'IEND']);
});
