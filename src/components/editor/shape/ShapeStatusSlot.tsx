import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@styles/tokens';

type ShapeStatusSlotProps = { children: ReactNode };

/**
 * Has a fixed height, so the canvas keeps its size when the status changes. A message with more
 * lines than the slot holds extends upwards, over the margin of the canvas.
 */
export function ShapeStatusSlot({ children }: ShapeStatusSlotProps): ReactElement {
  const { fonts } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const lineCount = fontScale > 1 ? 3 : 2;
  const lineHeight = fonts.bodyMedium.lineHeight * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  const height = lineCount * lineHeight + 2 * spacing.sm;

  return (
    <View style={[styles.slot, { height }]}>
      <View style={[styles.content, { minHeight: height }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
  content: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
