import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CANVAS_SIZE } from '@config/limits';
import { getStarterShapePath, type StarterShapeId } from '@domain/starterShapes/starterShapes';
import { useAppTheme } from '@styles/theme';
import { radii, spacing } from '@styles/tokens';

import { TileLabel } from '../TileLabel';

type StarterShapeTileProps = { id: StarterShapeId; width: DimensionValue; onPress: () => void };

export function StarterShapeTile({ id, width, onPress }: StarterShapeTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t(`shapeTools.shapes.names.${id}`);

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { width }, pressed && styles.pressed]}
    >
      <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
        <Svg width="72%" height="72%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
          <Path d={getStarterShapePath(id)} fill={colors.primary} />
        </Svg>
      </View>
      <TileLabel label={label} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xs },
  pressed: { opacity: 0.7 },
  tile: {
    aspectRatio: 1,
    marginHorizontal: spacing.xs,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
