import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintBanner } from '@components/common/HintBanner';
import { getCellCenter } from '@domain/maze/getCellCenter';
import { applyTransform } from '@domain/viewport/camera';
import type { PlayStore } from '@hooks/play/createPlayStore';
import { usePlaySelector } from '@hooks/play/usePlaySelector';
import type { Viewport } from '@hooks/viewport/useViewport';
import { shadows, sizes, spacing } from '@styles/tokens';

type StartPromptProps = { viewport: Viewport; store: PlayStore };

/** Says how to play until the first move, from the half of the view that the start is not in. */
export function StartPrompt({ viewport, store }: StartPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const start = usePlaySelector(store, session => session.maze.start);
  const hasMoved = usePlaySelector(store, session => session.stopwatch.status !== 'idle');
  if (hasMoved) return null;

  const { height } = viewport.limits.viewportSize;
  const isStartInTopHalf = applyTransform(viewport.fit, getCellCenter(start)).y < height / 2;
  const justifyContent = isStartInTopHalf ? 'flex-end' : 'flex-start';

  return (
    <View style={[styles.area, { height, justifyContent }]}>
      <HintBanner
        tone="info"
        icon="gesture-swipe"
        message={t('play.prompt')}
        style={styles.banner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    // Leaves the view's edges to `GoalPointer`.
    padding: spacing.xxl + spacing.md,
    pointerEvents: 'none',
  },
  banner: { width: '100%', maxWidth: sizes.maxDialogWidth, boxShadow: shadows.card },
});
