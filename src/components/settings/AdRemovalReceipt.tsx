import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Glyph } from '@components/common/Glyph';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { radii, sizes, spacing } from '@styles/tokens';

export function AdRemovalReceipt(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = colors.onSecondaryContainer;

  return (
    <View style={[styles.card, { backgroundColor: colors.secondaryContainer }]}>
      <Glyph name="check-decagram" size={sizes.touchTarget} color={color} />
      <View style={layoutStyles.fill}>
        <Text role="heading" variant="titleLarge" style={{ color }}>
          {t('settings.ads.ownedTitle')}
        </Text>
        <Text variant="bodyLarge" style={{ color }}>
          {t('settings.ads.ownedMessage')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
});
