import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg from 'react-native-svg';

import { ActionButton } from '@components/common/ActionButton';
import { SvgPaths } from '@components/common/SvgPaths';
import { useAnnouncement } from '@hooks/useAnnouncement';
import { mazeColors } from '@rendering/maze/mazeColors';
import { buildStarData } from '@rendering/svg/pathData';
import { strokePath } from '@rendering/svg/SvgPath';
import { useAppTheme } from '@styles/theme';
import { MAX_CONTROL_FONT_SCALE, radii, spacing } from '@styles/tokens';

/** In points. */
const STAR_SIZE = 80;
// The stroke rounds the tips.
const STAR_PATHS = [
  { ...strokePath(buildStarData({ x: 40, y: 43 }, 37), mazeColors.goal, 8), fill: mazeColors.goal },
];

export type ResultActions = { onReplay: () => void; onAnotherMaze: () => void; onBack: () => void };

type ResultCardProps = ResultActions & { time: string };

export function ResultCard({
  time,
  onReplay,
  onAnotherMaze,
  onBack,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = colors.onPrimaryContainer;
  useAnnouncement(t('play.result.announcement', { time }));

  return (
    <>
      <View style={styles.heading}>
        <Svg aria-hidden width={STAR_SIZE} height={STAR_SIZE}>
          <SvgPaths paths={STAR_PATHS} />
        </Svg>
        <Text role="heading" variant="headlineLarge" style={styles.title}>
          {t('play.result.title')}
        </Text>
      </View>
      <View accessible style={[styles.panel, { backgroundColor: colors.primaryContainer }]}>
        <Text variant="bodySmall" style={[styles.caption, { color }]}>
          {t('play.result.yourTime')}
        </Text>
        <Text
          testID="result-time"
          variant="headlineLarge"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.time, { color }]}
        >
          {time}
        </Text>
      </View>
      <ActionButton icon="restart" label={t('play.result.replay')} onPress={onReplay} />
      <ActionButton
        mode="outlined"
        icon="dice-5-outline"
        label={t('play.result.anotherMaze')}
        onPress={onAnotherMaze}
      />
      <ActionButton mode="text" label={t('common.back')} onPress={onBack} style={styles.back} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  title: { textAlign: 'center' },
  panel: { alignItems: 'center', borderRadius: radii.panel, padding: spacing.md },
  caption: { textTransform: 'uppercase' },
  time: { fontSize: 44, lineHeight: 54 },
  back: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
