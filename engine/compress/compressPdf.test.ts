import { PDFDocument, PDFName, PDFString, degrees } from 'pdf-lib';
import type { CompressProgress } from '@/domain/compress/operations';
import { NAMED_PRESETS, getCustomSettings, getPresetSettings } from '@/domain/compress/settings';
import { getDictionaries, getDictionary, getText } from '@/engine/pdf/objects';
import { parsePdf } from '@/engine/pdf/parsePdf';
import { compressBytes, createPhotoPdf } from '@/testing/compressFixtures';
import { addSignatureField, encryptPdf } from '@/testing/pdfFixtures';
import { computeMeanDifference, readPageTexts, renderPdfPage } from '@/testing/pdfInspection';

const STANDARD = getPresetSettings('standard');

let photoPdf: Uint8Array;
beforeAll(async () => {
  photoPdf = await createPhotoPdf(3);
});

describe('compress.compressPdf', () => {
  it('writes a smaller file with each preset than with the one before', async () => {
    const sizes = [photoPdf.length];
    for (const preset of NAMED_PRESETS)
      sizes.push((await compressBytes(photoPdf, getPresetSettings(preset))).output.length);
    expect(sizes).toEqual([...new Set(sizes)].sort((first, second) => second - first));
  });

  it('returns the original bytes when the output is not smaller', async () => {
    const { output: optimized } = await compressBytes(photoPdf, getPresetSettings('micro'));
    const { output, result } = await compressBytes(optimized);
    expect(output).toEqual(optimized);
    expect(result).toMatchObject({ outputBytes: result.originalBytes, chosenDpi: null, chosenQuality: null });
  });

  it('reports a saving only for the pages that shrank', async () => {
    const document = await PDFDocument.load(photoPdf);
    document.insertPage(1).drawText('Text only');
    const { result } = await compressBytes(await document.save());
    expect(result.pageSavings.map(({ before, after }) => before - after > 1000)).toEqual([true, false, true, true]);
  });

  it('accounts for every byte of the output', async () => {
    const { output, result } = await compressBytes(photoPdf);
    expect(Object.values(result.outputBreakdown).reduce((total, bytes) => total + bytes)).toBe(output.length);
  });

  it('refuses a signed file', async () => {
    await expect(compressBytes(await addSignatureField(photoPdf))).rejects.toMatchObject({ code: 'signaturePresent' });
  });

  it('refuses settings outside their ranges', async () => {
    await expect(compressBytes(photoPdf, getCustomSettings(0, 80))).rejects.toThrow('dpi 0 is not between 36 and 600');
  });
});

describe('progress', () => {
  it('counts each image and never decreases', async () => {
    const events: CompressProgress[] = [];
    await compressBytes(photoPdf, STANDARD, { onProgress: (progress) => events.push(progress) });
    const fractions = events.map(({ fraction }) => fraction);
    expect(fractions).toEqual([...fractions].sort());
    expect(events.at(-1)).toMatchObject({ step: 'writing', completedCount: 3, totalCount: 3 });
  });

  it('stops when cancelled', async () => {
    const controller = new AbortController();
    const onProgress = ({ completedCount }: CompressProgress) => completedCount > 0 && controller.abort();
    await expect(compressBytes(photoPdf, STANDARD, { signal: controller.signal, onProgress })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});

describe('a sideways, tagged scan with a link and a text layer', () => {
  let output: Uint8Array;
  beforeAll(async () => {
    const document = await PDFDocument.load(photoPdf);
    const { catalog, context } = document;
    const page = document.getPage(0);
    page.setRotation(degrees(90));
    page.drawText('Total 6.80', { x: 10, y: 60, size: 12, opacity: 0 });
    const action = { S: 'URI', URI: PDFString.of('https://example.com/') };
    page.node.addAnnot(context.register(context.obj({ Subtype: 'Link', Rect: [0, 0, 50, 50], A: action })));
    catalog.set(
      PDFName.of('StructTreeRoot'),
      context.obj({ K: { S: 'Figure', Pg: page.ref, Alt: PDFString.of('Receipt') } }),
    );
    ({ output } = await compressBytes(await document.save(), getPresetSettings('micro')));
  });

  it('keeps its text', async () => {
    expect((await readPageTexts(output))[0]).toBe('Total 6.80');
  });

  it('keeps its rotation', async () => {
    expect((await parsePdf(output)).document.getPage(0).getRotation().angle).toBe(90);
  });

  it('keeps its link', async () => {
    const [link] = getDictionaries((await parsePdf(output)).document.getPage(0).node, 'Annots');
    expect(getText(getDictionary(link, 'A'), 'URI')).toBe('https://example.com/');
  });

  it('keeps its tags', async () => {
    const root = getDictionary((await parsePdf(output)).document.catalog, 'StructTreeRoot');
    expect(getText(getDictionary(root, 'K'), 'Alt')).toBe('Receipt');
  });
});

describe('an encrypted file', () => {
  it('stays protected by its password', async () => {
    const { output } = await compressBytes(await encryptPdf(photoPdf, 'abcd'), STANDARD, { password: 'abcd' });
    await expect(readPageTexts(output)).rejects.toMatchObject({ code: 'passwordRequired' });
    expect(await readPageTexts(output, 'abcd')).toHaveLength(3);
  });

  it('needs no password when the user password is empty, and keeps its pages visible', async () => {
    const { output, result } = await compressBytes(await encryptPdf(photoPdf, ''));
    const [expected, actual] = await Promise.all(
      [photoPdf, output].map((bytes) => renderPdfPage(bytes, { widthPixels: 75 })),
    );
    expect(result.outputBytes).toBeLessThan(result.originalBytes);
    expect(computeMeanDifference(expected, actual)).toBeLessThan(2);
  });
});
