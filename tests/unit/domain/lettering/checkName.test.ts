import { checkName } from '@domain/lettering/checkName';
import type { Font } from '@domain/lettering/parseFont';

import { loadNameFont } from './support/loadNameFont';

let font: Font;
beforeAll(async () => {
  font = await loadNameFont();
});

describe('checkName', () => {
  it.each(['Zoë Li', "O'Neil", 'O’Neil', 'Саша', 'Nguyễn', 'A'.repeat(24)])('accepts %s', name => {
    expect(checkName(font, name)).toEqual({ kind: 'valid' });
  });

  it('rejects an empty name', () => {
    expect(checkName(font, '')).toEqual({ kind: 'empty' });
  });

  it('rejects 25 characters', () => {
    expect(checkName(font, 'A'.repeat(25))).toEqual({ kind: 'tooLong' });
  });

  it('lists each missing character once', () => {
    expect(checkName(font, 'Mia もも 👨‍👩‍👧')).toEqual({
      kind: 'missingCharacters',
      characters: ['も', '👨‍👩‍👧'],
    });
  });

  it('reports a letter whose accents do not compose, instead of dropping an accent', () => {
    const letter = '\u1EB9\u0300';

    expect(checkName(font, `F${letter}mi`)).toEqual({
      kind: 'missingCharacters',
      characters: [letter],
    });
  });
});
