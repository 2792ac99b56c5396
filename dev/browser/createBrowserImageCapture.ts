import { FONT_FAMILIES } from '@config/fonts';
import type { FontSource } from '@services/fonts/FontSource';
import type { ImageCapture } from '@services/imageCapture/ImageCapture';

import { withBrowserImage } from './withBrowserImage';

/** An SVG that is loaded as an image cannot use the fonts of the page. */
async function createFontStyle(fonts: FontSource): Promise<SVGStyleElement> {
  const style = document.createElementNS('http://www.w3.org/2000/svg', 'style');
  for (const role of ['text', 'title'] as const) {
    const source = `url(data:font/ttf;base64,${await fonts.readBase64(role)})`;
    style.append(`@font-face{font-family:${FONT_FAMILIES[role]};src:${source}}`);
  }
  return style;
}

export function createBrowserImageCapture(fonts: FontSource): ImageCapture {
  return {
    async capturePng(view, pixelSize) {
      // In react-native-web, the ref of a View is its DOM element.
      const element = view as unknown as HTMLElement;
      const svg = element.querySelector('svg')!.cloneNode(true) as SVGSVGElement;
      svg.setAttribute('width', String(pixelSize.width));
      svg.setAttribute('height', String(pixelSize.height));
      svg.style.backgroundColor = getComputedStyle(element).backgroundColor;
      svg.prepend(await createFontStyle(fonts));

      const markup = new XMLSerializer().serializeToString(svg);
      const uri = URL.createObjectURL(new Blob([markup], { type: 'image/svg+xml' }));
      try {
        return await withBrowserImage(uri, image => image.encode(pixelSize, 'png'));
      } finally {
        URL.revokeObjectURL(uri);
      }
    },
  };
}
