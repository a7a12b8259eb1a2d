// Reads a document's interactive parts with PDFium and pdf-lib's parser, neither of which the engine edits with.
import { PDFDocument, PDFRawStream, PDFTextField, decodePDFRawStream } from 'pdf-lib';
import { getHeap, withMemory, type Pdfium } from '@/engine/pdfium/pdfium';
import type { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import { inspectWithPdfium } from './pdfInspection';

const TEXT_BUFFER_BYTES = 512;

function readText(pdfium: Pdfium, fillBuffer: (pointer: number, byteLength: number) => number) {
  return withMemory(pdfium, TEXT_BUFFER_BYTES, (pointer) => {
    const end = pointer + fillBuffer(pointer, TEXT_BUFFER_BYTES);
    return new TextDecoder('utf-16le').decode(getHeap(pdfium).subarray(pointer, end)).replace(/\0$/, '');
  });
}

function mapPages<Result>(
  bytes: Uint8Array,
  readPage: (document: PdfiumDocument, page: number, pageIndex: number) => Result,
) {
  return inspectWithPdfium(bytes, undefined, (document) =>
    Array.from({ length: document.pageCount }, (_, pageIndex) =>
      document.withPage(pageIndex, (page) => readPage(document, page, pageIndex)),
    ),
  );
}

/** Returns each bookmark's title and the index of the page that it opens, parents before their children. */
export function readBookmarks(bytes: Uint8Array) {
  return inspectWithPdfium(bytes, undefined, ({ pdfium, handle }) => {
    const readSiblings = (item: number): [string, number][] => {
      if (!item) return [];
      const title = readText(pdfium, (...buffer) => pdfium.FPDFBookmark_GetTitle(item, ...buffer));
      return [
        [title, pdfium.FPDFDest_GetDestPageIndex(handle, pdfium.FPDFBookmark_GetDest(handle, item))],
        ...readSiblings(pdfium.FPDFBookmark_GetFirstChild(handle, item)),
        ...readSiblings(pdfium.FPDFBookmark_GetNextSibling(handle, item)),
      ];
    };
    return readSiblings(pdfium.FPDFBookmark_GetFirstChild(handle, 0));
  });
}

/** Returns, for each page, the index of the page that the link in its lower left corner opens, or null. */
export function readLinkTargets(bytes: Uint8Array) {
  return mapPages(bytes, ({ pdfium, handle }, page) => {
    const link = pdfium.FPDFLink_GetLinkAtPoint(page, 10, 10);
    return link ? pdfium.FPDFDest_GetDestPageIndex(handle, pdfium.FPDFLink_GetDest(handle, link)) : null;
  });
}

export function readPageLabels(bytes: Uint8Array) {
  return mapPages(bytes, ({ pdfium, handle }, _, pageIndex) =>
    readText(pdfium, (...buffer) => pdfium.FPDF_GetPageLabel(handle, pageIndex, ...buffer)),
  );
}

export function readPageSizes(bytes: Uint8Array) {
  return mapPages(bytes, (document, page) => document.getPageSize(page));
}

/** Returns, for each page, the alternative texts of the structure elements that its content belongs to. */
export function readAlternativeTexts(bytes: Uint8Array) {
  return mapPages(bytes, ({ pdfium }, page) => {
    const readElement = (element: number): string => {
      if (!element) return '';
      const texts = Array.from({ length: pdfium.FPDF_StructElement_CountChildren(element) }, (_, index) =>
        readElement(pdfium.FPDF_StructElement_GetChildAtIndex(element, index)),
      );
      return readText(pdfium, (...buffer) => pdfium.FPDF_StructElement_GetAltText(element, ...buffer)) + texts.join('');
    };
    const tree = pdfium.FPDF_StructTree_GetForPage(page);
    const texts = Array.from({ length: pdfium.FPDF_StructTree_CountChildren(tree) }, (_, index) =>
      readElement(pdfium.FPDF_StructTree_GetChildAtIndex(tree, index)),
    );
    pdfium.FPDF_StructTree_Close(tree);
    return texts.join('');
  });
}

export async function readTextFields(bytes: Uint8Array) {
  const fields = (await PDFDocument.load(bytes)).getForm().getFields();
  const textFields = fields.filter((field) => field instanceof PDFTextField);
  return Object.fromEntries(textFields.map((field) => [field.getName(), field.getText()]));
}

/** Returns every object in the file, reachable or not, with its streams and hexadecimal strings decoded. */
export async function dumpObjects(bytes: Uint8Array) {
  const { context } = await PDFDocument.load(bytes, { updateMetadata: false });
  const texts = context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream
        ? `${object.dict}${decodeLatin1(decodePDFRawStream(object).decode())}`
        : `${object}`,
    );
  return texts.join('\n').replace(/<([0-9a-f]+)>/gi, (_, digits) => Buffer.from(digits, 'hex').toString('latin1'));
}
