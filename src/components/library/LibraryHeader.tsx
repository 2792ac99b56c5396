import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlyphButton } from '@components/common/GlyphButton';
import { useAppTheme } from '@styles/theme';
import { spacing } from '@styles/tokens';

import { Brand } from './Brand';

type LibraryHeaderProps = { onOpenDrawer: () => void };

export function LibraryHeader({ onOpenDrawer }: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { dark } = useAppTheme();

  return (
    <View style={styles.header}>
      {/* A later screen's StatusBar overrides this one only while that screen is mounted. */}
      <StatusBar style={dark ? 'light' : 'dark'} />
      <GlyphButton icon="menu" label={t('library.drawer.open')} onPress={onOpenDrawer} />
      <Brand />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
