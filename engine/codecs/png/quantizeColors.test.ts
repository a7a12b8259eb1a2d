import fc from 'fast-check';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { drawBitmap } from '@/testing/drawBitmap';
import { getPixel } from '@/testing/pdfInspection';
import { quantizeColors } from './quantizeColors';

const SIZE = { width: 128, height: 64 };

function quantizeToBitmap(bitmap: Bitmap, maxError: number) {
  const { palette, indices, channelCount } = quantizeColors(bitmap, [maxError])!;
  return drawBitmap(bitmap, (x, y) => {
    const offset = indices[y * bitmap.width + x] * channelCount;
    return [...palette.subarray(offset, offset + channelCount)];
  });
}

describe('quantizeColors', () => {
  it('stays within maxError for any bitmap', () =>
    fc.assert(
      fc.property(fc.uint8Array({ minLength: 600, maxLength: 600 }), fc.nat(12), (data, maxError) => {
        const quantized = quantizeToBitmap({ width: 20, height: 10, channelCount: 3, data }, maxError);
        const squaredError = data.reduce((sum, value, index) => sum + (value - quantized.data[index]) ** 2, 0);
        expect(Math.sqrt(squaredError / data.length)).toBeLessThanOrEqual(maxError);
      }),
      { seed: 3 },
    ));

  it('keeps a flat background colour exact beside similar colours', () => {
    const bitmap = drawBitmap(SIZE, (x, y) => (y < 20 ? [240, 244, 250] : [230 + ((x + y) % 10), 240, 245]));
    expect(getPixel(quantizeToBitmap(bitmap, 8), 5, 5)).toEqual([240, 244, 250]);
  });

  it('keeps the colour of a single pixel', () => {
    const bitmap = drawBitmap(SIZE, (x, y) => (x === 9 && y === 9 ? [255, 200, 200] : [255, 255, 255]));
    expect(getPixel(quantizeToBitmap(bitmap, 3), 9, 9)).toEqual([255, 200, 200]);
  });

  it('reduces a grey ramp to the levels that maxError needs', () => {
    expect(
      quantizeColors(
        drawBitmap(SIZE, (x) => [2 * x]),
        [5],
      )?.palette,
    ).toHaveLength(16);
  });

  it('returns null when 256 colours are not enough', () => {
    expect(
      quantizeColors(
        drawBitmap(SIZE, (x, y) => [2 * x, 4 * y, 0]),
        [1],
      ),
    ).toBeNull();
  });
});
