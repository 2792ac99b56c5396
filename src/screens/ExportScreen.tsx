import type { ReactElement } from 'react';

import { ScreenHeader } from '@components/common/ScreenHeader';
import type { ScreenProps } from '@navigation/types';

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactElement {
  return <ScreenHeader title="Export" onBack={navigation.goBack} />;
}
