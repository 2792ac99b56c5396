import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { mazeColors } from '@rendering/maze/mazeColors';
import { drawPlayerLine, getPlayerLineColor } from '@rendering/play/drawPlayerLine';
import { parseRoute } from '@tests/unit/domain/play/support/routes';

extend([a11yPlugin]);

const COLOR = mazeColors.playerLine;
const PATH = parseRoute('RRD');
const LONG_PATH = parseRoute('R'.repeat(500));

describe('drawPlayerLine', () => {
  it('runs through the cell centres', () => {
    const line = drawPlayerLine(PATH, [], COLOR, 30).find(({ stroke }) => stroke === COLOR);
    expect(line?.d).toBe('M0.5 0.5H2.5V1.5');
  });

  it('splits a long line into sections that share their end cells', () => {
    const lines = drawPlayerLine(LONG_PATH, [], COLOR, 30).filter(({ stroke }) => stroke === COLOR);
    expect(lines.map(({ d }) => d)).toEqual(['M0.5 0.5H400.5', 'M400.5 0.5H500.5']);
  });

  it('draws no casing over an earlier section', () => {
    const strokes = drawPlayerLine(LONG_PATH, [], COLOR, 30).map(({ stroke }) => stroke);
    expect(strokes.slice(0, 4)).toEqual([mazeColors.casing, mazeColors.casing, COLOR, COLOR]);
  });

  it('draws the detour in the colour of the solution', () => {
    const paths = drawPlayerLine(PATH, PATH.slice(2), COLOR, 30);
    expect(paths.find(({ stroke }) => stroke === mazeColors.solution)?.d).toBe('M2.5 0.5V1.5');
  });
});

describe('getPlayerLineColor', () => {
  it.each(['#FFFFFF', '#EDE9FE', '#000000', '#1E1B4B', '#4C1D95'])(
    'has a contrast of 3 on %s',
    background => {
      expect(colord(getPlayerLineColor(background)).contrast(background)).toBeGreaterThanOrEqual(3);
    }
  );
});
