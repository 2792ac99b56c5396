import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Logo } from '@components/logo/Logo';
import { MAX_CONTROL_FONT_SCALE, spacing } from '@styles/tokens';
import { NUNITO_TYPEFACES } from '@styles/typography';

export function Brand(): ReactElement {
  return (
    <View style={styles.brand}>
      <Logo size={40} />
      <Text
        role="heading"
        variant="headlineSmall"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={NUNITO_TYPEFACES.title}
      >
        Mazelet
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
