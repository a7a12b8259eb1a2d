import type { Rect, Size } from '@/domain/geometry';
import { mapSamples, readAllPlanes, type PlanarImage, type Plane } from '@/engine/codecs/planes';
import { convertToYcc } from '@/engine/codecs/ycc';
import { encodeStencilImage } from '@/engine/images/bilevelImage';
import type { EncodedImage } from '@/engine/images/encodedImage';
import { MASK_BLOCK_SIZE, divideSize, halvePlane } from './blocks';
import { classifyPage, type PageClass } from './classifyPage';
import { findInkMask } from './inkMask';
import { FULL_COVERAGE, findInkRegion, measureCoverage } from './inkRegion';
import { LARGE_PICTURES, SMALL_PICTURES, movePicturesToBackground } from './pictureBlocks';
import { separatePlane, type SeparatedPlane } from './separatePlane';

export interface SegmentationOptions {
  /** The part of the image to keep, in its own pixels. */
  region: Rect;
  maskSize: Size;
  isGrey: boolean;
  /** True if a JPEG at the intended resolution would blur text, so that a mask is worth more flaws elsewhere. */
  isLowResolution: boolean;
}

/** Mixed raster content: the foreground shows through the mask, over the background. */
export interface ScanLayers {
  mask: EncodedImage;
  /** Luma at half the mask's resolution, then any chroma planes at the same or a quarter. */
  background: Plane[];
  /** The same planes with one sample for each block. */
  foreground: Plane[];
}

/** A whole block must fit in subsampled chroma. */
const MIN_MASK_LENGTH = 2 * MASK_BLOCK_SIZE;
/** Of the inked blocks. */
const MAX_PICTURE_SHARE = 0.1;
const MAX_LOW_RESOLUTION_PICTURE_SHARE = 0.3;
/** Fainter ink, such as light pencil, would pass in and out of the mask along a stroke. */
const MIN_MEAN_INK_CONTRAST = 0.25;
/** Dense text covers about a tenth of a page. Much more, with no smooth paper, is the shadows of a photograph. */
const MAX_TEXTURED_INK_SHARE = 0.2;

function getInkShare({ data }: Plane): number {
  let sum = 0;
  for (let index = 0; index < data.length; index++) sum += data[index];
  return sum / FULL_COVERAGE / data.length;
}

function readYccPlanes(image: PlanarImage, planeIndexes: number[], size: Size, region: Rect): Plane[] {
  if (image.isYcc || image.planeCount === 1) return image.readPlanes(planeIndexes, size, region);
  return convertToYcc(readAllPlanes(image, size, region)).filter((_, index) => planeIndexes.includes(index));
}

function invertPlane(plane: Plane): Plane {
  return { ...plane, data: mapSamples(plane.data, (value) => 255 - value) };
}

/** At a low resolution chroma is not subsampled, or marks that differ from the paper only in hue would vanish. */
function separateChroma(
  image: PlanarImage,
  lumaCoverage: Plane,
  { region, isLowResolution }: SegmentationOptions,
): SeparatedPlane[] {
  const coverage = isLowResolution ? lumaCoverage : halvePlane(lumaCoverage);
  const inkRegion = findInkRegion(coverage);
  return readYccPlanes(image, [1, 2], coverage, region).map((plane) =>
    separatePlane(plane, inkRegion, isLowResolution),
  );
}

export function readPageClass(image: PlanarImage, { region, maskSize }: SegmentationOptions): PageClass | null {
  // Green is close enough to luma, and a third of the work.
  const planeIndex = image.isYcc || image.planeCount === 1 ? 0 : 1;
  return classifyPage(image.readPlanes([planeIndex], divideSize(maskSize, MASK_BLOCK_SIZE), region)[0]);
}

/** Splits a grey, RGB or YCC scan into layers. Returns null if a JPEG would show the page better. */
export function segmentScan(
  image: PlanarImage,
  options: SegmentationOptions,
  pageClass = readPageClass(image, options),
): ScanLayers | null {
  const { region, maskSize, isLowResolution } = options;
  if (Math.min(maskSize.width, maskSize.height) < MIN_MASK_LENGTH) return null;
  if (!pageClass || (pageClass.isTextured && !isLowResolution)) return null;

  const [luma] = readYccPlanes(image, [0], maskSize, region);
  const halfLuma = halvePlane(luma);
  const [darkInk, halfDarkInk] = pageClass.isNegative ? [luma, halfLuma].map(invertPlane) : [luma, halfLuma];
  const mask = findInkMask(darkInk, halfDarkInk, pageClass.isTextured);
  const coverage = measureCoverage(mask);
  if (pageClass.isTextured && getInkShare(coverage) > MAX_TEXTURED_INK_SHARE) return null;
  const planes = [separatePlane(halfLuma, findInkRegion(coverage), isLowResolution)];
  if (planes[0].meanContrast < MIN_MEAN_INK_CONTRAST) return null;
  if (image.planeCount > 1 && !options.isGrey) planes.push(...separateChroma(image, coverage, options));

  const pictureShare = movePicturesToBackground(mask, planes, isLowResolution ? LARGE_PICTURES : SMALL_PICTURES);
  if (pictureShare > (isLowResolution ? MAX_LOW_RESOLUTION_PICTURE_SHARE : MAX_PICTURE_SHARE)) return null;
  return {
    mask: encodeStencilImage(mask),
    background: planes.map(({ background }) => background),
    foreground: planes.map(({ ink }) => ink),
  };
}
