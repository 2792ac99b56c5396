import type { Point, Rect } from '@domain/geometry/types';

const STAR_VERTEX_COUNT = 10;
const STAR_INNER_RADIUS_RATIO = 0.5;

function formatNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

export function buildPolylineData(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${formatNumber(x)} ${formatNumber(y)}`).join('L')}`;
}

export function buildRectData({ x, y, w, h }: Rect): string {
  'worklet';
  return `M${x} ${y}h${w}v${h}h${-w}z`;
}

export function buildCircleData(center: Point, radius: number): string {
  const arc = `A${formatNumber(radius)} ${formatNumber(radius)} 0 1 0`;
  const left = `${formatNumber(center.x - radius)} ${formatNumber(center.y)}`;
  const right = `${formatNumber(center.x + radius)} ${formatNumber(center.y)}`;
  return `M${left}${arc} ${right}${arc} ${left}z`;
}

/** A five-pointed star whose tips are `radius` from `center`. */
export function buildStarData(center: Point, radius: number): string {
  const vertices = Array.from({ length: STAR_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / STAR_VERTEX_COUNT;
    const distance = index % 2 === 0 ? radius : radius * STAR_INNER_RADIUS_RATIO;
    return { x: center.x + distance * Math.sin(angle), y: center.y - distance * Math.cos(angle) };
  });
  return `${buildPolylineData(vertices)}z`;
}

/** Splits `d`, whose moves are absolute, into parts of at most `subpathCount` subpaths. */
export function splitPathData(d: string, subpathCount: number): string[] {
  return d.match(new RegExp(`(?:M[^M]*){1,${subpathCount}}`, 'g')) ?? [];
}
