import { clampNumber } from '@/domain/numbers';
import { processIndexes } from './kernels';

/** For each output sample: `tapCount` fixed-point weights for the source samples from `starts[index]`. */
interface ResampleFilter {
  /** Even, because taps are applied in pairs. A tap past the end of the source has weight zero. */
  tapCount: number;
  starts: Int32Array;
  weights: Int16Array;
}

export const WEIGHT_BITS = 7;
const KERNEL_RADIUS = 2;
const UPSAMPLING_SLOPE = -0.5;
/** Sharpens slightly, which offsets the blur that a viewer's interpolation adds to the smaller image. */
const DOWNSAMPLING_SLOPE = -0.85;

/** Keys' cubic convolution kernel. */
function evaluateKernel(distance: number, slope: number): number {
  const x = Math.abs(distance);
  if (x < 1) return ((slope + 2) * x - slope - 3) * x * x + 1;
  return x < KERNEL_RADIUS ? slope * (((x - 5) * x + 8) * x - 4) : 0;
}

/** Writes the taps of output sample `index`. `values` has one element for each tap inside the source. */
function writeTaps(
  index: number,
  { tapCount, starts, weights }: ResampleFilter,
  values: Float64Array,
  regionStart: number,
  ratio: number,
  maxStart: number,
): void {
  const center = regionStart + (index + 0.5) * ratio - 0.5;
  const slope = ratio < 1 ? UPSAMPLING_SLOPE : DOWNSAMPLING_SLOPE;
  starts[index] = clampNumber(Math.floor(center - values.length * 0.5) + 1, 0, maxStart);
  let total = 0;
  for (let tap = 0; tap < values.length; tap++) {
    values[tap] = evaluateKernel((starts[index] + tap - center) / Math.max(1, ratio), slope);
    total += values[tap];
  }
  // Rounding the running sum makes the weights add up to exactly one, so a flat colour stays the same.
  for (let tap = 0, offset = index * tapCount, sum = 0, assignedSum = 0; tap < values.length; tap++, offset++) {
    sum += values[tap];
    weights[offset] = Math.round((sum / total) * (1 << WEIGHT_BITS)) - assignedSum;
    assignedSum += weights[offset];
  }
}

/** Returns the filter that resamples `regionLength` source samples from `regionStart` to `length` samples. */
export function createResampleFilter(
  sourceLength: number,
  regionStart: number,
  regionLength: number,
  length: number,
): ResampleFilter {
  const ratio = regionLength / length;
  const kernelLength = Math.min(sourceLength, Math.round(2 * KERNEL_RADIUS * Math.max(1, ratio)));
  const tapCount = (kernelLength + 1) & ~1;
  const filter = { tapCount, starts: new Int32Array(length), weights: new Int16Array(length * tapCount) };
  const values = new Float64Array(Math.min(sourceLength, tapCount));
  processIndexes(length, writeTaps, filter, values, regionStart, ratio, sourceLength - values.length);
  return filter;
}
