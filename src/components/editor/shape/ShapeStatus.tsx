import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HintBanner } from '@components/common/HintBanner';
import { ProgressBanner } from '@components/common/ProgressBanner';
import type { Project } from '@domain/project/types';
import type { CanvasToolState } from '@hooks/editor/useCanvasTool';
import type { OutlineTracing } from '@hooks/editor/useOutlineTracing';

import { BrushSizePicker } from './BrushSizePicker';
import { ShapeHintBanner } from './ShapeHintBanner';

type ShapeStatusProps = {
  project: Project;
  toolState: CanvasToolState;
  tracing: OutlineTracing | null;
};

/** The row under the canvas: what the current tool needs, or else the hint about the drawing. */
export function ShapeStatus({ project, toolState, tracing }: ShapeStatusProps): ReactElement {
  const { t } = useTranslation();
  const { tool, brushSize, setBrushSize, isBrushPickerOpen } = toolState;
  const prompt = { tone: 'info', style: styles.row } as const;

  if (tracing?.status === 'tracing') {
    return <ProgressBanner style={styles.row} message={t('editor.trace.progress')} />;
  }
  if (isBrushPickerOpen) {
    return <BrushSizePicker value={brushSize} onChange={setBrushSize} style={styles.row} />;
  }
  if (tool.kind === 'rect' && project.areaRect === null) {
    return <HintBanner {...prompt} icon="selection-drag" message={t('editor.hint.dragRect')} />;
  }
  if (tool.kind === 'lasso' && project.lassoPoints === null) {
    return <HintBanner {...prompt} icon="lasso" message={t('editor.hint.drawLasso')} />;
  }
  return <ShapeHintBanner project={project} onTraceOutline={tracing?.request} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { flexGrow: 1 },
});
