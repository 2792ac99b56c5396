import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@components/common/ActionButton';
import { StartButtons } from '@components/library/StartButtons';
import { useProjectCreation } from '@hooks/library/useProjectCreation';
import { useAppSelector } from '@hooks/useStore';
import type { ScreenProps } from '@navigation/types';
import { selectLibraryProjects } from '@store/selectors/librarySelectors';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const openProject = (projectId: string): void => navigation.navigate('Editor', { projectId });
  const creation = useProjectCreation(openProject);
  const projects = useAppSelector(selectLibraryProjects);

  return (
    <ScrollView>
      <Text>Mazelet</Text>
      {projects.map(({ id, name }) => (
        <ActionButton key={id} label={name} onPress={() => openProject(id)} />
      ))}
      <StartButtons creation={creation} />
    </ScrollView>
  );
}
