import { getMaskBounds } from '@domain/maze/getMaskBounds';

import { layOutAnswerKey, type KeySlot } from './layOutAnswerKey';
import { layOutPage, type PageLayout } from './layOutPage';
import type { PrintDocument } from './types';

export type KeyPlan = KeySlot & { mazeIndex: number };

type PageContent =
  | { kind: 'puzzle'; layout: PageLayout; mazeIndex: number }
  | { kind: 'solution'; layout: PageLayout }
  | { kind: 'answerKey'; layout: PageLayout; keys: KeyPlan[] };

/** What goes where on one page. Planning builds no maze after the first. */
export type PagePlan = PageContent & { pageNumber: number; pageCount: number };

function planPuzzles({ pageSize, mazeCount, title, hasNameLine }: PrintDocument): PageContent[] {
  const layout = layOutPage(pageSize, { hasNameLine, hasTitle: title !== '' });
  return Array.from({ length: mazeCount }, (_, mazeIndex) => ({
    kind: 'puzzle',
    layout,
    mazeIndex,
  }));
}

function planAnswerKey({ pageSize, getMaze, mazeCount }: PrintDocument): PageContent[] {
  const layout = layOutPage(pageSize, { hasNameLine: false, hasTitle: true });
  const slots = layOutAnswerKey(getMaskBounds(getMaze(0)), layout.body, mazeCount);
  return Array.from({ length: Math.ceil(mazeCount / slots.length) }, (_, pageIndex) => ({
    kind: 'answerKey',
    layout,
    keys: slots
      .map((slot, slotIndex) => ({ ...slot, mazeIndex: pageIndex * slots.length + slotIndex }))
      .filter(({ mazeIndex }) => mazeIndex < mazeCount),
  }));
}

function planSolutions(document: PrintDocument): PageContent[] {
  const { pageSize, mazeCount, hasNameLine, hasSolutions } = document;
  if (!hasSolutions) return [];
  if (mazeCount > 1) return planAnswerKey(document);
  // The name line's band stays empty, so that the solution lines up with the puzzle.
  return [{ kind: 'solution', layout: layOutPage(pageSize, { hasNameLine, hasTitle: true }) }];
}

export function planPages(document: PrintDocument): PagePlan[] {
  const contents = [...planPuzzles(document), ...planSolutions(document)];
  return contents.map((content, index) => ({
    ...content,
    pageNumber: index + 1,
    pageCount: contents.length,
  }));
}
