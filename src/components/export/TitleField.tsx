import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MAX_TITLE_LENGTH } from '@config/limits';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii } from '@styles/tokens';

type TitleFieldProps = {
  title: string;
  onChange: (title: string) => void;
  onFocus: () => void;
  disabled: boolean;
};

export function TitleField({ title, onChange, onFocus, disabled }: TitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <TextInput
      mode="outlined"
      label={t('export.titleField')}
      aria-label={t('export.titleField')}
      // A `value` reaches the sheet's portal one render late, which moves the caret.
      defaultValue={title}
      maxLength={MAX_TITLE_LENGTH}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      returnKeyType="done"
      editable={!disabled}
      onChangeText={onChange}
      onFocus={onFocus}
      outlineColor={colors.outlineVariant}
      outlineStyle={styles.outline}
      style={[{ backgroundColor: colors.surface }, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.panel },
  disabled: { opacity: 0.5 },
});
