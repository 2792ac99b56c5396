import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@components/common/ActionButton';
import { HintBanner } from '@components/common/HintBanner';
import { MIN_CELL_COUNT } from '@config/limits';
import type { Project } from '@domain/project/types';
import { useAppDispatch } from '@hooks/useStore';
import { selectMaze } from '@store/selectors/mazeSelectors';
import { regenerateMaze } from '@store/thunks/mazeThunks';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { radii, shadows, spacing } from '@styles/tokens';

import { EditorFooter } from '../EditorFooter';
import { EditorLayout } from '../EditorLayout';
import { MazeNotice } from './MazeNotice';
import { MazePreview } from './MazePreview';
import { MazeSettingsTabs } from './MazeSettingsTabs';
import { PreviewChip } from './PreviewChip';

/** Fits each tab at the default text size, so the preview keeps its size between them. */
const SETTINGS_HEIGHT = 244;

type MazeStepProps = { project: Project; onPlay: () => void; onExport: () => void };

export function MazeStep({ project, onPlay, onExport }: MazeStepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const [isSolutionShown, setIsSolutionShown] = useState(false);

  // The controls answer at once, and the preview skips the values that a fast drag passes over.
  const previewedProject = useDeferredValue(project);
  const maze = selectMaze(previewedProject);
  const buttonProps = { disabled: maze === null, style: layoutStyles.fill };

  return (
    <EditorLayout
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
      <View style={styles.chips}>
        <PreviewChip
          icon="dice-5-outline"
          label={t('editor.maze.regenerate')}
          onPress={() => dispatch(regenerateMaze(project.id))}
        />
        <PreviewChip
          icon={isSolutionShown ? 'check' : 'map-marker-path'}
          label={t('editor.maze.showSolution')}
          isChecked={isSolutionShown}
          onPress={() => setIsSolutionShown(!isSolutionShown)}
        />
      </View>
      <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
        <View style={styles.settings}>
          <MazeSettingsTabs project={project} previewedProject={previewedProject} />
        </View>
        <EditorFooter>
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
        </EditorFooter>
      </View>
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
  settings: { height: SETTINGS_HEIGHT, flexShrink: 1 },
});
