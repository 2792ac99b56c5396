import type { MazeSettings } from '@domain/maze/types';

import type { Project } from './types';

export const INITIAL_MAZE_SETTINGS: MazeSettings = {
  algorithm: 'dfs',
  cellSize: 20,
  difficulty: 'medium',
  wallColor: '#1E293B',
  wallThickness: 3,
  background: 'white',
  backgroundColor: '#FEF9C3',
  start: null,
  goal: null,
};

export function createProject(
  fields: Pick<Project, 'id' | 'name' | 'createdAt' | 'seed' | 'photoUri'>
): Project {
  return {
    ...fields,
    updatedAt: fields.createdAt,
    sourceType: fields.photoUri === null ? 'draw' : 'photo',
    strokes: [],
    areaMode: 'whole',
    areaRect: null,
    lassoPoints: null,
    shouldConnectComponents: false,
    settings: INITIAL_MAZE_SETTINGS,
    thumbnailUri: '',
  };
}
