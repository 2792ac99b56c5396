import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { CellCoordinate, MazeResult } from '@domain/maze/types';
import { listOpenDirections } from '@domain/play/directions';
import { getBackDirection, getPathEnd } from '@domain/play/path';

/** Speaks where the line can go after every move, also when two junctions have the same exits. */
export function useExitAnnouncement(maze: MazeResult, path: CellCoordinate[]): void {
  const { t } = useTranslation();

  useEffect(() => {
    const backDirection = getBackDirection(path);
    const directions = listOpenDirections(maze, getPathEnd(path))
      .filter(direction => direction !== backDirection)
      .map(direction => t(`play.direction.${direction}`))
      .join(t('play.pad.separator'));

    const sentences = [directions ? t('play.pad.exits', { directions }) : t('play.pad.deadEnd')];
    if (backDirection !== null) {
      sentences.push(t('play.pad.wayBack', { direction: t(`play.direction.${backDirection}`) }));
    }
    AccessibilityInfo.announceForAccessibility(sentences.join(' '));
  }, [maze, path, t]);
}
