import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HintBanner } from '@components/common/HintBanner';
import type { ExportFlow } from '@hooks/export/useExportFlow';

type ResultBannerProps = { flow: ExportFlow };

/** Says how the last export ended. */
export function ResultBanner({ flow }: ResultBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { state } = flow;

  switch (state.status) {
    case 'idle':
    case 'running':
    case 'choosing':
      return null;
    case 'failed':
      return (
        <HintBanner
          tone="error"
          icon={state.reason === 'offline' ? 'wifi-off' : 'alert-circle-outline'}
          message={t(`export.failure.${state.reason}`)}
          action={{ label: t('common.retry'), onPress: () => flow.startExport(state.action) }}
        />
      );
    case 'printed':
      return <HintBanner tone="success" icon="printer-check" message={t('export.printed')} />;
    case 'shared':
      return state.hasFailed ? (
        <HintBanner
          tone="error"
          icon="alert-circle-outline"
          message={t('export.delivery.shareFailed')}
          action={{ label: t('common.retry'), onPress: () => flow.shareAgain(state.file) }}
        />
      ) : (
        <HintBanner
          tone="success"
          icon="file-check-outline"
          message={t('export.ready', { count: 1 })}
          action={{ label: t('export.shareAgain'), onPress: () => flow.shareAgain(state.file) }}
        />
      );
  }
}
