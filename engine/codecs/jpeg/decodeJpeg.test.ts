import fc from 'fast-check';
import { resampleBitmap } from '@/engine/codecs/resample';
import { createJpegImage } from '@/engine/images/encodedImage';
import { findAscii } from '@/engine/runtime/bytes';
import { renderEncodedImage } from '@/testing/imageRendering';
import { computeMeanDifference } from '@/testing/pdfInspection';
import { drawPhoto } from '@/testing/photoFixtures';
import { decodeJpeg } from './decodeJpeg';
import { encodeJpeg } from './encodeJpeg';

const photo = drawPhoto({ width: 203, height: 157 });
const jpeg = encodeJpeg(photo, { quality: 92 });
const frameOffset = findAscii(jpeg, '\xff\xc2');

describe('decodeJpeg', () => {
  it('gives the pixels that PDFium gives', async () => {
    const expected = await renderEncodedImage(createJpegImage(jpeg, photo, 3));
    expect(computeMeanDifference(decodeJpeg(jpeg), expected)).toBeLessThan(0.7);
  });

  it.each([2, 3, 6, 12])('decodes at 1/%i of the size as if it resampled the whole image', (divisor) => {
    const size = { width: Math.round(photo.width / divisor), height: Math.round(photo.height / divisor) };
    expect(computeMeanDifference(decodeJpeg(jpeg, size), resampleBitmap(decodeJpeg(jpeg), size))).toBeLessThan(1.2);
  });

  it('rejects data that is truncated at any offset', () =>
    fc.assert(
      fc.property(fc.nat(jpeg.length - 4), (length) => {
        expect(() => decodeJpeg(jpeg.subarray(0, length))).toThrow();
      }),
      { seed: 3 },
    ));

  it('accepts data that lacks only the end marker', () => {
    expect(decodeJpeg(jpeg.subarray(0, -2))).toEqual(decodeJpeg(jpeg));
  });

  it('throws or returns a complete bitmap when any byte is corrupt', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(jpeg.length - 1), fc.nat(255), async (offset, byte) => {
        const decodeLength = async () => decodeJpeg(jpeg.with(offset, byte), { width: 9, height: 9 }).data.length;
        expect([9 * 9 * 3, 'error']).toContain(await decodeLength().catch(() => 'error'));
      }),
      { seed: 4, numRuns: 200 },
    ));

  it('rejects a frame over the pixel limit before allocating it', () => {
    const oversized = jpeg.slice().fill(0xf0, frameOffset + 5, frameOffset + 9);
    expect(() => decodeJpeg(oversized)).toThrow('exceeds 200000000 pixels');
  });
});
