import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { sizes, spacing } from '@styles/tokens';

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

  return (
    <View>
      <View style={styles.labels}>
        <Text variant="labelLarge">{label}</Text>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {valueText}
        </Text>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        minimumValue={min}
        maximumValue={max}
        step={1}
        tapToSeek
        disabled={min === max}
        value={value}
        onValueChange={nextValue => nextValue !== value && onChange(nextValue)}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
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
  slider: { height: sizes.touchTarget, marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
