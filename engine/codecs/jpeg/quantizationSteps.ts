import { clampNumber } from '@/domain/numbers';
import { ZIGZAG_POSITIONS } from './frame';

/**
 * At quality 50. An AC step is `base + slope * frequency`, where the frequency is radial and 1 at the end of an axis.
 * docs/compression.md says how the values were fitted.
 */
const STEP_SHAPES = {
  photo: { dc: 19, base: 20, slope: 80 },
  text: { dc: 19, base: 22, slope: 45 },
  chroma: { dc: 20, base: 29, slope: 67 },
  subsampledChroma: { dc: 11, base: 14, slope: 14 },
};
const MAX_STEP = 255;

export type PlaneKind = keyof typeof STEP_SHAPES;

/** libjpeg's scaling of its tables, which is 1 at quality 50. */
export function getQualityScale(quality: number): number {
  return quality < 50 ? 50 / quality : 2 - quality / 50;
}

/** Returns the steps in zigzag order. */
export function createQuantizationSteps(kind: PlaneKind, quality: number): Uint16Array {
  const { dc, base, slope } = STEP_SHAPES[kind];
  return Uint16Array.from(ZIGZAG_POSITIONS, (position) => {
    const step = position === 0 ? dc : base + (slope * Math.hypot(position >> 3, position & 7)) / 7;
    return clampNumber(Math.round(step * getQualityScale(quality)), 1, MAX_STEP);
  });
}
