/** The MurmurHash3 finalizer: a bijection on int32 in which each input bit affects all bits. */
export function hashInt32(value: number): number {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return hash ^ (hash >>> 16);
}
