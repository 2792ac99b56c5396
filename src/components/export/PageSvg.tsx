import { memo, type ReactElement } from 'react';
import { Svg } from 'react-native-svg';

import type { Page } from '@rendering/page/types';

import { PageElementView } from './PageElementView';

type PageSvgProps = { page: Page; photoUri: string | null; onPhotoLoad?: () => void };

/** Fills a white parent that has the page's proportions. A numeric Svg size would be truncated. */
export const PageSvg = memo(function PageSvg({
  page,
  photoUri,
  onPhotoLoad,
}: PageSvgProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${page.size.width} ${page.size.height}`}>
      {page.elements.map((element, index) => (
        <PageElementView
          key={index}
          element={element}
          photoUri={photoUri}
          onPhotoLoad={onPhotoLoad}
        />
      ))}
    </Svg>
  );
});
