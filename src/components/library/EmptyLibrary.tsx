import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MessagePanel } from '@components/common/MessagePanel';
import type { ProjectCreation } from '@hooks/library/useProjectCreation';
import { layoutStyles } from '@styles/layout';

import { HeartMazeIllustration } from './HeartMazeIllustration';
import { StartButtons } from './StartButtons';

type EmptyLibraryProps = { creation: ProjectCreation };

export function EmptyLibrary({ creation }: EmptyLibraryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SafeAreaView edges={['bottom']} style={layoutStyles.fill}>
      <MessagePanel
        illustration={<HeartMazeIllustration />}
        title={t('library.empty.title')}
        message={t('library.empty.message')}
      >
        <StartButtons creation={creation} />
      </MessagePanel>
    </SafeAreaView>
  );
}
