import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';

import { ActionButton } from '@components/common/ActionButton';
import { MessagePanel } from '@components/common/MessagePanel';
import { Logo } from '@components/logo/Logo';
import { createProject } from '@domain/project/createProject';
import { useAppDispatch } from '@hooks/useStore';
import type { ScreenProps } from '@navigation/types';
import { createSeed } from '@store/createSeed';
import { projectAdded } from '@store/slices/projectsSlice';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const dispatch = useAppDispatch();

  const startDrawing = (): void => {
    const id = createUuid();
    const createdAt = new Date().toISOString();
    const fields = { id, name: 'Maze 1', createdAt, seed: createSeed(), photoUri: null };
    dispatch(projectAdded(createProject(fields)));
    navigation.navigate('Editor', { projectId: id });
  };

  return (
    <MessagePanel
      illustration={<Logo size={128} />}
      title="No mazes yet"
      message="Turn any shape or name into a maze to play or print."
    >
      <ActionButton icon="draw" label="Draw a shape" onPress={startDrawing} />
    </MessagePanel>
  );
}
