import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { BRUSH_WIDTHS, type BrushSize } from '@config/strokeWidths';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, shadows, sizes, spacing } from '@styles/tokens';

const BRUSH_SIZES: BrushSize[] = ['small', 'medium', 'large'];
/** Points per canvas unit of a phone's canvas, so each dot is about as wide as its stroke. */
const DOT_SCALE = 0.36;

type BrushSizePickerProps = {
  value: BrushSize;
  onChange: (size: BrushSize) => void;
  style?: StyleProp<ViewStyle>;
};

export function BrushSizePicker({ value, onChange, style }: BrushSizePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View
      role="radiogroup"
      aria-label={t('editor.shape.brushSize')}
      style={[styles.picker, { backgroundColor: colors.surface }, style]}
    >
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {t('editor.shape.brushSize')}
      </Text>
      {BRUSH_SIZES.map(size => {
        const isSelected = size === value;
        const diameter = BRUSH_WIDTHS[size] * DOT_SCALE;
        const backgroundColor = isSelected ? colors.primary : colors.outline;
        return (
          <TouchableRipple
            key={size}
            role="radio"
            aria-label={t(`editor.shape.brushSizes.${size}`)}
            aria-checked={isSelected}
            borderless
            onPress={() => onChange(size)}
            style={[styles.option, isSelected && { backgroundColor: colors.primaryContainer }]}
          >
            <View
              style={{ width: diameter, height: diameter, borderRadius: diameter, backgroundColor }}
            />
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.panel,
    boxShadow: shadows.card,
  },
  label: { flex: 1, marginStart: spacing.md },
  option: {
    width: sizes.button,
    height: sizes.touchTarget,
    borderRadius: radii.panel,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
