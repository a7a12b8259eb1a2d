import type { Rect, Size } from '@/domain/geometry';
import type { Bitmap } from '@/engine/codecs/bitmap';
import { convertToYcc, getBounds, splitPlanes, type PlanarImage, type Plane } from '@/engine/codecs/planes';
import { createPlanarImage } from '@/engine/codecs/resample';
import { quantizePlane } from './quantization';
import { writeJpeg } from './writeJpeg';

export interface JpegOptions {
  /** From 1 to 100, on libjpeg's scale. */
  quality: number;
  /** Text gets finer high frequencies than a photo, which is the default. */
  content?: 'photo' | 'text';
}

/** libjpeg's limit, which most viewers inherit. */
export const MAX_JPEG_LENGTH = 65_500;
const ADOBE_NO_TRANSFORM = 0;
const ADOBE_YCCK_TRANSFORM = 2;

/** Reads a plane at half of `size`. If a length is odd, the last sample extends past `region`. */
export function readSubsampledPlane(image: PlanarImage, planeIndex: number, size: Size, region: Rect): Plane {
  const [width, height] = [Math.ceil(size.width / 2), Math.ceil(size.height / 2)];
  const extent = { width: (region.width * 2 * width) / size.width, height: (region.height * 2 * height) / size.height };
  return image.readPlane(planeIndex, { width, height }, { ...region, ...extent });
}

/** `isYcc` is as in PlanarImage. Chroma planes may be subsampled by two. */
export function encodeJpegPlanes(planes: Plane[], isYcc: boolean, options: JpegOptions): Uint8Array {
  const [{ width, height }] = planes;
  if (Math.max(width, height) > MAX_JPEG_LENGTH) {
    throw new Error(`size ${width} x ${height} exceeds the JPEG limit of ${MAX_JPEG_LENGTH} pixels a side`);
  }
  const isFullSize = (plane: Plane): boolean => plane.data.length === width * height;
  const components = planes.map((plane, index) => {
    const sampling = isFullSize(plane) && !planes.every(isFullSize) ? 2 : 1;
    const isChroma = isYcc && (index === 1 || index === 2);
    const chromaKind = isFullSize(plane) ? 'chroma' : 'subsampledChroma';
    const { quantizationSteps, blocks } = quantizePlane(
      plane,
      isChroma ? chromaKind : (options.content ?? 'photo'),
      options.quality,
    );
    return { id: index + 1, horizontalSampling: sampling, verticalSampling: sampling, quantizationSteps, blocks };
  });
  const hasJfifMarker = planes.length === 1 || (planes.length === 3 && isYcc);
  const adobeTransform = isYcc ? ADOBE_YCCK_TRANSFORM : ADOBE_NO_TRANSFORM;
  return writeJpeg({ width, height, components, hasJfifMarker, adobeTransform: hasJfifMarker ? null : adobeTransform });
}

/** Alpha is ignored. */
export function encodeJpeg(bitmap: Bitmap, options: JpegOptions): Uint8Array {
  if (bitmap.channelCount === 1) return encodeJpegPlanes([bitmap], false, options);
  const planes = convertToYcc(splitPlanes(bitmap.data, bitmap, bitmap.channelCount).slice(0, 3));
  const chroma = [1, 2].map((index) =>
    readSubsampledPlane(createPlanarImage(planes), index, bitmap, getBounds(bitmap)),
  );
  return encodeJpegPlanes([planes[0], ...chroma], true, options);
}
