// A level is a position on the one path that the target search follows. From MAX_LEVEL down to FULL_DPI_LEVEL the
// quality falls at 300 DPI; from there down to MIN_LEVEL the DPI falls at the lowest quality.
import type { ImageSettings } from '@/engine/compress/images/imageSettings';

export const MIN_LEVEL = 0;
export const FULL_DPI_LEVEL = 1;
export const MAX_LEVEL = 2;

const MIN_DPI = 36;
const MAX_DPI = 300;
const MIN_QUALITY = 30;
const MAX_QUALITY = 95;
/** Text masks and 1-bit images get 300 DPI where other images get 108, and 100 DPI at the lowest level. */
const BILEVEL_DPI_FACTOR = 100 / MIN_DPI;
const SEARCH_GRID_LENGTH = 16;
const SEARCH_TOLERANCE = 0.001;

function interpolateGeometrically(start: number, end: number, fraction: number): number {
  return start * (end / start) ** fraction;
}

/** Both scales are geometric, which makes the logarithm of an image's size nearly linear in the level. */
export function getLevelSettings(level: number, grayscale: boolean): ImageSettings {
  const dpi = interpolateGeometrically(MIN_DPI, MAX_DPI, Math.min(level, FULL_DPI_LEVEL));
  const qualityDeficit = interpolateGeometrically(
    100 - MIN_QUALITY,
    100 - MAX_QUALITY,
    Math.max(0, level - FULL_DPI_LEVEL),
  );
  return {
    dpi,
    bilevelDpi: dpi * BILEVEL_DPI_FACTOR,
    quality: 100 - qualityDeficit,
    grayscale,
    isForPrint: false,
    hasTargetSize: true,
  };
}

/** Returns the level at which an image of `dpi` starts to be downsampled. It may be outside the range of levels. */
export function getDpiLevel(dpi: number, isBilevel: boolean): number {
  return Math.log(dpi / (isBilevel ? BILEVEL_DPI_FACTOR : 1) / MIN_DPI) / Math.log(MAX_DPI / MIN_DPI);
}

/** Interpolates `values`, given at ascending `levels`, and holds the first and last beyond them. */
export function interpolateAtLevel(levels: number[], values: number[], level: number): number {
  const index = levels.findIndex((other) => other >= level);
  if (index <= 0) return values[index === 0 ? 0 : values.length - 1];
  const fraction = (level - levels[index - 1]) / (levels[index] - levels[index - 1]);
  return interpolateGeometrically(values[index - 1], values[index], fraction);
}

/**
 * `low` is taken to fit, and `high` not to. A size can fall where an image changes its codec, so this steps down from
 * `high` on ever finer grids, where bisection could end below that point.
 */
export function findHighestLevel(low: number, high: number, isFitting: (level: number) => boolean): number {
  const step = (high - low) / SEARCH_GRID_LENGTH;
  let index = SEARCH_GRID_LENGTH - 1;
  while (index > 0 && !isFitting(low + index * step)) index--;
  const level = low + index * step;
  return step < SEARCH_TOLERANCE ? level : findHighestLevel(level, level + step, isFitting);
}
