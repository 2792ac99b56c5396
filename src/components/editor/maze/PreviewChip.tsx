import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Glyph, type GlyphName } from '@components/common/Glyph';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, shadows, sizes, spacing } from '@styles/tokens';

type PreviewChipProps = {
  icon: GlyphName;
  label: string;
  role?: 'button' | 'switch';
  /** The state of a switch. */
  isChecked?: boolean;
  onPress: () => void;
};

export function PreviewChip({
  icon,
  label,
  role = 'button',
  isChecked,
  onPress,
}: PreviewChipProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isChecked ? colors.onPrimaryContainer : colors.onSurface;
  const backgroundColor = isChecked ? colors.primaryContainer : colors.surface;

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        <Glyph name={icon} size={sizes.smallIcon} color={color} />
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  pressed: { opacity: 0.7 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
    boxShadow: shadows.card,
  },
  label: { flexShrink: 1 },
});
