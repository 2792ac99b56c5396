import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CanvasToolState } from '@hooks/editor/useCanvasTool';
import type { OutlineTracing } from '@hooks/editor/useOutlineTracing';
import { spacing } from '@styles/tokens';

import { ToolButton } from './ToolButton';

const DRAWING_TOOLS = [
  { kind: 'pen', icon: 'pencil' },
  { kind: 'brush', icon: 'brush' },
  { kind: 'eraser', icon: 'eraser' },
] as const;

type ShapeToolbarProps = {
  projectId: string;
  toolState: CanvasToolState;
  tracing: OutlineTracing | null;
};

export function ShapeToolbar({ toolState, tracing }: ShapeToolbarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.toolbar}>
      {DRAWING_TOOLS.map(({ kind, icon }) => (
        <ToolButton
          key={kind}
          icon={icon}
          label={t(`editor.shape.tools.${kind}`)}
          isSelected={toolState.tool.kind === kind}
          onPress={() => toolState.chooseTool(kind)}
        />
      ))}
      {tracing && (
        <ToolButton
          icon="auto-fix"
          label={t('editor.shape.tools.trace')}
          onPress={tracing.request}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginHorizontal: -spacing.xs },
});
