import { readDevOptions } from '@dev/devOptions';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_AD;
});

it('defaults to the interactive ad and a working store', () => {
  expect(readDevOptions()).toMatchObject({ ad: 'interactive', billing: 'succeeded' });
});

it('reads environment variables', () => {
  process.env.EXPO_PUBLIC_AD = 'failed';
  expect(readDevOptions().ad).toBe('failed');
});

it('prefers the query to the environment', () => {
  process.env.EXPO_PUBLIC_AD = 'failed';
  expect(readDevOptions('?ad=skipped&adLoadMs=50')).toMatchObject({ ad: 'skipped', adLoadMs: 50 });
});

it('throws for an unknown outcome', () => {
  expect(() => readDevOptions('?ad=unknown')).toThrow('interactive');
});
