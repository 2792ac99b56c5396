import { MAX_PROJECT_NAME_LENGTH } from '@config/limits';

/** Counts code points, so that an emoji is not two characters. */
function countCharacters(text: string): number {
  return [...text].length;
}

export function findNameError(name: string): 'empty' | 'tooLong' | null {
  const characterCount = countCharacters(name.trim());
  if (characterCount === 0) return 'empty';
  return characterCount > MAX_PROJECT_NAME_LENGTH ? 'tooLong' : null;
}

/** Returns the first of `formatName(1)`, `formatName(2)`, ... that is not in `usedNames`. */
export function findUnusedName(
  usedNames: string[],
  formatName: (ordinal: number) => string
): string {
  const usedNameSet = new Set(usedNames);
  let ordinal = 1;
  while (usedNameSet.has(formatName(ordinal))) ordinal++;
  return formatName(ordinal);
}

/** Returns an unused name for a copy of `name`, shortening `name` so that the result is valid. */
export function findCopyName(usedNames: string[], name: string, copyLabel: string): string {
  return findUnusedName(usedNames, ordinal => {
    const suffix = ordinal === 1 ? ` (${copyLabel})` : ` (${copyLabel} ${ordinal})`;
    const characters = [...name].slice(0, MAX_PROJECT_NAME_LENGTH - countCharacters(suffix));
    return characters.join('').trimEnd() + suffix;
  });
}
