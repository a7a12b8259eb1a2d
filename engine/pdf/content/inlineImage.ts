import { createDamageError } from '@/engine/pdf/errors';
import { isWhitespace } from '@/engine/pdf/syntax/Lexer';
import { decodeLatin1, findAscii, hasAsciiAt } from '@/engine/runtime/bytes';

const END_OPERATOR = 'EI';
const LOOKAHEAD_LENGTH = 16;
/** Whitespace, then content syntax up to the end of the lookahead or the start of a string. */
const FOLLOWING_CONTENT_PATTERN = /^(?:[\t\n\f\r ][\t\n\f\r -~]*(?:$|\()|$)/;
/** Some producers write no whitespace before `EI`. The `Q` that nearly always follows identifies it. */
const RESTORE_PATTERN = /^\s*(?:Q\s|Q?$)/;
const COMPONENT_COUNTS = new Map([
  ['/G', 1],
  ['/DeviceGray', 1],
  ['/RGB', 3],
  ['/DeviceRGB', 3],
  ['/CMYK', 4],
  ['/DeviceCMYK', 4],
]);
const TEXT_FILTER_TERMINATORS = new Map([
  ['/A85', '~>'],
  ['/ASCII85Decode', '~>'],
  ['/AHx', '>'],
  ['/ASCIIHexDecode', '>'],
]);

/** Returns the value of an entry, or the first element if the value is an array. */
function findValue(entryTokens: string[], ...keys: string[]): string {
  const keyIndex = entryTokens.findIndex((token) => keys.includes(token));
  if (keyIndex < 0) return '';
  return entryTokens[keyIndex + (entryTokens[keyIndex + 1] === '[' ? 2 : 1)] ?? '';
}

/** Returns an offset that the image data is known to reach. */
function findMinDataEnd(bytes: Uint8Array, dataStart: number, entryTokens: string[]): number {
  const filter = findValue(entryTokens, '/F', '/Filter');
  const terminator = TEXT_FILTER_TERMINATORS.get(filter);
  if (terminator) return Math.max(dataStart, findAscii(bytes, terminator, dataStart) + terminator.length);
  if (filter) return dataStart;
  const width = Number(findValue(entryTokens, '/W', '/Width'));
  const height = Number(findValue(entryTokens, '/H', '/Height'));
  const bitsPerComponent = Number(findValue(entryTokens, '/BPC', '/BitsPerComponent')) || 1;
  const componentCount = COMPONENT_COUNTS.get(findValue(entryTokens, '/CS', '/ColorSpace')) ?? 1;
  const dataLength = Math.ceil((width * bitsPerComponent * componentCount) / 8) * height;
  return dataStart + (dataLength > 0 ? Math.floor(dataLength) : 0);
}

/** Returns the offset after the `EI` of the image whose `ID` ends at `position`. Its data may contain those letters. */
export function findInlineImageEnd(bytes: Uint8Array, position: number, entryTokens: string[]): number {
  const minDataEnd = findMinDataEnd(bytes, position + 1, entryTokens);
  for (let offset = minDataEnd; offset < bytes.length; offset++) {
    if (!hasAsciiAt(bytes, END_OPERATOR, offset)) continue;
    const end = offset + END_OPERATOR.length;
    const lookahead = decodeLatin1(bytes.subarray(end, end + LOOKAHEAD_LENGTH));
    const isDelimited = offset === minDataEnd || isWhitespace(bytes[offset - 1]) || RESTORE_PATTERN.test(lookahead);
    if (isDelimited && FOLLOWING_CONTENT_PATTERN.test(lookahead)) return end;
  }
  throw createDamageError(`the inline image at offset ${position} has no end`);
}
