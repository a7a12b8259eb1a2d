import type { Rect, Size } from '@/domain/geometry';
import { MAX_JPEG_LENGTH, encodeJpegPlanes } from '@/engine/codecs/jpeg/encodeJpeg';
import { interleavePlanes, mapSamples, readAllPlanes, type PlanarImage, type Plane } from '@/engine/codecs/planes';
import { convertToYcc } from '@/engine/codecs/ycc';
import { getQualityScale } from '@/engine/codecs/jpeg/quantizationSteps';
import { quantizeColors } from '@/engine/codecs/png/quantizeColors';
import { createJpegImage, getEncodedLength, type EncodedImage } from '@/engine/images/encodedImage';
import { encodeDirectImage, encodeIndexedImage } from '@/engine/images/flateImage';
import { isGraphicPlane, isNeutralChroma, isUniformPlane } from './classifyImage';
import { extrapolateSampleBytes, sampleRows } from './sampling';

export interface LossyOptions {
  quality: number;
  /** False for Lab and DeviceN, whose components are not correlated as those of RGB and CMYK are. */
  canUseYcc: boolean;
  canReduceToGrey: boolean;
  canUsePalette: boolean;
  /** False if the image must have exactly the size asked for. */
  canCollapse: boolean;
  /** An image that was never a JPEG may be a screenshot or chart. */
  canBeGraphic: boolean;
  /** False for a downsampled scan, where finer JPEG steps would mostly encode the grain of the paper. */
  adaptsSteps: boolean;
}

/** A palette has no ringing around text, which is worth some bytes. */
const GRAPHIC_PALETTE_PREFERENCE = 1.5;
/** Root mean square errors at quality 80. The maximum is still below that of a JPEG of text. */
const PALETTE_ERRORS = { aimed: 2.8, max: 5 };

/** Chroma is never subsampled: at these resolutions, quantizing it more coarsely gives the same size with less blur. */
function encodeAsJpeg(planes: Plane[], isYcc: boolean, options: LossyOptions): EncodedImage {
  const { quality, canReduceToGrey, adaptsSteps } = options;
  const isGrey = isYcc && canReduceToGrey && planes.slice(1).every(isNeutralChroma);
  const keptPlanes = isGrey ? planes.slice(0, 1) : planes;
  const data = encodeJpegPlanes(keptPlanes, isYcc, { quality, adaptsSteps });
  return createJpegImage(data, planes[0], keptPlanes.length);
}

/** Reduces the colours and compresses with Flate. Returns null unless the image is a screenshot, chart or the like. */
export function encodeAsGraphic(
  components: Plane[],
  { quality, canBeGraphic, canUsePalette }: LossyOptions,
): EncodedImage | null {
  const canQuantize = components.length === 1 || (components.length === 3 && canUsePalette);
  if (!canBeGraphic || !canQuantize || !components.every(isGraphicPlane)) return null;
  const bitmap = interleavePlanes(components);
  const errorScale = Math.sqrt(getQualityScale(quality));
  const indexed = quantizeColors(bitmap, [PALETTE_ERRORS.aimed * errorScale, PALETTE_ERRORS.max * errorScale]);
  if (!indexed) return null;
  if (canUsePalette) return encodeIndexedImage(indexed);
  return encodeDirectImage({ ...bitmap, data: mapSamples(indexed.indices, (index) => indexed.palette[index]) });
}

/** Chooses the codec for colour components that have their final size. */
export function encodeComponents(components: Plane[], options: LossyOptions): EncodedImage {
  const [{ width, height }] = components;
  if (options.canCollapse && components.every(isUniformPlane)) {
    return encodeDirectImage(
      interleavePlanes(components.map((plane) => ({ ...plane, width: 1, height: 1, data: plane.data.slice(0, 1) }))),
    );
  }
  if (components.length === 2 || Math.max(width, height) > MAX_JPEG_LENGTH)
    return encodeDirectImage(interleavePlanes(components));
  const isYcc = components.length > 1 && options.canUseYcc;
  const encodeJpeg = (planes: Plane[]): EncodedImage =>
    encodeAsJpeg(isYcc ? convertToYcc(planes) : planes, isYcc, options);
  const flate = encodeAsGraphic(components, options);
  if (!flate) return encodeJpeg(components);
  // A palette that beats the estimate from a sample is sure to be preferred, so the whole JPEG is not needed.
  const sample = encodeJpeg(components.map((plane) => ({ ...plane, ...sampleRows(plane.data, height) })));
  if (getEncodedLength(flate) <= extrapolateSampleBytes(sample, sample.height / height)) return flate;
  const jpeg = sample.height === height ? sample : encodeJpeg(components);
  return getEncodedLength(flate) <= GRAPHIC_PALETTE_PREFERENCE * getEncodedLength(jpeg) ? flate : jpeg;
}

/** Luma and chroma are resampled as they are, with no conversion to components and back. */
export function encodePlanarImage(image: PlanarImage, size: Size, region: Rect, options: LossyOptions): EncodedImage {
  const planes = readAllPlanes(image, size, region);
  return image.isYcc ? encodeAsJpeg(planes, true, options) : encodeComponents(planes, options);
}
