import { readFileSync } from 'node:fs';
import { thresholdBitmap } from '@/engine/codecs/bilevel';
import { runCommand, setUpTemporaryDirectory } from '@/testing/commands';
import { drawBitmap } from '@/testing/drawBitmap';
import { createXObjectPdf } from '@/testing/imageRendering';
import { createHalftone, createScan, drawDigits } from '@/testing/scannedPageFixtures';
import { encodeBilevelImage } from './bilevelImage';
import { embedImage } from './embedImage';

const directory = setUpTemporaryDirectory();

describe('poppler', () => {
  it.each([
    ['text', () => createScan(drawDigits)],
    ['a halftone', async () => createHalftone()],
    [
      'noise',
      async () => drawBitmap({ width: 400, height: 400 }, (x, y) => [(x * x * 31 + y * y * y * 17 + x * y) % 251]),
    ],
  ])('decodes the JBIG2 stream of %s to the same pixels', async (_, createSource) => {
    const bitmap = thresholdBitmap(await createSource());
    const pdf = await createXObjectPdf(bitmap, (context) => embedImage(context, encodeBilevelImage(bitmap)));
    const { stderr } = await runCommand('pdfimages', [
      directory.writeFile('input.pdf', pdf),
      directory.getPath('image'),
    ]);
    const pixels = readFileSync(directory.getPath('image-000.pbm')).subarray(-bitmap.data.length);
    expect({ stderr, isEqual: pixels.equals(bitmap.data) }).toEqual({ stderr: '', isEqual: true });
  });
});
