import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@components/common/BottomSheet';
import { HintBanner } from '@components/common/HintBanner';
import { STARTER_SHAPE_IDS, type StarterShapeId } from '@domain/starterShapes/starterShapes';
import { spacing } from '@styles/tokens';

import { StarterShapeTile } from './StarterShapeTile';

type StarterShapeSheetProps = {
  isVisible: boolean;
  /** Whether the shape takes the place of a drawing. */
  isReplacing: boolean;
  onChoose: (id: StarterShapeId) => void;
  onDismiss: () => void;
};

export function StarterShapeSheet({
  isVisible,
  isReplacing,
  onChoose,
  onDismiss,
}: StarterShapeSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheet isVisible={isVisible} title={t('shapeTools.shapes.title')} onDismiss={onDismiss}>
      {isReplacing && (
        <HintBanner
          tone="warning"
          icon="swap-horizontal"
          message={t('shapeTools.shapes.replaces')}
        />
      )}
      <View style={styles.grid}>
        {STARTER_SHAPE_IDS.map(id => (
          <StarterShapeTile key={id} id={id} onPress={() => onChoose(id)} />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
});
