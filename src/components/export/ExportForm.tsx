import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExportOptions } from '@domain/export/options';
import type { ChangeOptions } from '@hooks/export/useExportOptions';
import { useIsKeyboardShown } from '@hooks/export/useIsKeyboardShown';
import { spacing } from '@styles/tokens';

import { MazeCountStepper } from './MazeCountStepper';
import { NameLineSwitch } from './NameLineSwitch';
import { PageChoices } from './PageChoices';
import { TitleField } from './TitleField';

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
        <TitleField
          title={options.title}
          onChange={title => onChange({ title })}
          onFocus={() => focusField('title')}
          disabled={disabled}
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
        <NameLineSwitch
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
