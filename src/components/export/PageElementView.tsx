import { useId, type ReactElement } from 'react';
import { ClipPath, Defs, G, Image, Path, Text } from 'react-native-svg';

import { SvgPaths } from '@components/common/SvgPaths';
import { PHOTO_BACKGROUND_OPACITY } from '@rendering/maze/background';
import {
  formatFontFamily,
  formatTextTransform,
  formatTransform,
  NOMINAL_FONT_SIZE,
} from '@rendering/page/svgAttributes';
import type { PageElement } from '@rendering/page/types';

type PageElementViewProps = {
  element: PageElement;
  photoUri: string | null;
  onPhotoLoad?: () => void;
};

export function PageElementView({
  element,
  photoUri,
  onPhotoLoad,
}: PageElementViewProps): ReactElement | null {
  const clipId = useId();

  switch (element.kind) {
    case 'paths':
      return (
        <G transform={formatTransform(element.placement)}>
          <SvgPaths paths={element.paths} />
        </G>
      );
    case 'text':
      return (
        <G transform={formatTextTransform(element)}>
          <Text
            fontFamily={formatFontFamily(element)}
            fontSize={NOMINAL_FONT_SIZE}
            textAnchor={element.anchor}
            fill={element.color}
          >
            {element.text}
          </Text>
        </G>
      );
    case 'photo':
      return photoUri === null ? null : (
        <>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={element.clipData} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${clipId})`}>
            <Image
              href={{ uri: photoUri }}
              x={element.frame.x}
              y={element.frame.y}
              width={element.frame.w}
              height={element.frame.h}
              opacity={PHOTO_BACKGROUND_OPACITY}
              onLoad={onPhotoLoad}
            />
          </G>
        </>
      );
  }
}
