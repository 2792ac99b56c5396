import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { ActivityIndicator, Text, TouchableRipple } from 'react-native-paper';

import type { Palette } from '@styles/palettes';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@styles/tokens';

import { Glyph, type GlyphName } from './Glyph';

/** Above this system text size, a label in a half-width button needs the icon's room. */
const MAX_ICON_FONT_SCALE = 1.2;

type Mode = 'contained' | 'outlined' | 'text';

type ActionButtonProps = {
  label: string;
  onPress: () => void;
  mode?: Mode;
  icon?: GlyphName;
  /** Replaces the primary colour of an outlined or text button that sits on a tinted panel. */
  textColor?: string;
  disabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors(
  mode: Mode,
  disabled: boolean,
  colors: Palette,
  textColor = colors.primary
): { background: string; content: string } {
  if (mode !== 'contained') {
    return {
      background: 'transparent',
      content: disabled ? colors.onSurfaceDisabled : textColor,
    };
  }
  return disabled
    ? { background: colors.surfaceDisabled, content: colors.onSurfaceDisabled }
    : { background: colors.primary, content: colors.onPrimary };
}

/** A main button. Unlike Paper's Button, it wraps a long label instead of cutting it. */
export function ActionButton({
  label,
  onPress,
  mode = 'contained',
  icon,
  textColor,
  disabled = false,
  isLoading = false,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, content } = getButtonColors(mode, disabled, colors, textColor);
  const isIconShown = useWindowDimensions().fontScale <= MAX_ICON_FONT_SCALE && !isLoading;

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      borderless
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[mode],
        { backgroundColor: background, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator size={sizes.smallIcon} color={content} />}
        {isIconShown && icon && <Glyph name={icon} size={sizes.smallIcon} color={content} />}
        <Text
          variant="titleMedium"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.label, { color: content }]}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.sheet, justifyContent: 'center' },
  contained: { minHeight: sizes.button },
  outlined: { minHeight: sizes.button, borderWidth: 1 },
  text: { minHeight: sizes.touchTarget },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
