import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { sizes } from '@styles/tokens';

import { Glyph, type GlyphName } from './Glyph';

type GlyphButtonProps = {
  icon: GlyphName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** An icon button with a full-size touch target. */
export function GlyphButton({
  icon,
  label,
  onPress,
  color,
  disabled = false,
  style,
}: GlyphButtonProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      <Glyph name={icon} color={color ?? colors.onSurface} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
});
