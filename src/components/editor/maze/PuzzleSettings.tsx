import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@components/common/SegmentedControl';
import type { Algorithm, Difficulty, MazeSettings } from '@domain/maze/types';
import type { Project } from '@domain/project/types';

import { ComplexitySlider } from './ComplexitySlider';

const DIFFICULTIES: Difficulty[] = ['easy', 'medium', 'hard'];
const ALGORITHMS: Algorithm[] = ['dfs', 'wilson'];

type PuzzleSettingsProps = {
  settings: MazeSettings;
  previewedProject: Project;
  onChange: (changes: Partial<MazeSettings>) => void;
};

export function PuzzleSettings({
  settings,
  previewedProject,
  onChange,
}: PuzzleSettingsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SegmentedControl
        label={t('editor.maze.difficulty')}
        options={DIFFICULTIES.map(value => ({
          value,
          label: t(`editor.maze.difficulties.${value}`),
        }))}
        value={settings.difficulty}
        onChange={difficulty => onChange({ difficulty })}
      />
      <ComplexitySlider
        previewedProject={previewedProject}
        cellSize={settings.cellSize}
        onChange={cellSize => onChange({ cellSize })}
      />
      <SegmentedControl
        label={t('editor.maze.algorithm')}
        options={ALGORITHMS.map(value => ({ value, label: t(`editor.maze.algorithms.${value}`) }))}
        value={settings.algorithm}
        onChange={algorithm => onChange({ algorithm })}
      />
    </>
  );
}
