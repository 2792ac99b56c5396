import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayCamera } from '@hooks/play/usePlayCamera';
import type { Viewport } from '@hooks/viewport/useViewport';

import { FloatingButton } from './FloatingButton';

type ZoomButtonProps = { viewport: Viewport; playCamera: PlayCamera };

/** Fits the maze to the screen. When a dense maze is already fitted, it returns to the line. */
export function ZoomButton({ viewport, playCamera }: ZoomButtonProps): ReactElement {
  const { t } = useTranslation();

  return playCamera.isDense && !viewport.isZoomed ? (
    <FloatingButton
      icon="magnify-plus-outline"
      label={t('play.zoomToLine')}
      onPress={playCamera.zoomToLine}
    />
  ) : (
    <FloatingButton
      icon="fit-to-screen-outline"
      label={t('common.fitToScreen')}
      disabled={!viewport.isZoomed}
      onPress={viewport.fitToScreen}
    />
  );
}
