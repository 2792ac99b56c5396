/** One styled path. Screens render it with react-native-svg; pages and thumbnails serialize it. */
export type SvgPath = {
  d: string;
  fill: string;
  fillOpacity?: number;
  fillRule?: 'evenodd';
  stroke?: string;
  strokeOpacity?: number;
  strokeWidth?: number;
  strokeLinecap?: 'round' | 'square';
  strokeLinejoin?: 'round';
  strokeDasharray?: string;
};

export function strokePath(d: string, color: string, width: number): SvgPath {
  return {
    d,
    fill: 'none',
    stroke: color,
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}
