import fc from 'fast-check';
import { PDFName, PDFString, degrees, rgb } from 'pdf-lib';
import { transformPoint, type Rotation } from '@/domain/geometry';
import { createEditedPages, getDisplaySize, getSourceToDisplayMatrix } from '@/domain/pages/editedPage';
import type { Edit } from '@/domain/pages/edits';
import { reduceEdits } from '@/domain/pages/reduceEdits';
import { decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { createBookDocument, createBookPdf, saveFixture, setMetadata } from '@/testing/bookFixture';
import {
  dumpObjects,
  readAlternativeTexts,
  readBookmarks,
  readLinkTargets,
  readPageLabels,
  readPageSizes,
  readTextFields,
} from '@/testing/navigationInspection';
import { applyEdits, createDeleteEdit, createReorderEdit } from '@/testing/pageOperations';
import { addSignatureField, createTextDocument, createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { getPixel, readPageTexts, renderPdfPage } from '@/testing/pdfInspection';

describe('reordering pages', () => {
  let output: Uint8Array;
  beforeAll(async () => {
    output = await applyEdits(await createBookPdf(3), [createReorderEdit(2, 0, 1)]);
  });

  it('writes the pages in the new order', async () => {
    expect(await readPageTexts(output)).toEqual(['Page 3', 'Page 1', 'Page 2']);
  });

  it('keeps each bookmark on its page', async () => {
    expect(await readBookmarks(output)).toEqual([
      ['Page 1 bookmark', 1],
      ['Page 2 bookmark', 2],
      ['Page 3 bookmark', 0],
    ]);
  });

  it('keeps each link on its target', async () => {
    const swapped = await applyEdits(await createBookPdf(3), [createReorderEdit(1, 0, 2)]);
    expect(await readLinkTargets(swapped)).toEqual([2, 0, 1]);
  });

  it('moves each page label with its page', async () => {
    expect(await readPageLabels(output)).toEqual(['1', 'i', 'ii']);
  });

  it('keeps the tags of each page', async () => {
    expect(await readAlternativeTexts(output)).toEqual(['Page 3 figure', 'Page 1 figure', 'Page 2 figure']);
  });

  it('keeps the target of a link that names its page by index', async () => {
    const document = await createTextDocument(3);
    const { context } = document;
    const link = context.obj({ Subtype: 'Link', Rect: [0, 0, 50, 50], Dest: [2, 'Fit'] });
    document.getPage(0).node.addAnnot(context.register(link));
    const reordered = await applyEdits(await saveFixture(document), [createReorderEdit(0, 2, 1)]);
    expect(await readLinkTargets(reordered)).toEqual([1, null, null]);
  });

  it('keeps the size and rotation that pages inherit from the page tree', async () => {
    const document = await createTextDocument(2);
    document.getPages().forEach((page) => page.node.delete(PDFName.MediaBox));
    document.catalog.Pages().set(PDFName.MediaBox, document.context.obj([0, 0, 200, 300]));
    document.catalog.Pages().set(PDFName.Rotate, document.context.obj(90));
    const reordered = await applyEdits(await saveFixture(document), [createReorderEdit(1, 0)]);
    expect((await readPageSizes(reordered))[0]).toEqual({ width: 300, height: 200 });
  });
});

describe('deleting a page', () => {
  let input: Uint8Array;
  let output: Uint8Array;
  beforeAll(async () => {
    input = await createBookPdf(4);
    output = await applyEdits(input, [createDeleteEdit(1)]);
  });

  it('leaves none of its text, notes, field values, bookmarks or tags in the file', async () => {
    expect((await dumpObjects(input)).match(/Page 2/g)).toHaveLength(6);
    expect(await dumpObjects(output)).not.toContain('Page 2');
  });

  it('keeps the bookmarks of the other pages', async () => {
    expect(await readBookmarks(output)).toEqual([
      ['Page 1 bookmark', 0],
      ['Page 3 bookmark', 1],
      ['Page 4 bookmark', 2],
    ]);
  });

  it('removes only the links to it', async () => {
    expect(await readLinkTargets(output)).toEqual([null, 2, 0]);
  });

  it('keeps the fields that have a widget on another page', async () => {
    expect(await readTextFields(output)).toEqual({
      answer1: 'Page 1 answer',
      answer3: 'Page 3 answer',
      answer4: 'Page 4 answer',
      owner: 'Page',
    });
  });

  it('keeps the labels of the other pages', async () => {
    expect(await readPageLabels(output)).toEqual(['i', '1', '2']);
  });

  it('keeps the tags of the other pages', async () => {
    expect(await readAlternativeTexts(output)).toEqual(['Page 1 figure', 'Page 3 figure', 'Page 4 figure']);
  });

  it('points a chapter that started on it at the first remaining section', async () => {
    const document = await createTextDocument(3);
    const { catalog, context } = document;
    const createItem = (title: string, pageIndex: number, children = {}) =>
      context.register(
        context.obj({ Title: PDFString.of(title), Dest: [document.getPage(pageIndex).ref, 'Fit'], ...children }),
      );
    const chapter = createItem('Chapter', 1, { First: createItem('Section', 2) });
    catalog.set(PDFName.of('Outlines'), context.register(context.obj({ First: chapter })));
    const edited = await applyEdits(await saveFixture(document), [createDeleteEdit(1)]);
    expect(await readBookmarks(edited)).toEqual([
      ['Chapter', 1],
      ['Section', 1],
    ]);
  });

  it('removes the copies of its content in XFA data, private data and metadata thumbnails', async () => {
    const document = await createBookDocument(2);
    const { catalog, context } = document;
    catalog.AcroForm()?.set(PDFName.of('XFA'), context.register(context.stream('<datasets>secret</datasets>')));
    document.getPage(0).node.set(PDFName.of('PieceInfo'), context.obj({ Editor: { Private: PDFString.of('secret') } }));
    setMetadata(document, '<dc:title>Report</dc:title><xmp:Thumbnails>secret</xmp:Thumbnails>');
    const objects = await dumpObjects(await applyEdits(await saveFixture(document), [createDeleteEdit(1)]));
    expect(objects).toContain('Report');
    expect(objects).not.toContain('secret');
  });
});

describe('rotating and cropping', () => {
  const rotation = fc.constantFrom<Rotation>(0, 90, 180, 270);
  const margin = fc.integer({ min: 0, max: 20 }).map((percent) => percent / 100);
  const edit = fc.oneof(
    rotation.map((angle): Edit => ({ type: 'rotate', pageIndexes: [0], payload: { degrees: angle } })),
    fc.tuple(margin, margin).map(([x, y]): Edit => ({
      type: 'crop',
      pageIndexes: [0],
      payload: { rect: { x, y, width: 0.75, height: 0.75 }, unit: 'fraction' },
    })),
  );

  async function findMarker(bytes: Uint8Array) {
    const [size] = await readPageSizes(bytes);
    const bitmap = await renderPdfPage(bytes, { widthPixels: Math.round(size.width) });
    for (let y = 0; y < bitmap.height; y += 2) {
      for (let x = 0; x < bitmap.width; x += 2) if (`${getPixel(bitmap, x, y)}` === '255,0,0') return { x, y };
    }
    throw new Error('the marker is not on the page');
  }

  it('saves the size and the content position that the editor displays', async () => {
    const property = fc.asyncProperty(
      rotation,
      fc.array(edit, { minLength: 1, maxLength: 4 }),
      async (angle, edits) => {
        const document = await createTextDocument(1);
        const page = document.getPage(0);
        page.drawCircle({ x: 170, y: 290, size: 2, color: rgb(1, 0, 0), borderColor: rgb(1, 0, 0), borderWidth: 2 });
        page.setCropBox(100, 100, 200, 300);
        page.setRotation(degrees(angle));
        const input = await saveFixture(document);
        const [displayedPage] = reduceEdits(createEditedPages(await readPageSizes(input)), edits);
        const expected = transformPoint(await findMarker(input), getSourceToDisplayMatrix(displayedPage));

        const output = await applyEdits(input, edits);

        const marker = await findMarker(output);
        expect((await readPageSizes(output))[0].width).toBeCloseTo(getDisplaySize(displayedPage).width, 1);
        expect(Math.hypot(marker.x - expected.x, marker.y - expected.y)).toBeLessThan(8);
      },
    );
    await fc.assert(property, { seed: 4, numRuns: 25 });
  });
});

describe('saving edits', () => {
  it('keeps the password of a protected file', async () => {
    const input = await encryptPdf(await createTextPdf(2), 'abcd');
    const output = await applyEdits(input, [createDeleteEdit(0)], { password: 'abcd' });
    await expect(readPageTexts(output)).rejects.toMatchObject({ code: 'passwordRequired' });
    expect(await readPageTexts(output, 'abcd')).toEqual(['Page 2']);
  });

  it('edits a file with an empty user password without being given one', async () => {
    const output = await applyEdits(await encryptPdf(await createTextPdf(2), ''), [createDeleteEdit(0)]);
    expect(await readPageTexts(output)).toEqual(['Page 2']);
  });

  it('refuses a signed file without consent to remove the signature', async () => {
    const input = await addSignatureField(await createTextPdf(2));
    await expect(applyEdits(input, [createDeleteEdit(1)])).rejects.toMatchObject({ code: 'signaturePresent' });
  });

  it('loses no page of a file with a wrong cross-reference offset and no endobj keywords', async () => {
    const text = decodeLatin1(await createTextPdf(3));
    const input = encodeLatin1(text.replace(/startxref\n\d+/, 'startxref\n7').replaceAll('endobj', ''));
    const output = await applyEdits(input, [createReorderEdit(2, 1, 0)]);
    expect(await readPageTexts(output)).toEqual(['Page 3', 'Page 2', 'Page 1']);
  });
});
