import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@components/common/ActionButton';
import { useAdRemoval } from '@hooks/settings/useAdRemoval';
import { useAppTheme } from '@styles/theme';
import { radii, spacing } from '@styles/tokens';

export function AdRemovalOffer(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { price, reloadPrice, pendingRequest, sendRequest } = useAdRemoval();
  const textStyle = { color: colors.onPrimaryContainer };
  const isUnavailable = price.status === 'unavailable';

  return (
    <View style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <Text role="heading" variant="titleLarge" style={textStyle}>
        {t('settings.ads.title')}
      </Text>
      <Text variant="bodyLarge" style={[styles.message, textStyle]}>
        {t(isUnavailable ? 'settings.ads.unavailable' : 'settings.ads.offer')}
      </Text>
      {isUnavailable ? (
        <ActionButton icon="refresh" label={t('common.retry')} onPress={reloadPrice} />
      ) : (
        <ActionButton
          label={
            price.status === 'known'
              ? t('settings.ads.buy', { price: price.text })
              : t('settings.ads.loadingPrice')
          }
          isLoading={price.status === 'loading' || pendingRequest === 'buy'}
          disabled={pendingRequest === 'restore'}
          onPress={() => sendRequest('buy')}
        />
      )}
      <ActionButton
        mode="text"
        label={t('settings.ads.restore')}
        textColor={colors.onPrimaryContainer}
        isLoading={pendingRequest === 'restore'}
        disabled={pendingRequest === 'buy'}
        onPress={() => sendRequest('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
  },
  message: { marginBottom: spacing.sm },
});
