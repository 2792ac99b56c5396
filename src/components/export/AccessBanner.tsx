import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HintBanner } from '@components/common/HintBanner';
import type { ExportAccess } from '@domain/export/exportAccess';

const APPEARANCES = {
  free: { tone: 'success', icon: 'gift-outline' },
  rewarded: { tone: 'success', icon: 'check-circle-outline' },
  adRequired: { tone: 'warning', icon: 'play-circle-outline' },
} as const;

type AccessBannerProps = { access: ExportAccess };

/** The status line. A buyer sees none. */
export function AccessBanner({ access }: AccessBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (access === 'purchased') return null;
  return <HintBanner {...APPEARANCES[access]} message={t(`export.access.${access}`)} />;
}
