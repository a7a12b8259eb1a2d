import { PDFName, type PDFContext, type PDFRef } from 'pdf-lib';
import { analyzeContent } from '@/engine/compress/content/analyzeContent';
import { optimizeStructure, type StructureOptions } from '@/engine/compress/structure/optimizeStructure';
import { deduplicateObjects } from '@/engine/pdf/deduplicate';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { createPdf, type PdfFile } from '@/engine/pdf/PdfFile';
import { serializeToBytes } from './pdfFixtures';
import { createTestContext } from './testEngine';

export type Entries = NonNullable<Parameters<PDFContext['stream']>[1]>;

/** Builds a PDF from content operators and dictionary entries. Its pages are 200 by 200 points. */
export class ContentFixture {
  private constructor(readonly file: PdfFile) {}

  static async createEmpty() {
    return new ContentFixture(await createPdf());
  }

  get document() {
    return this.file.document;
  }

  addObject(entries: Entries) {
    return this.document.context.register(this.document.context.obj(entries));
  }

  addStream(data: string | Uint8Array, entries: Entries = {}) {
    return this.document.context.register(this.document.context.stream(data, entries));
  }

  /** One grey pixel. */
  addImage(level = 0, entries: Entries = {}) {
    const format = { Subtype: 'Image', Width: 1, Height: 1, BitsPerComponent: 8, ColorSpace: 'DeviceGray' };
    return this.addStream(Uint8Array.of(level), { ...format, ...entries });
  }

  addForm(content: string, resources?: Entries | PDFRef, entries: Entries = {}) {
    return this.addStream(content, { Subtype: 'Form', BBox: [0, 0, 200, 200], Resources: resources, ...entries });
  }

  /** Returns the page's dictionary. */
  addPage(content: string, resources: Entries | PDFRef = {}, entries: Entries = {}) {
    const { node } = this.document.addPage([200, 200]);
    const dictionary = this.document.context.obj({
      Contents: this.addStream(content),
      Resources: resources,
      ...entries,
    });
    dictionary.entries().forEach(([key, value]) => node.set(key, value));
    return node;
  }

  setCatalogEntry(key: string, value: Entries[string]) {
    const [[, object]] = this.document.context.obj({ value }).entries();
    this.document.catalog.set(PDFName.of(key), object);
  }

  /** Runs the steps of compression that leave images alone. */
  async optimizeStructure(options: StructureOptions = { isLossless: true }) {
    const inputBytes = await serializeToBytes(this.file);
    const file = await parsePdf(inputBytes);
    deduplicateObjects(file.document);
    await optimizeStructure(file.document, await analyzeContent(file.document), options, createTestContext());
    const outputBytes = await serializeToBytes(file);
    return { inputBytes, outputBytes, output: (await parsePdf(outputBytes)).document };
  }
}
