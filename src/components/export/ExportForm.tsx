import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@components/common/SwitchRow';
import { TextField } from '@components/common/TextField';
import { MAX_TITLE_LENGTH } from '@config/limits';
import type { ExportOptions } from '@domain/export/options';
import type { ChangeOptions } from '@hooks/export/useExportOptions';
import { useIsKeyboardShown } from '@hooks/useIsKeyboardShown';
import { spacing } from '@styles/tokens';

import { MazeCountStepper } from './MazeCountStepper';
import { PageChoices } from './PageChoices';

type Field = 'title' | 'mazeCount';

type ExportFormProps = {
  preview: ReactNode;
  options: ExportOptions;
  maxMazeCount: number;
  onChange: ChangeOptions;
  onFieldFocus: () => void;
  disabled: boolean;
};

/** With the keyboard open it shows only the focused field, which then fits on the smallest phone. */
export function ExportForm({
  preview,
  options,
  maxMazeCount,
  onChange,
  onFieldFocus,
  disabled,
}: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const [lastFocusedField, setLastFocusedField] = useState<Field | null>(null);
  const typedField = useIsKeyboardShown() ? lastFocusedField : null;

  function focusField(field: Field): void {
    setLastFocusedField(field);
    onFieldFocus();
  }

  return (
    <View style={styles.form}>
      {typedField === null && (
        <>
          {preview}
          <PageChoices options={options} onChange={onChange} disabled={disabled} />
        </>
      )}
      {typedField !== 'mazeCount' && (
        <TextField
          label={t('export.titleField')}
          initialText={options.title}
          maxLength={MAX_TITLE_LENGTH}
          editable={!disabled}
          onChangeText={title => onChange({ title })}
          onFocus={() => focusField('title')}
        />
      )}
      {typedField !== 'title' && (
        <MazeCountStepper
          options={options}
          maxCount={maxMazeCount}
          onChange={mazeCount => onChange({ mazeCount })}
          onFocus={() => focusField('mazeCount')}
          disabled={disabled}
        />
      )}
      {typedField === null && (
        <SwitchRow
          mode="plain"
          label={t('export.nameLine')}
          isOn={options.hasNameLine}
          onChange={hasNameLine => onChange({ hasNameLine })}
          disabled={disabled}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm },
});
