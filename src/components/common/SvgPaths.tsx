import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { SvgPath } from '@rendering/svg/SvgPath';

type SvgPathsProps = { paths: SvgPath[] };

export const SvgPaths = memo(function SvgPaths({ paths }: SvgPathsProps): ReactElement {
  return (
    <>
      {paths.map((path, index) => (
        // On iOS, a path without a fill is also clipped to the outline of its stroke. That builds the
        // outline on every draw and anti-aliases the edges twice, which fades thin walls.
        <Path key={index} {...path} fill={path.fill === 'none' ? 'transparent' : path.fill} />
      ))}
    </>
  );
});
