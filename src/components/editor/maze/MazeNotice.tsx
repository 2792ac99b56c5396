import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HintBanner, type HintBannerProps } from '@components/common/HintBanner';
import { MAX_CELL_COUNT, MAX_CELL_SIZE, MIN_CELL_COUNT, MIN_CELL_SIZE } from '@config/limits';
import type { Project } from '@domain/project/types';
import { useAppDispatch } from '@hooks/useStore';
import { hasLowContrast } from '@rendering/maze/background';
import {
  selectCellLayout,
  selectCellSize,
  selectCellSizeRange,
} from '@store/selectors/mazeSelectors';
import { editDrawing } from '@store/thunks/drawingThunks';
import { spacing } from '@styles/tokens';

type MazeNoticeProps = { project: Project };

/** The first notice that applies to the previewed maze, if any. */
export function MazeNotice({ project }: MazeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function describeNotice(): HintBannerProps | null {
    if (hasLowContrast(project.settings)) {
      return { tone: 'warning', icon: 'contrast-circle', message: t('editor.notice.lowContrast') };
    }
    if (selectCellLayout(project).droppedCellCount > 0) {
      const connectAction = {
        label: t('editor.hint.connect'),
        onPress: () => dispatch(editDrawing(project.id, { shouldConnectComponents: true })),
      };
      return {
        tone: 'warning',
        icon: 'puzzle-outline',
        message: t('editor.notice.dropped'),
        action: project.shouldConnectComponents ? undefined : connectAction,
      };
    }

    const cellSize = selectCellSize(project);
    const range = selectCellSizeRange(project);
    const limitNotice = { tone: 'info', icon: 'information-outline' } as const;
    if (cellSize === range?.min && cellSize > MIN_CELL_SIZE) {
      return { ...limitNotice, message: t('editor.notice.maxCells', { limit: MAX_CELL_COUNT }) };
    }
    if (cellSize === range?.max && cellSize < MAX_CELL_SIZE) {
      return { ...limitNotice, message: t('editor.notice.minCells', { limit: MIN_CELL_COUNT }) };
    }
    return null;
  }

  const notice = describeNotice();
  return notice && <HintBanner {...notice} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
