import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';

const BLOCK_PATTERN = /\b\d+ beginbf(char|range)([<>[\]\sa-f\d]*?)endbf\1 ?/gi;
const CHARACTER_ENTRY_PATTERN = /<(\w+)>()<\w*>/g;
const RANGE_ENTRY_PATTERN = /<(\w+)><(\w+)>(?:<\w*>|\[(?:<\w*>)*\])/g;
/** PDFium looks the space up in reverse, even where none is shown, and finds word breaks by its width. */
const SPACE_DESTINATION = '<0020>';

function filterBlock(block: string, kind: string, body: string, isShown: Uint8Array): string {
  const compactBody = body.replace(/\s/g, '');
  const entries = [...compactBody.matchAll(kind === 'char' ? CHARACTER_ENTRY_PATTERN : RANGE_ENTRY_PATTERN)];
  if (entries.map(([text]) => text).join('') !== compactBody) return block;
  const usedEntries = entries.filter(
    ([text, firstCode, lastCode]) =>
      text.endsWith(SPACE_DESTINATION) ||
      isShown.subarray(parseInt(firstCode, 16), parseInt(lastCode || firstCode, 16) + 1).includes(1),
  );
  if (usedEntries.length === 0) return '';
  return `${usedEntries.length} beginbf${kind}\n${usedEntries.map(([text]) => text).join('\n')}\nendbf${kind}\n`;
}

/** Returns a /ToUnicode CMap without its comments and without the entries that cover none of `shownCodes`. */
export function subsetToUnicode(bytes: Uint8Array, shownCodes: number[]): Uint8Array {
  const isShown = new Uint8Array(0x10000);
  shownCodes.forEach((code) => (isShown[code] = 1));
  const text = decodeLatin1(bytes)
    .replace(/^%.*/gm, '')
    .replace(BLOCK_PATTERN, (block, kind: string, body: string) => filterBlock(block, kind, body, isShown));
  // poppler ignores a CMap without entries, and then extracts the codes themselves as text.
  if (!text.includes('beginbf')) return bytes;
  return encodeLatin1(text.replace(/[\r\n]+/g, '\n').trimStart());
}
