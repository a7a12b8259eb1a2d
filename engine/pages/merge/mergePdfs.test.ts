import { PDFDict, PDFDocument, PDFName, PDFString } from 'pdf-lib';
import { createBookPdf, saveFixture, setMetadata } from '@/testing/bookFixture';
import {
  dumpObjects,
  readAlternativeTexts,
  readBookmarks,
  readLinkTargets,
  readPageLabels,
  readTextFields,
} from '@/testing/navigationInspection';
import { mergePdfs } from '@/testing/pageOperations';
import { createTextDocument, createTextPdf, encryptPdf } from '@/testing/pdfFixtures';
import { getPixel, inspectWithPdfium, readPageTexts, renderPdfPage } from '@/testing/pdfInspection';

async function createOnePagePdf(changeDocument: (document: PDFDocument) => unknown) {
  const document = await createTextDocument(1);
  await changeDocument(document);
  return saveFixture(document);
}

describe('merging two documents that use the same names', () => {
  let output: Uint8Array;
  beforeAll(async () => {
    output = await mergePdfs([await createBookPdf(2, 'A'), await createBookPdf(3, 'B')]);
  });

  it('writes the pages in the order of the sources', async () => {
    expect(await readPageTexts(output)).toEqual(['A 1', 'A 2', 'B 1', 'B 2', 'B 3']);
  });

  it('keeps each bookmark on its page', async () => {
    const titles = ['A 1', 'A 2', 'B 1', 'B 2', 'B 3'];
    expect(await readBookmarks(output)).toEqual(titles.map((title, pageIndex) => [`${title} bookmark`, pageIndex]));
  });

  it('keeps links to named destinations within their own document', async () => {
    expect(await readLinkTargets(output)).toEqual([1, 0, 3, 4, 2]);
  });

  it('keeps the page labels', async () => {
    expect(await readPageLabels(output)).toEqual(['i', 'ii', 'i', 'ii', '1']);
  });

  it('keeps the tags of each page', async () => {
    expect(await readAlternativeTexts(output)).toEqual([
      'A 1 figure',
      'A 2 figure',
      'B 1 figure',
      'B 2 figure',
      'B 3 figure',
    ]);
  });

  it('renames only the colliding fields', async () => {
    expect(await readTextFields(output)).toEqual({
      answer1: 'A 1 answer',
      answer2: 'A 2 answer',
      owner: 'A',
      answer1_2: 'B 1 answer',
      answer2_2: 'B 2 answer',
      answer3: 'B 3 answer',
      owner_2: 'B',
    });
  });
});

describe('merging', () => {
  it('keeps the checkboxes of two copies of a form independent', async () => {
    const createForm = (isChecked: boolean) =>
      createOnePagePdf((document) => {
        const checkBox = document.getForm().createCheckBox('terms.accepted');
        checkBox.addToPage(document.getPage(0));
        if (isChecked) checkBox.check();
      });
    const form = (await PDFDocument.load(await mergePdfs([await createForm(false), await createForm(true)]))).getForm();
    expect(form.getCheckBox('terms.accepted').isChecked()).toBe(false);
    expect(form.getCheckBox('terms_2.accepted').isChecked()).toBe(true);
  });

  it('keeps the font of each form when both give their font one name', async () => {
    const createForm = (font: string) =>
      createOnePagePdf(({ catalog, context }) => {
        const field = context.register(context.obj({ FT: 'Tx', T: PDFString.of(font) }));
        const resources = { Font: { F1: { Type: 'Font', Subtype: 'Type1', BaseFont: font } } };
        catalog.set(
          PDFName.of('AcroForm'),
          context.obj({ Fields: [field], DA: PDFString.of('/F1 9 Tf'), DR: resources }),
        );
      });
    const form = (
      await PDFDocument.load(await mergePdfs([await createForm('Symbol'), await createForm('Courier')]))
    ).getForm();
    const fonts = form.acroForm.dict.lookup(PDFName.of('DR'), PDFDict).lookup(PDFName.Font, PDFDict);
    expect(form.getField('Courier').acroField.getDefaultAppearance()).toBe('/F1_2 9 Tf');
    expect(`${fonts.lookup(PDFName.of('F1_2'))}`).toContain('/Courier');
  });

  it('keeps hidden layers hidden, whether by name or by base state', async () => {
    const createLayeredPdf = (isHiddenByName: boolean) =>
      createOnePagePdf((document) => {
        const { catalog, context } = document;
        const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Notes') }));
        const configuration = context.obj(isHiddenByName ? { OFF: [layer] } : { BaseState: 'OFF' });
        catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: configuration }));
        const { node } = document.getPage(0);
        node.set(PDFName.Resources, context.obj({ Properties: { L: layer } }));
        node.set(PDFName.Contents, context.register(context.stream('/OC /L BDC 0 0 595 842 re f EMC')));
      });
    const output = await mergePdfs([await createLayeredPdf(true), await createLayeredPdf(false)]);
    for (const pageIndex of [0, 1])
      expect(getPixel(await renderPdfPage(output, { pageIndex }), 9, 9)).toEqual([255, 255, 255]);
  });

  it('keeps two attachments that have one name', async () => {
    const input = await createOnePagePdf((document) => document.attach(Uint8Array.of(1), 'données.csv'));
    const output = await mergePdfs([input, input]);
    expect(
      await inspectWithPdfium(output, undefined, ({ pdfium, handle }) => pdfium.FPDFDoc_GetAttachmentCount(handle)),
    ).toBe(2);
  });

  it('stores a font that both sources contain once', async () => {
    const output = await mergePdfs([await createTextPdf(1, 'A'), await createTextPdf(1, 'B')]);
    expect((await dumpObjects(output)).match(/BaseFont/g)).toHaveLength(1);
  });

  it('does not claim the PDF/A conformance of one source', async () => {
    const input = await createOnePagePdf((document) => setMetadata(document, '<pdfaid:part>2</pdfaid:part>'));
    expect(await dumpObjects(await mergePdfs([input, await createTextPdf()]))).not.toContain('pdfaid');
  });

  it('refuses a dynamic XFA form and names its index', async () => {
    const input = await createOnePagePdf(({ catalog, context }) => {
      catalog.set(PDFName.of('AcroForm'), context.obj({ XFA: context.register(context.stream('<xdp/>')) }));
      catalog.set(PDFName.of('NeedsRendering'), context.obj(true));
    });
    await expect(mergePdfs([await createTextPdf(), input])).rejects.toMatchObject({
      code: 'dynamicForm',
      details: { sourceIndex: 1 },
    });
  });
});

describe('merging protected files', () => {
  const createInputs = (passwords: string[]) =>
    Promise.all(passwords.map(async (password) => encryptPdf(await createTextPdf(), password)));

  it('keeps the password of the only source that needs one', async () => {
    const output = await mergePdfs(await createInputs(['', 'abcd']), ['abcd', 'abcd']);
    await expect(readPageTexts(output)).rejects.toMatchObject({ code: 'passwordRequired' });
    expect(await readPageTexts(output, 'abcd')).toEqual(['Page 1', 'Page 1']);
  });

  it('refuses different passwords when none is chosen', async () => {
    const passwords = ['first', 'second'];
    await expect(mergePdfs(await createInputs(passwords), passwords)).rejects.toMatchObject({
      code: 'passwordsDiffer',
    });
  });

  it('keeps the chosen password', async () => {
    const passwords = ['first', 'second'];
    const output = await mergePdfs(await createInputs(passwords), passwords, { protectionSourceIndex: 1 });
    await expect(readPageTexts(output, 'first')).rejects.toMatchObject({ code: 'wrongPassword' });
    expect(await readPageTexts(output, 'second')).toHaveLength(2);
  });
});
