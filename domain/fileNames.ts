/** Leaves room for a counter and an extension within the 255 bytes that file systems allow. */
const MAX_STEM_BYTES = 200;
const DEFAULT_STEM = 'Document';
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|]/g;

export interface FileNameParts {
  stem: string;
  /** Lower case, without the dot. Empty when the name has none. */
  extension: string;
}

export function splitFileName(fileName: string): FileNameParts {
  const match = /^(.+)\.([a-z0-9]{1,8})$/i.exec(fileName);
  return match ? { stem: match[1], extension: match[2].toLowerCase() } : { stem: fileName, extension: '' };
}

export function hasReservedCharacters(text: string): boolean {
  return text.search(RESERVED_CHARACTERS) >= 0;
}

/** Turns a user's text into one path component that every supported file system accepts. */
export function sanitizeFileStem(text: string): string {
  const characters = Array.from(text.replace(RESERVED_CHARACTERS, '_')).slice(0, MAX_STEM_BYTES);
  while (new TextEncoder().encode(characters.join('')).length > MAX_STEM_BYTES) characters.pop();
  return characters.join('').replace(/^[.\s]+|[.\s]+$/g, '') || DEFAULT_STEM;
}

/** Returns `stem` for `copyNumber` 1, then "stem (2)", "stem (3)" and so on. */
export function getNumberedStem(stem: string, copyNumber: number): string {
  return copyNumber === 1 ? stem : `${stem} (${copyNumber})`;
}

/** Compares without regard to letter case or Unicode normalization, as Apple's and Windows file systems do. */
export function findUnusedStem(stem: string, usedStems: string[]): string {
  const toKey = (text: string): string => text.normalize('NFC').toLowerCase();
  const usedKeys = new Set(usedStems.map(toKey));
  let copyNumber = 1;
  while (usedKeys.has(toKey(getNumberedStem(stem, copyNumber)))) copyNumber++;
  return getNumberedStem(stem, copyNumber);
}

export function findUnusedFileName(fileName: string, usedFileNames: string[]): string {
  const { stem, extension } = splitFileName(fileName);
  const usedParts = usedFileNames.map(splitFileName).filter((parts) => parts.extension === extension);
  const usedStems = usedParts.map((parts) => parts.stem);
  return findUnusedStem(stem, usedStems) + fileName.slice(stem.length);
}
