import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { SvgPath } from '@rendering/svg/SvgPath';

type SvgPathsProps = { paths: SvgPath[] };

export const SvgPaths = memo(function SvgPaths({ paths }: SvgPathsProps): ReactElement {
  return (
    <>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </>
  );
});
