import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Logo } from '@components/logo/Logo';
import { layoutStyles } from '@styles/layout';
import { useAppTheme } from '@styles/theme';

import { ActionButton } from './ActionButton';
import { MessagePanel } from './MessagePanel';

/** The error boundary's fallback. Resetting mounts a new navigator, which opens on the Library. */
export function CrashPanel({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <SafeAreaView style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      <MessagePanel
        illustration={<Logo size={128} />}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <ActionButton label={t('common.crash.action')} onPress={() => resetErrorBoundary()} />
      </MessagePanel>
    </SafeAreaView>
  );
}
