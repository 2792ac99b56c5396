import { labelComponents } from '@domain/geometry/components';
import { countSamplingDefects } from '@domain/lettering/countSamplingDefects';
import { BLANK_DRAWING } from '@domain/project/drawing';
import { fillStrokes } from '@domain/shape/fillStrokes';
import { findShapeHint } from '@domain/shape/findShapeHint';
import { layOutCells } from '@domain/shape/layOutCells';
import { buildStarterShapeStrokes, STARTER_SHAPE_IDS } from '@domain/starterShapes/starterShapes';

const { cellSize } = BLANK_DRAWING;

describe.each(STARTER_SHAPE_IDS)('the %s', id => {
  const strokes = buildStarterShapeStrokes(id);
  const fill = fillStrokes(strokes);

  it('is ready for a maze as inserted', () => {
    const layout = layOutCells(fill, BLANK_DRAWING, cellSize);

    expect(findShapeHint({ strokes, area: BLANK_DRAWING, fill, layout, cellSize })).toEqual({
      kind: 'ready',
    });
  });

  it('is one component', () => {
    expect(labelComponents(fill.inside, 4).areas).toHaveLength(1);
  });

  it('keeps its parts and holes at the default cell size', () => {
    expect(countSamplingDefects(strokes, cellSize)).toBe(0);
  });
});
