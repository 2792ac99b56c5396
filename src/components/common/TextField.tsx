import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii } from '@styles/tokens';

type TextFieldProps = Omit<
  TextInputProps,
  'label' | 'mode' | 'style' | 'value' | 'defaultValue'
> & {
  label: string;
  initialText: string;
  onChangeText: (text: string) => void;
};

/**
 * An outlined, single-line input. It holds its own text, because a Portal delivers props one render
 * late, which moves the caret.
 */
export function TextField({
  label,
  initialText,
  onChangeText,
  editable = true,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [text, setText] = useState(initialText);
  const { colors } = useAppTheme();

  return (
    <TextInput
      mode="outlined"
      label={label}
      aria-label={label}
      value={text}
      onChangeText={nextText => {
        setText(nextText);
        onChangeText(nextText);
      }}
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
