import { useState } from 'react';

import { buildMaze } from '@domain/maze/buildMaze';
import { deriveSeed } from '@domain/maze/deriveSeed';
import type { MazeResult } from '@domain/maze/types';
import type { Project } from '@domain/project/types';
import { selectMaze, selectMazeSettings } from '@store/selectors/mazeSelectors';

import { createPlayStore, type PlayStore } from './createPlayStore';

type Round = {
  /** Changes with every attempt. */
  roundId: number;
  /** The index for `deriveSeed`: 0 is the project's own maze. */
  mazeIndex: number;
  maze: MazeResult;
  store: PlayStore;
};

type PlayRound = Round & { restart: () => void; playAnotherMaze: () => void };

function createFirstRound(project: Project): Round {
  const maze = selectMaze(project);
  if (maze === null) throw new Error(`Project "${project.id}" has too few cells for a maze.`);
  return { roundId: 0, mazeIndex: 0, maze, store: createPlayStore(maze) };
}

/** Returns the attempt in progress. No round changes `project`. */
export function usePlayRound(project: Project): PlayRound {
  const [round, setRound] = useState(() => createFirstRound(project));

  const startRound = (mazeIndex: number, maze: MazeResult): void =>
    setRound({ roundId: round.roundId + 1, mazeIndex, maze, store: createPlayStore(maze) });

  return {
    ...round,
    restart: () => startRound(round.mazeIndex, round.maze),
    playAnotherMaze: () => {
      const mazeIndex = round.mazeIndex + 1;
      const seed = deriveSeed(project.seed, mazeIndex);
      startRound(mazeIndex, buildMaze(round.maze, selectMazeSettings(project), seed));
    },
  };
}
