import { useBundledFonts } from './useBundledFonts';

/** Loads what the first frame depends on, and returns true once it can be drawn. */
export function useLaunch(): boolean {
  return useBundledFonts();
}
