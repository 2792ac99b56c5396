import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from '@components/common/GlyphButton';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { selectPreviousSeed } from '@store/slices/editorHistorySlice';
import { undoRegenerate } from '@store/thunks/mazeThunks';
import { useAppTheme } from '@styles/theme';

type MazeHeaderButtonsProps = { projectId: string; onEditShape: () => void };

export function MazeHeaderButtons({
  projectId,
  onEditShape,
}: MazeHeaderButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectPreviousSeed) !== undefined;

  return (
    <>
      <GlyphButton
        icon="undo"
        label={t('editor.maze.undoRegenerate')}
        color={colors.onHeader}
        disabled={!canUndo}
        onPress={() => dispatch(undoRegenerate(projectId))}
      />
      <GlyphButton
        icon="draw"
        label={t('editor.maze.editShape')}
        color={colors.onHeader}
        onPress={onEditShape}
      />
    </>
  );
}
