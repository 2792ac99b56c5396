import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';

import { ExportSheet } from '@components/export/ExportSheet';
import { useProject } from '@hooks/useProject';
import type { ScreenProps } from '@navigation/types';
import { selectMaze } from '@store/selectors/mazeSelectors';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactElement {
  const project = useProject(route.params.projectId);
  const maze = selectMaze(project);
  if (maze === null) throw new Error(`The project "${project.id}" has no maze to export.`);

  // The app's own portal host is below this screen, which iOS presents as a native modal.
  return (
    <Portal.Host>
      <ExportSheet project={project} maze={maze} onClose={navigation.goBack} />
    </Portal.Host>
  );
}
