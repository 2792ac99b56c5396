import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@domain/geometry/types';
import { radii, shadows } from '@styles/tokens';

type PreviewCardProps = { size: Size; color: string; children: ReactNode };

/** The rounded sheet of paper under the drawing or the maze. It takes no space in its parent. */
export function PreviewCard({ size, color, children }: PreviewCardProps): ReactElement {
  return <View style={[styles.card, size, { backgroundColor: color }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    borderRadius: radii.card,
    overflow: 'hidden',
    boxShadow: shadows.card,
  },
});
