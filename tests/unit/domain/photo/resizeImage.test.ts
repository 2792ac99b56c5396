import { resizeImage } from '@domain/photo/resizeImage';

function createGreyImage(width: number, levels: number[]) {
  const data = Uint8ClampedArray.from(levels.flatMap(level => [level, level, level, 255]));
  return { width, height: levels.length / width, data };
}

describe('resizeImage', () => {
  it('averages the covered pixels when it reduces', () => {
    const image = createGreyImage(4, [0, 20, 100, 100, 40, 60, 200, 200]);
    expect(resizeImage(image, 2)).toEqual(createGreyImage(2, [30, 150]));
  });

  it('repeats the nearest pixel when it enlarges', () => {
    expect(resizeImage(createGreyImage(2, [10, 90]), 4)).toEqual(
      createGreyImage(4, [10, 10, 90, 90, 10, 10, 90, 90])
    );
  });
});
