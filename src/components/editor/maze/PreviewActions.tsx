import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@styles/tokens';

import { PreviewChip } from './PreviewChip';
import { ToolButton } from '../ToolButton';

const COLUMN_WIDTH = 76;

type PreviewActionsProps = {
  /** A row of chips goes under the preview, and a column of tiles beside it. */
  direction: 'row' | 'column';
  isSolutionShown: boolean;
  onRegenerate: () => void;
  onToggleSolution: () => void;
};

export function PreviewActions({
  direction,
  isSolutionShown,
  onRegenerate,
  onToggleSolution,
}: PreviewActionsProps): ReactElement {
  const { t } = useTranslation();
  const Action = direction === 'row' ? PreviewChip : ToolButton;

  return (
    <View style={styles[direction]}>
      <Action icon="dice-5-outline" label={t('editor.maze.regenerate')} onPress={onRegenerate} />
      <Action
        role="switch"
        icon={isSolutionShown ? 'check' : 'map-marker-path'}
        label={t('editor.maze.showSolution')}
        isChecked={isSolutionShown}
        onPress={onToggleSolution}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  column: {
    width: COLUMN_WIDTH,
    justifyContent: 'center',
    gap: spacing.sm,
    marginEnd: -spacing.xs,
  },
});
