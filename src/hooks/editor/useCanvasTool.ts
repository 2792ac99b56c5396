import { useCallback, useMemo, useState } from 'react';

import { BRUSH_WIDTHS, type BrushSize } from '@config/strokeWidths';
import type { CanvasTool } from '@domain/project/buildGestureChanges';
import type { AreaMode } from '@domain/shape/types';

/** `area` is the rectangle or the lasso, whichever the project's area mode names. */
export type ToolChoice = 'pen' | 'brush' | 'eraser' | 'area';

export type CanvasToolState = {
  tool: CanvasTool;
  chooseTool: (choice: ToolChoice) => void;
  brushSize: BrushSize;
  setBrushSize: (size: BrushSize) => void;
  /** True from choosing the brush until its first stroke. */
  isBrushPickerOpen: boolean;
  closeBrushPicker: () => void;
};

export function useCanvasTool(areaMode: AreaMode): CanvasToolState {
  const [choice, setChoice] = useState<ToolChoice>('pen');
  const [brushSize, setBrushSize] = useState<BrushSize>('medium');
  const [isBrushPickerOpen, setIsBrushPickerOpen] = useState(false);

  const tool = useMemo((): CanvasTool => {
    if (choice === 'brush') return { kind: 'brush', width: BRUSH_WIDTHS[brushSize] };
    if (choice === 'area') return { kind: areaMode === 'whole' ? 'pen' : areaMode };
    return { kind: choice };
  }, [areaMode, brushSize, choice]);

  return {
    tool,
    chooseTool: nextChoice => {
      setChoice(nextChoice);
      setIsBrushPickerOpen(nextChoice === 'brush');
    },
    brushSize,
    setBrushSize,
    isBrushPickerOpen,
    closeBrushPicker: useCallback(() => setIsBrushPickerOpen(false), []),
  };
}
