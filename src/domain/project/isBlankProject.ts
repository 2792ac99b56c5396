import type { Project } from './types';

export function isBlankProject({ strokes, photoUri }: Project): boolean {
  return strokes.length === 0 && photoUri === null;
}
