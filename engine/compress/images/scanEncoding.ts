import type { Size } from '@/domain/geometry';
import { clampNumber } from '@/domain/numbers';
import type { PlanarImage } from '@/engine/codecs/planes';
import { getEncodedLength } from '@/engine/images/encodedImage';
import { encodeScanLayers } from '@/engine/images/mrc/encodeScanLayers';
import { readPageClass, segmentScan, type SegmentationOptions } from '@/engine/images/mrc/segmentScan';
import type { ContinuousImage } from '@/engine/images/pdf/decodeImage';
import type { ImageGeometry, ImageSettings } from './imageSettings';
import type { Encoding, StreamInput } from './imageTaskTypes';
import { getSampledHeight, sampleStrips } from './sampling';

type ScanPlan = SegmentationOptions & { quality: number };

const MIN_MASK_DPI = 120;
const MAX_MASK_DPI = 300;
/** A source up to this much finer than the mask is thresholded as it is, which is sharper and faster. */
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
const MAX_TARGET_QUALITY = 95;
/** Sampled strips are this many times higher than for a JPEG, so that they hold whole characters. */
const STRIP_SCALE = 4;
/** The headers and tables of the two JPEG layers, which do not grow with the image. */
const LAYER_OVERHEAD_BYTES = 600;
/** Strips cut through characters, and give the JBIG2 coder less data to adapt to. */
const SAMPLE_CORRECTION = 0.8;

/**
 * The target search raises the resolution before the quality. A mask stops gaining from resolution early, so its
 * layers gain quality instead, which also narrows the step in size to the first JPEG.
 */
function getLayerQuality({ dpi, quality, hasTargetSize }: ImageSettings, maxDpi: number): number {
  if (!hasTargetSize || dpi <= MIN_LEGIBLE_JPEG_DPI) return quality;
  const fraction = clampNumber((dpi - MIN_LEGIBLE_JPEG_DPI) / (maxDpi - MIN_LEGIBLE_JPEG_DPI), 0, 1);
  return 100 - (100 - quality) ** (1 - fraction) * (100 - MAX_TARGET_QUALITY) ** fraction;
}

/** Returns null if no page of this size would gain from a mask at these settings. */
function planScan({ region, size }: ImageGeometry, settings: ImageSettings): ScanPlan | null {
  const { dpi, bilevelDpi, hasTargetSize } = settings;
  const sourceDpi = dpi * Math.min(region.width / size.width, region.height / size.height);
  const maskDpi = Math.min(bilevelDpi, MAX_MASK_DPI);
  // The background has half the mask's resolution, so it cannot honour a higher DPI that the user chose.
  const maxDpi = Math.min(sourceDpi / MIN_REDUCTION, MAX_MASK_DPI / (hasTargetSize ? MIN_REDUCTION : 2));
  if (dpi > maxDpi || sourceDpi < MIN_SOURCE_DPI || maskDpi < MIN_MASK_DPI) return null;
  if ((size.width * size.height) / dpi ** 2 < MIN_PAGE_SQUARE_INCHES) return null;
  const getMaskLength = (axis: keyof Size): number => {
    const length = (size[axis] * maskDpi) / dpi;
    const isSourceClose = region[axis] >= length - 2 && region[axis] <= length * MASK_DPI_TOLERANCE;
    return Math.round(isSourceClose ? region[axis] : length);
  };
  return {
    region,
    maskSize: { width: getMaskLength('width'), height: getMaskLength('height') },
    isGrey: settings.grayscale,
    isLowResolution: dpi < MIN_LEGIBLE_JPEG_DPI,
    quality: getLayerQuality(settings, maxDpi),
  };
}

export function canBeScan(decoded: ContinuousImage, { source, constraint, isMasked }: StreamInput): boolean {
  const { width, height, colorSpace, decodeRanges } = source;
  if (isMasked || constraint === 'direct' || decodeRanges || !['grey', 'rgb'].includes(colorSpace.model)) return false;
  if (decoded.kind === 'samples') return height > width && width * height >= MIN_LOSSLESS_SCAN_PIXEL_COUNT;
  return decoded.kind === 'jpeg' || !decoded.isConverted;
}

/** Returns strips of `image`, and the plan that segments them. */
function sampleScan(image: PlanarImage, plan: ScanPlan): [PlanarImage, ScanPlan] {
  const { width, height } = plan.maskSize;
  const maskSize = { width, height: STRIP_SCALE * getSampledHeight(height / STRIP_SCALE) };
  return [sampleStrips(image, height / STRIP_SCALE), { ...plan, maskSize }];
}

/** True if an image that canBeScan is a page of ink on paper that these settings downsample. */
export function isDownsampledPage(image: PlanarImage, geometry: ImageGeometry, settings: ImageSettings): boolean {
  const plan = planScan(geometry, settings);
  return plan !== null && readPageClass(...sampleScan(image, plan)) !== null;
}

/** Encodes an image that canBeScan as mixed raster content. Returns null unless it is a scan that gains by it. */
export function encodeScan(image: PlanarImage, geometry: ImageGeometry, settings: ImageSettings): Encoding | null {
  const plan = planScan(geometry, settings);
  const layers = plan && segmentScan(image, plan);
  if (!layers) return null;
  return {
    layers: encodeScanLayers(layers, { size: geometry.size, quality: plan.quality }),
    keepsColorSpace: layers.background.length === image.planeCount,
  };
}

/** Estimates the size of encodeScan's result from strips of the image. */
export function estimateScanBytes(image: PlanarImage, geometry: ImageGeometry, settings: ImageSettings): number | null {
  const plan = planScan(geometry, settings);
  const layers = plan && segmentScan(...sampleScan(image, plan));
  if (!layers) return null;
  const fraction = layers.mask.height / plan.maskSize.height;
  const size = { width: geometry.size.width, height: Math.ceil(geometry.size.height * fraction) };
  const [background, foreground] = encodeScanLayers(layers, { size, quality: plan.quality }).map(getEncodedLength);
  return ((background + foreground - LAYER_OVERHEAD_BYTES) * SAMPLE_CORRECTION) / fraction + LAYER_OVERHEAD_BYTES;
}
