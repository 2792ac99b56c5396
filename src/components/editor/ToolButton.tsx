import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Glyph, type GlyphName } from '@components/common/Glyph';
import { useAppTheme } from '@styles/theme';
import { radii, shadows, sizes, spacing } from '@styles/tokens';

import { TileLabel } from './TileLabel';

type ToolButtonProps = {
  icon: GlyphName;
  label: string;
  role?: 'button' | 'radio' | 'switch';
  /** The state of a radio or a switch. */
  isChecked?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function ToolButton({
  icon,
  label,
  role = 'button',
  isChecked,
  onPress,
  style,
}: ToolButtonProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
    >
      <View style={[styles.tile, { backgroundColor: isChecked ? colors.primary : colors.surface }]}>
        <Glyph name={icon} color={isChecked ? colors.onPrimary : colors.onSurfaceVariant} />
      </View>
      <TileLabel label={label} isSelected={isChecked} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xs },
  pressed: { opacity: 0.7 },
  tile: {
    height: sizes.touchTarget,
    marginHorizontal: spacing.xs,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.card,
  },
});
