import type { FONT_FAMILIES } from '@config/fonts';
import type { MazeSeries } from '@domain/export/classSet';
import type { Point, Rect, Size } from '@domain/geometry/types';
import type { MazeSettings } from '@domain/maze/types';
import type { SvgPath } from '@rendering/svg/SvgPath';

/** Maps local units to the page: local (0, 0) is at (`x`, `y`), and one unit is `scale` mm. */
export type Placement = Point & { scale: number };

export type PathsElement = { kind: 'paths'; placement: Placement; paths: SvgPath[] };

/** The project's photo, centred in `frame`, scaled to fit it and clipped to the path `clipData`. */
export type PhotoElement = { kind: 'photo'; frame: Rect; clipData: string };

/** One line of text. `y` is its baseline. */
export type TextElement = Point & {
  kind: 'text';
  text: string;
  font: keyof typeof FONT_FAMILIES;
  fontSize: number;
  color: string;
  anchor: 'start' | 'middle' | 'end';
};

export type PageElement = PathsElement | PhotoElement | TextElement;

/** A page in mm, painted in order on white. The preview, the PDF and the PNG all draw this. */
export type Page = { size: Size; elements: PageElement[] };

/** Returns the width of `text` at font size 1. */
export type MeasureText = (text: string) => number;

export type PageLabels = {
  start: string;
  goal: string;
  name: string;
  date: string;
  solution: string;
  answerKey: string;
  formatMazeNumber: (mazeNumber: number) => string;
};

/** Everything that determines the pages of one export. */
export type PrintDocument = {
  /** In mm. */
  pageSize: Size;
  getMaze: MazeSeries;
  mazeCount: number;
  settings: MazeSettings;
  /** Empty for no title. */
  title: string;
  hasNameLine: boolean;
  hasSolutions: boolean;
  hasPhoto: boolean;
  labels: PageLabels;
};
