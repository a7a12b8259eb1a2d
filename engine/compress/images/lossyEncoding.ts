import type { Bitmap } from '@/engine/codecs/bitmap';
import { MAX_JPEG_LENGTH, encodeJpegPlanes, readSubsampledPlane } from '@/engine/codecs/jpeg/encodeJpeg';
import {
  convertToYcc,
  getBounds,
  interleavePlanes,
  mapSamples,
  readComponents,
  type PlanarImage,
  type Plane,
} from '@/engine/codecs/planes';
import { quantizeColors } from '@/engine/codecs/png/quantizeColors';
import { createPlanarImage } from '@/engine/codecs/resample';
import { createJpegImage, getEncodedLength, type EncodedImage } from '@/engine/images/encodedImage';
import { encodeDirectImage, encodeIndexedImage } from '@/engine/images/flateImage';
import { hasSharpChroma, isGraphicPlane, isNeutralChroma, isUniformPlane } from './classifyImage';
import type { ImageGeometry } from './imageSettings';
import { getFlateLevel } from './losslessEncoding';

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
}

/** A palette has no ringing around text, which is worth some bytes. */
const GRAPHIC_PALETTE_PREFERENCE = 1.3;

function readYccPlanes(image: PlanarImage, { size, region }: ImageGeometry, canReduceToGrey: boolean): Plane[] {
  const readFullPlane = (planeIndex: number): Plane => image.readPlane(planeIndex, size, region);
  const subsampledChroma = [1, 2].map((planeIndex) => readSubsampledPlane(image, planeIndex, size, region));
  if (canReduceToGrey && subsampledChroma.every(isNeutralChroma)) return [readFullPlane(0)];
  const chroma = subsampledChroma.some(hasSharpChroma) ? [1, 2].map(readFullPlane) : subsampledChroma;
  return [readFullPlane(0), ...chroma, ...(image.planeCount === 4 ? [readFullPlane(3)] : [])];
}

function encodeAsJpeg(planes: Plane[], isYcc: boolean, { quality }: LossyOptions): EncodedImage {
  return createJpegImage(encodeJpegPlanes(planes, isYcc, { quality }), planes[0], planes.length);
}

function encodeComponentsAsJpeg(components: Plane[], options: LossyOptions): EncodedImage {
  if (components.length === 1 || !options.canUseYcc) return encodeAsJpeg(components, false, options);
  const image = createPlanarImage(convertToYcc(components));
  return encodeAsJpeg(
    readYccPlanes(image, { size: image, region: getBounds(image) }, options.canReduceToGrey),
    true,
    options,
  );
}

function encodeWithFewerColors(bitmap: Bitmap, { quality, canUsePalette }: LossyOptions): EncodedImage | null {
  const indexed = quantizeColors(bitmap, (100 - quality) / 10);
  if (!indexed) return null;
  const level = getFlateLevel(indexed.indices.length);
  if (canUsePalette) return encodeIndexedImage(indexed, level);
  return encodeDirectImage({ ...bitmap, data: mapSamples(indexed.indices, (index) => indexed.palette[index]) }, level);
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
  const jpeg = encodeComponentsAsJpeg(components, options);
  const canQuantize = components.length === 1 || (components.length === 3 && options.canUsePalette);
  if (!options.canBeGraphic || !canQuantize || !isGraphicPlane(components[0])) return jpeg;
  const flate = encodeWithFewerColors(interleavePlanes(components), options);
  return flate && getEncodedLength(flate) <= GRAPHIC_PALETTE_PREFERENCE * getEncodedLength(jpeg) ? flate : jpeg;
}

/** Luma and chroma are resampled as they are, with no conversion to components and back. */
export function encodePlanarImage(image: PlanarImage, geometry: ImageGeometry, options: LossyOptions): EncodedImage {
  if (image.isYcc) return encodeAsJpeg(readYccPlanes(image, geometry, options.canReduceToGrey), true, options);
  return encodeComponents(readComponents(image, geometry.size, geometry.region), options);
}
