// Decides which images are tried as mixed raster content, and at what resolution.
import { POINTS_PER_INCH, type Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import type { SegmentationOptions } from '@/engine/images/mrc/segmentScan';
import type { ContinuousImage } from '@/engine/images/pdf/decodeImage';
import type { ImageGeometry, ImageSettings } from './imageSettings';
import type { StreamInput } from './imageTaskTypes';

interface ScanPlan {
  segmentation: SegmentationOptions;
  /** Of the background. */
  quality: number;
}

const MIN_MASK_DPI = 120;
const MAX_MASK_DPI = 300;
/** A source at full or half scale that is up to this much finer than the mask is not resampled: that is sharper. */
const MASK_DPI_TOLERANCE = 1.15;
/** A mask adds nothing unless the source has this much more resolution than a JPEG would keep. */
const MIN_REDUCTION = 1.25;
const MIN_SOURCE_DPI = 140;
/** From this resolution a JPEG shows body text clearly. */
const MIN_LEGIBLE_JPEG_DPI = 120;
/** Anything smaller is a logo or an illustration. */
const MIN_PAGE_SQUARE_INCHES = 15;
/** A Letter page at 200 DPI. A losslessly stored image that is smaller, or landscape, is likelier a screenshot. */
const MIN_LOSSLESS_SCAN_PIXEL_COUNT = 3_500_000;
/** Takes the layers from quality 30 to quality 95. */
const MIN_QUALITY_DEFICIT_RATIO = 5 / 70;
/** In the target search: just above where a mask is first used, and where it reaches MAX_MASK_DPI. */
const LOW_PROBE_DPIS = [44, 108];

/**
 * The target search raises the resolution before the quality. A mask stops gaining from resolution early, so its
 * layers gain quality instead, which also narrows the step in size to the first JPEG.
 */
function getLayerQuality({ dpi, quality, hasTargetSize }: ImageSettings, maxDpi: number): number {
  if (!hasTargetSize || dpi <= MIN_LEGIBLE_JPEG_DPI) return quality;
  const fraction = clampNumber((dpi - MIN_LEGIBLE_JPEG_DPI) / (maxDpi - MIN_LEGIBLE_JPEG_DPI), 0, 1);
  return 100 - (100 - quality) * MIN_QUALITY_DEFICIT_RATIO ** fraction;
}

function isPageLike(sourceDpi: number, drawnSize: Size): boolean {
  return (
    sourceDpi >= MIN_SOURCE_DPI && drawnSize.width * drawnSize.height >= MIN_PAGE_SQUARE_INCHES * POINTS_PER_INCH ** 2
  );
}

/** The background has half the mask's resolution, so it cannot honour a higher DPI that the user chose. */
function getMaxDpi(sourceDpi: number, hasTargetSize: boolean): number {
  return Math.min(sourceDpi / MIN_REDUCTION, MAX_MASK_DPI / (hasTargetSize ? MIN_REDUCTION : 2));
}

/** Returns the ascending resolutions between which, in the target search, the size of a scan changes smoothly. */
export function listScanProbeDpis(sourceDpi: number, drawnSize: Size): number[] {
  if (!isPageLike(sourceDpi, drawnSize)) return [];
  const maxDpi = getMaxDpi(sourceDpi, true);
  const maskedDpis = [...LOW_PROBE_DPIS, MIN_LEGIBLE_JPEG_DPI + 1, Math.sqrt(MIN_LEGIBLE_JPEG_DPI * maxDpi) + 1];
  return [...maskedDpis.filter((dpi) => dpi < maxDpi - 1), maxDpi - 1, maxDpi + 1];
}

/** Returns null if no page of this size would gain from a mask at these settings. */
export function planScan({ region, drawnSize }: ImageGeometry, settings: ImageSettings): ScanPlan | null {
  const { dpi, bilevelDpi, grayscale, hasTargetSize } = settings;
  const sourceDpi = POINTS_PER_INCH * Math.min(region.width / drawnSize.width, region.height / drawnSize.height);
  const maskDpi = Math.min(bilevelDpi, MAX_MASK_DPI);
  const maxDpi = getMaxDpi(sourceDpi, hasTargetSize);
  if (!isPageLike(sourceDpi, drawnSize) || dpi > maxDpi || maskDpi < MIN_MASK_DPI) return null;
  const getMaskLength = (axis: keyof Size): number => {
    const length = (drawnSize[axis] * maskDpi) / POINTS_PER_INCH;
    const isClose = (sourceLength: number): boolean =>
      sourceLength >= length - 2 && sourceLength <= length * MASK_DPI_TOLERANCE;
    return Math.round([region[axis], region[axis] / 2].find(isClose) ?? length);
  };
  const maskSize = { width: getMaskLength('width'), height: getMaskLength('height') };
  return {
    segmentation: { region, maskSize, isGrey: grayscale, isLowResolution: dpi < MIN_LEGIBLE_JPEG_DPI },
    quality: getLayerQuality(settings, maxDpi),
  };
}

export function canBeScan(decoded: ContinuousImage, { source, constraint, isMasked }: StreamInput): boolean {
  const { width, height, colorSpace, decodeRanges } = source;
  if (isMasked || constraint === 'direct' || decodeRanges || !['grey', 'rgb'].includes(colorSpace.model)) return false;
  if (decoded.kind === 'samples') return height > width && width * height >= MIN_LOSSLESS_SCAN_PIXEL_COUNT;
  return decoded.kind === 'jpeg' || !decoded.isConverted;
}
