import type { ReactElement } from 'react';

import { ScreenHeader } from '@components/common/ScreenHeader';
import type { ScreenProps } from '@navigation/types';

export function PlayScreen({ navigation }: ScreenProps<'Play'>): ReactElement {
  return <ScreenHeader title="Play" onBack={navigation.goBack} />;
}
