import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@components/common/SegmentedControl';
import { PAPER_NAMES } from '@config/paper';
import {
  EXPORT_CONTENTS,
  EXPORT_FORMATS,
  ORIENTATIONS,
  type ExportOptions,
} from '@domain/export/options';
import type { ChangeOptions } from '@hooks/export/useExportOptions';
import { spacing } from '@styles/tokens';

type PageChoicesProps = { options: ExportOptions; onChange: ChangeOptions; disabled: boolean };

export function PageChoices({ options, onChange, disabled }: PageChoicesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.choices}>
      <View style={styles.row}>
        <SegmentedControl
          label={t('export.format')}
          options={EXPORT_FORMATS.map(value => ({ value, label: value.toUpperCase() }))}
          value={options.format}
          onChange={format => onChange({ format })}
          disabled={disabled}
          style={styles.format}
        />
        <SegmentedControl
          label={t('export.orientation')}
          options={ORIENTATIONS.map(value => ({ value, label: t(`export.orientations.${value}`) }))}
          value={options.orientation}
          onChange={orientation => onChange({ orientation })}
          disabled={disabled}
          style={styles.orientation}
        />
      </View>
      <SegmentedControl
        label={t('export.paper')}
        options={PAPER_NAMES.map(value => ({ value, label: value }))}
        value={options.paper}
        onChange={paper => onChange({ paper })}
        disabled={disabled}
      />
      <SegmentedControl
        label={t('export.content')}
        options={EXPORT_CONTENTS.map(value => ({ value, label: t(`export.contents.${value}`) }))}
        value={options.content}
        onChange={content => onChange({ content })}
        disabled={disabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  format: { flex: 3 },
  orientation: { flex: 5 },
});
