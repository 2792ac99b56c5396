import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlyphButton } from '@components/common/GlyphButton';
import type { Project } from '@domain/project/types';
import { useAppDispatch, useAppSelector } from '@hooks/useStore';
import { selectRedoTarget, selectUndoTarget } from '@store/slices/editorHistorySlice';
import { redoDrawingEdit, replaceDrawing, undoDrawingEdit } from '@store/thunks/drawingThunks';
import { useAppTheme } from '@styles/theme';

type DrawingHistoryButtonsProps = { project: Project };

/** Undo, Redo and Clear, for the header. */
export function DrawingHistoryButtons({ project }: DrawingHistoryButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(selectUndoTarget) !== undefined;
  const canRedo = useAppSelector(selectRedoTarget) !== undefined;

  return (
    <>
      <GlyphButton
        icon="undo"
        label={t('editor.shape.undo')}
        color={colors.onHeader}
        disabled={!canUndo}
        onPress={() => dispatch(undoDrawingEdit(project.id))}
      />
      <GlyphButton
        icon="redo"
        label={t('editor.shape.redo')}
        color={colors.onHeader}
        disabled={!canRedo}
        onPress={() => dispatch(redoDrawingEdit(project.id))}
      />
      <GlyphButton
        icon="trash-can-outline"
        label={t('editor.shape.clear')}
        color={colors.onHeader}
        disabled={project.strokes.length === 0}
        onPress={() => dispatch(replaceDrawing(project.id, {}))}
      />
    </>
  );
}
