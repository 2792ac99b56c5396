import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ActionButton } from '@components/common/ActionButton';
import { HintBanner } from '@components/common/HintBanner';
import { MIN_CELL_COUNT } from '@config/limits';
import type { Project } from '@domain/project/types';
import { useAppDispatch } from '@hooks/useStore';
import { selectMaze } from '@store/selectors/mazeSelectors';
import { regenerateMaze } from '@store/thunks/mazeThunks';
import { getWindowClass } from '@styles/getWindowClass';
import { layoutStyles } from '@styles/layout';

import { EditorLayout } from '../EditorLayout';
import { MazeNotice } from './MazeNotice';
import { MazePreview } from './MazePreview';
import { MazeSettingsPanel } from './MazeSettingsPanel';
import { MazeSettingsTabs } from './MazeSettingsTabs';
import { PreviewActions } from './PreviewActions';

type MazeStepProps = { project: Project; onPlay: () => void; onExport: () => void };

export function MazeStep({ project, onPlay, onExport }: MazeStepProps): ReactElement {
  const { t } = useTranslation();
  const isWindowShort = getWindowClass(useWindowDimensions()) === 'short';
  const dispatch = useAppDispatch();
  const [isSolutionShown, setIsSolutionShown] = useState(false);

  // The controls answer at once, and the preview skips the values that a fast drag passes over.
  const previewedProject = useDeferredValue(project);
  const maze = selectMaze(previewedProject);
  const buttonProps = { disabled: maze === null, style: layoutStyles.fill };
  const previewActions = (
    <PreviewActions
      direction={isWindowShort ? 'column' : 'row'}
      isSolutionShown={isSolutionShown}
      onRegenerate={() => dispatch(regenerateMaze(project.id))}
      onToggleSolution={() => setIsSolutionShown(!isSolutionShown)}
    />
  );

  return (
    <EditorLayout
      previewActions={isWindowShort && previewActions}
      renderPreview={size =>
        maze ? (
          <MazePreview
            project={previewedProject}
            maze={maze}
            size={size}
            isSolutionShown={isSolutionShown}
          />
        ) : (
          <HintBanner
            tone="warning"
            icon="arrow-expand-all"
            message={t('editor.notice.tooFewCells', { limit: MIN_CELL_COUNT })}
            style={layoutStyles.column}
          />
        )
      }
    >
      <MazeNotice project={previewedProject} />
      {!isWindowShort && previewActions}
      <MazeSettingsPanel
        buttons={
          <>
            <ActionButton
              mode="outlined"
              icon="play"
              label={t('editor.maze.play')}
              onPress={onPlay}
              {...buttonProps}
            />
            <ActionButton
              icon="printer"
              label={t('editor.maze.export')}
              onPress={onExport}
              {...buttonProps}
            />
          </>
        }
      >
        <MazeSettingsTabs project={project} previewedProject={previewedProject} />
      </MazeSettingsPanel>
    </EditorLayout>
  );
}
