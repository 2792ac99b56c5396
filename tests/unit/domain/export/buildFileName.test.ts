import { buildFileName } from '@domain/export/buildFileName';

it.each([
  ['keeps any script', 'たんじょうび Саша', 'たんじょうび Саша.pdf'],
  ['replaces what file systems reject', 'a/b\\c:d*e?f"g<h>i|j', 'a_b_c_d_e_f_g_h_i_j.pdf'],
  ['does not produce a hidden file', '.hidden', 'hidden.pdf'],
  ['names the file after the app when nothing is left', '...', 'Mazelet.pdf'],
])('%s', (_behavior, projectName, expectedName) => {
  expect(buildFileName(projectName, 'pdf')).toBe(expectedName);
});

it('puts the suffix before the extension', () => {
  expect(buildFileName('Heart', 'png', 'Solution')).toBe('Heart - Solution.png');
});

it('stays within 255 bytes', () => {
  const fileName = buildFileName('🎂'.repeat(60), 'png', 'Solución');

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
