import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLibraryItems } from '@hooks/library/useLibraryItems';
import type { LibraryOverlay } from '@hooks/library/useLibraryOverlay';
import type { ProjectCreation } from '@hooks/library/useProjectCreation';
import { useAppSelector } from '@hooks/useStore';
import { selectLoadStatus } from '@store/slices/projectsSlice';
import { layoutStyles } from '@styles/layout';

import { EmptyLibrary } from './EmptyLibrary';
import { LoadFailurePanel } from './LoadFailurePanel';
import { LoadingGrid } from './LoadingGrid';
import { NewMazeButton } from './NewMazeButton';
import { ProjectGrid } from './ProjectGrid';

type LibraryContentProps = {
  creation: ProjectCreation;
  overlay: LibraryOverlay;
  onOpenProject: (projectId: string) => void;
};

export function LibraryContent({
  creation,
  overlay,
  onOpenProject,
}: LibraryContentProps): ReactElement {
  const loadStatus = useAppSelector(selectLoadStatus);
  const items = useLibraryItems();

  if (loadStatus === 'loading') return <LoadingGrid />;
  if (loadStatus === 'failed') return <LoadFailurePanel />;
  if (items.length === 0) return <EmptyLibrary creation={creation} />;
  return (
    <View style={layoutStyles.fill}>
      <ProjectGrid items={items} onOpen={onOpenProject} onSelect={overlay.selectItem} />
      <NewMazeButton onPress={() => overlay.open('newMaze')} />
    </View>
  );
}
