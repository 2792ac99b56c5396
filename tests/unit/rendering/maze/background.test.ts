import { INITIAL_MAZE_SETTINGS } from '@domain/project/createProject';
import { getPhotoFrame, hasLowContrast } from '@rendering/maze/background';

describe('hasLowContrast', () => {
  it('is true for yellow walls on white', () => {
    expect(hasLowContrast({ ...INITIAL_MAZE_SETTINGS, wallColor: '#FDE047' })).toBe(true);
  });

  it('is true for dark walls on a dark background colour', () => {
    const settings = { ...INITIAL_MAZE_SETTINGS, background: 'color', backgroundColor: '#111111' };

    expect(hasLowContrast(settings)).toBe(true);
  });

  it('ignores a background colour that is not in use', () => {
    expect(hasLowContrast({ ...INITIAL_MAZE_SETTINGS, backgroundColor: '#111111' })).toBe(false);
  });
});

describe('getPhotoFrame', () => {
  it('covers the whole canvas when the cell size does not divide it', () => {
    expect(getPhotoFrame(32)).toEqual({ x: 0, y: 0, w: 31.25, h: 31.25 });
  });
});
