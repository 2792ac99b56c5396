import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Size } from '@domain/geometry/types';

type MeasuredViewProps = Omit<ViewProps, 'children' | 'onLayout'> & {
  children: (size: Size) => ReactNode;
};

/** Renders its children once its size is known. The size keeps its identity until it changes. */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        const isUnchanged = width === size?.width && height === size.height;
        // A screen that is covered by another can report an empty layout.
        if (width > 0 && height > 0 && !isUnchanged) setSize({ width, height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
