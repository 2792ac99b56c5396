import encodeChunks from 'png-chunks-encode';
import extractChunks from 'png-chunks-extract';

const METERS_PER_INCH = 0.0254;
const PHYSICAL_SIZE_CHUNK = 'pHYs';
const UNIT_METER = 1;

function buildPhysicalSizeData(dpi: number): Uint8Array {
  const pixelsPerMeter = Math.round(dpi / METERS_PER_INCH);
  const view = new DataView(new ArrayBuffer(9));
  view.setUint32(0, pixelsPerMeter);
  view.setUint32(4, pixelsPerMeter);
  view.setUint8(8, UNIT_METER);
  return new Uint8Array(view.buffer);
}

/** Returns a copy of `png` whose only pHYs chunk declares `dpi`, so that it prints at paper size. */
export function setPngResolution(png: Uint8Array, dpi: number): Uint8Array {
  const [header, ...rest] = extractChunks(png).filter(chunk => chunk.name !== PHYSICAL_SIZE_CHUNK);
  const physicalSize = { name: PHYSICAL_SIZE_CHUNK, data: buildPhysicalSizeData(dpi) };
  return encodeChunks([header, physicalSize, ...rest]);
}
