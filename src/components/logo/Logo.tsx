import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { SvgPaths } from '@components/common/SvgPaths';
import { drawLogoMark, LOGO_SIZE, LOGO_TILE, LOGO_TILE_TRANSFORM } from '@rendering/logo/drawLogo';
import { mazeColors } from '@rendering/maze/mazeColors';
import { useAppTheme } from '@styles/theme';

type LogoProps = { size: number };

export function Logo({ size }: LogoProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Rect {...LOGO_TILE} transform={LOGO_TILE_TRANSFORM} fill={colors.primaryContainer} />
      <SvgPaths paths={drawLogoMark(colors.primary, mazeColors.solution)} />
    </Svg>
  );
}
