import escapeHtml from 'escape-html';

import { PHOTO_BACKGROUND_OPACITY } from '@rendering/maze/background';
import { serializePaths } from '@rendering/svg/serializePaths';

import {
  formatFontFamily,
  formatTextTransform,
  formatTransform,
  NOMINAL_FONT_SIZE,
} from './svgAttributes';
import type { Page, PageElement, PhotoElement, TextElement } from './types';

const PHOTO_ID = 'photo';

/** The side of the square in which the photo is defined. Each use scales it to its own frame. */
const PHOTO_SIDE_LENGTH = 1000;

/** Returns the one definition of the photo that every page of a document refers to. */
export function serializePhotoDefinition(dataUri: string): string {
  const size = `width="${PHOTO_SIDE_LENGTH}" height="${PHOTO_SIDE_LENGTH}"`;
  const opacity = `opacity="${PHOTO_BACKGROUND_OPACITY}"`;
  return `<defs><image id="${PHOTO_ID}" ${size} ${opacity} href="${dataUri}"/></defs>`;
}

function serializePhoto({ frame, clipData }: PhotoElement, clipId: string): string {
  const transform = formatTransform({ ...frame, scale: frame.w / PHOTO_SIDE_LENGTH });
  return (
    `<clipPath id="${clipId}"><path d="${clipData}"/></clipPath>` +
    `<g clip-path="url(#${clipId})"><use href="#${PHOTO_ID}" transform="${transform}"/></g>`
  );
}

function serializeText(element: TextElement): string {
  const attributes = [
    `class="${element.font}"`,
    `transform="${formatTextTransform(element)}"`,
    `font-family="${formatFontFamily(element)}"`,
    `font-size="${NOMINAL_FONT_SIZE}"`,
    `text-anchor="${element.anchor}"`,
    `fill="${element.color}"`,
  ];
  return `<text ${attributes.join(' ')}>${escapeHtml(element.text)}</text>`;
}

function serializeElement(element: PageElement, elementId: string): string {
  switch (element.kind) {
    case 'paths':
      return `<g transform="${formatTransform(element.placement)}">${serializePaths(element.paths)}</g>`;
    case 'photo':
      return serializePhoto(element, elementId);
    case 'text':
      return serializeText(element);
  }
}

/** Returns SVG elements in mm. `pageIndex` keeps their ids unique within a document. */
export function serializePage({ elements }: Page, pageIndex: number): string {
  return elements
    .map((element, index) => serializeElement(element, `element-${pageIndex}-${index}`))
    .join('');
}
