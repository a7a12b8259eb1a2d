import { PDFDocument, PDFRawStream } from 'pdf-lib';
import { getPresetSettings, type CompressionSettings } from '@/domain/compress/settings';
import { encodeJpeg } from '@/engine/codecs/jpeg/encodeJpeg';
import { embedImage } from '@/engine/images/embedImage';
import { createJpegImage, type EncodedImage } from '@/engine/images/encodedImage';
import { encodeDirectImage } from '@/engine/images/flateImage';
import { getName, getNumber } from '@/engine/pdf/objects';
import { drawBitmap } from '@/testing/drawBitmap';
import { createXObjectPdf } from '@/testing/imageRendering';
import { MemoryHost } from '@/testing/memoryHost';
import { renderPdfPage } from '@/testing/pdfInspection';
import { SCAN_PIXELS, SCAN_POINTS, countReversedPixels, createScan, drawDigits } from '@/testing/scannedPageFixtures';
import { createTestEngine } from '@/testing/testEngine';

async function compressScan(settings: CompressionSettings, softMask?: EncodedImage) {
  const scan = await createScan(drawDigits);
  const image = { ...createJpegImage(encodeJpeg(scan, { quality: 95 }), scan, 3), softMask };
  const pdf = await createXObjectPdf({ width: SCAN_POINTS, height: SCAN_POINTS }, (context) =>
    embedImage(context, image),
  );
  const host = new MemoryHost();
  const request = { source: { uri: host.addFile(pdf) }, outputUri: 'output.pdf', removeSignatures: false, settings };
  await createTestEngine(host).run('compress.compressPdf', request);
  return host.readFile(request.outputUri);
}

async function listMaskDpis(pdf: Uint8Array) {
  const { context } = await PDFDocument.load(pdf);
  return context
    .enumerateIndirectObjects()
    .flatMap(([, object]) => (object instanceof PDFRawStream ? [object.dict] : []))
    .filter((dictionary) => getName(dictionary, 'Filter') === 'JBIG2Decode')
    .map((dictionary) => (getNumber(dictionary, 'Width')! * 72) / SCAN_POINTS);
}

describe('compressing a scan of text', () => {
  it.each([
    ['print', []],
    ['standard', [300]],
    ['screen', [200]],
    ['micro', [200]],
  ] as const)('with the %s preset writes masks of %j DPI', async (preset, expectedDpis) => {
    expect(await listMaskDpis(await compressScan(getPresetSettings(preset)))).toEqual(expectedDpis);
  });

  it('keeps every stroke of small digits', async () => {
    const rendered = await renderPdfPage(await compressScan(getPresetSettings('standard')), {
      widthPixels: SCAN_PIXELS,
    });
    expect(countReversedPixels(rendered, await createScan(drawDigits))).toBe(0);
  });

  it('writes no text mask for an image that has a soft mask', async () => {
    const softMask = encodeDirectImage(drawBitmap({ width: 64, height: 64 }, (x) => [4 * x]));
    expect(await listMaskDpis(await compressScan(getPresetSettings('standard'), softMask))).toEqual([]);
  });
});
