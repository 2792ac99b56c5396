import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Glyph, type GlyphName } from '@components/common/Glyph';
import { useAppTheme } from '@styles/theme';
import { radii, shadows, sizes, spacing } from '@styles/tokens';

type ToolButtonProps = {
  icon: GlyphName;
  label: string;
  /** Left out for a button that runs an action instead of selecting a tool. */
  isSelected?: boolean;
  onPress: () => void;
};

export function ToolButton({ icon, label, isSelected, onPress }: ToolButtonProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View
        style={[styles.tile, { backgroundColor: isSelected ? colors.primary : colors.surface }]}
      >
        <Glyph name={icon} color={isSelected ? colors.onPrimary : colors.onSurfaceVariant} />
      </View>
      <Text
        variant={isSelected ? 'labelMedium' : 'labelSmall'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.label, { color: isSelected ? colors.primary : colors.onSurfaceVariant }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, gap: spacing.xs },
  pressed: { opacity: 0.7 },
  tile: {
    height: sizes.touchTarget,
    marginHorizontal: spacing.xs,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.card,
  },
  label: { textAlign: 'center' },
});
