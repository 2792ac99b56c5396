import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MAX_TYPED_NAME_LENGTH } from '@config/limits';
import { normalizeName, splitCharacters } from '@domain/lettering/nameText';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii } from '@styles/tokens';

/** The character count appears from this length on; before that it only takes up room. */
const MIN_COUNTED_LENGTH = MAX_TYPED_NAME_LENGTH - 6;

type NameFieldProps = {
  initialText: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

/**
 * Holds its own text, since a Portal delivers props a render late, which moves the caret. It has
 * no `maxLength`, which counts UTF-16 units and cuts off text that is still being composed.
 */
export function NameField({
  initialText,
  hasError,
  onChangeText,
  onSubmit,
}: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [text, setText] = useState(initialText);
  const characterCount = splitCharacters(normalizeName(text)).length;

  return (
    <TextInput
      mode="outlined"
      label={t('shapeTools.name.label')}
      aria-label={t('shapeTools.name.label')}
      value={text}
      error={hasError}
      autoFocus
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      submitBehavior="submit"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      onChangeText={nextText => {
        setText(nextText);
        onChangeText(nextText);
      }}
      onSubmitEditing={onSubmit}
      right={
        characterCount >= MIN_COUNTED_LENGTH && (
          <TextInput.Affix text={`${characterCount}/${MAX_TYPED_NAME_LENGTH}`} />
        )
      }
      outlineStyle={styles.outline}
      style={{ backgroundColor: colors.surface }}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radii.panel },
});
