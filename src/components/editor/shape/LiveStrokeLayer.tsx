import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { ViewportSvg } from '@components/viewport/ViewportSvg';
import { ERASER_WIDTH, PEN_WIDTH } from '@config/strokeWidths';
import type { CanvasTool } from '@domain/project/buildGestureChanges';
import type { Viewport } from '@hooks/viewport/useViewport';
import { canvasColors } from '@styles/palettes';

import { AREA_BORDER_WIDTH } from './AreaOverlay';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type LiveStrokeLayerProps = {
  viewport: Viewport;
  tool: CanvasTool;
  pathData: SharedValue<string>;
};

function getToolStyle(
  tool: CanvasTool,
  scale: number
): { stroke: string; strokeWidth: number; strokeOpacity: number } {
  switch (tool.kind) {
    case 'pen':
      return { stroke: canvasColors.line, strokeWidth: PEN_WIDTH, strokeOpacity: 1 };
    case 'brush':
      return { stroke: canvasColors.keptTint, strokeWidth: tool.width, strokeOpacity: 0.6 };
    case 'eraser':
      return { stroke: canvasColors.eraser, strokeWidth: ERASER_WIDTH, strokeOpacity: 0.5 };
    case 'rect':
    case 'lasso':
      return {
        stroke: canvasColors.areaBorder,
        strokeWidth: AREA_BORDER_WIDTH / scale,
        strokeOpacity: 1,
      };
  }
}

export function LiveStrokeLayer({ viewport, tool, pathData }: LiveStrokeLayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));

  return (
    <ViewportSvg viewport={viewport} testID="live-stroke">
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        {...getToolStyle(tool, viewport.scale)}
      />
    </ViewportSvg>
  );
}
