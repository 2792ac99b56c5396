import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton } from '@components/common/ActionButton';
import { MessagePanel } from '@components/common/MessagePanel';
import { Logo } from '@components/logo/Logo';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { useAppDispatch } from '@hooks/useStore';
import { loadProjects } from '@store/thunks/launchThunks';
import { layoutStyles } from '@styles/layout';

export function LoadFailurePanel(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = t('library.loadFailed.title');
  useAnnouncement(title);

  return (
    <SafeAreaView edges={['bottom']} style={layoutStyles.fill}>
      <MessagePanel
        illustration={<Logo size={128} />}
        title={title}
        message={t('library.loadFailed.message')}
      >
        <ActionButton
          icon="refresh"
          label={t('common.retry')}
          onPress={() => void dispatch(loadProjects())}
        />
      </MessagePanel>
    </SafeAreaView>
  );
}
