import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@components/common/BottomSheet';
import type { ProjectCreation } from '@hooks/library/useProjectCreation';

import { StartButtons } from './StartButtons';

type NewMazeSheetProps = { isVisible: boolean; creation: ProjectCreation; onDismiss: () => void };

export function NewMazeSheet({ isVisible, creation, onDismiss }: NewMazeSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheet isVisible={isVisible} title={t('library.newMaze')} onDismiss={onDismiss}>
      <StartButtons creation={creation} />
    </BottomSheet>
  );
}
