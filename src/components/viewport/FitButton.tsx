import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GlyphButton } from '@components/common/GlyphButton';
import type { Viewport } from '@hooks/viewport/useViewport';
import { useAppTheme } from '@styles/theme';
import { radii, shadows, spacing } from '@styles/tokens';

type FitButtonProps = { viewport: Viewport };

/** Floats in the corner of a zoomed viewport. */
export function FitButton({ viewport }: FitButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  if (!viewport.isZoomed) return null;
  return (
    <GlyphButton
      icon="fit-to-screen-outline"
      label={t('common.fitToScreen')}
      color={colors.primary}
      onPress={viewport.fitToScreen}
      style={[styles.button, { backgroundColor: colors.surface }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
});
