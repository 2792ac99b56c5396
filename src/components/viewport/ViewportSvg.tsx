import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { invertTransform } from '@domain/viewport/camera';
import { getRenderedRegion } from '@domain/viewport/renderedRegion';
import type { Viewport } from '@hooks/viewport/useViewport';

type ViewportSvgProps = {
  viewport: Viewport;
  testID?: string;
  /** SVG elements in content units. */
  children: ReactNode;
};

/**
 * One Svg root. A change to any child redraws the whole root, so static and changing content belong
 * in separate ones. It is drawn at screen resolution for `renderedCamera`, and its own transform
 * cancels that camera; both change in one commit, so the picture does not jump.
 */
export function ViewportSvg({ viewport, testID, children }: ViewportSvgProps): ReactElement {
  const { fit, renderedCamera, scale, size } = viewport;
  const region = getRenderedRegion(renderedCamera, size);
  const fittedOrigin = invertTransform(renderedCamera, region);
  const contentOrigin = invertTransform(fit, fittedOrigin);
  const transform = [
    { translateX: fittedOrigin.x },
    { translateY: fittedOrigin.y },
    { scale: 1 / renderedCamera.scale },
  ];

  return (
    <View style={[styles.layer, { width: region.w, height: region.h, transform }]}>
      <Svg
        testID={testID}
        width="100%"
        height="100%"
        viewBox={`${contentOrigin.x} ${contentOrigin.y} ${region.w / scale} ${region.h / scale}`}
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
});
