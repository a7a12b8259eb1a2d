import type { Bitmap } from '@/engine/codecs/bitmap';
import { extractPlane, type Plane } from '@/engine/codecs/planes';
import { convertToYcc } from '@/engine/codecs/ycc';
import { resamplePlane } from '@/engine/codecs/resample';
import { selectFineness } from './fineness';
import { analyzePlane, quantizePlane } from './quantization';
import { createQuantizationSteps } from './quantizationSteps';
import { writeJpeg } from './writeJpeg';

export interface JpegOptions {
  /** From 1 to 100, on libjpeg's scale. */
  quality: number;
  /** Text gets finer high frequencies than a photo, which is the default. */
  content?: 'photo' | 'text';
  /** Gives a smooth or grey photo the finer steps that it needs to look as good as libjpeg's. */
  adaptsSteps?: boolean;
  /** False writes one AC scan per component: the same pixels, sooner, in a slightly larger file. The default is true. */
  optimizesScans?: boolean;
}

/** libjpeg's limit, which most viewers inherit. */
export const MAX_JPEG_LENGTH = 65_500;
const ADOBE_NO_TRANSFORM = 0;
const ADOBE_YCCK_TRANSFORM = 2;

/** If a length is odd, the last sample extends past the edge. */
function subsamplePlane(plane: Plane): Plane {
  const [width, height] = [Math.ceil(plane.width / 2), Math.ceil(plane.height / 2)];
  return resamplePlane(plane, { width, height }, { x: 0, y: 0, width: 2 * width, height: 2 * height });
}

/** `isYcc` is as in PlanarImage. Chroma planes may be subsampled by two. */
export function encodeJpegPlanes(planes: Plane[], isYcc: boolean, options: JpegOptions): Uint8Array {
  const [{ width, height }] = planes;
  if (Math.max(width, height) > MAX_JPEG_LENGTH) {
    throw new Error(`size ${width} x ${height} exceeds the JPEG limit of ${MAX_JPEG_LENGTH} pixels a side`);
  }
  const isFullSize = (plane: Plane): boolean => plane.data.length === width * height;
  const analyses = planes.map((plane) => analyzePlane(plane, options.quality));
  const [luma, ...others] = analyses.map(({ sensitivities }) => sensitivities);
  const fineness = options.adaptsSteps ? selectFineness(luma, isYcc ? others.slice(0, 2) : []) : 0;
  const components = planes.map((plane, index) => {
    const sampling = isFullSize(plane) && !planes.every(isFullSize) ? 2 : 1;
    const isChroma = isYcc && (index === 1 || index === 2);
    const chromaKind = isFullSize(plane) ? 'chroma' : 'subsampledChroma';
    const kind = isChroma ? chromaKind : (options.content ?? 'photo');
    const quantizationSteps = createQuantizationSteps(kind, options.quality, fineness);
    const blocks = quantizePlane(plane, analyses[index], quantizationSteps);
    return { id: index + 1, horizontalSampling: sampling, verticalSampling: sampling, quantizationSteps, blocks };
  });
  const hasJfifMarker = planes.length === 1 || (planes.length === 3 && isYcc);
  const adobeTransform = isYcc ? ADOBE_YCCK_TRANSFORM : ADOBE_NO_TRANSFORM;
  const frame = { width, height, components, hasJfifMarker, adobeTransform: hasJfifMarker ? null : adobeTransform };
  return writeJpeg(frame, options.optimizesScans);
}

/** Alpha is ignored. */
export function encodeJpeg(bitmap: Bitmap, options: JpegOptions): Uint8Array {
  if (bitmap.channelCount === 1) return encodeJpegPlanes([bitmap], false, options);
  const rgbPlanes = [0, 1, 2].map((planeIndex) => extractPlane(bitmap.data, bitmap, bitmap.channelCount, planeIndex));
  const [luma, ...chroma] = convertToYcc(rgbPlanes);
  return encodeJpegPlanes([luma, ...chroma.map(subsamplePlane)], true, options);
}
