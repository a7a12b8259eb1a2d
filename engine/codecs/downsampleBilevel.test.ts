import fc from 'fast-check';
import { drawBitmap } from '@/testing/drawBitmap';
import { expandBilevel, thresholdBitmap } from './bilevel';
import { downsampleBilevel } from './downsampleBilevel';

const SOURCE_LENGTH = 60;
const position = fc.nat(SOURCE_LENGTH - 1);
const outputLength = fc.integer({ min: 15, max: SOURCE_LENGTH });

/** Returns the number of black pixels in each output row. */
function downsampleShape(length: number, isBlack: (x: number, y: number) => boolean) {
  const source = drawBitmap({ width: SOURCE_LENGTH, height: SOURCE_LENGTH }, (x, y) => [isBlack(x, y) ? 0 : 255]);
  const { width, height, data } = expandBilevel(
    downsampleBilevel(thresholdBitmap(source), { width: length, height: length }),
  );
  return Array.from(
    { length: height },
    (_, y) => data.subarray(y * width, (y + 1) * width).filter((value) => !value).length,
  );
}

describe('downsampleBilevel', () => {
  it('keeps a hairline unbroken at any position, slope and scale', () =>
    fc.assert(
      fc.property(fc.nat(29), fc.nat(5), outputLength, (left, slope, length) => {
        expect(downsampleShape(length, (x, y) => x === left + Math.floor((y * slope) / 10))).not.toContain(0);
      }),
      { seed: 8, numRuns: 300 },
    ));

  it('keeps a dot of one output pixel at any position', () =>
    fc.assert(
      fc.property(position, position, (centerX, centerY) => {
        const rowCounts = downsampleShape(20, (x, y) => Math.abs(x - centerX) <= 1 && Math.abs(y - centerY) <= 1);
        expect(Math.max(...rowCounts)).toBeGreaterThan(0);
      }),
      { seed: 8 },
    ));

  it.each([10, 11])('halves the width of a stroke that starts at column %i', (left) => {
    expect(downsampleShape(30, (x) => x >= left && x < left + 6)[15]).toBe(3);
  });

  it('keeps a white hairline in a black area', () => {
    expect(downsampleShape(30, (x) => x !== 21)[15]).toBe(29);
  });

  it('leaves a dithered picture at its own size', () => {
    expect(downsampleShape(30, (x, y) => (x + y) % 3 === 0)).toHaveLength(SOURCE_LENGTH);
  });
});
