import { MAX_TITLE_LENGTH } from '@config/limits';
import type { PaperName } from '@config/paper';

export const EXPORT_FORMATS = ['pdf', 'png'] as const;
export const ORIENTATIONS = ['portrait', 'landscape'] as const;
export const EXPORT_CONTENTS = ['puzzle', 'puzzleAndSolution'] as const;

export type Orientation = (typeof ORIENTATIONS)[number];

export type ExportOptions = {
  format: (typeof EXPORT_FORMATS)[number];
  paper: PaperName;
  orientation: Orientation;
  content: (typeof EXPORT_CONTENTS)[number];
  title: string;
  hasNameLine: boolean;
  /** More than 1 makes a class set. */
  mazeCount: number;
};

/** Returns `title` as it prints: on one line, with single spaces and composed accents. */
export function normalizeTitle(title: string): string {
  const line = title
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return [...line].slice(0, MAX_TITLE_LENGTH).join('');
}
