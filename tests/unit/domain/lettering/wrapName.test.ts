import type { Font } from '@domain/lettering/parseFont';
import { wrapName } from '@domain/lettering/wrapName';

import { loadNameFont } from './support/loadNameFont';

let font: Font;
beforeAll(async () => {
  font = await loadNameFont();
});

describe('wrapName', () => {
  it('wraps at spaces where that makes the letters larger', () => {
    expect(wrapName(font, 'Happy Birthday Charlotte')).toEqual(['Happy', 'Birthday', 'Charlotte']);
  });

  it('keeps short words on one line', () => {
    expect(wrapName(font, 'Mia is 7 Charlotte')).toEqual(['Mia is 7', 'Charlotte']);
  });

  it('keeps a word whole when it fits', () => {
    expect(wrapName(font, 'Anne-Sophie')).toEqual(['Anne-Sophie']);
  });

  it('breaks a word that is too wide after its hyphen', () => {
    expect(wrapName(font, 'Maximilian-Alexander')).toEqual(['Maximilian-', 'Alexander']);
  });

  it('breaks any other word that is too wide in the middle', () => {
    expect(wrapName(font, 'Wolfeschlegelsteinhausen')).toEqual(['Wolfeschlege', 'lsteinhausen']);
  });
});
