/** Splits wall path data into unit edges: "h3,4" starts at the corner (3, 4) and runs right. */
export function parseWallData(pathData: string): string[] {
  return [...pathData.matchAll(/M(\d+) (\d+)([hv])(\d+)/g)].flatMap(([, x, y, direction, length]) =>
    Array.from({ length: Number(length) }, (_, step) =>
      direction === 'h' ? `h${Number(x) + step},${y}` : `v${x},${Number(y) + step}`
    )
  );
}
