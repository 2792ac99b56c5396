import type { Project } from '@domain/project/types';

import type { SceneDriver } from './SceneDriver';

/** One launch of the app, and the states that follow from it. */
export type Scene = {
  name: string;
  /** Outcomes of the fake ad and store, such as `?ad=skipped`. */
  query?: string;
  /** Returns the stored records, as key and value. The default is a fresh install. */
  buildRecords?: (samples: Project[]) => [string, string][];
  /** Makes reading the list of projects hang or fail. */
  projectListFault?: 'pending' | 'rejected';
  /** In order. Each function leads from the previous state to the one that its key names. */
  states: Record<string, (driver: SceneDriver) => Promise<unknown>>;
};
