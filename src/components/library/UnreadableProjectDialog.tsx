import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { AppDialog } from '@components/common/AppDialog';
import { DialogButton } from '@components/common/DialogButton';
import type { UnreadableProject } from '@storage/createProjectRepository';
import { useAppTheme } from '@styles/theme';

type UnreadableProjectDialogProps = {
  isVisible: boolean;
  reason: UnreadableProject['reason'];
  onDelete: () => void;
  onDismiss: () => void;
};

export function UnreadableProjectDialog({
  isVisible,
  reason,
  onDelete,
  onDismiss,
}: UnreadableProjectDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <AppDialog
      isVisible={isVisible}
      title={t(`library.unreadable.${reason}.caption`)}
      onDismiss={onDismiss}
      actions={
        <>
          <DialogButton label={t('library.menu.delete')} isDestructive onPress={onDelete} />
          <DialogButton label={t('library.unreadable.keep')} onPress={onDismiss} />
        </>
      }
    >
      <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
        {t(`library.unreadable.${reason}.message`)}
      </Text>
    </AppDialog>
  );
}
