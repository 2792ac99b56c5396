import { MAX_TYPED_NAME_LENGTH } from '@config/limits';

import { hasLetter } from './letterOutline';
import { splitCharacters } from './nameText';
import type { Font } from './parseFont';

export type NameCheck =
  | { kind: 'empty' }
  | { kind: 'tooLong' }
  /** `characters` lists each character that the font lacks once, in order of appearance. */
  | { kind: 'missingCharacters'; characters: string[] }
  | { kind: 'valid' };

/** Says whether the normalized `name` can be lettered, or why not. */
export function checkName(font: Font, name: string): NameCheck {
  const characters = splitCharacters(name);
  if (characters.length === 0) return { kind: 'empty' };
  if (characters.length > MAX_TYPED_NAME_LENGTH) return { kind: 'tooLong' };

  const missing = [...new Set(characters)].filter(
    character => character !== ' ' && !hasLetter(font, character)
  );
  return missing.length > 0
    ? { kind: 'missingCharacters', characters: missing }
    : { kind: 'valid' };
}
