// Luma and chroma, as JPEG defines them.
import type { Bitmap } from './bitmap';
import { createBitmap } from './channels';
import { RANGE_LENGTH } from './kernels';

const FRACTION_BITS = 16;
const HALF = 1 << (FRACTION_BITS - 1);

/** One range of each of three planes, which is converted in place. */
const ranges = [0, 1, 2].map(() => new Uint8ClampedArray(RANGE_LENGTH));
const [firstRange, secondRange, thirdRange] = ranges;

function convertRangeToYcc(length: number, inversion: number): void {
  for (let index = 0; index < length; index++) {
    const r = firstRange[index] ^ inversion;
    const g = secondRange[index] ^ inversion;
    const b = thirdRange[index] ^ inversion;
    firstRange[index] = (19595 * r + 38470 * g + 7471 * b + HALF) >> FRACTION_BITS;
    secondRange[index] = 128 + ((32768 * b - 11059 * r - 21709 * g + HALF) >> FRACTION_BITS);
    thirdRange[index] = 128 + ((32768 * r - 27439 * g - 5329 * b + HALF) >> FRACTION_BITS);
  }
}

function convertRangeToRgb(length: number, inversion: number): void {
  const sign = inversion ? -1 : 1;
  for (let index = 0; index < length; index++) {
    const y = ((firstRange[index] ^ inversion) << FRACTION_BITS) + HALF;
    const cb = Math.imul(secondRange[index] - 128, sign);
    const cr = Math.imul(thirdRange[index] - 128, sign);
    firstRange[index] = (y + 91881 * cr) >> FRACTION_BITS;
    secondRange[index] = (y - 22554 * cb - 46802 * cr) >> FRACTION_BITS;
    thirdRange[index] = (y + 116130 * cb) >> FRACTION_BITS;
  }
}

/** With four planes, YCCK inverts the first three components and keeps the fourth. */
function convertPlanes(planes: Bitmap[], convertRange: typeof convertRangeToYcc): Bitmap[] {
  const converted = planes.slice(0, 3).map((plane) => createBitmap(plane, 1));
  const sampleCount = converted[0].data.length;
  for (let start = 0; start < sampleCount; start += RANGE_LENGTH) {
    const length = Math.min(RANGE_LENGTH, sampleCount - start);
    ranges.forEach((range, index) => range.set(planes[index].data.subarray(start, start + length)));
    convertRange(length, planes.length === 4 ? 0xff : 0);
    ranges.forEach((range, index) => converted[index].data.set(range.subarray(0, length), start));
  }
  return [...converted, ...planes.slice(3)];
}

/** Converts RGB to YCbCr, or CMYK to YCCK. */
export function convertToYcc(planes: Bitmap[]): Bitmap[] {
  return convertPlanes(planes, convertRangeToYcc);
}

export function convertFromYcc(planes: Bitmap[]): Bitmap[] {
  return convertPlanes(planes, convertRangeToRgb);
}
