import fc from 'fast-check';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { flattenAlpha } from '@/engine/codecs/channels';
import { drawBitmap } from '@/testing/drawBitmap';
import { renderEncodedImage } from '@/testing/imageRendering';
import { computeMeanDifference } from '@/testing/pdfInspection';
import { encodeFlateImage } from './flateImage';

function createStripes(colorCount: number): Bitmap {
  return drawBitmap({ width: 301, height: 4 }, (x) => [x % colorCount, 0, 200]);
}

describe('encodeFlateImage', () => {
  it('decodes to the same pixels for any size and number of colours', () =>
    fc.assert(
      fc.asyncProperty(
        fc.record({ width: fc.integer({ min: 1, max: 40 }), height: fc.integer({ min: 1, max: 40 }) }),
        fc.constantFrom(1, 2, 3, 4, 16, 256),
        fc.nat(9),
        async (size, modulus, slope) => {
          const bitmap = drawBitmap(size, (x, y) => [(x * slope) % modulus, (y + x * x) % modulus, 7]);
          expect(await renderEncodedImage(encodeFlateImage(bitmap))).toEqual(bitmap);
        },
      ),
      { seed: 3, numRuns: 60 },
    ));

  it.each([
    [2, 1],
    [3, 2],
    [16, 4],
    [17, 8],
  ])('stores %i colours in %i bits', (colorCount, expectedBitCount) => {
    const image = encodeFlateImage(createStripes(colorCount));
    expect([image.palette?.length, image.bitsPerComponent]).toEqual([colorCount * 3, expectedBitCount]);
  });

  it('stores equal red, green and blue values in one channel', () => {
    const image = encodeFlateImage(drawBitmap({ width: 64, height: 4 }, (x) => [x, x, x]));
    expect(image.colorSpace).toBe('DeviceGray');
  });

  it('keeps transparency', async () => {
    const bitmap = drawBitmap({ width: 64, height: 8 }, (x) => [200, 0, 0, x * 4]);
    const rendered = await renderEncodedImage(encodeFlateImage(bitmap));
    expect(computeMeanDifference(rendered, flattenAlpha(bitmap))).toBeLessThan(1);
  });

  it('writes no soft mask for an opaque alpha channel', () => {
    expect(encodeFlateImage(drawBitmap({ width: 8, height: 8 }, () => [1, 2, 3, 255])).softMask).toBeUndefined();
  });
});
