import { PDFDocument, PDFName, PDFString } from 'pdf-lib';
import type { Edit } from '@/domain/pages/edits';
import { getDictionaries, getDictionary, getName, getNumber, getStream, getText } from '@/engine/pdf/objects';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { applyEdits } from '@/testing/pageOperations';
import { addSignatureField } from '@/testing/pdfFixtures';
import { computeMeanDifference, getPixel, renderPdfPage } from '@/testing/pdfInspection';
import { HIGHLIGHT, PAGE_SIZE, TEXT_BOX, createAnnotationEdit, createBlankPdf } from '@/testing/stampFixtures';
import { readAnnotations } from './readAnnotations';

const ADD_BOTH = [createAnnotationEdit(HIGHLIGHT), createAnnotationEdit(TEXT_BOX)];

const getFirstPage = async (bytes: Uint8Array) => (await parsePdf(bytes)).document.getPage(0).node;
const listSaved = async (bytes: Uint8Array) => readAnnotations(await getFirstPage(bytes));
const listDictionaries = async (bytes: Uint8Array) => getDictionaries(await getFirstPage(bytes), 'Annots');
const listSubtypes = async (bytes: Uint8Array) =>
  (await listDictionaries(bytes)).map((dictionary) => getName(dictionary, 'Subtype'));
const renderPage = (bytes: Uint8Array) => renderPdfPage(bytes, { widthPixels: PAGE_SIZE.width });

async function createCommentedPdf() {
  const document = await PDFDocument.load(await createBlankPdf());
  const { context } = document;
  const entries = { Rect: [10, 10, 90, 30], Contents: PDFString.of('Why?') };
  const highlight = context.register(
    context.obj({ ...entries, Subtype: 'Highlight', QuadPoints: [10, 30, 90, 30, 10, 10, 90, 10] }),
  );
  const others = [
    context.obj({ ...entries, Subtype: 'Popup', Parent: highlight }),
    context.obj({ ...entries, Subtype: 'Text', IRT: highlight }),
    context.obj({ ...entries, Subtype: 'FreeText', DA: PDFString.of('/Helv 9 Tf 0 0 0 rg') }),
  ];
  document.getPage(0).node.set(PDFName.Annots, context.obj([highlight, ...others]));
  return document.save();
}

describe('new annotations', () => {
  it('have an appearance stream and the Print flag', async () => {
    const dictionaries = await listDictionaries(await applyEdits(await createBlankPdf(), ADD_BOTH));
    const facts = dictionaries.map((entry) => [
      getName(entry, 'Subtype'),
      getNumber(entry, 'F'),
      Boolean(getStream(getDictionary(entry, 'AP'), 'N')),
    ]);
    expect(facts).toEqual([
      ['Highlight', 4, true],
      ['FreeText', 4, true],
    ]);
  });

  it('tint the paper under a highlight and leave the text black', async () => {
    const bitmap = await renderPage(await applyEdits(await createBlankPdf({ content: '40 330 20 20 re f' }), ADD_BOTH));
    expect([getPixel(bitmap, 50, 60), getPixel(bitmap, 100, 60)]).toEqual([
      [0, 0, 0],
      [255, 255, 128],
    ]);
  });

  it.each([90, 180, 270])('look the same on a cropped page with /Rotate %i', async (rotation) => {
    const expected = await renderPage(await applyEdits(await createBlankPdf(), ADD_BOTH));
    const rotated = await renderPage(await applyEdits(await createBlankPdf({ rotation, offset: 30 }), ADD_BOTH));
    expect(computeMeanDifference(rotated, expected)).toBeLessThan(0.05);
  });

  it('turn with a page that is rotated afterwards', async () => {
    const rotateEdit: Edit = { type: 'rotate', pageIndexes: [0], payload: { degrees: 90 } };
    const [, box] = await listSaved(await applyEdits(await createBlankPdf(), [...ADD_BOTH, rotateEdit]));
    expect(box).toMatchObject({ rotation: 90, rect: { x: 140, y: 40, width: 60, height: 200 } });
  });

  it('grow to hold every line of a text box', async () => {
    const edit = createAnnotationEdit({ ...TEXT_BOX, fontSize: 10, text: 'line\n'.repeat(9) + 'end' });
    expect(await listSaved(await applyEdits(await createBlankPdf(), [edit]))).toMatchObject([
      { rect: { y: 200, height: 126 } },
    ]);
  });
});

describe('saved annotations', () => {
  it.each([0, 90, 270])('read back as they were written on a page with /Rotate %i', async (rotation) => {
    expect(await listSaved(await applyEdits(await createBlankPdf({ rotation, offset: 30 }), ADD_BOTH))).toEqual([
      { ...HIGHLIGHT, id: 'saved-0', savedIndex: 0 },
      { ...TEXT_BOX, id: 'saved-1', savedIndex: 1 },
    ]);
  });

  it('are replaced by an edit', async () => {
    const saved = await applyEdits(await createBlankPdf(), [createAnnotationEdit(TEXT_BOX)]);
    const [{ id, savedIndex }] = await listSaved(saved);
    const edited = await applyEdits(saved, [createAnnotationEdit({ ...TEXT_BOX, id, savedIndex, text: '完了' })]);
    expect(await listSaved(edited)).toMatchObject([{ text: '完了' }]);
  });

  it('keep the comment of a recoloured highlight', async () => {
    const bytes = await createCommentedPdf();
    const [highlight] = await listSaved(bytes);
    const [dictionary] = await listDictionaries(
      await applyEdits(bytes, [createAnnotationEdit({ ...highlight, color: '#00FF00' })]),
    );
    expect(getText(dictionary, 'Contents')).toBe('Why?');
  });

  it('are deleted with their pop-up and replies', async () => {
    const bytes = await createCommentedPdf();
    const [highlight] = await listSaved(bytes);
    expect(await listSubtypes(await applyEdits(bytes, [createAnnotationEdit(highlight, true)]))).toEqual(['FreeText']);
  });

  it('do not include a text box made by another app', async () => {
    expect(await listSaved(await createCommentedPdf())).toMatchObject([{ kind: 'highlight' }]);
  });

  it('are still identified when an invisible signature before them is removed', async () => {
    const document = await PDFDocument.load(
      await addSignatureField(await applyEdits(await createBlankPdf(), ADD_BOTH)),
    );
    const { node } = document.getPage(0);
    node.set(PDFName.Annots, document.context.obj(node.Annots()?.asArray().reverse() ?? []));
    getDictionaries(node, 'Annots')[0].set(PDFName.of('Rect'), document.context.obj([0, 0, 0, 0]));
    const signed = await document.save();
    const [box] = await listSaved(signed);
    expect(
      await listSubtypes(await applyEdits(signed, [createAnnotationEdit(box, true)], { removeSignatures: true })),
    ).toEqual(['Highlight']);
  });
});
