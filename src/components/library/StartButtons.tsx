import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@components/common/ActionButton';
import type { ProjectCreation } from '@hooks/library/useProjectCreation';

type StartButtonsProps = { creation: ProjectCreation };

export function StartButtons({ creation }: StartButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { isImporting, drawShape, tracePhoto } = creation;

  return (
    <>
      <ActionButton
        icon="draw"
        label={t('library.drawShape')}
        disabled={isImporting}
        onPress={drawShape}
      />
      <ActionButton
        mode="outlined"
        icon="image-outline"
        label={t(isImporting ? 'library.importing' : 'library.tracePhoto')}
        isLoading={isImporting}
        onPress={tracePhoto}
      />
    </>
  );
}
