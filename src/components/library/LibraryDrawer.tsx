import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Glyph } from '@components/common/Glyph';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { radii, spacing } from '@styles/tokens';

import { Brand } from './Brand';
import { MenuRow } from './MenuRow';
import { SideSheet } from './SideSheet';

type LibraryDrawerProps = {
  isVisible: boolean;
  onDismiss: () => void;
  onOpenSettings: () => void;
};

export function LibraryDrawer({
  isVisible,
  onDismiss,
  onOpenSettings,
}: LibraryDrawerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const privacyColor = colors.onSecondaryContainer;

  return (
    <SideSheet isVisible={isVisible} onDismiss={onDismiss}>
      <View style={styles.brand}>
        <Brand />
      </View>
      <MenuRow
        icon="view-grid-outline"
        label={t('library.drawer.library')}
        tone="selected"
        onPress={onDismiss}
      />
      <MenuRow icon="cog-outline" label={t('settings.title')} onPress={onOpenSettings} />
      <View style={[styles.privacy, { backgroundColor: colors.secondaryContainer }]}>
        <Glyph name="shield-lock-outline" color={privacyColor} />
        <Text variant="bodyMedium" style={[layoutStyles.fill, { color: privacyColor }]}>
          {t('settings.privacy')}
        </Text>
      </View>
    </SideSheet>
  );
}

const styles = StyleSheet.create({
  brand: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  privacy: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
  },
});
