import { PDFDocument, PDFName, PDFStream } from 'pdf-lib';
import type { Edit } from '@/domain/pages/edits';
import { encodePng } from '@/engine/codecs/png/encodePng';
import { getPdfaPart } from '@/engine/pdf/conformance';
import { getName } from '@/engine/pdf/objects';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { decodeStream } from '@/engine/pdf/streams';
import { decodeLatin1 } from '@/engine/runtime/bytes';
import { MemoryHost } from '@/testing/memoryHost';
import { applyEdits, createDeleteEdit, createReorderEdit } from '@/testing/pageOperations';
import { createTextDocument, createTextPdf } from '@/testing/pdfFixtures';
import { computeMeanDifference, getPixel, readPageTexts, renderPdfPage } from '@/testing/pdfInspection';
import {
  PAGE_SIZE,
  SAMPLE_TEXTS,
  createBlankPdf,
  createNumberEdit,
  createWatermarkEdit,
  findInkBounds,
} from '@/testing/stampFixtures';
import { createTestEngine } from '@/testing/testEngine';

const STAMP_EDITS = [createWatermarkEdit({ rotationDeg: -30 }), createNumberEdit({ position: 'tr', sizePt: 30 })];

async function renderEdits(bytes: Uint8Array, edits: Edit[], pageIndex = 0) {
  return renderPdfPage(await applyEdits(bytes, edits), { widthPixels: PAGE_SIZE.width, pageIndex });
}

async function listForms(bytes: Uint8Array) {
  const objects = (await parsePdf(bytes)).document.context.enumerateIndirectObjects().map(([, object]) => object);
  return objects
    .filter((object) => object instanceof PDFStream)
    .filter(({ dict }) => getName(dict, 'Subtype') === 'Form');
}

describe('stamp placement', () => {
  it.each([
    ['/Rotate 90', { rotation: 90 }],
    ['/Rotate 180', { rotation: 180 }],
    ['/Rotate 270 and an offset /CropBox', { rotation: 270, offset: 40 }],
    ['content that leaves a flipped transform', { content: '1 0 0 -1 0 400 cm' }],
    ['content that leaves a saved state and a clip', { content: '-1 0 0 1 300 0 cm q q 0 0 9 9 re W n' }],
  ])('looks the same on a page with %s', async (_, options) => {
    const expected = await renderEdits(await createBlankPdf(), STAMP_EDITS);
    expect(computeMeanDifference(await renderEdits(await createBlankPdf(options), STAMP_EDITS), expected)).toBeLessThan(
      0.05,
    );
  });

  it('stays upright when the page is rotated afterwards', async () => {
    const rotateEdit: Edit = { type: 'rotate', pageIndexes: [0], payload: { degrees: 180 } };
    const expected = await renderEdits(await createBlankPdf(), STAMP_EDITS);
    const rotated = await renderEdits(await createBlankPdf(), [...STAMP_EDITS, rotateEdit]);
    expect(computeMeanDifference(rotated, expected)).toBeLessThan(0.05);
  });

  it('scales a watermark with each page of a mixed-size document', async () => {
    const document = await PDFDocument.load(await createBlankPdf());
    document.addPage([3 * PAGE_SIZE.width, 3 * PAGE_SIZE.height]);
    const [bytes, edits] = [await document.save(), [createWatermarkEdit({}, [0, 1])]];
    expect(computeMeanDifference(await renderEdits(bytes, edits, 1), await renderEdits(bytes, edits, 0))).toBeLessThan(
      0.05,
    );
  });
});

describe('watermark', () => {
  it('is drawn above an opaque background', async () => {
    const bitmap = await renderEdits(await createBlankPdf({ content: '1 0 0 rg 0 0 300 400 re f' }), [
      createWatermarkEdit({ text: 'I' }),
    ]);
    expect(getPixel(bitmap, 150, 200)).toEqual([68, 68, 68]);
  });

  it('blends with the page by its opacity', async () => {
    const bitmap = await renderEdits(await createBlankPdf(), [createWatermarkEdit({ text: 'I', opacity: 40 })]);
    expect(getPixel(bitmap, 150, 200)[0]).toBeCloseTo(255 - 0.4 * (255 - 68), -0.5);
  });

  it('covers the page to every edge when tiled', async () => {
    const bitmap = await renderEdits(await createBlankPdf(), [
      createWatermarkEdit({ layout: 'tiled', rotationDeg: -30, scale: 0.4 }),
    ]);
    expect(findInkBounds(bitmap)).toEqual({ x: 0, y: 0, ...PAGE_SIZE });
  });

  it.each(Object.entries(SAMPLE_TEXTS))('draws distinct glyphs for %s text', async (_, text) => {
    const [forward, backward] = [
      await renderEdits(await createBlankPdf(), [createWatermarkEdit({ text })]),
      await renderEdits(await createBlankPdf(), [
        createWatermarkEdit({ text: text.replace(/\S+/g, (word) => [...word].reverse().join('')) }),
      ]),
    ];
    expect(computeMeanDifference(forward, backward)).toBeGreaterThan(0.3);
  });

  it('puts each line of the text on a line of its own', async () => {
    const output = await applyEdits(await createBlankPdf(), [createWatermarkEdit({ text: 'TOP\nSECRET' })]);
    expect(await readPageTexts(output)).toEqual(['TOP\r\nSECRET']);
  });

  it('refuses text that no bundled font can draw', async () => {
    await expect(applyEdits(await createBlankPdf(), [createWatermarkEdit({ text: 'ᚠᚢᚦ' })])).rejects.toMatchObject({
      code: 'unsupportedStampText',
    });
  });

  it('is stored as one tile and one layout for all pages', async () => {
    const edit = createWatermarkEdit({ layout: 'tiled' }, [0, 1, 2, 3, 4]);
    expect(await listForms(await applyEdits(await createTextPdf(5), [edit]))).toHaveLength(2);
  });

  it('draws an image upright', async () => {
    const host = new MemoryHost();
    const redAboveBlue = {
      width: 2,
      height: 2,
      channelCount: 3 as const,
      data: Uint8Array.of(255, 0, 0, 255, 0, 0, 0, 0, 255, 0, 0, 255),
    };
    const edits = [createWatermarkEdit({ kind: 'image', imageUri: host.addFile(encodePng(redAboveBlue)) })];
    const source = { uri: host.addFile(await createBlankPdf({ rotation: 90 })) };
    await createTestEngine(host).run('pages.applyEdits', {
      source,
      edits,
      outputUri: 'output',
      removeSignatures: false,
    });
    const bitmap = await renderPdfPage(await host.readFile('output'), { widthPixels: PAGE_SIZE.width });
    expect([getPixel(bitmap, 150, 145), getPixel(bitmap, 150, 255)]).toEqual([
      [255, 0, 0],
      [0, 0, 255],
    ]);
  });
});

describe('page numbers', () => {
  const ALL_INDEXES = [0, 1, 2];

  async function readNumbers(edits: Edit[]) {
    return (await readPageTexts(await applyEdits(await createTextPdf(3), edits))).map((text) =>
      text.replace(/^Page \d\s+/, ''),
    );
  }

  it('counts from the start number up to the last number', async () => {
    expect(await readNumbers([createNumberEdit({ format: 'nOfTotal', start: 9 }, ALL_INDEXES)])).toEqual([
      '9 of 11',
      '10 of 11',
      '11 of 11',
    ]);
  });

  it('uses the wording of the template', async () => {
    const edit = createNumberEdit({ format: 'nOfTotal', totalTemplate: '共{total}页第{number}页' }, ALL_INDEXES);
    expect((await readNumbers([edit]))[1]).toBe('共3页第2页');
  });

  it('follows the page order after a later deletion and reorder', async () => {
    expect(await readNumbers([createNumberEdit({}, ALL_INDEXES), createDeleteEdit(0), createReorderEdit(1)])).toEqual([
      '1',
      '2',
    ]);
  });

  it('replaces an earlier pending numbering', async () => {
    expect(await readNumbers([createNumberEdit({}, ALL_INDEXES), createNumberEdit({ start: 5 }, ALL_INDEXES)])).toEqual(
      ['5', '6', '7'],
    );
  });

  it.each([
    ['tl', 0, 0],
    ['tc', 1, 0],
    ['tr', 2, 0],
    ['bl', 0, 3],
    ['bc', 1, 3],
    ['br', 2, 3],
  ] as const)('puts position %s in column %i and row %i of a 100-point grid', async (position, column, row) => {
    const bounds = findInkBounds(await renderEdits(await createBlankPdf(), [createNumberEdit({ position })]));
    expect([Math.floor(bounds.x / 100), Math.floor(bounds.y / 100)]).toEqual([column, row]);
  });

  it('fills the box with the chosen colour', async () => {
    const edit = createNumberEdit({ position: 'tl', background: 'box', bgColor: '#0000FF', sizePt: 20 });
    expect(getPixel(await renderEdits(await createBlankPdf(), [edit]), 28, 40)).toEqual([0, 0, 255]);
  });
});

describe('conformance', () => {
  it('marks all stamped text as an artifact', async () => {
    const forms = await listForms(await applyEdits(await createBlankPdf(), STAMP_EDITS));
    const textContents = forms
      .map((form) => decodeLatin1(decodeStream(form)))
      .filter((content) => content.includes('BT'));
    expect(textContents).toEqual(Array(2).fill(expect.stringMatching(/^\/Artifact<<.*>>BDC.*EMC$/s)));
  });

  it('removes a PDF/A claim', async () => {
    const document = await createTextDocument();
    document.catalog.set(
      PDFName.of('Metadata'),
      document.context.register(document.context.stream('<pdfaid:part>1</pdfaid:part>')),
    );
    const output = await applyEdits(await document.save(), [createWatermarkEdit()]);
    expect(getPdfaPart((await parsePdf(output)).document)).toBeUndefined();
  });
});
