import type { CompressionSettings } from '@/domain/compress/settings';
import { POINTS_PER_INCH, type Rect, type Size } from '@/domain/geometry';
import { getBounds } from '@/engine/codecs/planes';

/** How much an image may lose. */
export interface ImageSettings {
  dpi: number;
  /** The ceiling for 1-bit images and text masks. */
  bilevelDpi: number;
  quality: number;
  grayscale: boolean;
  /** Keeps CMYK, and the full resolution on pages over A3. */
  isForPrint: boolean;
  /** Any saving is taken, however small beside the loss. */
  hasTargetSize: boolean;
}

/** Where the document draws an image. */
export interface ImagePlacement {
  /** The largest size, in points. */
  drawnSize: Size;
  /** Set if the image is all that its pages show. */
  solePageSize: Size | null;
  /** In the unit square, from the top left. Null if the image cannot be cropped. */
  visibleRegion: Rect | null;
}

export interface ImageGeometry {
  /** The part to keep, in pixels of the source. */
  region: Rect;
  /** Of `region`, in points, as the DPI ceiling counts it. */
  drawnSize: Size;
  size: Size;
}

const BILEVEL_DPI = 300;
const SMALL_PRESET_BILEVEL_DPI = 200;
const A3_AREA = 842 * 1191;
/** Resampling by less than this would only blur an image whose size was rounded. */
const DPI_TOLERANCE = 1.02;
/** Resampling 1-bit text by less than this makes strokes uneven and saves little. */
const BILEVEL_DPI_TOLERANCE = 1.4;
/** A JPEG decodes at these scales with no resampling, so a scale within the tolerance of one becomes exactly that. */
const EXACT_SCALES = [1 / 2, 1 / 4];
const EXACT_SCALE_TOLERANCE = 0.005;
/** A crop costs a wrapping form XObject, so it must remove a good part of the image. */
const MAX_CROPPED_AREA = 0.85;
/** Keeps the pixels that a viewer interpolates with at the edge of a clip. */
const CROP_MARGIN_POINTS = 1.5;
/** A lossy encoding that is not this much smaller than a lossless one is not worth its loss. */
const MAX_LOSSY_SIZE_RATIO = 0.8;

/** Returns null if nothing may be lost. */
export function getImageSettings({ preset, dpi, jpegQuality, grayscale }: CompressionSettings): ImageSettings | null {
  if (preset === 'lossless' && !grayscale) return null;
  const isSmallPreset = preset === 'screen' || preset === 'micro';
  return {
    dpi: preset === 'lossless' ? Infinity : dpi,
    bilevelDpi: isSmallPreset ? SMALL_PRESET_BILEVEL_DPI : Math.max(BILEVEL_DPI, 2 * dpi),
    quality: jpegQuality,
    grayscale,
    isForPrint: preset === 'print' || preset === 'lossless',
    hasTargetSize: false,
  };
}

/** Returns the part of the unit square to keep, aligned to the pixels of `image`. Null keeps all of it. */
export function getCropRegion(image: Size, { visibleRegion, drawnSize }: ImagePlacement): Rect | null {
  if (!visibleRegion) return null;
  const alignRange = (start: number, length: number, pixelCount: number, drawnLength: number): [number, number] => {
    const margin = Math.max(CROP_MARGIN_POINTS / drawnLength, 1 / pixelCount);
    const first = Math.max(0, Math.floor((start - margin) * pixelCount));
    const end = Math.min(pixelCount, Math.ceil((start + length + margin) * pixelCount));
    return [first / pixelCount, (end - first) / pixelCount];
  };
  const [x, width] = alignRange(visibleRegion.x, visibleRegion.width, image.width, drawnSize.width);
  const [y, height] = alignRange(visibleRegion.y, visibleRegion.height, image.height, drawnSize.height);
  return width * height <= MAX_CROPPED_AREA ? { x, y, width, height } : null;
}

function getDrawnScale({ solePageSize }: ImagePlacement, { isForPrint }: ImageSettings): number {
  if (!solePageSize || isForPrint) return 1;
  return Math.min(1, Math.sqrt(A3_AREA / (solePageSize.width * solePageSize.height)));
}

/** Never upsamples. `cropRegion` is from `getCropRegion`. */
export function getImageGeometry(
  image: Size & { isBilevel: boolean },
  placement: ImagePlacement,
  cropRegion: Rect | null,
  settings: ImageSettings,
): ImageGeometry {
  const dpi = image.isBilevel ? settings.bilevelDpi : settings.dpi;
  const drawnScale = image.isBilevel ? 1 : getDrawnScale(placement, settings);
  const tolerance = image.isBilevel && !settings.hasTargetSize ? BILEVEL_DPI_TOLERANCE : DPI_TOLERANCE;
  const toPixels = (fraction: number, pixelCount: number): number => Math.fround(fraction * pixelCount);
  const region = cropRegion
    ? {
        x: toPixels(cropRegion.x, image.width),
        y: toPixels(cropRegion.y, image.height),
        width: toPixels(cropRegion.width, image.width),
        height: toPixels(cropRegion.height, image.height),
      }
    : getBounds(image);
  const drawnSize = {
    width: placement.drawnSize.width * drawnScale * (cropRegion?.width ?? 1),
    height: placement.drawnSize.height * drawnScale * (cropRegion?.height ?? 1),
  };
  const getLength = (axis: keyof Size): number => {
    const scale = (drawnSize[axis] * dpi) / POINTS_PER_INCH / region[axis];
    const exactScale = EXACT_SCALES.find((other) => Math.abs(other / scale - 1) < EXACT_SCALE_TOLERANCE);
    return Math.max(1, Math.round(region[axis] * (scale * tolerance < 1 ? (exactScale ?? scale) : 1)));
  };
  return { region, drawnSize, size: { width: getLength('width'), height: getLength('height') } };
}

export function isWorthLoss(lossyBytes: number, losslessBytes: number, { hasTargetSize }: ImageSettings): boolean {
  return lossyBytes < losslessBytes * (hasTargetSize ? 1 : MAX_LOSSY_SIZE_RATIO);
}
