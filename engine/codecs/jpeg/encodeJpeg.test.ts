import fc from 'fast-check';
import { convertToGrey } from '@/engine/codecs/channels';
import { createJpegImage } from '@/engine/images/encodedImage';
import { drawBitmap } from '@/testing/drawBitmap';
import { renderEncodedImage } from '@/testing/imageRendering';
import { computeMeanDifference } from '@/testing/pdfInspection';
import { drawPhoto } from '@/testing/photoFixtures';
import { decodeJpeg } from './decodeJpeg';
import { encodeJpeg } from './encodeJpeg';

const size = fc.record({ width: fc.integer({ min: 1, max: 70 }), height: fc.integer({ min: 1, max: 70 }) });

describe('encodeJpeg', () => {
  it('writes images of any size that PDFium decodes to nearly the same pixels', () =>
    fc.assert(
      fc.asyncProperty(size, fc.constantFrom(1, 3), async (imageSize, channelCount) => {
        const photo = drawPhoto(imageSize, { channelCount });
        const rendered = await renderEncodedImage(
          createJpegImage(encodeJpeg(photo, { quality: 98 }), photo, channelCount),
        );
        expect(computeMeanDifference(channelCount === 1 ? convertToGrey(rendered) : rendered, photo)).toBeLessThan(2);
      }),
      { seed: 2, numRuns: 50 },
    ));

  it('writes fewer bytes at a lower quality', () => {
    const photo = drawPhoto({ width: 128, height: 128 });
    const lengths = [10, 45, 80, 100].map((quality) => encodeJpeg(photo, { quality }).length);
    expect(lengths).toEqual([...new Set(lengths)].sort((first, second) => first - second));
  });

  it('keeps white exact at every quality', () => {
    const white = drawBitmap({ width: 16, height: 16 }, () => [255, 255, 255]);
    for (let quality = 1; quality <= 100; quality++) expect(decodeJpeg(encodeJpeg(white, { quality }))).toEqual(white);
  });

  it('splits a run of more empty blocks than one symbol can count', async () => {
    const blank = { width: 2048, height: 1100, channelCount: 1 as const, data: new Uint8Array(2048 * 1100).fill(255) };
    blank.data.fill(0, -4);
    const rendered = await renderEncodedImage(createJpegImage(encodeJpeg(blank, { quality: 95 }), blank, 1));
    expect(rendered.data.at(-1)).toBeLessThan(20);
  });

  it('rejects an image that is too wide for the format', () => {
    const line = { width: 70_000, height: 1, channelCount: 1 as const, data: new Uint8Array(70_000) };
    expect(() => encodeJpeg(line, { quality: 80 })).toThrow('exceeds the JPEG limit');
  });
});
