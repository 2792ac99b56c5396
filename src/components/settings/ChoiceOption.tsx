import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Glyph } from '@components/common/Glyph';
import { LabelledValue } from '@components/common/LabelledValue';
import { useAppTheme } from '@styles/theme';
import { sizes, spacing } from '@styles/tokens';

type ChoiceOptionProps = {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
};

export function ChoiceOption({
  label,
  detail,
  isSelected,
  onPress,
}: ChoiceOptionProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <TouchableRipple role="radio" aria-label={label} aria-checked={isSelected} onPress={onPress}>
      <View style={styles.option}>
        <Glyph
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? colors.primary : colors.onSurfaceVariant}
        />
        <LabelledValue label={label} value={detail} />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
});
