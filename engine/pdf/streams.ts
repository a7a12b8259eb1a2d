import { PDFDict, PDFName, PDFRawStream, decodePDFRawStream, type PDFContext, type PDFStream } from 'pdf-lib';
import { decodeFlate, encodeFlate } from '@/engine/codecs/flate';
import { reversePredictor } from '@/engine/codecs/predictorDecoder';
import { getElements, getNameText, getNumber } from './objects';

export interface StreamFilter {
  name: string;
  parameters: PDFDict | undefined;
}

const FILTER_ABBREVIATIONS = new Map([
  ['A85', 'ASCII85Decode'],
  ['AHx', 'ASCIIHexDecode'],
  ['CCF', 'CCITTFaxDecode'],
  ['DCT', 'DCTDecode'],
  ['Fl', 'FlateDecode'],
  ['LZW', 'LZWDecode'],
  ['RL', 'RunLengthDecode'],
]);

/** Returns the filters in decoding order. /Crypt is left out, because loading decrypts every stream. */
export function getFilters(stream: PDFStream): StreamFilter[] {
  const parameterList = getElements(stream.dict, 'DecodeParms');
  return getElements(stream.dict, 'Filter')
    .map((filter, index) => {
      const name = filter instanceof PDFName ? getNameText(filter) : filter.toString();
      const parameters = parameterList[index];
      return {
        name: FILTER_ABBREVIATIONS.get(name) ?? name,
        parameters: parameters instanceof PDFDict ? parameters : undefined,
      };
    })
    .filter(({ name }) => name !== 'Crypt');
}

function decodeFilter(bytes: Uint8Array, { name, parameters }: StreamFilter, context: PDFContext): Uint8Array {
  const decoded =
    name === 'FlateDecode'
      ? decodeFlate(bytes)
      : decodePDFRawStream(context.stream(bytes, { Filter: name, DecodeParms: parameters })).decode();
  if (name !== 'FlateDecode' && name !== 'LZWDecode') return decoded;
  return reversePredictor(decoded, {
    predictor: getNumber(parameters, 'Predictor') ?? 1,
    colors: getNumber(parameters, 'Colors') ?? 1,
    bitsPerComponent: getNumber(parameters, 'BitsPerComponent') ?? 8,
    columns: getNumber(parameters, 'Columns') ?? 1,
  });
}

/** Throws on corrupt data and on an image filter, such as DCTDecode: pass the `filters` before it to stop there. */
export function decodeStream(stream: PDFStream, filters = getFilters(stream)): Uint8Array {
  return filters.reduce((bytes, filter) => decodeFilter(bytes, filter, stream.dict.context), stream.getContents());
}

/** Returns a Flate stream of `bytes` with the entries of `dictionary`, other than those about its encoding. */
export function createFlateStream(dictionary: PDFDict, bytes: Uint8Array, level?: number): PDFRawStream {
  const stream = PDFRawStream.of(dictionary.clone(), encodeFlate(bytes, level));
  stream.dict.set(PDFName.of('Filter'), PDFName.FlateDecode);
  stream.dict.delete(PDFName.of('DecodeParms'));
  return stream;
}
