import { PDFDocument, PDFName } from 'pdf-lib';
import { createBookPdf, saveFixture } from '@/testing/bookFixture';
import { dumpObjects, readBookmarks, readTextFields } from '@/testing/navigationInspection';
import { createReorderEdit, extractPages, splitPdf } from '@/testing/pageOperations';
import { createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';

/** Page N draws the form "artwork N". All pages, and the form's default resources, share one /Resources. */
async function createSharedResourcesPdf(pageCount: number) {
  const document = await PDFDocument.create();
  const { catalog, context } = document;
  const forms = context.obj({});
  const resourcesRef = context.register(context.obj({ XObject: forms }));
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const entries = { Subtype: 'Form', BBox: [0, 0, 9, 9], Resources: resourcesRef };
    const form = context.stream(`% artwork ${pageNumber}\n0 0 9 9 re f`, entries);
    forms.set(PDFName.of(`X${pageNumber}`), context.register(form));
    const { node } = document.addPage();
    node.set(PDFName.Resources, resourcesRef);
    node.set(PDFName.Contents, context.register(context.stream(`/X${pageNumber} Do`)));
  }
  catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [], DR: resourcesRef }));
  return saveFixture(document);
}

describe('extracting pages', () => {
  it('copies only the resources that the extracted pages use', async () => {
    const output = await extractPages(await createSharedResourcesPdf(100), [9, 49]);
    expect((await dumpObjects(output)).match(/artwork \d+/g)).toEqual(['artwork 10', 'artwork 50']);
  });

  it('counts the pages as they are after the pending edits', async () => {
    const output = await extractPages(await createTextPdf(3), [1, 0], { edits: [createReorderEdit(2)] });
    expect(await readPageTexts(output)).toEqual(['Page 1', 'Page 3']);
  });

  it('keeps the numbers that equal the value of a removed entry', async () => {
    const document = await PDFDocument.load(await createTextPdf(2));
    const mediaBox = document.getPage(0).getMediaBox();
    document.catalog.set(PDFName.of('AcroForm'), document.context.obj({ Fields: [], XFA: mediaBox.width }));
    const output = await PDFDocument.load(await extractPages(await saveFixture(document), [0]));
    expect(output.getPage(0).getMediaBox()).toEqual(mediaBox);
  });

  it('rejects a page past the end', async () => {
    await expect(extractPages(await createTextPdf(3), [3])).rejects.toMatchObject({ code: 'pageOutOfRange' });
  });
});

describe('splitting', () => {
  const readParts = (parts: Uint8Array[], password?: string) =>
    Promise.all(parts.map((part) => readPageTexts(part, password)));

  it('puts the remainder in the last part', async () => {
    const parts = await splitPdf(await createTextPdf(3), { type: 'every', pagesPerPart: 2 });
    expect(await readParts(parts)).toEqual([['Page 1', 'Page 2'], ['Page 3']]);
  });

  it('copies a page into each range that contains it', async () => {
    const parts = await splitPdf(await createTextPdf(3), { type: 'ranges', text: '1-2,2-3' });
    expect(await readParts(parts)).toEqual([
      ['Page 1', 'Page 2'],
      ['Page 2', 'Page 3'],
    ]);
  });

  it('keeps the shared resources that an earlier part did not use', async () => {
    const [, secondPart] = await splitPdf(await createSharedResourcesPdf(2), { type: 'every', pagesPerPart: 1 });
    expect((await dumpObjects(secondPart)).match(/artwork \d+/g)).toEqual(['artwork 2']);
  });

  it('gives a part the bookmarks of its own pages', async () => {
    const [, secondPart] = await splitPdf(await createBookPdf(3), { type: 'every', pagesPerPart: 2 });
    expect(await readBookmarks(secondPart)).toEqual([['Page 3 bookmark', 0]]);
  });

  it('gives a part the fields of its own pages', async () => {
    const [, secondPart] = await splitPdf(await createBookPdf(3), { type: 'every', pagesPerPart: 2 });
    expect(await readTextFields(secondPart)).toEqual({ answer3: 'Page 3 answer', owner: 'Page' });
  });

  it('protects every part with the password of the source', async () => {
    const input = await encryptPdf(await createTextPdf(2), 'abcd');
    const parts = await splitPdf(input, { type: 'every', pagesPerPart: 1 }, { password: 'abcd' });
    await expect(readPageTexts(parts[1])).rejects.toMatchObject({ code: 'passwordRequired' });
    expect(await readParts(parts, 'abcd')).toEqual([['Page 1'], ['Page 2']]);
  });
});
