import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { clamp } from '@domain/geometry/clamp';
import { useAppTheme } from '@styles/theme';
import { sizes, spacing } from '@styles/tokens';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type LabelledSliderProps = {
  label: string;
  /** Describes the current value, on screen and to screen readers. */
  valueText: string;
  min: number;
  max: number;
  value: number;
  onChange: (value: number) => void;
};

/** A slider over whole numbers. */
export function LabelledSlider({
  label,
  valueText,
  min,
  max,
  value,
  onChange,
}: LabelledSliderProps): ReactElement {
  const { colors } = useAppTheme();

  const changeValue = (nextValue: number): void => {
    const clampedValue = clamp(nextValue, min, max);
    if (clampedValue !== value) onChange(clampedValue);
  };

  return (
    <View>
      <View style={styles.labels}>
        <Text variant="labelLarge">{label}</Text>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {valueText}
        </Text>
      </View>
      {/* The native slider does not receive VoiceOver's swipes, so this view handles them. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(value + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.control}
      >
        <View aria-hidden>
          <Slider
            testID="slider"
            minimumValue={min}
            maximumValue={max}
            step={1}
            tapToSeek
            disabled={min === max}
            value={value}
            onValueChange={changeValue}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outlineVariant}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  slider: { height: sizes.touchTarget },
  control: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
