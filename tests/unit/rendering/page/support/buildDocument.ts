import { getPaperSize } from '@config/paper';
import { createMazeSeries } from '@domain/export/classSet';
import { buildMaze } from '@domain/maze/buildMaze';
import type { MazeSettings } from '@domain/maze/types';
import { INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';
import type { CellMask } from '@domain/shape/types';
import { drawPage } from '@rendering/page/drawPage';
import { estimateTextWidth } from '@rendering/page/measureText';
import { orientPaper } from '@rendering/page/pageSize';
import { planPages } from '@rendering/page/planPages';
import type { Page, PathsElement, PrintDocument } from '@rendering/page/types';

const SEED = 7;

export function buildRectangleMask(cols: number, rows: number): CellMask {
  return { cols, rows, mask: Array(cols * rows).fill(true), cellCount: cols * rows };
}

type DocumentOverrides = Partial<Omit<PrintDocument, 'settings'>> & {
  cellMask?: CellMask;
  settings?: Partial<MazeSettings>;
};

/** One 20 x 20 puzzle titled "Heart" on A4 portrait. */
function buildDocument({
  cellMask = buildRectangleMask(20, 20),
  settings: settingOverrides,
  ...overrides
}: DocumentOverrides = {}): PrintDocument {
  const settings = { ...INITIAL_MAZE_SETTINGS, ...settingOverrides };
  return {
    pageSize: orientPaper(getPaperSize('A4', null), 'portrait'),
    getMaze: createMazeSeries(buildMaze(cellMask, settings, SEED), settings, SEED),
    mazeCount: 1,
    settings,
    title: 'Heart',
    hasNameLine: false,
    hasSolutions: false,
    hasPhoto: false,
    labels: {
      start: 'Start',
      goal: 'Goal',
      name: 'Name',
      date: 'Date',
      solution: 'Solution',
      answerKey: 'Answer key',
      formatMazeNumber: mazeNumber => `No. ${mazeNumber}`,
    },
    ...overrides,
  };
}

export function drawPages(overrides: DocumentOverrides = {}): Page[] {
  const document = buildDocument(overrides);
  return planPages(document).map(plan => drawPage(document, plan, estimateTextWidth));
}

export function listTexts(page: Page): string[] {
  return page.elements.flatMap(element => (element.kind === 'text' ? [element.text] : []));
}

/** Lists the mazes on `page`: the elements that start with walls of the default colour. */
export function listFigures(page: Page): PathsElement[] {
  return page.elements
    .filter(element => element.kind === 'paths')
    .filter(({ paths }) => paths[0].stroke === INITIAL_MAZE_SETTINGS.wallColor);
}
