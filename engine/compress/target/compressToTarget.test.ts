import { PDFDocument } from 'pdf-lib';
import { MAX_TARGET_PASS_COUNT, getTargetSettings } from '@/domain/compress/settings';
import {
  addJpegImage,
  compressBytes,
  createImagePdf,
  createPhotoPdf,
  createVariedPhotoPdf,
  measurePageDifference,
} from '@/testing/compressFixtures';
import { encryptPdf } from '@/testing/pdfFixtures';
import { SCAN_POINTS, createScan, drawDigits } from '@/testing/scannedPageFixtures';

let photoPdf: Uint8Array;
beforeAll(async () => {
  photoPdf = await createPhotoPdf(3);
});

describe('a reachable target', () => {
  it.each([0.05, 0.1, 0.2])('of %f MB is used to at least 95%% and never exceeded', async (megabytes) => {
    const { output } = await compressBytes(photoPdf, getTargetSettings(megabytes));
    expect(output.length).toBeLessThanOrEqual(megabytes * 1_000_000);
    expect(output.length).toBeGreaterThanOrEqual(megabytes * 950_000);
  });

  it('is measured after encryption', async () => {
    const { output } = await compressBytes(await encryptPdf(photoPdf, 'abcd'), getTargetSettings(0.05), {
      password: 'abcd',
    });
    expect(output.length).toBeLessThanOrEqual(50_000);
  });

  it('gives a lossless result when that fits', async () => {
    const { output, result } = await compressBytes(photoPdf, getTargetSettings(5));
    expect(result).toMatchObject({ targetMet: true, chosenDpi: null, chosenQuality: null });
    expect(await measurePageDifference(photoPdf, output, 600)).toBe(0);
  });

  it('lowers the quality before the resolution', async () => {
    const { result } = await compressBytes(photoPdf, getTargetSettings(0.1));
    expect(result.chosenDpi).toBe(300);
    expect(result.chosenQuality).toBeLessThan(95);
  });
});

describe('a document with more images than are probed', () => {
  it.each([0.06, 0.15])('uses at least 95%% of %f MB', async (megabytes) => {
    const { output } = await compressBytes(await createVariedPhotoPdf(50), getTargetSettings(megabytes));
    expect(output.length).toBeLessThanOrEqual(megabytes * 1_000_000);
    expect(output.length).toBeGreaterThanOrEqual(megabytes * 950_000);
  });
});

describe('a scan of one page', () => {
  let scanPdf: Uint8Array;
  beforeAll(async () => {
    const scan = await createScan(drawDigits, 12);
    scanPdf = await createImagePdf((context) => addJpegImage(context, scan), { pageLength: SCAN_POINTS });
  });

  it('uses at least 95% of its target', async () => {
    const { output } = await compressBytes(scanPdf, getTargetSettings(0.05));
    expect(output.length).toBeLessThanOrEqual(50_000);
    expect(output.length).toBeGreaterThanOrEqual(47_500);
  });

  it('does not show in the document that is compressed next', async () => {
    await compressBytes(scanPdf, getTargetSettings(0.05));
    const { output } = await compressBytes(photoPdf, getTargetSettings(0.2));
    expect(await measurePageDifference(photoPdf, output, 600)).toBeLessThan(5);
  });
});

describe('a target that vector drawing makes unreachable', () => {
  let drawingPdf: Uint8Array;
  beforeAll(async () => {
    const document = await PDFDocument.load(photoPdf);
    const segments = Array.from(
      { length: 20_000 },
      (_, index) => `${(72 + 70 * Math.sin(index ** 2)).toFixed(2)} ${(72 + 70 * Math.cos(index ** 3)).toFixed(2)} l`,
    );
    document
      .addPage()
      .node.addContentStream(document.context.register(document.context.stream(`0 0 m ${segments.join(' ')} S`)));
    drawingPdf = await document.save();
  });

  it('gives the smallest real output', async () => {
    const { output, result } = await compressBytes(drawingPdf, getTargetSettings(0.05));
    expect(result).toMatchObject({ targetMet: false, outputBytes: output.length, chosenDpi: 36, chosenQuality: 30 });
  });

  it('reports the content as the cause', async () => {
    const { result } = await compressBytes(drawingPdf, getTargetSettings(0.05));
    expect(result.outputBreakdown.content).toBeGreaterThan(50_000);
  });

  it('ends within the pass limit', async () => {
    const passNumbers: number[] = [];
    await compressBytes(drawingPdf, getTargetSettings(0.05), {
      onProgress: ({ passNumber }) => passNumbers.push(passNumber ?? Infinity),
    });
    expect(Math.max(...passNumbers)).toBeLessThanOrEqual(MAX_TARGET_PASS_COUNT);
  });
});
