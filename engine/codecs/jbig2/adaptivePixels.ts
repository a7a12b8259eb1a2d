// Four of the sixteen pixels that predict each pixel can be at any earlier offset: ITU-T T.88, 6.2.5.4.
import type { Point } from '@/domain/geometry';
import type { BilevelBitmap } from '@/engine/codecs/bitmap';
import { sampleRowBands } from '@/engine/codecs/rowBands';
import { encodeGenericRegion, padBitmap, readEightPixels } from './genericRegion';

const NOMINAL_PIXELS: Point[] = [
  { x: 3, y: -1 },
  { x: -3, y: -1 },
  { x: 2, y: -2 },
  { x: -2, y: -2 },
];
/** PDFium decodes any other offsets six times slower, so they must save more than the 1 to 4% that they do on text. */
const MAX_ADAPTED_LENGTH_RATIO = 0.9;
const SAMPLE_BAND_ROW_COUNT = 48;
const MAX_HALFTONE_PERIOD = 8;
/** Text costs less than this, and is not searched for periods. */
const MIN_HALFTONE_BITS_PER_PIXEL = 0.07;
const CORRELATION_ROW_STEP = 5;
const BIT_COUNTS = Uint8Array.from({ length: 256 }, (_, byte) => byte.toString(2).replaceAll('0', '').length);

/** Every earlier offset within MAX_HALFTONE_PERIOD that is clear of the twelve fixed pixels. */
function listCandidateOffsets(): Point[] {
  const offsets: Point[] = [];
  for (let y = -MAX_HALFTONE_PERIOD; y <= 0; y++) {
    for (let x = -MAX_HALFTONE_PERIOD; x <= MAX_HALFTONE_PERIOD; x++) {
      if (y === 0 ? x < -4 : y < -2 || Math.abs(x) > 2) offsets.push({ x, y });
    }
  }
  return offsets;
}

/** Returns the four offsets at which the bitmap differs least from itself, which in a halftone are its periods. */
function findPeriodicPixels(bitmap: BilevelBitmap): Point[] {
  const { data, stride, origin } = padBitmap(bitmap, MAX_HALFTONE_PERIOD);
  const candidates = listCandidateOffsets().map((pixel) => {
    const bitOffset = pixel.y * stride * 8 + pixel.x;
    let differenceCount = 0;
    for (let y = 0; y < bitmap.height; y += CORRELATION_ROW_STEP) {
      for (let offset = origin + y * stride; offset < origin + (y + 1) * stride; offset++) {
        differenceCount += BIT_COUNTS[data[offset] ^ readEightPixels(data, offset, bitOffset)];
      }
    }
    return { pixel, differenceCount };
  });
  candidates.sort((first, second) => first.differenceCount - second.differenceCount);
  return candidates.slice(0, NOMINAL_PIXELS.length).map(({ pixel }) => pixel);
}

export function selectAdaptivePixels(bitmap: BilevelBitmap): Point[] {
  const sample = sampleRowBands(bitmap, SAMPLE_BAND_ROW_COUNT);
  const nominalLength = encodeGenericRegion(sample, NOMINAL_PIXELS).length;
  if (nominalLength < sample.data.length * MIN_HALFTONE_BITS_PER_PIXEL) return NOMINAL_PIXELS;
  const periodicPixels = findPeriodicPixels(sample);
  const periodicLength = encodeGenericRegion(sample, periodicPixels).length;
  return periodicLength < nominalLength * MAX_ADAPTED_LENGTH_RATIO ? periodicPixels : NOMINAL_PIXELS;
}
