import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@styles/tokens';

import { GlyphButton } from './GlyphButton';

type ScreenHeaderProps = {
  title: string;
  subtitle?: string;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress: () => void };
  onBack: () => void;
  /** Buttons at the end of the bar, in the `onHeader` colour. */
  children?: ReactNode;
};

export function ScreenHeader({
  title,
  subtitle,
  titleAction,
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
  const titles = (
    <View>
      <Text role="heading" variant="titleLarge" {...textProps}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="bodySmall" {...textProps}>
          {subtitle}
        </Text>
      )}
    </View>
  );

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
        {titleAction ? (
          <TouchableRipple
            role="button"
            aria-label={titleAction.label}
            borderless
            onPress={titleAction.onPress}
            style={styles.titleArea}
          >
            {titles}
          </TouchableRipple>
        ) : (
          <View style={styles.titleArea}>{titles}</View>
        )}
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
  titleArea: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingStart: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
  },
});
