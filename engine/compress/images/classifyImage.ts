import type { Plane } from '@/engine/codecs/planes';

const NEUTRAL_CHROMA = 128;
/** A larger difference from neutral can be seen beside a grey of the same luma. */
const MAX_GREY_CHROMA = 2;
const SAMPLE_PERIOD = 7;
const MIN_GRAPHIC_REPEAT_FRACTION = 0.5;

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

function countSampledRepeats(data: Uint8Array): number {
  let repeatCount = 0;
  for (let index = 1; index < data.length; index += SAMPLE_PERIOD) {
    if (data[index] === data[index - 1]) repeatCount++;
  }
  return repeatCount;
}

/** Screenshots and charts are mostly runs of one exact value, which a photograph's noise rules out. */
export function isGraphicPlane({ data }: Plane): boolean {
  return countSampledRepeats(data) * SAMPLE_PERIOD >= data.length * MIN_GRAPHIC_REPEAT_FRACTION;
}
