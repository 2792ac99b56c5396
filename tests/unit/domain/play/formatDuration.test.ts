import { formatDuration } from '@domain/play/formatDuration';

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [59_999, '0:59'],
    [102_000, '1:42'],
    [3_599_000, '59:59'],
    [3_665_000, '1:01:05'],
  ])('formats %i ms as %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});
