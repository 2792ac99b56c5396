import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Glyph } from '@components/common/Glyph';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, shadows, sizes, spacing } from '@styles/tokens';

type HintButtonProps = { isHintShown: boolean; onPress: () => void };

export function HintButton({ isHintShown, onPress }: HintButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = colors.onTertiaryContainer;

  return (
    <TouchableRipple
      role="button"
      aria-label={t('play.hint')}
      borderless
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.tertiaryContainer }]}
    >
      <View style={styles.content}>
        <Glyph name={isHintShown ? 'lightbulb-on' : 'lightbulb-on-outline'} color={color} />
        <Text
          variant="titleMedium"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={{ color }}
        >
          {t('play.hint')}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.button,
    justifyContent: 'center',
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
