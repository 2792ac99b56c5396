import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Glyph, type GlyphName } from '@components/common/Glyph';
import { useAppTheme } from '@styles/theme';
import { radii, shadows, sizes } from '@styles/tokens';

type FloatingButtonProps = {
  icon: GlyphName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Makes the button a switch. */
  isChecked?: boolean;
  disabled?: boolean;
};

/** An icon button over the maze. Unlike `GlyphButton`, it stays opaque when disabled. */
export function FloatingButton({
  icon,
  label,
  onPress,
  isChecked,
  disabled = false,
}: FloatingButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = isChecked ? colors.primary : colors.surface;
  const enabledColor = isChecked ? colors.onPrimary : colors.primary;

  return (
    <TouchableRipple
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor, borderColor: colors.outlineVariant }]}
    >
      <Glyph name={icon} color={disabled ? colors.outlineVariant : enabledColor} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.floating,
  },
});
