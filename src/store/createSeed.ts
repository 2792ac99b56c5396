/** Returns a random signed 32-bit integer. */
export function createSeed(): number {
  return (Math.random() * 2 ** 32) | 0;
}
