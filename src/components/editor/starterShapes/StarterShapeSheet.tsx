import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '@components/common/BottomSheet';
import { HintBanner } from '@components/common/HintBanner';
import { STARTER_SHAPE_IDS, type StarterShapeId } from '@domain/starterShapes/starterShapes';
import { sizes, spacing } from '@styles/tokens';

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
  // Seven columns on a tablet and four on a phone.
  const tileWidth = useWindowDimensions().width >= sizes.maxContentWidth ? '14.28%' : '25%';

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
          <StarterShapeTile key={id} id={id} width={tileWidth} onPress={() => onChoose(id)} />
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
