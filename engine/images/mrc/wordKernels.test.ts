import fc from 'fast-check';
import type { Plane } from '@/engine/codecs/planes';
import { drawBitmap } from '@/testing/drawBitmap';
import { MAXIMUM, MINIMUM, findBlockExtremes, spreadExtremes } from './blockExtremes';
import { BLOCK_SIZE, divideSize, getBlockStart, halvePlane } from './blocks';
import { findInkRegion } from './inkRegion';

function assertForPlanes(assertPlane: (plane: Plane) => void, sample = fc.nat(255)) {
  const length = fc.integer({ min: BLOCK_SIZE, max: 19 });
  const planes = fc
    .tuple(length, length)
    .chain(([width, height]) =>
      fc
        .array(sample, { minLength: width * height, maxLength: width * height })
        .map((samples) => drawBitmap({ width, height }, (x, y) => [samples[y * width + x]])),
    );
  fc.assert(fc.property(planes, assertPlane), { seed: 1 });
}

/** Repeats the edge of `plane` where the square reaches outside it. */
function readSquare({ width, height, data }: Plane, left: number, top: number, length: number) {
  const clampIndex = (index: number, count: number) => Math.max(0, Math.min(count - 1, index));
  const getColor = (x: number, y: number) => [data[clampIndex(top + y, height) * width + clampIndex(left + x, width)]];
  return [...drawBitmap({ width: length, height: length }, getColor).data];
}

describe('kernels that read four samples at a time', () => {
  it('halvePlane averages each 2 x 2 samples', () =>
    assertForPlanes((plane) => {
      const getMean = (x, y) => [
        Math.round(readSquare(plane, 2 * x, 2 * y, 2).reduce((sum, value) => sum + value) / 4),
      ];
      expect(halvePlane(plane)).toEqual(drawBitmap(divideSize(plane, 2), getMean));
    }));

  it.each([
    ['minima', Math.min],
    ['maxima', Math.max],
  ])('findBlockExtremes finds the %s', (key, selectExtreme) =>
    assertForPlanes((plane) => {
      const expected = drawBitmap(divideSize(plane, BLOCK_SIZE), (x, y) => [
        selectExtreme(...readSquare(plane, getBlockStart(x, plane.width), getBlockStart(y, plane.height), BLOCK_SIZE)),
      ]);
      expect(findBlockExtremes(plane)[key]).toEqual(expected.data);
    }),
  );

  it.each([
    ['minimum', MINIMUM, Math.min],
    ['maximum', MAXIMUM, Math.max],
  ])('spreadExtremes finds the %s of each 3 x 3 values', (_, inversion, selectExtreme) =>
    assertForPlanes((plane) => {
      const expected = drawBitmap(plane, (x, y) => [selectExtreme(...readSquare(plane, x - 1, y - 1, 3))]);
      expect(spreadExtremes(plane.data, plane, inversion)).toEqual(expected.data);
    }),
  );

  it('findInkRegion lists each covered sample and its neighbours once', () =>
    assertForPlanes(
      (coverage) => {
        const { data } = drawBitmap(coverage, (x, y) => [Math.max(...readSquare(coverage, x - 1, y - 1, 3))]);
        expect([...findInkRegion(coverage).offsets]).toEqual([...data.keys()].filter((offset) => data[offset] > 0));
      },
      fc.oneof({ arbitrary: fc.constant(0), weight: 15 }, { arbitrary: fc.nat(16), weight: 1 }),
    ));
});
