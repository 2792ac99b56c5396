import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { HintBanner, type HintBannerProps } from '@components/common/HintBanner';
import type { Drawing } from '@domain/project/drawing';
import type { Project } from '@domain/project/types';
import { useAppDispatch } from '@hooks/useStore';
import { selectCellLayout, selectShapeHint } from '@store/selectors/mazeSelectors';
import { appendStrokes, editDrawing } from '@store/thunks/drawingThunks';

type ShapeHintBannerProps = {
  project: Project;
  /** Set in photo mode, where the first hint offers it. */
  onTraceOutline?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Names the first thing that keeps the drawing from being the whole maze, and offers the remedy. */
export function ShapeHintBanner({
  project,
  onTraceOutline,
  style,
}: ShapeHintBannerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hint = selectShapeHint(project);

  const createEditAction = (
    label: string,
    changes: Partial<Drawing>
  ): HintBannerProps['action'] => ({
    label,
    onPress: () => dispatch(editDrawing(project.id, changes)),
  });
  const disconnectAction = createEditAction(t('editor.hint.disconnect'), {
    shouldConnectComponents: false,
  });

  function describeHint(): HintBannerProps {
    switch (hint.kind) {
      case 'empty':
        return {
          tone: 'info',
          icon: 'gesture',
          message: t(onTraceOutline ? 'editor.hint.beginTracing' : 'editor.hint.beginDrawing'),
          action: onTraceOutline && { label: t('editor.trace.action'), onPress: onTraceOutline },
        };
      case 'open':
        return {
          tone: 'warning',
          icon: 'vector-polyline',
          message: t('editor.hint.open'),
          action:
            hint.closingStrokes.length > 0
              ? {
                  label: t('editor.hint.close'),
                  onPress: () => dispatch(appendStrokes(project.id, hint.closingStrokes)),
                }
              : undefined,
        };
      case 'selectionTooSmall':
        return {
          tone: 'warning',
          icon: 'selection-drag',
          message: t('editor.hint.selectionTooSmall'),
          action: createEditAction(t('editor.hint.useWholeShape'), { areaMode: 'whole' }),
        };
      case 'droppedComponents':
        return {
          tone: 'warning',
          icon: 'puzzle-outline',
          message: t('editor.hint.dropped'),
          action: project.shouldConnectComponents
            ? disconnectAction
            : createEditAction(t('editor.hint.connect'), { shouldConnectComponents: true }),
        };
      case 'tooSmall':
        return {
          tone: 'warning',
          icon: 'arrow-expand-all',
          message: t('editor.hint.tooSmall'),
          action:
            hint.smallerCellSize === null
              ? undefined
              : createEditAction(t('editor.hint.useSmallerCells'), {
                  cellSize: hint.smallerCellSize,
                }),
        };
      case 'ready': {
        const isConnected = selectCellLayout(project).corridorCellCount > 0;
        return {
          tone: 'success',
          icon: 'check-circle-outline',
          message: t(isConnected ? 'editor.hint.connected' : 'editor.hint.ready'),
          action: isConnected ? disconnectAction : undefined,
        };
      }
    }
  }

  return <HintBanner {...describeHint()} style={style} />;
}
