import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { useServices } from '@hooks/useServices';
import { convertToPixels } from '@rendering/page/pageSize';
import type { Page } from '@rendering/page/types';

/** Resolves to a PNG of `page`. Rejects when `signal` is aborted before the page is drawn. */
export type CapturePage = (
  page: Page,
  photoUri: string | null,
  signal: AbortSignal
) => Promise<Uint8Array>;

export type CaptureRequest = {
  id: number;
  page: Page;
  photoUri: string | null;
  onDrawn: (view: View) => void;
};

type PageCapture = { captureRequest: CaptureRequest | null; capturePage: CapturePage };

/** The caller mounts a `CaptureSurface` for `captureRequest` while that is not null. */
export function usePageCapture(): PageCapture {
  const { imageCapture } = useServices();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);
  const nextId = useRef(0);

  const capturePage: CapturePage = async (page, photoUri, signal) => {
    const id = nextId.current++;
    try {
      const view = await new Promise<View>((onDrawn, reject) => {
        signal.addEventListener('abort', () => reject(new Error('The capture signal is aborted.')));
        setCaptureRequest({ id, page, photoUri, onDrawn });
      });
      return await imageCapture.capturePng(view, convertToPixels(page.size));
    } finally {
      // A cancelled capture can end after the next one has started.
      setCaptureRequest(request => (request?.id === id ? null : request));
    }
  };

  return { captureRequest, capturePage };
}
