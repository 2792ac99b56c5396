import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MarkerLayer } from '@components/maze/MarkerLayer';
import { SolutionLayer } from '@components/maze/SolutionLayer';
import { WallLayer } from '@components/maze/WallLayer';
import { ViewportSurface } from '@components/viewport/ViewportSurface';
import type { Size } from '@domain/geometry/types';
import { isSolved } from '@domain/play/session';
import type { Project } from '@domain/project/types';
import type { PlayStore } from '@hooks/play/createPlayStore';
import { useHint } from '@hooks/play/useHint';
import { usePlayCamera } from '@hooks/play/usePlayCamera';
import { usePlaySelector } from '@hooks/play/usePlaySelector';
import { useTracing } from '@hooks/play/useTracing';
import { usePhotoUri } from '@hooks/usePhotoUri';
import { useMazeViewport } from '@hooks/viewport/useMazeViewport';
import { getBackgroundColor } from '@rendering/maze/background';
import { getPlayerLineColor } from '@rendering/play/drawPlayerLine';
import { selectMazeSettings } from '@store/selectors/mazeSelectors';

import { GoalPointer } from './GoalPointer';
import { GoalPulse } from './GoalPulse';
import { HintButton } from './HintButton';
import { getControlsHeight, PlayControls } from './PlayControls';
import { PlayerLineLayer } from './PlayerLineLayer';
import { StartPrompt } from './StartPrompt';
import { ZoomButton } from './ZoomButton';

type PlayBoardProps = {
  project: Project;
  store: PlayStore;
  size: Size;
  isPadShown: boolean;
  onTogglePad: () => void;
};

/** The maze and the controls over it, for one attempt. A move does not render it again. */
export function PlayBoard({
  project,
  store,
  size,
  isPadShown,
  onTogglePad,
}: PlayBoardProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const settings = selectMazeSettings(project);
  const backgroundColor = getBackgroundColor(settings);
  const photoUri = usePhotoUri(project);

  const maze = usePlaySelector(store, session => session.maze);
  const isPlaying = !usePlaySelector(store, isSolved);
  const viewport = useMazeViewport(maze, size, insets.bottom + getControlsHeight(isPadShown));
  const playCamera = usePlayCamera(store, viewport);
  const pointerHandlers = useTracing(store);
  const { isHintShown, showHint } = useHint(store);

  return (
    <View style={[styles.board, { backgroundColor }]}>
      <ViewportSurface
        viewport={viewport}
        pointerHandlers={pointerHandlers}
        label={t('play.maze')}
        testID="play-maze"
      >
        <WallLayer viewport={viewport} maze={maze} settings={settings} photoUri={photoUri} />
        {isHintShown && <SolutionLayer viewport={viewport} maze={maze} />}
        <PlayerLineLayer
          viewport={viewport}
          store={store}
          color={getPlayerLineColor(backgroundColor)}
          isHintShown={isHintShown}
        />
        <MarkerLayer viewport={viewport} maze={maze} />
      </ViewportSurface>
      {isPlaying && (
        <>
          {!isMotionReduced && <GoalPulse viewport={viewport} goal={maze.goal} />}
          <GoalPointer viewport={viewport} goal={maze.goal} />
          <StartPrompt viewport={viewport} store={store} />
          <PlayControls
            store={store}
            isPadShown={isPadShown}
            onTogglePad={onTogglePad}
            zoomButton={<ZoomButton viewport={viewport} playCamera={playCamera} />}
            hintButton={<HintButton isHintShown={isHintShown} onPress={showHint} />}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
});
