import { PDFArray, PDFDict, PDFDocument, PDFName, PDFString, PDFHexString } from 'pdf-lib';
import type { CountProgress } from '@/domain/operations';
import type { CallOptions } from '@/domain/rpc';
import { readPageLines } from '@/engine/pdfium/pageText';
import { MemoryHost } from './memoryHost';
import { inspectWithPdfium, readPageTexts } from './pdfInspection';
import { createTestEngine } from './testEngine';

/** Converts files, given by name, to one PDF. `text` is that of all pages, with white space collapsed. */
export async function convertFiles(files: Record<string, string | Uint8Array>, options?: CallOptions<CountProgress>) {
  const host = new MemoryHost();
  const inputs = Object.entries(files).map(([name, contents]) => ({ name, uri: host.addFile(Buffer.from(contents)) }));
  const result = await createTestEngine(host).run('convert.convertToPdf', { inputs, outputUri: 'output' }, options);
  const bytes = await host.readFile('output');
  const pageTexts = (await readPageTexts(bytes)).map((text) => text.replace(/\s+/g, ' ').trim());
  return { ...result, bytes, pageTexts, text: pageTexts.join(' ') };
}

/** Returns the words of the first page by their text. */
export function readWords(bytes: Uint8Array) {
  return inspectWithPdfium(bytes, undefined, (document) =>
    Object.fromEntries(readPageLines(document, 0).flatMap(({ words }) => words.map((word) => [word.text, word]))),
  );
}

/** Returns the URL, or the page index, that each link opens. */
export async function readLinks(bytes: Uint8Array) {
  const document = await PDFDocument.load(bytes);
  const pages = document.getPages();
  return pages
    .flatMap(({ node }) => node.Annots()?.asArray() ?? [])
    .map((ref) => {
      const link = document.context.lookup(ref, PDFDict);
      const destination = link.lookupMaybe(PDFName.of('Dest'), PDFArray);
      if (destination) return pages.findIndex((page) => page.ref === destination.get(0));
      return link.lookup(PDFName.of('A'), PDFDict).lookup(PDFName.of('URI'), PDFString, PDFHexString).decodeText();
    });
}

export function repeatLines(count: number, formatLine: (index: number) => string) {
  return Array.from({ length: count }, (_, index) => formatLine(index));
}
