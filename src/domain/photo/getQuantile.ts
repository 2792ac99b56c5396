/** Returns the element of non-empty `values` that `fraction` (0 to 1) of them lie below. */
export function getQuantile(values: number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))];
}
