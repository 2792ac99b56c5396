import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { sizes } from '@styles/tokens';

type DialogButtonProps = {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
};

export function DialogButton({
  label,
  onPress,
  isDestructive = false,
  disabled,
}: DialogButtonProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Button
      onPress={onPress}
      disabled={disabled}
      textColor={isDestructive ? colors.error : colors.primary}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: sizes.touchTarget },
});
