import type { ReactElement } from 'react';

import { ScreenHeader } from '@components/common/ScreenHeader';
import type { ScreenProps } from '@navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  return <ScreenHeader title="Settings" onBack={navigation.goBack} />;
}
