export const mazeColors = {
  paper: '#FFFFFF',
  start: '#047857',
  goal: '#F59E0B',
  goalEdge: '#B45309',
  solution: '#06B6D4',
  playerLine: '#7C3AED',
  /** Edges markers and lines, so that they show on any background. */
  casing: '#FFFFFF',
} as const;
