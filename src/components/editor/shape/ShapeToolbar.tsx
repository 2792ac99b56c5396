import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { buildStarterShapeStrokes, type StarterShapeId } from '@domain/starterShapes/starterShapes';
import type { CanvasToolState, ToolChoice } from '@hooks/editor/useCanvasTool';
import { useNameTool } from '@hooks/editor/useNameTool';
import type { OutlineTracing } from '@hooks/editor/useOutlineTracing';
import { useProject } from '@hooks/useProject';
import { useAppDispatch } from '@hooks/useStore';
import { replaceDrawing } from '@store/thunks/drawingThunks';
import { layoutStyles } from '@styles/layout';
import { spacing } from '@styles/tokens';

import { NameSheet } from '../name/NameSheet';
import { StarterShapeSheet } from '../starterShapes/StarterShapeSheet';
import { ToolButton } from '../ToolButton';

const DRAWING_TOOLS = [
  { kind: 'pen', icon: 'pencil' },
  { kind: 'brush', icon: 'brush' },
  { kind: 'eraser', icon: 'eraser' },
] as const;

type ToolSheet = 'name' | 'shapes';

type ShapeToolbarProps = {
  projectId: string;
  toolState: CanvasToolState;
  tracing: OutlineTracing | null;
};

export function ShapeToolbar({ projectId, toolState, tracing }: ShapeToolbarProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const project = useProject(projectId);
  const nameTool = useNameTool(project);
  const [visibleSheet, setVisibleSheet] = useState<ToolSheet | null>(null);
  // Read when a sheet opens, so that its warning does not appear while it fades out.
  const [isReplacing, setIsReplacing] = useState(false);

  const openSheet = (sheet: ToolSheet): void => {
    if (sheet === 'name') nameTool.loadFont();
    setIsReplacing(project.strokes.length > 0);
    setVisibleSheet(sheet);
  };

  const closeSheet = (): void => {
    Keyboard.dismiss();
    setVisibleSheet(null);
  };

  const closeSheetWithTool = (choice: ToolChoice): void => {
    toolState.chooseTool(choice);
    closeSheet();
  };

  const insertStarterShape = (id: StarterShapeId): void => {
    dispatch(replaceDrawing(projectId, { strokes: buildStarterShapeStrokes(id) }));
    closeSheetWithTool('pen');
  };

  return (
    <View style={styles.toolbar}>
      {DRAWING_TOOLS.map(({ kind, icon }) => (
        <ToolButton
          key={kind}
          icon={icon}
          label={t(`editor.shape.tools.${kind}`)}
          role="radio"
          isChecked={toolState.tool.kind === kind}
          onPress={() => toolState.chooseTool(kind)}
          style={layoutStyles.fill}
        />
      ))}
      <ToolButton
        icon="format-text"
        label={t('editor.shape.tools.name')}
        onPress={() => openSheet('name')}
        style={layoutStyles.fill}
      />
      <ToolButton
        icon="shape-outline"
        label={t('editor.shape.tools.shapes')}
        onPress={() => openSheet('shapes')}
        style={layoutStyles.fill}
      />
      {tracing && (
        <ToolButton
          icon="auto-fix"
          label={t('editor.shape.tools.trace')}
          onPress={tracing.request}
          style={layoutStyles.fill}
        />
      )}
      <NameSheet
        isVisible={visibleSheet === 'name'}
        nameTool={nameTool}
        isReplacing={isReplacing}
        onApplied={() => closeSheetWithTool('pen')}
        onUseBrush={() => closeSheetWithTool('brush')}
        onDismiss={closeSheet}
      />
      <StarterShapeSheet
        isVisible={visibleSheet === 'shapes'}
        isReplacing={isReplacing}
        onChoose={insertStarterShape}
        onDismiss={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginHorizontal: -spacing.xs },
});
