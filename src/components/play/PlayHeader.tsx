import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { GlyphButton } from '@components/common/GlyphButton';
import type { PlayStore } from '@hooks/play/createPlayStore';
import { useAppTheme } from '@styles/theme';
import { shadows, sizes, spacing } from '@styles/tokens';

import { PlayTimer } from './PlayTimer';

type PlayHeaderProps = { store: PlayStore; onClose: () => void; onRestart: () => void };

export function PlayHeader({ store, onClose, onRestart }: PlayHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.header, { backgroundColor: colors.surface }]}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      <View style={styles.bar}>
        <GlyphButton icon="close" label={t('common.close')} onPress={onClose} />
        <PlayTimer store={store} />
        <GlyphButton icon="restart" label={t('play.restart')} onPress={onRestart} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, boxShadow: shadows.card },
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
  },
});
