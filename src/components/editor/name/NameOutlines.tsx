import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getPolygonBounds } from '@domain/geometry/getPolygonBounds';
import { layOutName } from '@domain/lettering/layOutName';
import type { Font } from '@domain/lettering/parseFont';
import { buildPolylineData } from '@rendering/svg/pathData';
import { useAppTheme } from '@styles/theme';
import { spacing } from '@styles/tokens';

type NameOutlinesProps = { font: Font; name: string };

/** The letters as they will be drawn, filling the parent view. */
export const NameOutlines = memo(function NameOutlines({
  font,
  name,
}: NameOutlinesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { polygons } = layOutName(font, name);
  const { x, y, w, h } = getPolygonBounds(polygons);

  return (
    <View
      accessible
      role="img"
      aria-label={t('shapeTools.name.preview', { name })}
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${w} ${h}`}>
        <Path d={polygons.map(buildPolylineData).join('')} fill={colors.primary} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: spacing.md },
});
