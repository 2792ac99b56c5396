import type { Placement, TextElement } from './types';

export const pageColors = { heading: '#0F172A', label: '#334155', rule: '#64748B' } as const;

/** The placement of paths whose coordinates are already in mm. */
export const PAGE_PLACEMENT: Placement = { x: 0, y: 0, scale: 1 };

/** Height of Nunito's capitals, as a share of the font size. */
export const CAP_HEIGHT = 0.7;

export const LABEL_STYLE = {
  kind: 'text',
  font: 'text',
  fontSize: 3.8,
  color: pageColors.label,
  anchor: 'start',
} as const satisfies Partial<TextElement>;

export const HEADING_STYLE = {
  kind: 'text',
  font: 'title',
  color: pageColors.heading,
  anchor: 'middle',
} as const satisfies Partial<TextElement>;

export const CAPTION_STYLE = {
  ...LABEL_STYLE,
  font: 'title',
  color: pageColors.heading,
} as const satisfies Partial<TextElement>;
