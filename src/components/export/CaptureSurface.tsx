import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { CaptureRequest } from '@hooks/export/usePageCapture';
import { mazeColors } from '@rendering/maze/mazeColors';
import { convertToPixels } from '@rendering/page/pageSize';

import { PageSvg } from './PageSvg';

/** Layout and load events precede the native views' update by up to a few frames. */
const DRAW_DELAY_MS = 100;

/** Android sends no load event for a photo in its memory cache, which it draws at once. */
const PHOTO_LOAD_TIMEOUT_MS = 2500;

type CaptureSurfaceProps = { request: CaptureRequest };

/** Draws a page at its pixel size, hidden behind the sheet, and reports when it can be captured. */
export function CaptureSurface({ request }: CaptureSurfaceProps): ReactElement {
  const { page, photoUri, onDrawn } = request;
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isPhotoPending, setIsPhotoPending] = useState(photoUri !== null);
  const onPhotoLoad = useCallback(() => setIsPhotoPending(false), []);

  useEffect(() => {
    const view = viewRef.current;
    if (!isLaidOut || view === null) return undefined;
    const delayMs = isPhotoPending ? PHOTO_LOAD_TIMEOUT_MS : DRAW_DELAY_MS;
    const timer = setTimeout(() => onDrawn(view), delayMs);
    return () => clearTimeout(timer);
  }, [isLaidOut, isPhotoPending, onDrawn]);

  const pixelSize = convertToPixels(page.size);
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();

  return (
    <View aria-hidden style={styles.clip}>
      <View
        ref={viewRef}
        testID="capture-surface"
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={[styles.page, { width, height }]}
      >
        <PageSvg page={page} photoUri={photoUri} onPhotoLoad={onPhotoLoad} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The screen is transparent, and the sheet covers this point of it.
  clip: { position: 'absolute', bottom: 0, left: '50%', width: 1, height: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, left: 0, backgroundColor: mazeColors.paper },
});
