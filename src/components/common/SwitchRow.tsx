import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { spacing } from '@styles/tokens';

import { ListRow, type ListRowProps } from './ListRow';

type SwitchRowProps = Pick<ListRowProps, 'label' | 'icon' | 'mode' | 'disabled'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control; the switch only shows its state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow {...rowProps} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <View aria-hidden style={styles.indicator}>
        <Switch value={isOn} disabled={rowProps.disabled} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none', marginEnd: spacing.xs },
});
