import type { Plane } from '@/engine/codecs/planes';

const NEUTRAL_CHROMA = 128;
/** A larger difference from neutral can be seen beside a grey of the same luma. */
const MAX_GREY_CHROMA = 2;
const ROW_PERIOD = 5;
const MIN_GRAPHIC_REPEAT_FRACTION = 0.6;
/** Of the fourth-power mean difference between neighbouring subsampled chroma values. */
const MAX_SMOOTH_CHROMA_STEP = 7;

/** Checks every sample, so that the smallest coloured stamp or signature keeps an image in colour. */
export function isNeutralChroma({ data }: Plane): boolean {
  for (let index = 0; index < data.length; index++) {
    if (Math.abs(data[index] - NEUTRAL_CHROMA) > MAX_GREY_CHROMA) return false;
  }
  return true;
}

export function isUniformPlane({ data }: Plane): boolean {
  for (let index = 1; index < data.length; index++) {
    if (data[index] !== data[0]) return false;
  }
  return true;
}

/** Returns the mean of `getValue` over the differences between horizontal neighbours, on a sample of the rows. */
function averageDifferences({ width, height, data }: Plane, getValue: (difference: number) => number): number {
  const counts = new Uint32Array(256);
  for (let y = 0; y < height; y += ROW_PERIOD) {
    for (let index = y * width + 1; index < (y + 1) * width; index++) counts[Math.abs(data[index] - data[index - 1])]++;
  }
  const total = counts.reduce((sum, count) => sum + count, 1);
  return counts.reduce((sum, count, difference) => sum + count * getValue(difference), 0) / total;
}

/** Screenshots and charts are mostly runs of one exact value, which a photograph's noise rules out. */
export function isGraphicPlane(plane: Plane): boolean {
  return averageDifferences(plane, (difference) => (difference === 0 ? 1 : 0)) >= MIN_GRAPHIC_REPEAT_FRACTION;
}

/** True if a subsampled chroma plane has edges, such as those of coloured text, that subsampling visibly blurs. */
export function hasSharpChroma(plane: Plane): boolean {
  return averageDifferences(plane, (difference) => difference ** 4) > MAX_SMOOTH_CHROMA_STEP ** 4;
}
