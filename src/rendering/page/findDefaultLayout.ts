import type { PaperSize } from '@config/paper';
import type { Orientation } from '@domain/export/options';
import type { Rect } from '@domain/geometry/types';

import { fitMaze } from './fitMaze';
import { layOutPage, type PageBands } from './layOutPage';
import { orientPaper } from './pageSize';

/** The bands that the Export sheet opens with. */
const DEFAULT_BANDS: PageBands = { hasNameLine: true, hasTitle: true };

type DefaultLayout = { orientation: Orientation; cellSizeMm: number };

/** Returns the orientation that prints a maze with `bounds`, in cell units, larger. */
export function findDefaultLayout(bounds: Rect, paperSize: PaperSize): DefaultLayout {
  function measureLayout(orientation: Orientation): DefaultLayout {
    const { body } = layOutPage(orientPaper(paperSize, orientation), DEFAULT_BANDS);
    return { orientation, cellSizeMm: fitMaze(bounds, body).scale };
  }

  const portrait = measureLayout('portrait');
  const landscape = measureLayout('landscape');
  return landscape.cellSizeMm > portrait.cellSizeMm ? landscape : portrait;
}
