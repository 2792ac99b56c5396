/** Both methods return at once and never throw. */
export interface Haptics {
  playImpact(): void;
  playSuccess(): void;
}
