import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPaperSize } from '@config/paper';
import { clamp } from '@domain/geometry/clamp';
import type { Project } from '@domain/project/types';
import { useServices } from '@hooks/useServices';
import { useAppSelector } from '@hooks/useStore';
import { measurePassageWidth } from '@rendering/page/measurePassageWidth';
import {
  selectCellLayout,
  selectCellSizeRange,
  selectMazeSettings,
} from '@store/selectors/mazeSelectors';
import { selectPreferences } from '@store/slices/preferencesSlice';

import { LabelledSlider } from './LabelledSlider';

type ComplexitySliderProps = {
  /** The project that the preview shows; it can lag behind `cellSize` during a drag. */
  previewedProject: Project;
  cellSize: number;
  onChange: (cellSize: number) => void;
};

export function ComplexitySlider({
  previewedProject,
  cellSize,
  onChange,
}: ComplexitySliderProps): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const paper = useAppSelector(state => selectPreferences(state).defaultPaper);
  const layout = selectCellLayout(previewedProject);
  const settings = selectMazeSettings(previewedProject);
  const { min, max } = selectCellSizeRange(previewedProject) ?? { min: cellSize, max: cellSize };
  const paperSize = getPaperSize(paper, deviceInfo.regionCode);
  const passageWidth = measurePassageWidth(layout, settings, paperSize);

  // Complexity grows to the right, where cells are smaller.
  return (
    <LabelledSlider
      label={t('editor.maze.complexity')}
      valueText={t('editor.maze.complexityValue', {
        cellCount: layout.cellCount,
        passageWidth,
        paper,
      })}
      min={0}
      max={max - min}
      value={max - clamp(cellSize, min, max)}
      onChange={complexity => onChange(max - complexity)}
    />
  );
}
