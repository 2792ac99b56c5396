import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Glyph, type GlyphName } from '@components/common/Glyph';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { radii, shadows, sizes, spacing } from '@styles/tokens';

type PreferenceRowProps = AccessibilityProps & {
  icon: GlyphName;
  label: string;
  /** Left out for a row that only informs. */
  onPress?: () => void;
  /** Shown at the end of the row. */
  children?: ReactNode;
};

export function PreferenceRow({
  icon,
  label,
  onPress,
  children,
  ...accessibilityProps
}: PreferenceRowProps): ReactElement {
  const { colors } = useAppTheme();
  const content = (
    <View style={styles.content}>
      <Glyph name={icon} color={colors.primary} />
      <Text variant="bodyLarge" style={layoutStyles.fill}>
        {label}
      </Text>
      {children}
    </View>
  );

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {onPress ? (
        <TouchableRipple onPress={onPress} {...accessibilityProps}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.panel, overflow: 'hidden', boxShadow: shadows.card },
  content: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
