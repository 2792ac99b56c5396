import { normalizeTitle } from '@domain/export/options';

it('keeps markup characters as typed', () => {
  expect(normalizeTitle('Zoë <3 & "Łukasz"')).toBe('Zoë <3 & "Łukasz"');
});

it('puts pasted line breaks and control characters on one line', () => {
  expect(normalizeTitle('  Happy\n\tbirthday\u0000 ')).toBe('Happy birthday');
});

it('keeps 80 characters and splits no surrogate pair', () => {
  expect(normalizeTitle('🎂'.repeat(81))).toBe('🎂'.repeat(80));
});
