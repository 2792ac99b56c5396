// Reading a global for every pixel is slow in Jest's sandbox.
const { atan2, cos, hypot, max, sin } = Math;

/** A set of points in pixel coordinates, given as its membership test. */
export type Figure = (x: number, y: number) => boolean;

export function createDisc(centerX: number, centerY: number, radius: number): Figure {
  return (x, y) => hypot(x - centerX, y - centerY) <= radius;
}

export function createRectangle(left: number, top: number, right: number, bottom: number): Figure {
  return (x, y) => x >= left && x < right && y >= top && y < bottom;
}

/** A flower with five petals that reach `radius`. */
export function createFlower(centerX: number, centerY: number, radius: number): Figure {
  return (x, y) => {
    const angle = atan2(y - centerY, x - centerX);
    return hypot(x - centerX, y - centerY) <= radius * (0.78 + 0.22 * cos(5 * angle));
  };
}

export function createRoundedSquare(side: number, cornerRadius: number): Figure {
  const getOverhang = (coordinate: number): number =>
    max(0, cornerRadius - coordinate, coordinate - (side - cornerRadius));
  return (x, y) => hypot(getOverhang(x), getOverhang(y)) <= cornerRadius;
}

export function uniteFigures(...figures: Figure[]): Figure {
  return (x, y) => figures.some(figure => figure(x, y));
}

export function intersectFigures(a: Figure, b: Figure): Figure {
  return (x, y) => a(x, y) && b(x, y);
}

export function subtractFigure(a: Figure, b: Figure): Figure {
  return (x, y) => a(x, y) && !b(x, y);
}

/** The band of `width` pixels just inside the edge of `figure`. */
export function outlineFigure(figure: Figure, width: number): Figure {
  return subtractFigure(
    figure,
    (x, y) =>
      figure(x - width, y) && figure(x + width, y) && figure(x, y - width) && figure(x, y + width)
  );
}

/** Turns `figure` by `angle` radians about the centre of a 256-pixel image. */
export function rotateFigure(figure: Figure, angle: number): Figure {
  const [cosine, sine] = [cos(angle), sin(angle)];
  return (x, y) =>
    figure(
      128 + (x - 128) * cosine + (y - 128) * sine,
      128 - (x - 128) * sine + (y - 128) * cosine
    );
}
