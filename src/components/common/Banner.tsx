import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@styles/tokens';

const TONE_COLORS = {
  info: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  success: { background: 'secondaryContainer', content: 'onSecondaryContainer' },
  warning: { background: 'tertiaryContainer', content: 'onTertiaryContainer' },
  error: { background: 'errorContainer', content: 'onErrorContainer' },
} as const;

export type BannerProps = {
  tone: keyof typeof TONE_COLORS;
  renderIcon: (color: string) => ReactNode;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  /** Absolutely positioned content, such as a progress bar. */
  children?: ReactNode;
};

/** The tinted row behind `HintBanner` and `ProgressBanner`. */
export function Banner({
  tone,
  renderIcon,
  message,
  action,
  style,
  children,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const color = colors[TONE_COLORS[tone].content];

  return (
    <View style={[styles.banner, { backgroundColor: colors[TONE_COLORS[tone].background] }, style]}>
      {renderIcon(color)}
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.message, { color }]}
      >
        {message}
      </Text>
      {action && (
        <TouchableRipple role="button" borderless onPress={action.onPress} style={styles.action}>
          <Text
            variant="labelLarge"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={[styles.actionLabel, { color }]}
          >
            {action.label}
          </Text>
        </TouchableRipple>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.panel,
    paddingStart: spacing.md,
    overflow: 'hidden',
  },
  message: { flex: 1, padding: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderRadius: radii.panel,
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
  },
  actionLabel: { textAlign: 'right' },
});
