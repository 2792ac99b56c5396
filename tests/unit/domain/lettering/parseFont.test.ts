import { nodeFontSource } from '@dev/memory/nodeFontSource';
import { parseFont } from '@domain/lettering/parseFont';

describe('parseFont', () => {
  it.each(['text', 'title', 'name'] as const)('reads the outlines of the %s font', async role => {
    const font = parseFont(await nodeFontSource.readBuffer(role));

    const contourEnds = font.charToGlyph('ë').path.commands.filter(({ type }) => type === 'Z');

    expect(contourEnds).toHaveLength(3);
  });

  it('throws for a buffer that is not a font', () => {
    expect(() => parseFont(new ArrayBuffer(16))).toThrow('Unsupported OpenType signature');
  });
});
