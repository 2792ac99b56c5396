import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@components/common/ScreenHeader';
import { AdRemovalOffer } from '@components/settings/AdRemovalOffer';
import { AdRemovalReceipt } from '@components/settings/AdRemovalReceipt';
import { PreferenceList } from '@components/settings/PreferenceList';
import { useServices } from '@hooks/useServices';
import { useAppSelector } from '@hooks/useStore';
import type { ScreenProps } from '@navigation/types';
import { selectAdsRemoved } from '@store/slices/entitlementSlice';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { spacing } from '@styles/tokens';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { deviceInfo } = useServices();
  const insets = useSafeAreaInsets();
  const adsRemoved = useAppSelector(selectAdsRemoved);

  return (
    <View style={layoutStyles.fill}>
      <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View style={[layoutStyles.column, styles.content]}>
          {adsRemoved ? <AdRemovalReceipt /> : <AdRemovalOffer />}
          <PreferenceList />
          <Text variant="bodySmall" style={[styles.version, { color: colors.onSurfaceVariant }]}>
            Mazelet {deviceInfo.appVersion}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.xl },
  version: { textAlign: 'center' },
});
