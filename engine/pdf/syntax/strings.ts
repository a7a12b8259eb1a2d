import { PDFHexString, PDFString } from 'pdf-lib';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';

const ESCAPE_PATTERN = /\\([0-7]{1,3}|\r\n|[^])/g;
const ESCAPED_CHARACTERS: Record<string, string> = {
  n: '\n',
  r: '\r',
  t: '\t',
  b: '\b',
  f: '\f',
  '\n': '',
  '\r': '',
  '\r\n': '',
};

/** `text` is what stands between the parentheses. */
export function decodeLiteralString(text: string): Uint8Array {
  return encodeLatin1(
    text.replace(ESCAPE_PATTERN, (_, escape: string) =>
      /^[0-7]/.test(escape) ? String.fromCharCode(parseInt(escape, 8)) : (ESCAPED_CHARACTERS[escape] ?? escape),
    ),
  );
}

/** `text` is what stands between the angle brackets. A missing last digit is 0. */
export function decodeHexString(text: string): Uint8Array {
  const digits = text.replace(/[^0-9a-f]/gi, '');
  return PDFHexString.of(digits).asBytes();
}

/** Unlike pdf-lib's `asBytes`, accepts whitespace in a hex string and an escaped CRLF in a literal one. */
export function getStringBytes(string: PDFString | PDFHexString): Uint8Array {
  return string instanceof PDFString ? decodeLiteralString(string.asString()) : decodeHexString(string.asString());
}

export function createByteString(bytes: Uint8Array): PDFString {
  return PDFString.of(
    decodeLatin1(bytes)
      .replace(/[\\()]/g, '\\$&')
      .replace(/\r/g, '\\r'),
  );
}

/** Use this for any user text: `PDFString.of` escapes nothing. */
export function createTextString(text: string): PDFString | PDFHexString {
  return /^[ -~]*$/.test(text) ? createByteString(encodeLatin1(text)) : PDFHexString.fromText(text);
}
