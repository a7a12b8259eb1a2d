import fc from 'fast-check';
import { SlimleafError } from '@/domain/errors';
import { concatBytes, decodeLatin1, encodeLatin1 } from '@/engine/runtime/bytes';
import { createTextDocument, createTextPdf, serializeToBytes } from '@/testing/pdfFixtures';
import { readPageTexts } from '@/testing/pdfInspection';
import { parsePdf } from './parsePdf';

const THREE_PAGES = ['Page 1', 'Page 2', 'Page 3'];

async function editPdfText(editText: (text: string) => string) {
  return encodeLatin1(editText(decodeLatin1(await createTextPdf(3))));
}

async function rewriteAndReadTexts(bytes: Uint8Array) {
  return readPageTexts(await serializeToBytes(await parsePdf(bytes)));
}

function createPdfFromObjects(...objects: string[]) {
  const body = objects.map((object, index) => `${index + 1} 0 obj ${object} endobj`).join('\n');
  return encodeLatin1(`%PDF-1.4\n${body}\ntrailer <</Root 1 0 R>>\n%%EOF`);
}

describe('parsePdf', () => {
  it('reads a cross-reference table', async () => {
    expect(await rewriteAndReadTexts(await createTextPdf(3))).toEqual(THREE_PAGES);
  });

  it('reads object streams and a cross-reference stream', async () => {
    const bytes = await (await createTextDocument(3)).save({ useObjectStreams: true });
    expect(await rewriteAndReadTexts(bytes)).toEqual(THREE_PAGES);
  });

  it('counts offsets from a header that other bytes precede', async () => {
    const file = await parsePdf(concatBytes([encodeLatin1('\xef\xbb\xbf'), await createTextPdf()]));
    expect(file.crossReference.lastSection).not.toBeNull();
  });

  it('ignores a later definition that the cross-reference table does not name', async () => {
    const bytes = await editPdfText((text) => text.replace('startxref', '1 0 obj null endobj\nstartxref'));
    expect(await rewriteAndReadTexts(bytes)).toEqual(THREE_PAGES);
  });

  it.each<[string, (text: string) => string]>([
    ['a wrong startxref', (text) => text.replace(/startxref\s+\d+/, 'startxref\n17')],
    ['shifted offsets', (text) => text.replace('1 0 obj', '% padding\n1 0 obj')],
    ['missing endobj keywords', (text) => text.replaceAll('endobj', '')],
    ['wrong stream lengths', (text) => text.replace(/\/Length \d+/g, '/Length 7')],
    ['no cross-reference table or trailer', (text) => text.slice(0, text.indexOf('xref'))],
  ])('repairs a file with %s', async (_, editText) => {
    expect(await rewriteAndReadTexts(await editPdfText(editText))).toEqual(THREE_PAGES);
  });

  it('refuses a truncated file instead of dropping its last pages', async () => {
    const bytes = await createTextPdf(20);
    await expect(parsePdf(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({ code: 'damagedPdf' });
  });

  it('refuses bytes without a PDF header', async () => {
    await expect(parsePdf(encodeLatin1('plain text'))).rejects.toMatchObject({ code: 'notPdf' });
  });

  it('refuses a cyclic page tree', async () => {
    const bytes = createPdfFromObjects('<</Pages 2 0 R>>', '<</Kids [3 0 R]>>', '<</Kids [2 0 R]>>');
    await expect(parsePdf(bytes)).rejects.toThrow('the page tree is cyclic');
  });

  it('refuses nesting deeper than the limit', async () => {
    const bytes = createPdfFromObjects(`<</Pages ${'['.repeat(101)}${']'.repeat(101)}>>`);
    await expect(parsePdf(bytes)).rejects.toMatchObject({ code: 'nestingTooDeep', details: { limit: 100 } });
  });

  it('refuses more pages than the limit', async () => {
    const bytes = createPdfFromObjects('<</Pages 2 0 R>>', `<</Kids [${'3 0 R '.repeat(10_001)}]>>`, '<</Type/Page>>');
    await expect(parsePdf(bytes)).rejects.toMatchObject({ code: 'tooManyPages', details: { limit: 10_000 } });
  });

  it('returns a document or a typed error for any corruption', async () => {
    const original = await createTextPdf(3);
    const edits = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { minLength: 1, maxLength: 30 });
    const property = fc.asyncProperty(edits, async (byteEdits) => {
      const bytes = original.slice();
      byteEdits.forEach(([offset, value]) => (bytes[offset] = value));
      await parsePdf(bytes).then(
        (file) => expect(file.document.getPageCount()).toBeGreaterThan(0),
        (error) => expect(error).toBeInstanceOf(SlimleafError),
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 400 });
  });
});
