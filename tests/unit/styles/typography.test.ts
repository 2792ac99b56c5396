import { createFonts } from '@styles/typography';

it('sets Latin titles in the bundled font', () => {
  expect(createFonts('de').titleLarge.fontFamily).toContain('Nunito');
});

it('sets Japanese titles in the bold system font', () => {
  expect(createFonts('ja').titleLarge).toMatchObject({
    fontFamily: expect.not.stringContaining('Nunito'),
    fontWeight: '700',
  });
});
