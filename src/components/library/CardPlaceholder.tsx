import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName } from '@components/common/Glyph';
import { useAppTheme } from '@styles/theme';

type CardPlaceholderProps = { icon?: GlyphName };

/** Fills a card that has no picture. */
export function CardPlaceholder({ icon }: CardPlaceholderProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.placeholder, { backgroundColor: colors.surfaceVariant }]}>
      {icon && <Glyph name={icon} size={48} color={colors.outline} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
