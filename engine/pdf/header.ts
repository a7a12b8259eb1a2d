import { SlimleafError } from '@/domain/errors';
import { decodeLatin1 } from '@/engine/runtime/bytes';

export interface PdfHeader {
  /** Every offset in the file counts from here. */
  offset: number;
  version: string;
}

const HEADER_SEARCH_LENGTH = 1024;
const DEFAULT_VERSION = '1.4';

export function readHeader(bytes: Uint8Array): PdfHeader {
  const match = /%PDF-(\d\.\d)?/.exec(decodeLatin1(bytes.subarray(0, HEADER_SEARCH_LENGTH)));
  if (!match)
    throw new SlimleafError('notPdf', `not a PDF: no %PDF- header in the first ${HEADER_SEARCH_LENGTH} bytes`);
  return { offset: match.index, version: match[1] ?? DEFAULT_VERSION };
}
