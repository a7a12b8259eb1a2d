import { PDFName, PDFRawStream, type PDFDict, type PDFStream } from 'pdf-lib';
import { decodeStream, getFilters } from '@/engine/pdf/streams';
import type { StoredData } from './structureTasks';

/** Returns undefined for corrupt data and for a filter that the engine does not decode. */
export function tryDecodeStream(stream: PDFStream): Uint8Array | undefined {
  try {
    return decodeStream(stream);
  } catch {
    return undefined;
  }
}

/** Copies a stream's data for a task. Plain Flate data is left for the worker to decode. */
export function getStoredData(stream: PDFStream): StoredData {
  const filters = getFilters(stream);
  const isDeflated = filters.length === 1 && filters[0].name === 'FlateDecode' && !filters[0].parameters;
  const bytes = isDeflated ? stream.getContents() : tryDecodeStream(stream);
  return { bytes: bytes && new Uint8Array(bytes), isDeflated };
}

/** Like `createFlateStream`, for data that a task has already deflated. The stream takes over `dictionary`. */
export function createDeflatedStream(dictionary: PDFDict, deflatedBytes: Uint8Array): PDFRawStream {
  dictionary.set(PDFName.of('Filter'), PDFName.FlateDecode);
  dictionary.delete(PDFName.of('DecodeParms'));
  return PDFRawStream.of(dictionary, deflatedBytes);
}
