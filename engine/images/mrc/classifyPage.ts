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

/** `thumbnail` is luma at an eighth of the mask's resolution. Returns null unless it looks like ink on paper. */
export function classifyPage({ data }: Plane): PageClass | null {
  const meanLuma = data.reduce((sum, value) => sum + value, 0) / data.length;
  const isNegative = meanLuma < MAX_DARK_PAGE_LUMA;
  const minInkStep = MIN_INK_STEP_ON_WHITE * (isNegative ? 1 : meanLuma / 255);
  let [paperCount, paperStepSum, inkCount] = [0, 0, 0];
  for (let offset = 1; offset < data.length; offset++) {
    const step = Math.abs(data[offset] - data[offset - 1]);
    if (step >= minInkStep) inkCount++;
    if (step > MAX_PAPER_STEP) continue;
    paperCount++;
    paperStepSum += step;
  }
  if (paperCount < MIN_PAPER_SHARE * data.length || inkCount < MIN_INK_SHARE * data.length) return null;
  if (data.length - paperCount - inkCount > MAX_MODERATE_STEP_RATIO * inkCount) return null;
  return {
    isTextured: paperStepSum / paperCount > MAX_SMOOTH_PAPER_STEP,
    isNegative,
  };
}
