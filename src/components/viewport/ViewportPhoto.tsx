import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { Rect } from '@domain/geometry/types';
import { transformRect } from '@domain/viewport/camera';
import type { Viewport } from '@hooks/viewport/useViewport';

type ViewportPhotoProps = {
  viewport: Viewport;
  uri: string;
  /** The photo is centred in this rectangle, in content units, and scaled to fit it. */
  frame: Rect;
  opacity: number;
};

export function ViewportPhoto({ viewport, uri, frame, opacity }: ViewportPhotoProps): ReactElement {
  const { x, y, w, h } = transformRect(viewport.fit, frame);

  return (
    <Image
      testID="photo"
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      allowDownscaling={false}
      style={{ position: 'absolute', left: x, top: y, width: w, height: h, opacity }}
    />
  );
}
