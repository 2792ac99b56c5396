import type { SvgPath } from './SvgPath';

function toAttributeName(propertyName: string): string {
  return propertyName.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
}

/** Returns `<path>` elements. Values are not escaped: they are numbers, path data and hex colours. */
export function serializePaths(paths: SvgPath[]): string {
  return paths
    .map(path => {
      const attributes = Object.entries(path).map(
        ([name, value]) => `${toAttributeName(name)}="${value}"`
      );
      return `<path ${attributes.join(' ')}/>`;
    })
    .join('');
}
