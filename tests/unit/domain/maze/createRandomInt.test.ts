import { createRandomInt } from '@domain/maze/createRandomInt';

function drawValues(seed: number, bound: number, count: number) {
  const randomInt = createRandomInt(seed);
  return Array.from({ length: count }, () => randomInt(bound));
}

describe('createRandomInt', () => {
  it.each([1, 2, 3, 4, 37])('returns exactly the integers below %i', bound => {
    const expected = new Set(Array.from({ length: bound }, (_, value) => value));
    expect(new Set(drawValues(-5, bound, 1000))).toEqual(expected);
  });

  it('returns each value equally often', () => {
    const values = drawValues(0, 3, 90_000);
    for (const expectedValue of [0, 1, 2]) {
      const share = values.filter(value => value === expectedValue).length / values.length;
      expect(share).toBeCloseTo(1 / 3, 2);
    }
  });

  it('shares no state between generators', () => {
    expect(drawValues(9, 1000, 20)).toEqual(drawValues(9, 1000, 20));
  });
});
