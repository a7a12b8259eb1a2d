import type { Bitmap } from '@/engine/codecs/bitmap';
import { computeLuma } from '@/engine/codecs/channels';
import { blurPlane, closeBitmap } from '@/engine/scan/filters';
import { getPixelLuma, shrinkBitmap, type RgbBitmap } from '@/engine/scan/rgbBitmap';
import { createField, createRowSampler, fillFieldGaps, type Field } from './field';
import { computeLumaHistogram, getHistogramQuantile } from './histogram';
import { findPaperMask } from './paperMask';

/** The long edge of the page that estimateIllumination takes: paper still shows between the lines of small print. */
export const ANALYSIS_LONG_EDGE = 720;
/** The value of paper after divideByIllumination. The range above it keeps the paper's noise measurable. */
export const PAPER_LEVEL = 224;
/** Covers strokes up to 3 mm wide on A4. */
const TEXT_CLOSING_RADIUS = 3;
/** A page with less bare paper than this, or darker paper, is a cover or a card: its colours are not lighting. */
const MIN_PAPER_FRACTION = 0.03;
const MIN_PAPER_SHARE_OF_PEAK = 0.5;
const PEAK_QUANTILE = 0.99;
/** In black and white, a fill lighter than this fraction of the paper turns white, so that its text stays legible. */
const MIN_WHITE_FILL = 0.55;

export interface Illumination {
  /** The red, green and blue that bare paper would have at each point. */
  paperColor: Field[];
  paperLuma: Field;
  /** The luma behind the text: that of the paper, or of a light fill. */
  backgroundLuma: Field;
}

function getPeakLuma(page: RgbBitmap): number {
  return getHistogramQuantile(computeLumaHistogram(page), PEAK_QUANTILE);
}

function hasBarePaper(background: RgbBitmap, mask: Float32Array, peakLuma: number): boolean {
  let [count, lumaSum] = [0, 0];
  for (let index = 0; index < mask.length; index++) {
    count += mask[index];
    lumaSum += mask[index] * getPixelLuma(background, index);
  }
  return count >= MIN_PAPER_FRACTION * mask.length && lumaSum >= MIN_PAPER_SHARE_OF_PEAK * peakLuma * count;
}

function estimatePaperChannel(background: RgbBitmap, mask: Float32Array, channel: number): Field {
  const field = createField(background);
  for (let index = 0; index < mask.length; index++) field.values[index] = background.data[index * 3 + channel];
  fillFieldGaps(field, mask);
  return { ...field, values: blurPlane(field.values, field, 1) };
}

/** Measures shadows, the colour of the light and the yellowing of the paper, all of which multiply the print. */
export function estimateIllumination(page: RgbBitmap): Illumination {
  const background = shrinkBitmap(closeBitmap(page, TEXT_CLOSING_RADIUS), ANALYSIS_LONG_EDGE / 2);
  const mask = findPaperMask(background);
  const peakLuma = getPeakLuma(page);
  const isPaper = hasBarePaper(background, mask, peakLuma);
  const paperColor = [0, 1, 2].map((channel) =>
    isPaper ? estimatePaperChannel(background, mask, channel) : createField(background, peakLuma),
  );
  const [red, green, blue] = paperColor.map(({ values }) => values);
  const [paperLuma, backgroundLuma] = [createField(background), createField(background)];
  for (let index = 0; index < mask.length; index++) {
    const luma = computeLuma(red[index], green[index], blue[index]);
    paperLuma.values[index] = luma;
    backgroundLuma.values[index] = Math.max(MIN_WHITE_FILL * luma, getPixelLuma(background, index));
  }
  return { paperColor, paperLuma, backgroundLuma };
}

function divideRow(samples: Uint8Array, start: number, stride: number, levels: Float32Array): void {
  for (let x = 0, offset = start; x < levels.length; x++, offset += stride) {
    samples[offset] = Math.min(255, (((samples[offset] + 1) * PAPER_LEVEL) / (levels[x] + 1)) | 0);
  }
}

/** Scales `page`, in place, so that paper has PAPER_LEVEL everywhere. `levels` has one field per channel. */
export function divideByIllumination(page: Bitmap, levels: Field[]): void {
  const { width, height, channelCount, data } = page;
  const samplers = levels.map((field) => createRowSampler(field, page));
  for (let y = 0; y < height; y++) {
    samplers.forEach((sampleRow, channel) =>
      divideRow(data, y * width * channelCount + channel, channelCount, sampleRow(y)),
    );
  }
}
