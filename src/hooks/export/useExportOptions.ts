import { useMemo, useState } from 'react';

import { getPaperSize } from '@config/paper';
import type { ExportOptions, Orientation } from '@domain/export/options';
import { getMaskBounds } from '@domain/maze/getMaskBounds';
import type { MazeResult } from '@domain/maze/types';
import { useServices } from '@hooks/useServices';
import { useAppSelector } from '@hooks/useStore';
import { findDefaultLayout } from '@rendering/page/findDefaultLayout';
import { selectPreferences } from '@store/slices/preferencesSlice';

/** The orientation is null until the user picks one. */
type Choices = Omit<ExportOptions, 'orientation'> & { orientation: Orientation | null };

export type ChangeOptions = (changes: Partial<ExportOptions>) => void;

export function useExportOptions(
  projectName: string,
  maze: MazeResult
): [ExportOptions, ChangeOptions] {
  const { regionCode } = useServices().deviceInfo;
  const defaultPaper = useAppSelector(state => selectPreferences(state).defaultPaper);
  const [choices, setChoices] = useState<Choices>({
    format: 'pdf',
    paper: defaultPaper,
    orientation: null,
    content: 'puzzle',
    title: projectName,
    hasNameLine: true,
    mazeCount: 1,
  });

  const options = useMemo(() => {
    const paperSize = getPaperSize(choices.paper, regionCode);
    return {
      ...choices,
      orientation:
        choices.orientation ?? findDefaultLayout(getMaskBounds(maze), paperSize).orientation,
      // A class set is PDF only. The chosen count returns with that format.
      mazeCount: choices.format === 'pdf' ? choices.mazeCount : 1,
    };
  }, [choices, maze, regionCode]);

  return [options, changes => setChoices(current => ({ ...current, ...changes }))];
}
