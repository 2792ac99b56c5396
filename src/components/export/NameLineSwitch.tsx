import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch, Text, TouchableRipple } from 'react-native-paper';

import { layoutStyles } from '@styles/layout';
import { sizes, spacing } from '@styles/tokens';

type NameLineSwitchProps = {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled: boolean;
};

export function NameLineSwitch({ isOn, onChange, disabled }: NameLineSwitchProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TouchableRipple
      role="switch"
      aria-label={t('export.nameLine')}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <View style={styles.row}>
        <Text variant="bodyLarge" style={layoutStyles.fill}>
          {t('export.nameLine')}
        </Text>
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} disabled={disabled} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  // The whole row is the control; the switch only shows its state.
  indicator: { pointerEvents: 'none', paddingHorizontal: spacing.sm },
});
