import { colord } from 'colord';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@components/common/Glyph';
import { darkPalette, lightPalette } from '@styles/palettes';
import { useAppTheme } from '@styles/theme';
import { sizes } from '@styles/tokens';

const DIAMETER = 34;
const RING_DIAMETER = 44;

type SwatchProps = {
  color: string;
  label: string;
  icon?: GlyphName;
  isSelected: boolean;
  onPress: () => void;
};

export function Swatch({ color, label, icon, isSelected, onPress }: SwatchProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const iconColor = (colord(color).isDark() ? darkPalette : lightPalette).onSurface;

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.centered, styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.centered, styles.ring, isSelected && { borderColor: colors.primary }]}>
        <View
          style={[
            styles.centered,
            styles.disc,
            { backgroundColor: color, borderColor: dark ? colors.outline : colors.outlineVariant },
          ]}
        >
          {icon && <Glyph name={icon} size={sizes.smallIcon} color={iconColor} />}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  target: { width: sizes.touchTarget, height: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  ring: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    borderRadius: RING_DIAMETER / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  disc: { width: DIAMETER, height: DIAMETER, borderRadius: DIAMETER / 2, borderWidth: 1 },
});
