const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/**
 * Returns a position, from 0 to 1, in stratum `index` of `count`. Multiples of the golden ratio vary it within each
 * stratum, so that samples do not all fall in a margin or between lines of text.
 */
export function getSamplePosition(index: number, count: number): number {
  return (index + (((index + 1) * GOLDEN_RATIO) % 1)) / count;
}
