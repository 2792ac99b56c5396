import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SWATCHES, type ColorSetting } from '@styles/swatches';
import { useAppTheme } from '@styles/theme';
import { spacing } from '@styles/tokens';

import { Swatch } from './Swatch';

type SwatchRowProps = {
  setting: ColorSetting;
  /** Null when the setting is not in use. */
  value: string | null;
  onChange: (color: string) => void;
  onOpenPicker: () => void;
};

export function SwatchRow({
  setting,
  value,
  onChange,
  onOpenPicker,
}: SwatchRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isCustom = value !== null && SWATCHES[setting].every(({ color }) => color !== value);

  return (
    <View>
      <Text variant="labelLarge">{t(`editor.style.${setting}`)}</Text>
      <View role="radiogroup" aria-label={t(`editor.style.${setting}`)} style={styles.row}>
        {SWATCHES[setting].map(({ name, color }) => (
          <Swatch
            key={name}
            color={color}
            label={t(`editor.style.colors.${name}`)}
            isSelected={color === value}
            onPress={() => onChange(color)}
          />
        ))}
        <Swatch
          color={isCustom ? value : colors.surfaceVariant}
          label={t('editor.style.customColor')}
          icon="palette-outline"
          isSelected={isCustom}
          onPress={onOpenPicker}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.xs,
  },
});
