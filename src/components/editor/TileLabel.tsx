import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE } from '@styles/tokens';

type TileLabelProps = { label: string; isSelected?: boolean };

/** The caption under a tile. A single long word shrinks, since a second line would split it. */
export function TileLabel({ label, isSelected = false }: TileLabelProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Text
      variant={isSelected ? 'labelMedium' : 'labelSmall'}
      numberOfLines={label.includes(' ') ? 2 : 1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.label, { color: isSelected ? colors.primary : colors.onSurfaceVariant }]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { textAlign: 'center' },
});
