import { clampNumber } from '@/domain/numbers';
import { TONE_RANGE, type ScanAppearance } from '@/domain/scan/page';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { getRow } from '@/engine/scan/rows';
import { computeLumaHistogram, getHistogramQuantile, getPeakLuma } from './histogram';
import { PAPER_LEVEL } from './illumination';

/** Closing overestimates noisy paper, so its peak in the histogram lies somewhere above this. */
const MIN_PAPER_PEAK = Math.round(0.86 * PAPER_LEVEL);
/** Half of a normal distribution has this fraction within one standard deviation. */
const ONE_SIGMA_QUANTILE = 0.68;
const NOISE_SIGMA_COUNT = 2.2;
/** Covers the grain of the paper and print that shows through from its back. */
const MIN_WHITE_MARGIN = 0.035 * PAPER_LEVEL;
const MAX_WHITE_MARGIN = 0.1 * PAPER_LEVEL;
const INK_QUANTILE = 0.003;
/** On a page with only faint ink, a higher black level would mostly amplify noise. */
const MAX_BLACK_LEVEL = 0.35 * PAPER_LEVEL;
const BLACK_SHARE_OF_INK = 0.8;
/** One channel of a tinted white exceeds its luma, and must not clip. */
const PHOTO_HEADROOM = 1.15;
const MIN_PHOTO_WHITE = 150;
/** The slope of the curve at full contrast, and its exponent at the lowest brightness. */
const MAX_CONTRAST_SLOPE = 2.5;
const MAX_BRIGHTNESS_EXPONENT = 3;

/** The input values that become black and white. */
export interface Levels {
  black: number;
  white: number;
}

/** Corrects underexposure only, and keeps the colours and the shading as photographed. */
export function measurePhotoLevels(page: Bitmap): Levels {
  return { black: 0, white: clampNumber(PHOTO_HEADROOM * getPeakLuma(page), MIN_PHOTO_WHITE, 255) };
}

/** Sets white just below the noise of the paper, so that the paper is even and faint ink remains. */
export function measureLevels(page: Bitmap): Levels {
  const histogram = computeLumaHistogram(page);
  const paperCounts = histogram.subarray(MIN_PAPER_PEAK, PAPER_LEVEL + 1);
  const paper = MIN_PAPER_PEAK + paperCounts.indexOf(Math.max(...paperCounts));
  // Ink adds to the dark side of the peak only, so the light side shows the noise alone.
  const noise = getHistogramQuantile(histogram.subarray(paper), ONE_SIGMA_QUANTILE);
  return {
    black: Math.min(MAX_BLACK_LEVEL, BLACK_SHARE_OF_INK * getHistogramQuantile(histogram, INK_QUANTILE)),
    white: paper - Math.min(MAX_WHITE_MARGIN, MIN_WHITE_MARGIN + NOISE_SIGMA_COUNT * noise),
  };
}

/** Maps a value from 0 to 1. Both ends are fixed, so that no setting turns white paper grey. */
function adjustTone(value: number, { contrast, brightness }: ScanAppearance): number {
  const brightened = value ** (MAX_BRIGHTNESS_EXPONENT ** (-brightness / TONE_RANGE.max));
  const slope = MAX_CONTRAST_SLOPE ** (contrast / TONE_RANGE.max);
  return brightened ** slope / (brightened ** slope + (1 - brightened) ** slope);
}

function mapRow(row: Uint8Array, table: Uint8Array): void {
  for (let index = 0; index < row.length; index++) row[index] = table[row[index]];
}

/** Changes `page` in place. */
export function applyTone(page: Bitmap, { black, white }: Levels, appearance: ScanAppearance): void {
  const table = Uint8Array.from({ length: 256 }, (_, value) =>
    Math.round(255 * adjustTone(clampNumber((value - black) / (white - black), 0, 1), appearance)),
  );
  for (let y = 0; y < page.height; y++) mapRow(getRow(page, y), table);
}
