import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Glyph, type GlyphName } from '@components/common/Glyph';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';
import { radii, sizes, spacing } from '@styles/tokens';

const TONE_COLORS = {
  default: { icon: 'primary', label: 'onSurface' },
  selected: { icon: 'onPrimaryContainer', label: 'onPrimaryContainer' },
  destructive: { icon: 'error', label: 'error' },
} as const;

type MenuRowProps = {
  icon: GlyphName;
  label: string;
  tone?: keyof typeof TONE_COLORS;
  onPress: () => void;
};

export function MenuRow({ icon, label, tone = 'default', onPress }: MenuRowProps): ReactElement {
  const { colors } = useAppTheme();
  const toneColors = TONE_COLORS[tone];

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={onPress}
      style={[styles.row, tone === 'selected' && { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.content}>
        <Glyph name={icon} color={colors[toneColors.icon]} />
        <Text variant="bodyLarge" style={[layoutStyles.fill, { color: colors[toneColors.label] }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.panel },
  content: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
