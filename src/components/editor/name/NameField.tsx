import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';

import { TextField } from '@components/common/TextField';
import { MAX_TYPED_NAME_LENGTH } from '@config/limits';
import { normalizeName, splitCharacters } from '@domain/lettering/nameText';

/** The character count appears from this length on; before that it only takes up room. */
const MIN_COUNTED_LENGTH = MAX_TYPED_NAME_LENGTH - 6;

type NameFieldProps = {
  text: string;
  hasError: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

/** Has no `maxLength`, which counts UTF-16 units and cuts off text that is still being composed. */
export function NameField({
  text,
  hasError,
  onChangeText,
  onSubmit,
}: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const characterCount = splitCharacters(normalizeName(text)).length;

  return (
    <TextField
      label={t('shapeTools.name.label')}
      initialText={text}
      error={hasError}
      autoFocus
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      right={
        characterCount >= MIN_COUNTED_LENGTH && (
          <TextInput.Affix text={`${characterCount}/${MAX_TYPED_NAME_LENGTH}`} />
        )
      }
    />
  );
}
