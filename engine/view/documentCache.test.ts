import { PDFDocument, PDFName } from 'pdf-lib';
import type { PdfSource } from '@/domain/pdf';
import { getHeap } from '@/engine/pdfium/pdfium';
import { MemoryHost } from '@/testing/memoryHost';
import { createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { createTestEngine } from '@/testing/testEngine';
import { withCachedDocument } from './documentCache';

const CONTENT_BYTES_PER_PAGE = 50_000;
const host = new MemoryHost();

async function createLargePdf(pageCount: number) {
  const document = await PDFDocument.create();
  const { context } = document;
  const content = new Uint8Array(CONTENT_BYTES_PER_PAGE);
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.addPage().node.set(PDFName.of('Contents'), context.register(context.stream(content)));
  }
  return document.save();
}

function renderPage(source: PdfSource, pageIndex: number) {
  return withCachedDocument(host, source, (document) => document.renderPage(pageIndex, { widthPixels: 40 }));
}

async function renderPages(source: PdfSource, startIndex: number, endIndex: number) {
  for (let pageIndex = startIndex; pageIndex < endIndex; pageIndex++) await renderPage(source, pageIndex);
}

function getHeapSize(source: PdfSource) {
  return withCachedDocument(host, source, ({ pdfium }) => getHeap(pdfium).length);
}

describe('withCachedDocument', () => {
  it('does not grow the heap with the number of rendered pages', async () => {
    const source = { uri: host.addFile(await createLargePdf(500)) };
    await renderPages(source, 0, 200);
    const expectedHeapSize = await getHeapSize(source);
    await renderPages(source, 200, 500);
    expect(await getHeapSize(source)).toBe(expectedHeapSize);
  });

  it('renders a protected document the same after its caches are trimmed', async () => {
    const source = { uri: host.addFile(await encryptPdf(await createTextPdf(120), 'secret')), password: 'secret' };
    const expectedBitmap = await renderPage(source, 0);
    await renderPages(source, 1, 120);
    expect(await renderPage(source, 0)).toEqual(expectedBitmap);
  });
});

describe('inspecting a document that has been rendered', () => {
  const engine = createTestEngine(host);
  const readFile = jest.spyOn(host, 'readFile');

  async function addRenderedPdf(bytes: Uint8Array) {
    const source = { uri: host.addFile(bytes) };
    await renderPage(source, 0);
    readFile.mockClear();
    return source;
  }

  it('does not read the file with usesCache', async () => {
    const bytes = await createTextPdf(3);
    const info = await engine.run('view.inspectPdf', { source: await addRenderedPdf(bytes), usesCache: true });
    expect(info).toMatchObject({ pageCount: 3, sizeBytes: bytes.length });
    expect(readFile).not.toHaveBeenCalled();
  });

  it('reads the file again by default', async () => {
    await engine.run('view.inspectPdf', { source: await addRenderedPdf(await createTextPdf()) });
    expect(readFile).toHaveBeenCalledTimes(1);
  });
});
