import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@styles/tokens';

type SegmentedControlProps<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A single choice. Unlike Paper's SegmentedButtons, it is 48 high and wraps long labels. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const border = { borderColor: colors.outlineVariant };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, border, disabled && styles.disabled, style]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && [styles.divider, border],
              isSelected && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Text
              variant={isSelected ? 'labelLarge' : 'bodyMedium'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={[styles.label, isSelected && { color: colors.onPrimaryContainer }]}
            >
              {option.label}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderWidth: 1, borderRadius: radii.sheet, overflow: 'hidden' },
  disabled: { opacity: 0.5 },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  divider: { borderStartWidth: 1 },
  label: { textAlign: 'center' },
});
