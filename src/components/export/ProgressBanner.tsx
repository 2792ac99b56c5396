import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@components/common/ActionButton';
import { useAnnouncement } from '@hooks/useAnnouncement';
import type { ExportPhase } from '@store/thunks/export/types';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@styles/tokens';

type ProgressBannerProps = { phase: ExportPhase; onCancel: () => void };

export function ProgressBanner({ phase, onCancel }: ProgressBannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isDrawing = phase.status === 'drawing';
  const message = isDrawing
    ? t('export.progress.drawing', { pageNumber: phase.pageNumber, pageCount: phase.pageCount })
    : t(`export.progress.${phase.status}`);
  // A playing ad and a system dialog have their own way out.
  const canCancel = phase.status !== 'playingAd' && phase.status !== 'handingOff';
  // Pages follow each other faster than a screen reader speaks.
  useAnnouncement(isDrawing ? null : message);

  return (
    <View style={[styles.banner, { backgroundColor: colors.primaryContainer }]}>
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.message, { color: colors.onPrimaryContainer }]}
      >
        {message}
      </Text>
      {canCancel && (
        <ActionButton
          mode="text"
          label={t('common.cancel')}
          textColor={colors.onPrimaryContainer}
          onPress={onCancel}
        />
      )}
      {isDrawing && (
        <View
          role="progressbar"
          aria-label={message}
          aria-valuemin={0}
          aria-valuemax={phase.pageCount}
          aria-valuenow={phase.pageNumber}
          style={[
            styles.bar,
            {
              width: `${(100 * phase.pageNumber) / phase.pageCount}%`,
              backgroundColor: colors.primary,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  bar: { position: 'absolute', start: 0, bottom: 0, height: spacing.xs },
});
