import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import { CANVAS_SIZE } from '@config/limits';
import { getStarterShapePath, type StarterShapeId } from '@domain/starterShapes/starterShapes';
import { useAppTheme } from '@styles/theme';
import { radii, spacing } from '@styles/tokens';

type StarterShapeTileProps = { id: StarterShapeId; onPress: () => void };

export function StarterShapeTile({ id, onPress }: StarterShapeTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t(`shapeTools.shapes.names.${id}`);

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
        <Svg width="72%" height="72%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
          <Path d={getStarterShapePath(id)} fill={colors.primary} />
        </Svg>
      </View>
      {/* A single long word shrinks, since a second line would split it. */}
      <Text
        variant="labelSmall"
        numberOfLines={label.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: '25%', gap: spacing.xs },
  pressed: { opacity: 0.7 },
  tile: {
    aspectRatio: 1,
    marginHorizontal: spacing.xs,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
});
