import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { detect } from 'jschardet';
import { createDocumentError } from './converter';

const UNICODE_ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'];
/** With the Windows code pages of the app's languages. More candidates would make short files ambiguous. */
const TEXT_ENCODINGS = [...UNICODE_ENCODINGS, 'cp1252', 'cp1251', 'cp1254', 'cp932', 'cp949', 'gb18030'];

/** The Encoding Standard's labels for the names that only the detector uses. */
const STANDARD_LABELS: Record<string, string | undefined> = {
  'UTF-8-SIG': 'utf-8',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  CP932: 'shift_jis',
  CP949: 'euc-kr',
};

function detectEncoding(bytes: Uint8Array): string {
  const { encoding } = detect(bytes, { detectEncodings: TEXT_ENCODINGS });
  if (!encoding) throw createDocumentError('it contains binary data instead of text');
  return STANDARD_LABELS[encoding] ?? encoding;
}

export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detectEncoding(bytes));
}

/** The encoding that a web page declares takes precedence over the detected one. */
export function decodeMarkup(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, getEncoding(bytes, { defaultEncoding: detectEncoding(bytes) }));
}
