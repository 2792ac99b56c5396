import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@components/common/ConfirmDialog';
import type { ProgressGuard } from '@hooks/play/useProgressGuard';

type ProgressGuardDialogProps = { guard: ProgressGuard };

export function ProgressGuardDialog({ guard }: ProgressGuardDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      isVisible={guard.isAsking}
      title={t(`play.guard.${guard.kind}.title`)}
      message={t('play.guard.message')}
      confirmLabel={t(`play.guard.${guard.kind}.confirm`)}
      isDestructive
      onConfirm={guard.confirm}
      onCancel={guard.cancel}
    />
  );
}
