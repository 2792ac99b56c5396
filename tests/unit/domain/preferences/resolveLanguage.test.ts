import { resolveLanguage } from '@domain/preferences/resolveLanguage';

it('prefers the chosen language to the device language', () => {
  expect(resolveLanguage('ja', ['de'])).toBe('ja');
});

it('takes the first supported device language', () => {
  expect(resolveLanguage('system', ['ca', 'es', 'en'])).toBe('es');
});

it('falls back to English', () => {
  expect(resolveLanguage('system', ['pl'])).toBe('en');
});
