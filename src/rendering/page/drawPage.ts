import type { Rect } from '@domain/geometry/types';
import { getMaskBounds } from '@domain/maze/getMaskBounds';

import { drawKeyCaption } from './drawKeyCaption';
import { drawMazeFigure } from './drawMazeFigure';
import { drawNameLine } from './drawNameLine';
import { drawTitle } from './drawTitle';
import { fitMaze } from './fitMaze';
import { drawLegend, drawMazeNumber, drawPageNumber } from './footer';
import type { KeyPlan, PagePlan } from './planPages';
import type { MeasureText, Page, PageElement, PrintDocument } from './types';

function getHeading({ title, labels }: PrintDocument, { kind }: PagePlan): string {
  if (kind === 'puzzle') return title;
  return title === '' ? labels[kind] : `${title} · ${labels[kind]}`;
}

function drawHeader(
  document: PrintDocument,
  plan: PagePlan,
  measureText: MeasureText
): PageElement[] {
  const hasNameLine = document.hasNameLine && plan.kind === 'puzzle';
  return [
    ...(hasNameLine ? drawNameLine(document.labels, plan.layout.nameLine, measureText) : []),
    ...drawTitle(getHeading(document, plan), plan.layout.title, measureText),
  ];
}

function drawKey(document: PrintDocument, { caption, area, mazeIndex }: KeyPlan): PageElement[] {
  const figure = { maze: document.getMaze(mazeIndex), area, hasSolution: true };
  return [
    ...drawKeyCaption(document.labels.formatMazeNumber(mazeIndex + 1), caption),
    // At the size of a key, a photo hides the solution in greyscale.
    ...drawMazeFigure({ ...document, hasPhoto: false }, figure),
  ];
}

function drawBody(document: PrintDocument, plan: PagePlan): PageElement[] {
  const { getMaze } = document;
  const { body } = plan.layout;
  switch (plan.kind) {
    case 'puzzle':
      return drawMazeFigure(document, {
        maze: getMaze(plan.mazeIndex),
        area: body,
        hasSolution: false,
      });
    case 'solution':
      return drawMazeFigure(document, { maze: getMaze(0), area: body, hasSolution: true });
    case 'answerKey':
      return plan.keys.flatMap(key => drawKey(document, key));
  }
}

function getMazeArea(plan: PagePlan): Rect {
  return plan.kind === 'answerKey' ? plan.keys[0].area : plan.layout.body;
}

function drawFooter(
  { getMaze, mazeCount, labels }: PrintDocument,
  plan: PagePlan,
  measureText: MeasureText
): PageElement[] {
  const { footer } = plan.layout;
  const cellSizeMm = fitMaze(getMaskBounds(getMaze(0)), getMazeArea(plan)).scale;
  const elements = drawLegend(labels, footer, cellSizeMm, measureText);
  if (mazeCount === 1) return elements;

  if (plan.kind === 'puzzle') {
    elements.push(drawMazeNumber(labels.formatMazeNumber(plan.mazeIndex + 1), footer));
  }
  return [...elements, drawPageNumber(`${plan.pageNumber} / ${plan.pageCount}`, footer)];
}

export function drawPage(document: PrintDocument, plan: PagePlan, measureText: MeasureText): Page {
  return {
    size: document.pageSize,
    elements: [
      ...drawHeader(document, plan, measureText),
      ...drawBody(document, plan),
      ...drawFooter(document, plan, measureText),
    ],
  };
}
