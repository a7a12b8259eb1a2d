import { processRanges } from '@/engine/codecs/kernels';
import type { Plane } from '@/engine/codecs/planes';

/** Steps, in luma levels, between neighbouring samples of a thumbnail. */
const MAX_PAPER_STEP = 6;
const MIN_INK_STEP_ON_WHITE = 22;
const MIN_PAPER_SHARE = 0.35;
const MIN_INK_SHARE = 0.01;
/** A photograph has many more moderate steps than large ones, and a page of text has not. */
const MAX_MODERATE_STEP_RATIO = 2.5;
const MAX_SMOOTH_PAPER_STEP = 1.1;
const MAX_DARK_PAGE_LUMA = 70;

export interface PageClass {
  isTextured: boolean;
  /** Light text on a dark page. */
  isNegative: boolean;
}

function countRange(
  start: number,
  end: number,
  data: Uint8Array,
  lumaCounts: Int32Array,
  stepCounts: Int32Array,
): void {
  for (let offset = start; offset < end; offset++) {
    lumaCounts[data[offset]]++;
    stepCounts[Math.abs(data[offset + 1] - data[offset])]++;
  }
}

function sumCounts(histogram: Int32Array): number {
  return histogram.reduce((sum, count) => sum + count, 0);
}

function getMeanValue(histogram: Int32Array): number {
  return histogram.reduce((sum, count, value) => sum + count * value, 0) / sumCounts(histogram);
}

/** `thumbnail` is luma at an eighth of the mask's resolution. Returns null unless it looks like ink on paper. */
export function classifyPage({ data }: Plane): PageClass | null {
  const [lumaCounts, stepCounts] = [new Int32Array(256), new Int32Array(256)];
  processRanges(data.length - 1, countRange, data, lumaCounts, stepCounts);
  const meanLuma = getMeanValue(lumaCounts);
  const isNegative = meanLuma < MAX_DARK_PAGE_LUMA;
  const minInkStep = Math.ceil(MIN_INK_STEP_ON_WHITE * (isNegative ? 1 : meanLuma / 255));
  const paperSteps = stepCounts.subarray(0, MAX_PAPER_STEP + 1);
  const [paperCount, inkCount] = [paperSteps, stepCounts.subarray(minInkStep)].map(sumCounts);
  if (paperCount < MIN_PAPER_SHARE * data.length || inkCount < MIN_INK_SHARE * data.length) return null;
  if (data.length - paperCount - inkCount > MAX_MODERATE_STEP_RATIO * inkCount) return null;
  return { isTextured: getMeanValue(paperSteps) > MAX_SMOOTH_PAPER_STEP, isNegative };
}
