import { normalizeName, splitCharacters } from '@domain/lettering/nameText';

describe('normalizeName', () => {
  it('composes decomposed accents', () => {
    expect(normalizeName('Zoe\u0308 Nguye\u0302\u0303n')).toBe('Zo\u00EB Nguy\u1EC5n');
  });

  it('leaves single spaces between words only', () => {
    expect(normalizeName('  Mary \u00A0\n Jane\u3000')).toBe('Mary Jane');
  });

  it('removes the invisible characters of pasted text', () => {
    expect(normalizeName('\u202AEm\u00ADma\u200B\u202C')).toBe('Emma');
  });
});

describe('splitCharacters', () => {
  it.each(['👨‍👩‍👧', '🇯🇵', '❤️', 'ẹ̀'])('counts %s as one character', character => {
    expect(splitCharacters(`A${character}B`)).toEqual(['A', character, 'B']);
  });
});
