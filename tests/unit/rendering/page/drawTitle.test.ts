import { nodeFontSource } from '@dev/memory/nodeFontSource';
import { parseFont, type Font } from '@domain/lettering/parseFont';
import { drawTitle } from '@rendering/page/drawTitle';
import { createMeasureText } from '@rendering/page/measureText';

const A5_BAND = { x: 10, y: 10, w: 128, h: 12.6 };

let font: Font;

beforeAll(async () => {
  font = parseFont(await nodeFontSource.readBuffer('title'));
});

function drawLines(title: string) {
  return drawTitle(title, A5_BAND, createMeasureText(font));
}

it('keeps a short title on one line', () => {
  expect(drawLines('For Grandma').map(line => line.text)).toEqual(['For Grandma']);
});

it('shrinks 80 of the widest letter to fit', () => {
  const [{ text, fontSize }] = drawLines('W'.repeat(80));

  expect(font.getAdvanceWidth(text, fontSize)).toBeLessThanOrEqual(A5_BAND.w);
});

it('breaks a long title into two even lines', () => {
  const lines = drawLines('A very long title for the birthday party of Maximilian and his friends');

  expect(lines.map(line => line.text)).toEqual([
    'A very long title for the birthday',
    'party of Maximilian and his friends',
  ]);
});

it('fits 80 full-width characters on two lines', () => {
  const lines = drawLines('たんじょうびおめでと'.repeat(8));

  expect(lines.map(({ text, fontSize }) => text.length * fontSize <= A5_BAND.w)).toEqual([
    true,
    true,
  ]);
});
