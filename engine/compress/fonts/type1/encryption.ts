// The obfuscation of Type 1 fonts (Adobe Type 1 Font Format, chapter 7).
import { createView, getRange } from '@/engine/fonts/binary';
import { concatBytes, decodeLatin1 } from '@/engine/runtime/bytes';

export const CHARSTRING_KEY = 4330;
const EEXEC_KEY = 55665;
const KEY_MULTIPLIER = 52845;
const KEY_INCREMENT = 22719;
export const DEFAULT_PREFIX_LENGTH = 4;
const SEGMENT_MARKER = 0x80;
const END_SEGMENT_TYPE = 3;
const SEGMENT_HEADER_LENGTH = 6;

function decryptBytes(bytes: Uint8Array, initialKey: number): void {
  for (let index = 0, key = initialKey; index < bytes.length; index++) {
    const cipherByte = bytes[index];
    bytes[index] = cipherByte ^ (key >> 8);
    key = (Math.imul(cipherByte + key, KEY_MULTIPLIER) + KEY_INCREMENT) & 0xffff;
  }
}

/** Returns the plaintext without its `prefixLength` leading random bytes. */
export function decryptInPlace(bytes: Uint8Array, initialKey: number, prefixLength: number): Uint8Array {
  decryptBytes(bytes, initialKey);
  return bytes.subarray(prefixLength);
}

/** Some producers embed a .pfb file as it is. */
function removeSegmentHeaders(bytes: Uint8Array): Uint8Array {
  const segments: Uint8Array[] = [];
  for (let offset = 0; bytes[offset] === SEGMENT_MARKER && bytes[offset + 1] !== END_SEGMENT_TYPE;) {
    const start = offset + SEGMENT_HEADER_LENGTH;
    offset = start + createView(bytes).getUint32(offset + 2, true);
    segments.push(getRange(bytes, start, offset));
  }
  return segments.length > 0 ? concatBytes(segments) : bytes;
}

/** Returns the clear text of a Type 1 program and its decrypted private part. */
export function decryptProgram(program: Uint8Array): { clearText: string; privateBytes: Uint8Array } {
  const bytes = removeSegmentHeaders(program);
  const text = decodeLatin1(bytes);
  const match = /currentfile\s+eexec[ \t\r\n]+/.exec(text);
  if (!text.startsWith('%!') || !match) throw new Error('the font is not an encrypted Type 1 program');
  const start = match.index + match[0].length;
  const isHexadecimal = /^[0-9a-f]{4}/i.test(text.slice(start));
  const ciphertext = isHexadecimal
    ? Uint8Array.from(text.slice(start).replace(/\s/g, '').match(/../g) ?? [], (digits) => parseInt(digits, 16))
    : bytes.slice(start);
  return {
    clearText: text.slice(0, start),
    privateBytes: decryptInPlace(ciphertext, EEXEC_KEY, DEFAULT_PREFIX_LENGTH),
  };
}
