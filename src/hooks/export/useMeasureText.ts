import { useEffect, useState } from 'react';

import { useServices } from '@hooks/useServices';
import { estimateTextWidth } from '@rendering/page/measureText';
import type { MeasureText } from '@rendering/page/types';

import { loadMeasureText } from './pageAssets';

/** Estimates until the font is parsed, so that the preview is in the sheet's first frame. */
export function useMeasureText(): MeasureText {
  const { fonts } = useServices();
  const [measureText, setMeasureText] = useState<MeasureText>(() => estimateTextWidth);

  useEffect(() => {
    loadMeasureText(fonts).then(
      loaded => setMeasureText(() => loaded),
      // The preview keeps the estimate. An export loads the font again and reports a failure.
      () => {}
    );
  }, [fonts]);

  return measureText;
}
