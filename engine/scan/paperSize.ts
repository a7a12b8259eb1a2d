import { POINTS_PER_INCH, fitSize, rotateSize, type Size } from '@/domain/geometry';
import { A4_SIZE, LETTER_SIZE } from '@/domain/paperSizes';
import { isFullFrame, scaleQuad, type Quad } from '@/domain/scan/quad';
import { estimatePagePose } from './pagePose';

/** Just over half of the difference between the aspect ratios of A4 and Letter. */
const OUTLINE_TOLERANCE = 0.045;
/** The aspect ratio of a whole photo is exact, and 4:3 must not be stretched to Letter. */
const FULL_FRAME_TOLERANCE = 0.01;
const MIN_RECEIPT_ELONGATION = 2;
/** The common 80 mm till roll. */
const RECEIPT_WIDTH = (80 / 25.4) * POINTS_PER_INCH;
/** The largest page that PDF viewers must support. */
const MAX_PAGE_LENGTH = 14_400;

function getPortraitSize(elongation: number, tolerance: number): Size {
  const getError = ({ width, height }: Size): number => Math.abs(Math.log((elongation * width) / height));
  const nearestSize = getError(A4_SIZE) <= getError(LETTER_SIZE) ? A4_SIZE : LETTER_SIZE;
  if (getError(nearestSize) <= tolerance) return nearestSize;
  const bounds = elongation >= MIN_RECEIPT_ELONGATION ? { width: RECEIPT_WIDTH, height: MAX_PAGE_LENGTH } : A4_SIZE;
  return fitSize({ width: 1, height: elongation }, bounds);
}

/** Returns the size in points of the page at `corners`. A photo has no scale, so the size follows from the shape. */
export function estimatePaperSize(corners: Quad, imageSize: Size): Size {
  const { aspectRatio } = estimatePagePose(scaleQuad(corners, imageSize), imageSize);
  const tolerance = isFullFrame(corners) ? FULL_FRAME_TOLERANCE : OUTLINE_TOLERANCE;
  return rotateSize(getPortraitSize(Math.max(aspectRatio, 1 / aspectRatio), tolerance), aspectRatio > 1 ? 90 : 0);
}
