import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { useAppTheme } from '@styles/theme';

import { AppDialog } from './AppDialog';
import { DialogButton } from './DialogButton';

type ConfirmDialogProps = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <AppDialog
      isVisible={isVisible}
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <DialogButton label={t('common.cancel')} onPress={onCancel} />
          <DialogButton label={confirmLabel} isDestructive={isDestructive} onPress={onConfirm} />
        </>
      }
    >
      <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
        {message}
      </Text>
    </AppDialog>
  );
}
