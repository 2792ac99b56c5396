import encodeChunks from 'png-chunks-encode';
import extractChunks from 'png-chunks-extract';

const METERS_PER_INCH = 0.0254;
const UNIT_METER = 1;

// In bytes. A chunk is a length, a type, the data and a CRC.
const SIGNATURE_LENGTH = 8;
const CHUNK_TYPE_OFFSET = 4;
const EMPTY_CHUNK_LENGTH = 12;

/** "IDAT" as a big-endian integer. */
const IDAT_TYPE = 0x49444154;

function buildPhysicalSizeData(dpi: number): Uint8Array {
  const pixelsPerMeter = Math.round(dpi / METERS_PER_INCH);
  const view = new DataView(new ArrayBuffer(9));
  view.setUint32(0, pixelsPerMeter);
  view.setUint32(4, pixelsPerMeter);
  view.setUint8(8, UNIT_METER);
  return new Uint8Array(view.buffer);
}

function concatBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** Returns the offset of the first IDAT chunk. Every pHYs chunk is before it. */
function findImageDataOffset(png: Uint8Array): number {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  let offset = SIGNATURE_LENGTH;
  while (view.getUint32(offset + CHUNK_TYPE_OFFSET) !== IDAT_TYPE) {
    offset += EMPTY_CHUNK_LENGTH + view.getUint32(offset);
  }
  return offset;
}

/**
 * Returns a copy of `png` whose only pHYs chunk declares `dpi`, so that it prints at paper size.
 * Only the header is re-encoded: without a JIT, the chunk libraries take about 0.5 s per megabyte.
 */
export function setPngResolution(png: Uint8Array, dpi: number): Uint8Array {
  const imageDataOffset = findImageDataOffset(png);
  const endChunk = png.subarray(-EMPTY_CHUNK_LENGTH);
  const headerChunks = extractChunks(concatBytes(png.subarray(0, imageDataOffset), endChunk));
  const header = encodeChunks([
    ...headerChunks.filter(({ name }) => name !== 'pHYs' && name !== 'IEND'),
    { name: 'pHYs', data: buildPhysicalSizeData(dpi) },
  ]);
  return concatBytes(header, png.subarray(imageDataOffset));
}
