import fc from 'fast-check';
import { drawBitmap } from '@/testing/drawBitmap';
import { drawPhoto } from '@/testing/photoFixtures';
import { interleavePlanes, splitPlanes } from './planes';
import { cropBitmap, resampleBitmap, resamplePlane } from './resample';

const size = fc.record({ width: fc.integer({ min: 1, max: 40 }), height: fc.integer({ min: 1, max: 40 }) });

describe('resampleBitmap', () => {
  it('keeps a flat colour exact between any two sizes', () =>
    fc.assert(
      fc.property(size, size, fc.nat(255), (sourceSize, outputSize, value) => {
        const getColor = () => [value, 255, 0];
        expect(resampleBitmap(drawBitmap(sourceSize, getColor), outputSize)).toEqual(drawBitmap(outputSize, getColor));
      }),
      { seed: 1 },
    ));

  it('filters each channel as it would filter that plane alone', () =>
    fc.assert(
      fc.property(size, size, fc.nat(), (sourceSize, outputSize, seed) => {
        const photo = drawPhoto(sourceSize, { seed, grain: 255 });
        const planes = splitPlanes(photo.data, photo, 3).map((plane) => resamplePlane(plane, outputSize));
        expect(resampleBitmap(photo, outputSize)).toEqual(interleavePlanes(planes));
      }),
      { seed: 1 },
    ));

  it('clamps the overshoot beside a hard edge', () => {
    const edge = drawBitmap({ width: 16, height: 4 }, (x) => [x < 8 ? 0 : 255]);
    expect([...resampleBitmap(edge, { width: 8, height: 1 }).data]).toEqual([0, 0, 0, 14, 241, 255, 255, 255]);
  });

  it('averages detail that is too fine for the new size', () => {
    const stripes = drawBitmap({ width: 300, height: 4 }, (x) => [(x % 2) * 255]);
    const values = resampleBitmap(stripes, { width: 70, height: 1 }).data.subarray(2, -2);
    expect(Math.max(...values) - Math.min(...values)).toBeLessThan(8);
  });
});

describe('resamplePlane', () => {
  it('filters each column independently of its neighbours', () =>
    fc.assert(
      fc.property(size, fc.integer({ min: 1, max: 40 }), fc.nat(), (sourceSize, height, seed) => {
        const noise = drawPhoto(sourceSize, { channelCount: 1, seed, grain: 1000 });
        const getLastColumn = (plane) =>
          cropBitmap(plane, { x: plane.width - 1, y: 0, width: 1, height: plane.height });
        const expected = resamplePlane(getLastColumn(noise), { width: 1, height });
        expect(getLastColumn(resamplePlane(noise, { width: noise.width, height }))).toEqual(expected);
      }),
      { seed: 1 },
    ));

  it('reads a fractional region', () => {
    const ramp = drawBitmap({ width: 25, height: 1 }, (x) => [10 * x]);
    const { data } = resamplePlane(ramp, { width: 2, height: 1 }, { x: 9.5, y: 0, width: 4, height: 1 });
    expect([...data]).toEqual([100, 120]);
  });
});

describe('cropBitmap', () => {
  it('returns the pixels inside the rectangle', () => {
    const bitmap = drawBitmap({ width: 5, height: 5 }, (x, y) => [x, y, 0]);
    expect([...cropBitmap(bitmap, { x: 3, y: 1, width: 1, height: 2 }).data]).toEqual([3, 1, 0, 3, 2, 0]);
  });
});
