import { INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';
import { buildCellMask } from '@domain/shape/buildCellMask';
import { downsampleMask } from '@rendering/thumbnail/downsampleMask';
import { drawMazeThumbnail } from '@rendering/thumbnail/drawMazeThumbnail';
import { drawShapeThumbnail } from '@rendering/thumbnail/drawShapeThumbnail';
import { serializeThumbnail } from '@rendering/thumbnail/serializeThumbnail';
import { buildProject } from '@tests/support/buildProject';

import { parseMask } from '../../domain/maze/support/cellMasks';

function drawHeart(changes) {
  const settings = { ...INITIAL_MAZE_SETTINGS, ...changes };
  return drawMazeThumbnail(buildCellMask(buildProject(), settings.cellSize), settings, 7);
}

describe('downsampleMask', () => {
  it('keeps a corridor that is one cell wide', () => {
    const source = parseMask(['......', '######', '.....#', '.....#']);

    expect(downsampleMask(source, 0.5)).toEqual(parseMask(['###', '..#']));
  });
});

describe('serializeThumbnail', () => {
  it('centres the content in a square', () => {
    const svg = serializeThumbnail([], { x: 10, y: 10, w: 10, h: 4 }, '#FFFFFF');

    expect(svg).toContain('viewBox="9 6 12 12"');
  });
});

describe('drawMazeThumbnail', () => {
  it('uses the wall and background colours', () => {
    const svg = drawHeart({
      wallColor: '#BE185D',
      background: 'color',
      backgroundColor: '#FEF9C3',
    });

    expect(svg).toMatch(/fill="#FEF9C3".*stroke="#BE185D"/);
  });

  it('keeps the densest maze under 20 kB', () => {
    expect(drawHeart({ cellSize: 4 }).length).toBeLessThan(20_000);
  });

  it('ignores the dragged markers of a dense maze, whose cells it does not have', () => {
    const markers = { start: { col: 125, row: 125 }, goal: { col: 125, row: 200 } };

    expect(drawHeart({ cellSize: 4, ...markers })).toBe(drawHeart({ cellSize: 4 }));
  });
});

describe('drawShapeThumbnail', () => {
  it('draws only the lines of a drawing that encloses nothing', () => {
    const paths = { keptPath: '', droppedPath: '', linePath: 'M1 2L3 4' };

    const svg = drawShapeThumbnail(paths, { paper: '#FFF', line: '#000', keptTint: '#F00' });

    expect(svg).toContain('<path d="M1 2L3 4" fill="none" stroke="#000"');
    expect(svg).not.toContain('#F00');
  });
});
