import { decode } from 'iconv-lite/web';
import { detect } from 'jschardet';
import { createDocumentError } from './converter';

const UNICODE_ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'];
/** The Windows code pages of the app's languages. More candidates would make short files ambiguous. */
const TEXT_ENCODINGS = [...UNICODE_ENCODINGS, 'cp1252', 'cp1251', 'cp1254', 'cp932', 'cp949', 'gb18030'];

/** A web page names its encoding, and the detector follows that declaration. */
export const WEB_ENCODINGS = [
  ...TEXT_ENCODINGS,
  ...['cp1250', 'cp1253', 'cp1255', 'cp1256', 'iso-8859-2', 'iso-8859-15', 'koi8-r', 'euc-jp', 'euc-kr', 'big5'],
];

export function decodeText(bytes: Uint8Array, detectEncodings = TEXT_ENCODINGS): string {
  const { encoding } = detect(bytes, { detectEncodings });
  if (!encoding) throw createDocumentError('it contains binary data instead of text');
  return decode(bytes, encoding);
}
