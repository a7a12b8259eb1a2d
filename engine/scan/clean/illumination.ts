import { clampNumber } from '@/domain/numbers';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { computeLuma } from '@/engine/codecs/channels';
import { divideSize } from '@/engine/images/mrc/blocks';
import { blurPlane, closeBitmap } from '@/engine/scan/filters';
import { getPixelLuma, shrinkBitmap, type RgbBitmap } from '@/engine/scan/rgbBitmap';
import { getClampedRow } from '@/engine/scan/rows';
import { createField, createRowSampler, fillFieldGaps, type Field } from './field';
import { getPeakLuma } from './histogram';
import { findPaperMask } from './paperMask';

/** The long edge of the page that estimateIllumination takes: paper still shows between the lines of small print. */
export const ANALYSIS_LONG_EDGE = 720;
/** The value of paper after divideByIllumination. The range above it keeps the paper's noise measurable. */
export const PAPER_LEVEL = 224;
/** Covers strokes up to 3 mm wide on A4. A page of fewer pixels has blurred strokes, and needs more. */
const MIN_CLOSING_RADIUS = 3;
const MAX_CLOSING_RADIUS = 8;
const MIN_RESOLVED_LONG_EDGE = 1100;
/** A page with less bare paper than this, or darker paper, is a cover or a card: its colours are not lighting. */
const MIN_PAPER_FRACTION = 0.03;
const MIN_PAPER_SHARE_OF_PEAK = 0.5;
/** In black and white, a fill lighter than this fraction of the paper turns white, so that its text stays legible. */
const MIN_WHITE_FILL = 0.5;
/** A fill narrower than about 13 mm may be a large letter, so only a highlight as light as this turns white. */
const MIN_WHITE_NARROW_FILL = 0.78;
const NARROW_FILL_RADIUS = 8;
/** Illumination is smooth, so each 2 x 2 pixels share one gain. */
const GAIN_BLOCK_SHIFT = 1;
const GAIN_BITS = 14;
const GAIN_ONE = 1 << GAIN_BITS;

export interface Illumination {
  /** The red, green and blue that bare paper would have at each point. */
  paperColor: Field[];
  paperLuma: Field;
  /** The page without its text. */
  background: RgbBitmap;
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
export function estimateIllumination(page: RgbBitmap, sourceLongEdge: number): Illumination {
  const radius = Math.round((MIN_CLOSING_RADIUS * MIN_RESOLVED_LONG_EDGE) / sourceLongEdge);
  const closed = closeBitmap(page, clampNumber(radius, MIN_CLOSING_RADIUS, MAX_CLOSING_RADIUS));
  const background = shrinkBitmap(closed, ANALYSIS_LONG_EDGE / 2);
  const mask = findPaperMask(background);
  const peakLuma = getPeakLuma(page);
  const isPaper = hasBarePaper(background, mask, peakLuma);
  const paperColor = [0, 1, 2].map((channel) =>
    isPaper ? estimatePaperChannel(background, mask, channel) : createField(background, peakLuma),
  );
  const [red, green, blue] = paperColor.map(({ values }) => values);
  const paperLuma = createField(background);
  for (let index = 0; index < mask.length; index++)
    paperLuma.values[index] = computeLuma(red[index], green[index], blue[index]);
  return { paperColor, paperLuma, background };
}

/** Returns the luma that becomes white in black and white: that of the paper, or of a light fill. */
export function estimateBilevelWhite({ paperLuma, background }: Illumination): Field {
  const wideFills = closeBitmap(background, NARROW_FILL_RADIUS);
  const values = paperLuma.values.map((paper, index) => {
    const wideLuma = Math.max(MIN_WHITE_FILL * paper, MIN_WHITE_NARROW_FILL * getPixelLuma(wideFills, index));
    return Math.max(wideLuma, getPixelLuma(background, index));
  });
  return { ...paperLuma, values };
}

function divideGreyRow(row: Uint8ClampedArray, [gains]: Float32Array[]): void {
  for (let x = 0; x < row.length; x++) row[x] = ((row[x] + 1) * gains[x >> GAIN_BLOCK_SHIFT]) | 0;
}

function divideColorRow(row: Uint8ClampedArray, [redGains, greenGains, blueGains]: Float32Array[]): void {
  for (let blockX = 0, offset = 0; offset < row.length; blockX++) {
    const red = (redGains[blockX] * GAIN_ONE) | 0;
    const green = (greenGains[blockX] * GAIN_ONE) | 0;
    const blue = (blueGains[blockX] * GAIN_ONE) | 0;
    for (const end = Math.min(row.length, offset + (3 << GAIN_BLOCK_SHIFT)); offset < end; offset += 3) {
      row[offset] = Math.imul(row[offset] + 1, red) >> GAIN_BITS;
      row[offset + 1] = Math.imul(row[offset + 1] + 1, green) >> GAIN_BITS;
      row[offset + 2] = Math.imul(row[offset + 2] + 1, blue) >> GAIN_BITS;
    }
  }
}

/** Scales `page`, in place, so that paper has PAPER_LEVEL everywhere. `levels` has one field per channel. */
export function divideByIllumination(page: Bitmap, levels: Field[]): void {
  const sizeInBlocks = divideSize(page, 1 << GAIN_BLOCK_SHIFT);
  const samplers = levels.map((field) =>
    createRowSampler({ ...field, values: field.values.map((level) => PAPER_LEVEL / (level + 1)) }, sizeInBlocks),
  );
  const divideRow = page.channelCount === 1 ? divideGreyRow : divideColorRow;
  for (let blockY = 0, y = 0; blockY < sizeInBlocks.height; blockY++) {
    const gains = samplers.map((sampleRow) => sampleRow(blockY));
    for (; y < page.height && y >> GAIN_BLOCK_SHIFT === blockY; y++) {
      divideRow(getClampedRow(page, y), gains);
    }
  }
}
