import { clampNumber } from '@/domain/numbers';
import { ZIGZAG_POSITIONS } from './frame';

/**
 * At quality 80. An AC step is `base + slope * frequency`, where the frequency is radial and 1 at the end of an axis.
 * docs/compression.md says how the values were fitted.
 */
const STEP_SHAPES = {
  photo: { dc: 8, base: 8, slope: 32 },
  text: { dc: 8, base: 9, slope: 18 },
  chroma: { dc: 8, base: 11.5, slope: 27 },
  subsampledChroma: { dc: 4.4, base: 5.6, slope: 5.6 },
};
/** These give libjpeg's distortion on a smooth grey image. */
const FINEST_STEP_SHAPES: typeof STEP_SHAPES = {
  ...STEP_SHAPES,
  photo: { dc: 5, base: 2.5, slope: 16 },
  chroma: { dc: 4, base: 4, slope: 27 },
};
const MAX_STEP = 255;
/** Scaled as fast as libjpeg's, these steeper tables would look worse than it does at a low quality. */
const LOW_QUALITY_EXPONENT = 0.68;

export type PlaneKind = keyof typeof STEP_SHAPES;

/** Follows libjpeg's scaling of its tables, relative to quality 80. */
export function getQualityScale(quality: number): number {
  const scale = quality < 50 ? 125 / quality : 5 - quality / 20;
  return scale <= 1 ? scale : scale ** LOW_QUALITY_EXPONENT;
}

/** Returns the steps in zigzag order. `fineness` is from 0, for STEP_SHAPES, to 1, for FINEST_STEP_SHAPES. */
export function createQuantizationSteps(kind: PlaneKind, quality: number, fineness: number): Uint16Array {
  const [dc, base, slope] = (['dc', 'base', 'slope'] as const).map(
    (key) => (1 - fineness) * STEP_SHAPES[kind][key] + fineness * FINEST_STEP_SHAPES[kind][key],
  );
  return Uint16Array.from(ZIGZAG_POSITIONS, (position) => {
    const step = position === 0 ? dc : base + (slope * Math.hypot(position >> 3, position & 7)) / 7;
    return clampNumber(Math.round(step * getQualityScale(quality)), 1, MAX_STEP);
  });
}
