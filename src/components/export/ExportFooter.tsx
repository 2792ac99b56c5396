import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '@components/common/ActionButton';
import { useExportAccess } from '@hooks/export/useExportAccess';
import type { ExportFlow } from '@hooks/export/useExportFlow';
import type { ExportAction } from '@store/thunks/export/types';
import { spacing } from '@styles/tokens';

import { AccessBanner } from './AccessBanner';
import { ExportProgress } from './ExportProgress';
import { ResultBanner } from './ResultBanner';

const BUTTONS = [
  { action: 'share', mode: 'outlined', icon: 'share-variant' },
  { action: 'print', mode: 'contained', icon: 'printer' },
] as const;

type ExportFooterProps = { flow: ExportFlow };

export function ExportFooter({ flow }: ExportFooterProps): ReactElement {
  const { t } = useTranslation();
  const access = useExportAccess();
  const { state } = flow;

  function startExport(action: ExportAction): void {
    Keyboard.dismiss();
    flow.startExport(action);
  }

  return (
    <View style={styles.footer}>
      <ResultBanner flow={flow} />
      {state.status === 'running' ? (
        <ExportProgress phase={state.phase} onCancel={flow.cancelExport} />
      ) : (
        <AccessBanner access={access} />
      )}
      <View style={styles.actions}>
        {BUTTONS.map(({ action, mode, icon }) => (
          <ActionButton
            key={action}
            mode={mode}
            icon={icon}
            label={t(`export.actions.${action}`)}
            disabled={state.status === 'running'}
            onPress={() => startExport(action)}
            style={styles[action]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  // The buttons are equally wide until the longer label needs more than its half.
  share: { minWidth: '49%', flexShrink: 1 },
  print: { flexGrow: 1 },
});
