import type { MazeSettings } from '@domain/maze/types';
import { createProject, INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';
import type { Project } from '@domain/project/types';

import { buildPenStroke, HEART_POINTS } from './shapes';

type ProjectOverrides = Partial<Omit<Project, 'settings'>> & { settings?: Partial<MazeSettings> };

/** A project named "Heart" whose drawing gives a maze. */
export function buildProject({ settings, ...overrides }: ProjectOverrides = {}): Project {
  const project = createProject({
    id: '5f0c7c1e-8d0a-4b5e-9a51-3f6f1f0b2c11',
    name: 'Heart',
    createdAt: '2027-01-04T09:00:00.000Z',
    seed: 7,
    photoUri: overrides.photoUri ?? null,
  });
  return {
    ...project,
    strokes: [buildPenStroke(HEART_POINTS)],
    settings: { ...INITIAL_MAZE_SETTINGS, ...settings },
    ...overrides,
  };
}
