import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GRID_GAP, useGridLayout } from '@hooks/library/useGridLayout';
import { useAppTheme } from '@styles/theme';
import { radii, sizes, spacing } from '@styles/tokens';

const ROW_OPACITIES = [1, 0.6, 0.3];

/** The outlines of cards, fading row by row. */
export function LoadingGrid(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { columnCount, cardWidth } = useGridLayout();
  const cardStyle = {
    height: cardWidth + sizes.touchTarget,
    backgroundColor: colors.surfaceDisabled,
  };

  return (
    <View accessible role="progressbar" aria-label={t('library.loading')} style={styles.grid}>
      {ROW_OPACITIES.map(opacity => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          {Array.from({ length: columnCount }, (_, column) => (
            <View key={column} style={[styles.card, cardStyle]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    gap: GRID_GAP,
    paddingHorizontal: GRID_GAP,
    paddingTop: spacing.sm,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: GRID_GAP },
  card: { flex: 1, borderRadius: radii.card },
});
