import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { useAnnouncement } from '@hooks/useAnnouncement';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@styles/tokens';

import { Glyph, type GlyphName } from './Glyph';

const TONE_COLORS = {
  info: { background: 'primaryContainer', content: 'onPrimaryContainer' },
  success: { background: 'secondaryContainer', content: 'onSecondaryContainer' },
  warning: { background: 'tertiaryContainer', content: 'onTertiaryContainer' },
  error: { background: 'errorContainer', content: 'onErrorContainer' },
} as const;

export type HintBannerProps = {
  tone: keyof typeof TONE_COLORS;
  icon: GlyphName;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

/** An inline message with an optional remedy. Screen readers announce it. */
export function HintBanner({ tone, icon, message, action, style }: HintBannerProps): ReactElement {
  const { colors } = useAppTheme();
  const color = colors[TONE_COLORS[tone].content];
  useAnnouncement(message);

  return (
    <View style={[styles.banner, { backgroundColor: colors[TONE_COLORS[tone].background] }, style]}>
      <Glyph name={icon} size={sizes.smallIcon} color={color} />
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
  },
  message: { flex: 1, padding: spacing.sm },
  action: {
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
