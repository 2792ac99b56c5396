import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MeasuredView } from '@components/common/MeasuredView';
import { PlayBoard } from '@components/play/PlayBoard';
import { PlayHeader } from '@components/play/PlayHeader';
import { ProgressGuardDialog } from '@components/play/ProgressGuardDialog';
import { ResultDialog } from '@components/play/ResultDialog';
import { useBackgroundPause } from '@hooks/play/useBackgroundPause';
import { usePlayHaptics } from '@hooks/play/usePlayHaptics';
import { usePlayRound } from '@hooks/play/usePlayRound';
import { useProgressGuard } from '@hooks/play/useProgressGuard';
import { useProject } from '@hooks/useProject';
import type { ScreenProps } from '@navigation/types';
import { layoutStyles } from '@styles/layout';

export function PlayScreen({ navigation, route }: ScreenProps<'Play'>): ReactElement {
  const project = useProject(route.params.projectId);
  const { roundId, store, restart, playAnotherMaze } = usePlayRound(project);
  const guard = useProgressGuard(store, restart);
  const [isPadShown, setIsPadShown] = useState(false);
  useBackgroundPause(store);
  usePlayHaptics(store);

  return (
    <View style={layoutStyles.fill}>
      <PlayHeader store={store} onClose={navigation.goBack} onRestart={guard.requestRestart} />
      <MeasuredView testID="play-board" style={layoutStyles.fill}>
        {size => (
          <PlayBoard
            key={roundId}
            project={project}
            store={store}
            size={size}
            isPadShown={isPadShown}
            onTogglePad={() => setIsPadShown(!isPadShown)}
          />
        )}
      </MeasuredView>
      <ResultDialog
        key={roundId}
        store={store}
        onReplay={restart}
        onAnotherMaze={playAnotherMaze}
        onBack={navigation.goBack}
      />
      <ProgressGuardDialog guard={guard} />
    </View>
  );
}
