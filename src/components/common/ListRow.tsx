import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { radii, shadows, sizes, spacing } from '@styles/tokens';

import { Glyph, type GlyphName } from './Glyph';
import { LabelledValue } from './LabelledValue';

export type ListRowProps = AccessibilityProps & {
  label: string;
  value?: string;
  icon?: GlyphName;
  /** A `card` stands on the screen's background; a `plain` row is part of a sheet. */
  mode?: 'card' | 'plain';
  /** Left out for a row that only informs. */
  onPress?: () => void;
  disabled?: boolean;
  /** Shown at the end of the row. */
  children?: ReactNode;
};

export function ListRow({
  label,
  value,
  icon,
  mode = 'card',
  onPress,
  children,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useAppTheme();
  const isCard = mode === 'card';
  const content = (
    <View style={[styles.content, isCard && styles.cardContent]}>
      {icon && <Glyph name={icon} color={colors.primary} />}
      <LabelledValue label={label} value={value} />
      {children}
    </View>
  );

  return (
    <View style={isCard && [styles.card, { backgroundColor: colors.surface }]}>
      {onPress ? (
        <TouchableRipple aria-label={label} onPress={onPress} {...touchableProps}>
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.panel, overflow: 'hidden', boxShadow: shadows.card },
  content: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  cardContent: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
