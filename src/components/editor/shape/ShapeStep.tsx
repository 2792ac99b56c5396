import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from '@components/common/ActionButton';
import { ConfirmDialog } from '@components/common/ConfirmDialog';
import type { Project } from '@domain/project/types';
import type { AreaMode } from '@domain/shape/types';
import { useCanvasTool } from '@hooks/editor/useCanvasTool';
import { useOutlineTracing } from '@hooks/editor/useOutlineTracing';
import { usePhotoUri } from '@hooks/usePhotoUri';
import { useAppDispatch } from '@hooks/useStore';
import { selectHasMaze } from '@store/selectors/mazeSelectors';
import { editDrawing } from '@store/thunks/drawingThunks';
import { layoutStyles } from '@styles/layout';
import { spacing } from '@styles/tokens';

import { EditorFooter } from '../EditorFooter';
import { EditorLayout } from '../EditorLayout';
import { AreaControl } from './AreaControl';
import { ShapeCanvas } from './ShapeCanvas';
import { ShapeStatus } from './ShapeStatus';
import { ShapeStatusSlot } from './ShapeStatusSlot';
import { ShapeToolbar } from './ShapeToolbar';

type ShapeStepProps = { project: Project; onNext: () => void };

export function ShapeStep({ project, onNext }: ShapeStepProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const photoUri = usePhotoUri(project);
  const toolState = useCanvasTool(project.areaMode);
  const tracing = useOutlineTracing(project, photoUri);

  const changeAreaMode = (areaMode: AreaMode): void => {
    toolState.chooseTool(areaMode === 'whole' ? 'pen' : 'area');
    if (areaMode !== project.areaMode) dispatch(editDrawing(project.id, { areaMode }));
  };

  return (
    <EditorLayout
      renderPreview={({ width, height }) => (
        <ShapeCanvas
          project={project}
          photoUri={photoUri}
          tool={toolState.tool}
          sideLength={Math.min(width, height)}
          onGestureComplete={toolState.closeBrushPicker}
        />
      )}
    >
      <ShapeStatusSlot>
        <ShapeStatus project={project} toolState={toolState} tracing={tracing} />
      </ShapeStatusSlot>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.controls}>
        <ShapeToolbar projectId={project.id} toolState={toolState} tracing={tracing} />
        <AreaControl value={project.areaMode} onChange={changeAreaMode} />
      </ScrollView>
      <EditorFooter>
        <ActionButton
          icon="arrow-right"
          label={t('editor.shape.next')}
          disabled={!selectHasMaze(project)}
          onPress={onNext}
          style={layoutStyles.fill}
        />
      </EditorFooter>
      {tracing && (
        <ConfirmDialog
          isVisible={tracing.status === 'confirming'}
          title={t('editor.trace.confirmTitle')}
          message={t('editor.trace.confirmMessage')}
          confirmLabel={t('editor.trace.action')}
          onConfirm={tracing.confirm}
          onCancel={tracing.cancel}
        />
      )}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
