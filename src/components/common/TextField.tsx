import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii } from '@styles/tokens';

type TextFieldProps = Omit<TextInputProps, 'label' | 'mode' | 'style'> & { label: string };

/**
 * An outlined, single-line input. In a sheet or a dialog, do not pass a `value` that is held outside
 * it: a Portal delivers props one render late, which moves the caret.
 */
export function TextField({ label, editable = true, ...inputProps }: TextFieldProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      editable={editable}
      returnKeyType="done"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      outlineColor={colors.outlineVariant}
      outlineStyle={styles.outline}
      style={[{ backgroundColor: colors.surface }, !editable && styles.disabled]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.panel },
  disabled: { opacity: 0.5 },
});
