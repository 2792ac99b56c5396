import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LibraryContent } from '@components/library/LibraryContent';
import { LibraryDrawer } from '@components/library/LibraryDrawer';
import { LibraryHeader } from '@components/library/LibraryHeader';
import { NewMazeSheet } from '@components/library/NewMazeSheet';
import { ProjectActions } from '@components/library/ProjectActions';
import { SaveFailureBanner } from '@components/library/SaveFailureBanner';
import { useLibraryOverlay } from '@hooks/library/useLibraryOverlay';
import { useProjectCreation } from '@hooks/library/useProjectCreation';
import type { ScreenProps } from '@navigation/types';
import { layoutStyles } from '@styles/layout';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const overlay = useLibraryOverlay();
  const closeOverlay = overlay.close;

  const openProject = useCallback(
    (projectId: string) => {
      // An import can finish after the user has opened another screen.
      if (!navigation.isFocused()) return;
      closeOverlay();
      navigation.navigate('Editor', { projectId });
    },
    [closeOverlay, navigation]
  );
  const creation = useProjectCreation(openProject);

  const openSettings = (): void => {
    closeOverlay();
    navigation.navigate('Settings');
  };

  return (
    // Overlays render in a Portal. TalkBack would otherwise also reach the cards behind them.
    <View aria-hidden={overlay.kind !== null} style={layoutStyles.fill}>
      <SafeAreaView edges={['top', 'left', 'right']} style={layoutStyles.fill}>
        <LibraryHeader onOpenDrawer={() => overlay.open('drawer')} />
        <SaveFailureBanner />
        <LibraryContent creation={creation} overlay={overlay} onOpenProject={openProject} />
      </SafeAreaView>
      <LibraryDrawer
        isVisible={overlay.kind === 'drawer'}
        onDismiss={closeOverlay}
        onOpenSettings={openSettings}
      />
      <NewMazeSheet
        isVisible={overlay.kind === 'newMaze'}
        creation={creation}
        onDismiss={closeOverlay}
      />
      <ProjectActions overlay={overlay} />
    </View>
  );
}
