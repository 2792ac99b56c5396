import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBanner } from '@components/common/ProgressBanner';
import type { ExportPhase } from '@store/thunks/export/types';

type ExportProgressProps = { phase: ExportPhase; onCancel: () => void };

export function ExportProgress({ phase, onCancel }: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  // A playing ad and a system dialog have their own way out.
  const canCancel = phase.status !== 'playingAd' && phase.status !== 'handingOff';
  const action = canCancel ? { label: t('common.cancel'), onPress: onCancel } : undefined;

  if (phase.status !== 'drawing') {
    return <ProgressBanner message={t(`export.progress.${phase.status}`)} action={action} />;
  }
  const { pageNumber, pageCount } = phase;
  return (
    <ProgressBanner
      message={t('export.progress.drawing', { pageNumber, pageCount })}
      action={action}
      progress={{ stepNumber: pageNumber, stepCount: pageCount }}
    />
  );
}
