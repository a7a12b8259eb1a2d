import type { PDFContext, PDFRef } from 'pdf-lib';
import type { Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import type { PdfOutput } from './PdfOutput';
import { forEachRef } from '@/engine/pdf/objects';
import { formatTableSection, type SectionEntries } from '@/engine/pdf/writer/crossReferenceSection';
import { formatIndirectObject } from '@/engine/pdf/writer/formatObject';
import type { Pdfium } from '@/engine/pdfium/pdfium';
import { PdfiumDocument } from '@/engine/pdfium/PdfiumDocument';
import { concatBytes, encodeLatin1, getTotalLength } from '@/engine/runtime/bytes';

const TEXT_OBJECT = /BT.*? ET/g;

/** `getImageData` is synchronous, so this cannot use `serializePdf`. */
function serializeCatalog(context: PDFContext, catalogRef: PDFRef): Uint8Array {
  const chunks: Uint8Array[] = [encodeLatin1('%PDF-1.7\n')];
  const entries: SectionEntries = new Map([[0, [0, 0, 0]]]);
  const refs = new Set([catalogRef]);
  for (const ref of refs) {
    const object = context.lookup(ref) ?? context.obj(null);
    entries.set(ref.objectNumber, [1, getTotalLength(chunks), 0]);
    chunks.push(...formatIndirectObject(ref, object, null));
    forEachRef(object, (child) => refs.add(child));
  }
  const trailer = context.obj({ Root: catalogRef, Size: context.largestObjectNumber + 1 });
  return concatBytes([...chunks, ...formatTableSection(entries, trailer, getTotalLength(chunks))]);
}

/** Renders canvas operators to RGBA pixels. Text is left out, because fonts are subset only after the last page. */
export function rasterizeOperators(pdfium: Pdfium, output: PdfOutput, operators: string, size: Size): Bitmap {
  const { context } = output;
  const content = `1 0 0 -1 0 ${size.height} cm ${operators.replace(TEXT_OBJECT, '')}`;
  const page = context.obj({
    Type: 'Page',
    MediaBox: [0, 0, size.width, size.height],
    Resources: output.collectResources(content),
    Contents: context.register(context.stream(content)),
  });
  const pages = context.register(context.obj({ Type: 'Pages', Count: 1, Kids: [context.register(page)] }));
  const catalog = context.register(context.obj({ Type: 'Catalog', Pages: pages }));
  const pdfiumDocument = new PdfiumDocument(pdfium, serializeCatalog(context, catalog));
  try {
    return pdfiumDocument.renderPage(0, { widthPixels: size.width, isTransparent: true });
  } finally {
    pdfiumDocument.close();
  }
}
