import type { Size } from '@/domain/geometry';
import type { Quad } from '@/domain/scan/quad';
import { createHomography } from './homography';

/** Focal lengths as multiples of the image's diagonal. A phone's main camera is near the first. */
const TYPICAL_FOCAL_LENGTH = 0.68;
const FOCAL_LENGTHS = Array.from({ length: 36 }, (_, index) => 0.45 * 1.04 ** index);
/** A focal length e times the typical one must reduce `skew` by this much to be chosen. */
const FOCAL_LENGTH_PENALTY = 0.03;

export interface PagePose {
  /** The real page's width divided by its height. */
  aspectRatio: number;
  /** The absolute cosine of the real page's corner angle: 0 for a rectangle. */
  skew: number;
}

/**
 * Recovers the shape of a page from its perspective image (Zhang and He, "Whiteboard scanning and image enhancement").
 * Their closed form for the focal length is unstable when two sides are nearly parallel, so it is searched instead.
 */
export function estimatePagePose(quad: Quad, { width, height }: Size): PagePose {
  const { a, b, d, e, g, h } = createHomography(quad);
  const across = { x: a - (g * width) / 2, y: d - (g * height) / 2 };
  const down = { x: b - (h * width) / 2, y: e - (h * height) / 2 };
  let best = { aspectRatio: 1, skew: 1, cost: Infinity };
  for (const focalLength of FOCAL_LENGTHS) {
    const focalSquared = focalLength ** 2 * (width ** 2 + height ** 2);
    const acrossLength = Math.sqrt(across.x ** 2 + across.y ** 2 + g * g * focalSquared);
    const downLength = Math.sqrt(down.x ** 2 + down.y ** 2 + h * h * focalSquared);
    const skew = Math.abs(across.x * down.x + across.y * down.y + g * h * focalSquared) / (acrossLength * downLength);
    const cost = skew ** 2 + (FOCAL_LENGTH_PENALTY * Math.log(focalLength / TYPICAL_FOCAL_LENGTH)) ** 2;
    if (cost < best.cost) best = { aspectRatio: acrossLength / downLength, skew, cost };
  }
  return { aspectRatio: best.aspectRatio, skew: best.skew };
}
