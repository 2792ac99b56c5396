import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Soft hyphen, zero-width space, direction marks and byte order mark: pasted text can hold them. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Composes accents, removes invisible characters and leaves single spaces between words only. */
export function normalizeName(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Splits `text` into the characters that a reader sees. Hermes has no `Intl.Segmenter`. */
export function splitCharacters(text: string): string[] {
  return [...splitGraphemes(text)];
}
