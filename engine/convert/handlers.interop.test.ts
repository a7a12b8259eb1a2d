import { fileURLToPath } from 'node:url';
import { createSolidJpeg, createSolidPng, createTextDocuments } from '@/testing/conversionFixtures';
import { runCommand } from '@/testing/commands';
import { drawBitmap } from '@/testing/drawBitmap';
import { PhoneEngine } from '@/testing/enginePage/PhoneEngine';
import { createTiffFile } from '@/testing/imageFileFixtures';
import { getPixel, renderPdfPage } from '@/testing/pdfInspection';

const SAMPLE_LINE = 'Grüße Привет 日本語です';
const RED = [255, 0, 0];
/** Lossless, 8 x 8 pixels. */
const RED_WEBP = Buffer.from('UklGRhwAAABXRUJQVlA4TA8AAAAvB8ABAAcQ/Y/+ByKi/wEA', 'base64');

describe('conversion through the phone transport in WebKit', () => {
  const engine = new PhoneEngine('webkit');
  afterAll(() => engine.close());

  async function convertFile(name: string, bytes: Uint8Array) {
    const outputUri = engine.createOutputUri();
    await engine.run('convert.convertToPdf', { inputs: [{ name, uri: engine.addFile(bytes) }], outputUri });
    return outputUri;
  }

  it.each(
    Object.entries({
      ...createTextDocuments([SAMPLE_LINE]),
      'utf-16.txt': Buffer.from(`\ufeff${SAMPLE_LINE}`, 'utf16le'),
    }),
  )('turns %s into a PDF that qpdf accepts and poppler reads', async (name, bytes) => {
    const pdfPath = fileURLToPath(await convertFile(name, bytes));
    expect((await runCommand('qpdf', ['--check', pdfPath])).exitCode).toBe(0);
    expect((await runCommand('pdftotext', [pdfPath, '-'])).stdout).toContain(SAMPLE_LINE);
  });

  it.each([
    ['red.jpg', createSolidJpeg(RED)],
    ['red.png', createSolidPng(RED)],
    ['red.webp', RED_WEBP],
    ['red.tiff', createTiffFile([drawBitmap({ width: 8, height: 8 }, () => RED)])],
  ])('shows the picture of %s', async (name, bytes) => {
    const page = await renderPdfPage(engine.readFile(await convertFile(name, bytes)));
    expect(getPixel(page, 50, 50).map((value) => value > 128)).toEqual([true, false, false]);
  });
});
