import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { concatBytes, encodeLatin1 } from '@/engine/runtime/bytes';
import { computeMeanDifference } from '@/testing/pdfInspection';
import { drawPhoto } from '@/testing/photoFixtures';
import { decodeJpeg } from './decodeJpeg';
import { readJpeg } from './readJpeg';
import { writeJpeg } from './writeJpeg';

function encodeWithLibjpeg({ width, height, data }: Bitmap, options: string[]) {
  const input = concatBytes([encodeLatin1(`P6 ${width} ${height} 255\n`), data]);
  return new Uint8Array(execFileSync('cjpeg', options, { input, stdio: 'pipe' }));
}

function decodeWithLibjpeg(input: Uint8Array) {
  return execFileSync('djpeg', ['-strict'], { input });
}

const libjpegImage = fc
  .record({
    width: fc.integer({ min: 1, max: 300 }),
    height: fc.integer({ min: 1, max: 300 }),
    quality: fc.integer({ min: 10, max: 100 }),
    sampling: fc.constantFrom('1x1', '2x1', '1x2', '2x2', '4x1'),
    color: fc.constantFrom([], [], ['-grayscale'], ['-rgb']),
    coding: fc.subarray([['-progressive'], ['-optimize'], ['-restart', '3B']]),
  })
  .map(({ quality, sampling, color, coding, ...size }) =>
    encodeWithLibjpeg(drawPhoto(size, { grain: color.length > 0 ? 2 : 25 }), [
      ...color,
      '-quality',
      String(quality),
      '-sample',
      sampling,
      ...coding.flat(),
    ]),
  );

describe('for any JPEG that libjpeg writes', () => {
  it('writeJpeg recodes it to identical pixels', () =>
    fc.assert(
      fc.property(libjpegImage, (jpeg) => {
        expect(decodeWithLibjpeg(writeJpeg(readJpeg(jpeg))).equals(decodeWithLibjpeg(jpeg))).toBe(true);
      }),
      { seed: 5, numRuns: 80 },
    ));

  it('decodeJpeg gives nearly the pixels that libjpeg gives', () =>
    fc.assert(
      fc.property(libjpegImage, (jpeg) => {
        const bitmap = decodeJpeg(jpeg);
        const expected = { ...bitmap, data: decodeWithLibjpeg(jpeg).subarray(-bitmap.data.length) };
        expect(computeMeanDifference(bitmap, expected)).toBeLessThan(2);
      }),
      { seed: 6, numRuns: 80 },
    ));
});
