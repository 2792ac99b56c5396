import sanitizeFileName from 'sanitize-filename';

const FALLBACK_BASE_NAME = 'Mazelet';

/** A file name has at most 255 bytes. This many 4-byte characters leave room for the ending. */
const MAX_BASE_NAME_LENGTH = 56;

/** Returns a name such as `Heart.pdf` or, with a `suffix`, `Heart - Solution.png`. */
export function buildFileName(projectName: string, extension: string, suffix?: string): string {
  const shortName = [...projectName].slice(0, MAX_BASE_NAME_LENGTH).join('');
  // A leading dot would hide the file.
  const visibleName = shortName.replace(/^[.\s]+/, '');
  const baseName = sanitizeFileName(visibleName, { replacement: '_' }) || FALLBACK_BASE_NAME;
  return `${suffix === undefined ? baseName : `${baseName} - ${suffix}`}.${extension}`;
}
