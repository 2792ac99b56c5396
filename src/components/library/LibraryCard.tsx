import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { GlyphButton } from '@components/common/GlyphButton';
import { useAppTheme } from '@styles/theme';
import { radii, shadows, spacing } from '@styles/tokens';

type LibraryCardProps = {
  title: string;
  caption: string;
  width: number;
  onPress: () => void;
  /** Called for the menu button and for a long press. */
  onOpenMenu: () => void;
  /** Fills the square above the title. */
  children: ReactNode;
};

export function LibraryCard({
  title,
  caption,
  width,
  onPress,
  onOpenMenu,
  children,
}: LibraryCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  // The menu button is a sibling, because screen readers cannot reach a button inside a button.
  return (
    <View style={[styles.card, { width, backgroundColor: colors.surface }]}>
      <Pressable
        role="button"
        aria-label={`${title}, ${caption}`}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <View style={styles.picture}>{children}</View>
        <View style={styles.texts}>
          <Text variant="titleSmall" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
            {caption}
          </Text>
        </View>
      </Pressable>
      <GlyphButton
        icon="dots-vertical"
        label={t('library.card.options', { name: title })}
        color={colors.onSurfaceVariant}
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, boxShadow: shadows.card },
  content: { flexGrow: 1, padding: spacing.xs },
  pressed: { opacity: 0.6 },
  picture: { aspectRatio: 1, borderRadius: radii.panel, overflow: 'hidden' },
  texts: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: spacing.xxl,
  },
  menuButton: { position: 'absolute', end: -spacing.xs, bottom: spacing.xs },
});
