import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Glyph } from '@components/common/Glyph';
import { formatDuration } from '@domain/play/formatDuration';
import type { PlayStore } from '@hooks/play/createPlayStore';
import { useElapsedMs } from '@hooks/play/useElapsedMs';
import { usePlaySelector } from '@hooks/play/usePlaySelector';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@styles/tokens';

type PlayTimerProps = { store: PlayStore };

export function PlayTimer({ store }: PlayTimerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const stopwatch = usePlaySelector(store, session => session.stopwatch);
  const time = formatDuration(useElapsedMs(stopwatch));

  return (
    <View
      accessible
      role="timer"
      aria-label={t('play.timer', { time })}
      style={[styles.pill, { backgroundColor: colors.primaryContainer }]}
    >
      <Glyph name="timer-outline" size={sizes.smallIcon} color={colors.onPrimaryContainer} />
      <Text
        variant="titleLarge"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={{ color: colors.onPrimaryContainer }}
      >
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
