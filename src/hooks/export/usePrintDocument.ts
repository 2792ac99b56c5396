import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getPaperSize } from '@config/paper';
import { createMazeSeries } from '@domain/export/classSet';
import { normalizeTitle, type ExportOptions } from '@domain/export/options';
import type { MazeResult } from '@domain/maze/types';
import type { Project } from '@domain/project/types';
import { usePhotoUri } from '@hooks/usePhotoUri';
import { useServices } from '@hooks/useServices';
import { orientPaper } from '@rendering/page/pageSize';
import type { PrintDocument } from '@rendering/page/types';
import { selectMazeSettings } from '@store/selectors/mazeSelectors';

export function usePrintDocument(
  project: Project,
  maze: MazeResult,
  options: ExportOptions
): PrintDocument {
  const { t } = useTranslation();
  const { regionCode } = useServices().deviceInfo;
  const settings = selectMazeSettings(project);
  const hasPhoto = usePhotoUri(project) !== null && settings.background === 'photo';
  const getMaze = useMemo(
    () => createMazeSeries(maze, settings, project.seed),
    [maze, settings, project.seed]
  );

  return useMemo(
    () => ({
      pageSize: orientPaper(getPaperSize(options.paper, regionCode), options.orientation),
      getMaze,
      mazeCount: options.mazeCount,
      settings,
      title: normalizeTitle(options.title),
      hasNameLine: options.hasNameLine,
      hasSolutions: options.content === 'puzzleAndSolution',
      hasPhoto,
      labels: {
        start: t('export.page.start'),
        goal: t('export.page.goal'),
        name: t('export.page.name'),
        date: t('export.page.date'),
        solution: t('export.page.solution'),
        answerKey: t('export.page.answerKey'),
        formatMazeNumber: mazeNumber => t('export.page.mazeNumber', { mazeNumber }),
      },
    }),
    [options, regionCode, getMaze, settings, hasPhoto, t]
  );
}
