import { useState } from 'react';

import { parseFont, type Font } from '@domain/lettering/parseFont';
import { useServices } from '@hooks/useServices';

export type NameFont =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; font: Font };

/** The font of the Name tool. `loadFont` reads it unless it is ready, so it also retries. */
export function useNameFont(): { nameFont: NameFont; loadFont: () => Promise<void> } {
  const { fonts } = useServices();
  const [nameFont, setNameFont] = useState<NameFont>({ status: 'loading' });

  const loadFont = async (): Promise<void> => {
    if (nameFont.status === 'ready') return;
    setNameFont({ status: 'loading' });
    try {
      setNameFont({ status: 'ready', font: parseFont(await fonts.readBuffer('name')) });
    } catch {
      setNameFont({ status: 'failed' });
    }
  };

  return { nameFont, loadFont };
}
