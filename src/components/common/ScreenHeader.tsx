import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, sizes, spacing } from '@styles/tokens';

import { GlyphButton } from './GlyphButton';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Buttons at the end of the bar, in the `onHeader` colour. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
    style: { color: colors.onHeader },
  };

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: colors.header }}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <GlyphButton
          icon="arrow-left"
          label={t('common.back')}
          color={colors.onHeader}
          onPress={onBack}
        />
        <View style={styles.titles}>
          <Text role="heading" variant="titleLarge" {...textProps}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="bodySmall" {...textProps}>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, marginHorizontal: spacing.sm },
});
