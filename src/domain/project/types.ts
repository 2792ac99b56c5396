import type { MazeSettings } from '@domain/maze/types';
import type { Shape } from '@domain/shape/types';

export type Project = Shape & {
  id: string;
  name: string;
  /** ISO 8601 timestamps. */
  createdAt: string;
  updatedAt: string;
  sourceType: 'draw' | 'photo';
  /** File name in the document store. The photo is centred in the canvas and scaled to fit it. */
  photoUri: string | null;
  settings: MazeSettings;
  /** A signed 32-bit integer. */
  seed: number;
  /** File name in the document store; empty until a thumbnail has been written. */
  thumbnailUri: string;
};
