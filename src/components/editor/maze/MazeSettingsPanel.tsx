import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clamp } from '@domain/geometry/clamp';
import { getWindowClass } from '@styles/getWindowClass';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, shadows } from '@styles/tokens';

import { EditorFooter } from '../EditorFooter';

/** Fits each tab at the default text size, so the preview keeps its size between them. */
const SETTINGS_HEIGHT = 244;

type MazeSettingsPanelProps = { buttons: ReactNode; children: ReactNode };

/** A sheet under the preview, or a card beside it in landscape. */
export function MazeSettingsPanel({ buttons, children }: MazeSettingsPanelProps): ReactElement {
  const { colors } = useAppTheme();
  const dimensions = useWindowDimensions();
  const shapeStyle = getWindowClass(dimensions) === 'landscape' ? styles.card : styles.sheet;
  const height = SETTINGS_HEIGHT * clamp(dimensions.fontScale, 1, MAX_CONTROL_FONT_SCALE);

  return (
    <View style={[styles.shrinkable, shapeStyle, { backgroundColor: colors.surface }]}>
      <View style={[styles.shrinkable, { height }]}>{children}</View>
      <EditorFooter>{buttons}</EditorFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
  },
  card: { borderRadius: radii.sheet, boxShadow: shadows.card },
});
