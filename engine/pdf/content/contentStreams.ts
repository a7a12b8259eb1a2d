import { PDFStream, type PDFDict } from 'pdf-lib';
import { IDENTITY_MATRIX, type Matrix } from '@/domain/geometry';
import { getDictionary, getElements, getNumbers } from '@/engine/pdf/objects';
import { decodeStream } from '@/engine/pdf/streams';
import { joinContentParts } from './joinContentParts';

export function listPageStreams(page: PDFDict): PDFStream[] {
  return getElements(page, 'Contents').filter((element) => element instanceof PDFStream);
}

export function listStreamValues(dictionary: PDFDict | undefined): PDFStream[] {
  const values = dictionary?.values().map((value) => dictionary.context.lookup(value)) ?? [];
  return values.filter((value) => value instanceof PDFStream);
}

/** Returns the appearance of an annotation in every state. */
export function listAppearanceStreams(annotation: PDFDict): PDFStream[] {
  const appearances = getDictionary(annotation, 'AP');
  if (!appearances) return [];
  return [appearances, ...['N', 'R', 'D'].map((key) => getDictionary(appearances, key))].flatMap(listStreamValues);
}

/** Decodes and joins the streams of one page. Throws on corrupt data and past MAX_EXPANDED_BYTES. */
export function decodeContent(streams: PDFStream[]): Uint8Array {
  return joinContentParts(streams, decodeStream);
}

export function getMatrix(dictionary: PDFDict, key = 'Matrix'): Matrix {
  const numbers = getNumbers(dictionary, key);
  return numbers?.length === IDENTITY_MATRIX.length ? toMatrix(numbers) : IDENTITY_MATRIX;
}

export function toMatrix(numbers: readonly number[]): Matrix {
  return [numbers[0], numbers[1], numbers[2], numbers[3], numbers[4], numbers[5]];
}
